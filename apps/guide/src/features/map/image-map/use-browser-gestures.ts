import type { RefObject } from 'react';
import type { ScreenOffset } from '../camera';

export type WheelZoomHandler = (focus: ScreenOffset, zoomChange: number) => void;

/** A phone has no wheel, and no browser gestures to suppress. */
export function useBrowserGestures(_viewRef: RefObject<unknown>, _onWheelZoom: WheelZoomHandler): void {}
