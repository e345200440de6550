import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useServices } from '../services';

/** Shows the current toast in a live region. */
export function ToastView() {
  const { toasts } = useServices();
  const { colors } = useTheme();
  const toast = useStore(toasts.state, (state) => state.toast);

  return (
    <View role="status" aria-live="polite">
      {toast && (
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text variant="captionBold" color="background" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.control },
  message: { textAlign: 'center' },
});
