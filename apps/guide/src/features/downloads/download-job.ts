import { HttpStatusError } from '../../ports/content';
import { StorageFullError } from '../../ports/files';
import type { AssetFile } from './asset-files';
import type { DownloadContext } from './download-context';
import type { FailureReason } from './download-records';
import { CorruptFileError, discardTransfer, fetchMissingFiles } from './fetch-files';
import { startStallWatchdog } from './stall-watchdog';

const RETRY_DELAYS_MS = [2000, 4000, 8000];
const HTTP_NOT_FOUND = 404;

/** An interrupted job stays in the queue. */
export type JobResult = 'complete' | 'interrupted' | FailureReason;

function getFailureReason(error: unknown): FailureReason {
  if (error instanceof StorageFullError) return 'no-space';
  if (error instanceof CorruptFileError) return 'corrupt-file';
  return error instanceof HttpStatusError ? 'server' : 'connection';
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/** Stores `files`, with one attempt and three retries. Progress resets the retry count; being offline uses none. */
export async function runDownloadJob(
  context: DownloadContext,
  files: AssetFile[],
  signal: AbortSignal,
): Promise<JobResult> {
  const { ports, catalog, inventory } = context;
  const maxReceivedSizes = new Map<string, number>();
  let retryCount = 0;
  let wasOffline = !ports.network.isOnline();

  async function runAttempt(): Promise<void> {
    if (retryCount === RETRY_DELAYS_MS.length && !wasOffline && !signal.aborted) {
      // Resuming has not helped, so the last retry starts each unfinished file from its first byte.
      for (const file of files) if (!inventory.isStored(file)) await discardTransfer(context, file.fileName);
    }
    const watchdog = startStallWatchdog(ports, signal);
    await fetchMissingFiles(context, files, watchdog, {
      onFileStored: () => (retryCount = 0),
      onBytesReceived(fileName, receivedBytes) {
        // Receiving the same range again is not progress; otherwise a corrupt file would be retried forever.
        if (receivedBytes <= (maxReceivedSizes.get(fileName) ?? 0)) return;
        maxReceivedSizes.set(fileName, receivedBytes);
        retryCount = 0;
      },
    }).finally(watchdog.stop);
  }

  async function runAttempts(): Promise<JobResult> {
    for (;;) {
      try {
        await runAttempt();
        return 'complete';
      } catch (error) {
        // A new version may have replaced the asset. If so, the queue aborts `signal` and starts a new job.
        if (error instanceof HttpStatusError && error.status === HTTP_NOT_FOUND)
          await catalog.refreshManifest();
        if (signal.aborted || wasOffline) return 'interrupted';

        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (delayMs === undefined || error instanceof StorageFullError) return getFailureReason(error);
        retryCount += 1;
        await waitForDelay(delayMs, signal);
      }
    }
  }

  const unsubscribe = ports.network.subscribe((isOnline) => (wasOffline ||= !isOnline));
  return runAttempts().finally(unsubscribe);
}
