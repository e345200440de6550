import { createStore } from 'zustand/vanilla';
import type { DownloadLock } from '../../ports/downloader';

const LOCK_NAME = 'downloads';

/**
 * `acquire` steals the Web Lock instead of waiting for it, because a mobile browser suspends a
 * background tab without releasing its locks.
 */
export function createWebDownloadLock(): DownloadLock {
  // A plain-HTTP LAN address has no Web Locks, so there every tab downloads.
  const isHeld = createStore(() => !('locks' in navigator));
  let queuedRequest = new AbortController();

  /** Resolves when the lock is granted, and holds it until it is stolen or the tab closes. */
  function requestLock(options: LockOptions): Promise<void> {
    return new Promise((resolve) => {
      let wasGranted = false;

      function holdLock(): Promise<never> {
        wasGranted = true;
        isHeld.setState(true);
        resolve();
        return new Promise(() => undefined);
      }

      navigator.locks.request(LOCK_NAME, options, holdLock).catch(() => {
        if (wasGranted) handleStolenLock();
        resolve();
      });
    });
  }

  function handleStolenLock(): void {
    isHeld.setState(false);
    queuedRequest = new AbortController();
    void requestLock({ signal: queuedRequest.signal });
  }

  let acquisition: Promise<void> | undefined;

  return {
    isHeld: isHeld.getState,
    subscribe: isHeld.subscribe,
    async acquire() {
      if (isHeld.getState()) return;
      queuedRequest.abort();
      acquisition ??= requestLock({ steal: true }).finally(() => (acquisition = undefined));
      await acquisition;
    },
  };
}
