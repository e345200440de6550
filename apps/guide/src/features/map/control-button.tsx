import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../../ui/icon';
import { RADIUS, useTheme } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/touchable';

interface ControlButtonProps extends TouchableProps {
  icon: IconGlyph;
  label: string;
  isActive?: boolean;
}

/** An icon button over the map. It belongs in a `ControlGroup`. */
export function ControlButton({ icon, label, isActive = false, ...props }: ControlButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, isActive && { backgroundColor: colors.action }]}
    >
      <Icon glyph={icon} color={isActive ? 'onAction' : 'action'} />
    </Touchable>
  );
}

export function ControlGroup({
  isVertical = false,
  children,
}: {
  isVertical?: boolean;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const groupColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.group, groupColors, !isVertical && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control - 1 },
  group: { borderWidth: 1, borderRadius: RADIUS.control },
  row: { flexDirection: 'row' },
});
