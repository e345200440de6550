import type { RefObject } from 'react';
import type { ScreenOffset } from '../camera';

export interface BrowserGestureHandlers {
  onWheelZoom(focus: ScreenOffset, zoomChange: number): void;
  /** True if the latest press of the mouse button dragged the map. */
  hasMoved(): boolean;
}

/** A phone has no wheel, and no browser gestures to suppress. */
export function useBrowserGestures(_viewRef: RefObject<unknown>, _handlers: BrowserGestureHandlers): void {}
