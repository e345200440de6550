const MAX_CLICK_DISTANCE = 8;

/** A ref callback. A dragged pin stays under the pointer, so the browser would click it on release. */
export function suppressDragClicks(view: unknown): (() => void) | undefined {
  if (!(view instanceof HTMLElement)) return undefined;
  let start = { x: 0, y: 0 };

  function suppressClick(event: MouseEvent): void {
    // A click from a keyboard or a screen reader has a `detail` of 0.
    const isDrag = event.detail > 0 && Math.hypot(event.x - start.x, event.y - start.y) > MAX_CLICK_DISTANCE;
    if (isDrag) event.stopPropagation();
  }

  const abortController = new AbortController();
  const options = { capture: true, signal: abortController.signal };
  view.addEventListener('mousedown', ({ x, y }) => (start = { x, y }), options);
  view.addEventListener('click', suppressClick, options);
  return () => abortController.abort();
}
