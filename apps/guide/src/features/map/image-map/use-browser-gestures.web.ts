import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { WheelZoomHandler } from './use-browser-gestures';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;
/** A browser reports a trackpad's pinch as small wheel events with `ctrlKey` set. */
const PINCH_PIXELS_PER_ZOOM_LEVEL = 70;
const PIXELS_PER_WHEEL_LINE = 40;

/** react-native-web cancels a drag when an ancestor loses focus, so that must happen before the drag starts. */
function blurAncestor(element: HTMLElement): void {
  const { activeElement } = document;
  if (activeElement instanceof HTMLElement && activeElement.contains(element)) activeElement.blur();
}

/** Zooms with the wheel, and stops the browser from scrolling, zooming or selecting over the map. */
export function useBrowserGestures(viewRef: RefObject<unknown>, onWheelZoom: WheelZoomHandler): void {
  const handleWheel = useEffectEvent((event: WheelEvent, { x, y, width, height }: DOMRect) => {
    event.preventDefault();
    const pixels =
      event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_WHEEL_LINE);
    const focus = { x: event.clientX - x - width / 2, y: event.clientY - y - height / 2 };
    onWheelZoom(focus, -pixels / (event.ctrlKey ? PINCH_PIXELS_PER_ZOOM_LEVEL : WHEEL_PIXELS_PER_ZOOM_LEVEL));
  });

  useEffect(() => {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    Object.assign(element.style, {
      touchAction: 'none',
      userSelect: 'none',
      webkitUserSelect: 'none',
      cursor: 'grab',
    });
    element.addEventListener('wheel', (event) => handleWheel(event, element.getBoundingClientRect()), {
      passive: false,
      signal,
    });
    element.addEventListener('pointerdown', () => blurAncestor(element), { signal });
    return () => abortController.abort();
  }, [viewRef]);
}
