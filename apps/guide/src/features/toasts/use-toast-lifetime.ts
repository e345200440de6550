import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../services';

export const TOAST_DURATION_MS = 6000;

/** Announces each toast once and dismisses it. `ToastView` cannot, as it remounts with the Waypoint Sheet. */
export function useToastLifetime(): void {
  const { toasts } = useServices();
  const toast = useStore(toasts.state, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toasts.dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);
}
