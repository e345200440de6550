import type { WakeLock } from '../../ports/wake-lock';

/** The browser itself releases the lock when the page is hidden. */
export function createWebWakeLock(): WakeLock {
  let sentinel: WakeLockSentinel | undefined;
  return {
    async acquire() {
      if (!sentinel || sentinel.released) sentinel = await navigator.wakeLock.request('screen');
    },
    async release() {
      await sentinel?.release();
    },
  };
}
