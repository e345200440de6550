import { useEffect } from 'react';

const TAB_STOP_SELECTOR = 'button, input, a[href], [tabindex="0"]';
/** A control that is disabled only while a brief task runs gets its focus back. */
const REENABLE_TIMEOUT_MS = 1000;

function isEnabled(element: Element): boolean {
  return element.isConnected && !element.matches(':disabled');
}

function isRendered(element: Element): boolean {
  return element.getClientRects().length > 0;
}

/** Returns the tab stops of `container` that follow `element`, then those that precede it, nearest first. */
function listAdjacentTabStops(element: HTMLElement, container: Element): HTMLElement[] {
  const tabStops = [...container.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR)];
  const index = tabStops.indexOf(element);
  return index === -1 ? [] : [...tabStops.slice(index + 1), ...tabStops.slice(0, index).reverse()];
}

/** Restores focus if `control` is removed or disabled. Returns a function that stops observing it. */
function observeFocusedControl(control: HTMLElement): () => void {
  const container = control.closest('[role="dialog"], main') ?? document.body;
  const candidates = [control, ...listAdjacentTabStops(control, container)];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restoreFocus(): void {
    candidates.find((element) => isEnabled(element) && isRendered(element))?.focus({ preventScroll: true });
  }

  const observer = new MutationObserver(() => {
    if (isEnabled(control)) return;
    observer.disconnect();
    if (control.isConnected) timer = setTimeout(restoreFocus, REENABLE_TIMEOUT_MS);
    else restoreFocus();
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled'] });

  return () => {
    observer.disconnect();
    clearTimeout(timer);
  };
}

/** When the control with keyboard focus is removed or disabled, focuses the next one on its screen or dialog. */
export function useFocusRecovery(): void {
  useEffect(() => {
    let stopObserving: (() => void) | undefined;

    function handleFocusIn({ target }: FocusEvent): void {
      stopObserving?.();
      if (target instanceof HTMLElement && target.matches(':focus-visible'))
        stopObserving = observeFocusedControl(target);
    }

    document.addEventListener('focusin', handleFocusIn);
    return () => {
      document.removeEventListener('focusin', handleFocusIn);
      stopObserving?.();
    };
  }, []);
}
