import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslator } from '../i18n/language-context';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

export function LoadingState() {
  const { colors, reduceMotion } = useTheme();
  const { formatMessage } = useTranslator();
  return (
    <View role="status" style={styles.container}>
      {!reduceMotion && <ActivityIndicator aria-hidden size="large" color={colors.action} />}
      <Text variant="caption" color="textMuted">
        {formatMessage('common.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
