import Check from '@lucide/icons/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row is the target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  const trackStyle = value
    ? ({ backgroundColor: colors.action, borderColor: colors.action, alignItems: 'flex-end' } as const)
    : { backgroundColor: colors.surfaceSunken, borderColor: colors.border };
  return (
    <View>
      <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: value ? colors.onAction : colors.border }]}>
            {value && <Icon glyph={Check} color="action" size={16} />}
          </View>
        </View>
      </Touchable>
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  track: { width: 52, padding: 2, borderWidth: 2, borderRadius: RADIUS.round },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
