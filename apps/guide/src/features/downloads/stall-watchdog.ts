import type { DownloadContext } from './download-context';

export const STALL_TIMEOUT_MS = 20_000;

export interface StallWatchdog {
  /** Aborts after `STALL_TIMEOUT_MS` without a `reset`, or when `parentSignal` aborts. */
  signal: AbortSignal;
  reset(): void;
  stop(): void;
}

/**
 * Detects transfers that stop without an error. It does not run while the app is offline or hidden,
 * because a phone then suspends its transfers and resumes them by itself.
 */
export function startStallWatchdog(
  { lifecycle, network }: DownloadContext['ports'],
  parentSignal?: AbortSignal,
): StallWatchdog {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reset(): void {
    clearTimeout(timer);
    if (lifecycle.isVisible() && network.isOnline()) timer = setTimeout(abort, STALL_TIMEOUT_MS);
  }

  const unsubscribeFunctions = [lifecycle.subscribe(reset), network.subscribe(reset)];
  parentSignal?.addEventListener('abort', abort);
  if (parentSignal?.aborted) abort();
  reset();

  return {
    signal: controller.signal,
    reset,
    stop() {
      clearTimeout(timer);
      parentSignal?.removeEventListener('abort', abort);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
