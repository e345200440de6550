import { useStore } from 'zustand';
import { MiniPlayer } from '../features/narration/mini-player';
import { UnheardPoints } from '../features/narration/unheard-points';
import { useServices } from '../features/services';
import { ToastView } from '../features/toasts/toast-view';

/** The bottom of every screen. An open Waypoint Sheet covers it, and shows the toast itself. */
export function NarrationBar() {
  const isSheetOpen = useStore(useServices().narration.state, ({ sheetItem }) => sheetItem !== null);
  return (
    <>
      {!isSheetOpen && <ToastView style={{ borderRadius: 0 }} />}
      <UnheardPoints />
      <MiniPlayer />
    </>
  );
}
