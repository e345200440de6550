import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { WaypointSheet } from '../features/narration/waypoint-sheet';
import { useServices } from '../features/services';
import { ToastView } from '../features/toasts/toast-view';
import { useToastLifetime } from '../features/toasts/use-toast-lifetime';
import { HEADER_HEIGHT, SPACING } from '../ui/theme';
import { useFocusRecovery } from '../ui/use-focus-recovery';

/** What floats over every screen: the Waypoint Sheet, which has its own toast, or else the toast. */
export function AppOverlays() {
  const { top } = useSafeAreaInsets();
  const sheetItem = useStore(useServices().narration.state, (state) => state.sheetItem);
  useFocusRecovery();
  useToastLifetime();
  if (sheetItem) return <WaypointSheet item={sheetItem} />;
  return (
    <View style={[styles.toast, { top: top + HEADER_HEIGHT + SPACING.sm }]}>
      <ToastView />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', alignSelf: 'center', maxWidth: '90%', pointerEvents: 'none' },
});
