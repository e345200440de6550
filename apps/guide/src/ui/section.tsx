import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

/** A titled part of a screen, under a short copper rule. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      <View style={[styles.rule, { backgroundColor: colors.action }]} />
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.lg },
  rule: { width: 32, height: 3 },
});
