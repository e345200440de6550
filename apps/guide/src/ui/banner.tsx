import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

const SURFACES = { info: 'surfaceSunken', warning: 'warningSurface', success: 'visitedSurface' } as const;

interface BannerProps {
  tone?: keyof typeof SURFACES;
  icon: IconGlyph;
  title?: string;
  message: string;
  /** Buttons that resolve the condition. */
  children?: ReactNode;
}

/** An inline notice about a lasting condition. */
export function Banner({ tone = 'info', icon, title, message, children }: BannerProps) {
  const { colors, textScale } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[SURFACES[tone]] }]}>
      <View style={styles.row}>
        {textScale < 1.5 && <Icon glyph={icon} size={20} />}
        <View role="status" style={styles.text}>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
