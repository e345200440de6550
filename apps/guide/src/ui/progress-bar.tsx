import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme, type ColorRole } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
}

export function ProgressBar({ label, fraction, color = 'action' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' } });
