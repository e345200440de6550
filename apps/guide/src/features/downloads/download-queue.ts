import {
  findTrailPackage,
  listFilesInDownloadOrder,
  listPackageFiles,
  type TrailPackage,
} from './asset-files';
import type { DownloadContext } from './download-context';
import { runDownloadJob } from './download-job';
import type { FileSweeper } from './file-sweeper';

/** Runs the stored requests one at a time, in the tab that holds the download lock. */
export function createDownloadQueue(context: DownloadContext, sweeper: FileSweeper) {
  const { ports, analytics, catalog, inventory, records, settings } = context;
  const { lock } = ports.downloader;
  let activeJob: { trailId: string; controller: AbortController } | undefined;
  let isStarted = false;
  let isProcessing = false;
  let hasPendingWork = false;

  async function cancelWithdrawnRequests(): Promise<void> {
    const { manifest } = catalog.state.getState();
    for (const [trailId, { request }] of records.state.getState()) {
      if (request && manifest && !findTrailPackage(manifest, trailId)) await records.removeRequest(trailId);
    }
  }

  /** While offline, only a package that needs no new file can be installed. */
  function findNextPackage(): TrailPackage | undefined {
    return records
      .listQueuedTrailIds()
      .flatMap((trailId) => findTrailPackage(catalog.state.getState().manifest, trailId) ?? [])
      .find(
        (trailPackage) =>
          ports.network.isOnline() || listPackageFiles(trailPackage).every(inventory.isStored),
      );
  }

  async function installPackage(trailPackage: TrailPackage): Promise<void> {
    const trailId = trailPackage.trail.id;
    const files = listFilesInDownloadOrder(trailPackage, settings.state.getState().language);
    const controller = new AbortController();
    activeJob = { trailId, controller };
    const result = await runDownloadJob(context, files, controller.signal);
    activeJob = undefined;

    if (result === 'interrupted' || controller.signal.aborted) return;
    if (result === 'complete') {
      await records.updateRecord(trailId, (record) =>
        record.request ? { installed: trailPackage, request: null } : record,
      );
      return;
    }
    analytics.capture('download_failed', { trailId });
    await records.updateRecord(trailId, ({ installed, request }) => ({
      installed,
      request: request && { ...request, failureReason: result },
    }));
  }

  async function processRequests(): Promise<void> {
    isProcessing = true;
    try {
      while (hasPendingWork && lock.isHeld()) {
        hasPendingWork = false;
        await cancelWithdrawnRequests();
        await sweeper.sweepFiles();
        const trailPackage = lock.isHeld() && findNextPackage();
        if (!trailPackage) continue;
        await installPackage(trailPackage);
        hasPendingWork = true;
      }
    } finally {
      isProcessing = false;
    }
  }

  function scheduleProcessing(): void {
    hasPendingWork = true;
    if (isStarted && !isProcessing) void processRequests();
  }

  function restartActiveJob(): void {
    activeJob?.controller.abort();
    scheduleProcessing();
  }

  function start(): void {
    isStarted = true;
    records.state.subscribe(() => {
      if (activeJob && !records.getRecord(activeJob.trailId).request) activeJob.controller.abort();
      scheduleProcessing();
    });
    catalog.state.subscribe((current, previous) => {
      if (current.manifest !== previous.manifest) restartActiveJob();
    });
    lock.subscribe(restartActiveJob);
    ports.network.subscribe(scheduleProcessing);
    ports.lifecycle.subscribe((isVisible) => {
      if (isVisible) void lock.acquire().then(scheduleProcessing);
    });
    void lock.acquire().then(scheduleProcessing);
  }

  return { start, scheduleProcessing };
}
