import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { SPACING } from './theme';

interface EmptyStateProps {
  icon?: IconGlyph;
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or has failed, and says what to do next. */
export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon && <Icon glyph={icon} color="action" size={44} />}
      {illustration}
      <Text variant="heading" headingLevel={2} style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
});
