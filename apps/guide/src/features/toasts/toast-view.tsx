import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useServices } from '../services';

const TOAST_DURATION_MS = 6000;

/** Shows and announces the current toast. */
export function ToastView() {
  const { toasts } = useServices();
  const { colors } = useTheme();
  const toast = useStore(toasts.state, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toasts.dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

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
