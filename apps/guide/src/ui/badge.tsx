import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { useTheme, type ColorRole } from './theme';

/** A short fact or status with an icon. */
export function Badge({
  icon,
  label,
  color = 'textMuted',
}: {
  icon: IconGlyph;
  label: string;
  color?: ColorRole;
}) {
  const { textScale } = useTheme();
  return (
    <View style={styles.badge}>
      <Icon glyph={icon} color={color} size={8 + 8 * textScale} />
      <Text variant={color === 'textMuted' ? 'caption' : 'captionBold'} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
