import { useEffect } from 'react';
import { useServices } from '../services';

/** A phone keeps an app in memory for days, so a return after this long counts as opening it again. */
const SESSION_TIMEOUT_MS = 30 * 60_000;

export function useAppOpenEvent(): void {
  const { analytics, ports } = useServices();
  useEffect(() => {
    analytics.capture('app_open', {});
    let hiddenSinceMs = Infinity;
    return ports.lifecycle.subscribe((isVisible) => {
      if (isVisible && Date.now() - hiddenSinceMs > SESSION_TIMEOUT_MS) analytics.capture('app_open', {});
      hiddenSinceMs = isVisible ? Infinity : Math.min(hiddenSinceMs, Date.now());
    });
  }, [analytics, ports]);
}
