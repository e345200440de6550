import type { Trail } from '@trails/content';
import { createStore } from 'zustand/vanilla';
import { findTrailPackage, listPackageFiles, removeDuplicateFiles, type TrailPackage } from './asset-files';
import { createAssetResolver } from './asset-resolver';
import type { DownloadContext, DownloadDependencies } from './download-context';
import { createDownloadQueue } from './download-queue';
import { createDownloadRecords } from './download-records';
import { getDownloadState, getUpdateSummary, listUpdates } from './download-state';
import { measureFiles } from './fetch-files';
import { createFileInventory } from './file-inventory';
import { createFileSweeper } from './file-sweeper';
import { startStallWatchdog } from './stall-watchdog';
import { selectVisibleContent, type VisibleContent } from './visible-content';

export function createDownloadStore(dependencies: DownloadDependencies) {
  const { ports, catalog, documents } = dependencies;
  const inventory = createFileInventory(ports.files);
  const records = createDownloadRecords(ports.storage, documents);
  const context: DownloadContext = { ...dependencies, inventory, records };
  const sweeper = createFileSweeper(context);
  const queue = createDownloadQueue(context, sweeper);

  /** Notifies its listeners whenever the result of one of this store's getters may have changed. */
  const state = createStore<VisibleContent>(() => ({ trails: [], guide: null }));
  const notifyListeners = () => state.setState({});

  function updateVisibleContent(): void {
    const { manifest } = catalog.state.getState();
    state.setState((previous) => selectVisibleContent(manifest, records.listInstalledPackages(), previous));
  }

  catalog.state.subscribe(updateVisibleContent);
  records.state.subscribe(updateVisibleContent);
  inventory.subscribe(notifyListeners);
  ports.network.subscribe(notifyListeners);
  updateVisibleContent();

  function findLatestPackages(trailId: string): TrailPackage[] {
    const trailPackage = findTrailPackage(catalog.state.getState().manifest, trailId);
    return trailPackage ? [trailPackage] : [];
  }

  function saveRequest(trailPackage: TrailPackage): Promise<void> {
    const queueIndex = records.getNextQueueIndex();
    const { storedBytes } = inventory.calculateTotals(listPackageFiles(trailPackage));
    return records.updateRecord(trailPackage.trail.id, (record) => {
      if (record.request && !record.request.failureReason) return record;
      const reusedBytes = record.request?.reusedBytes ?? storedBytes;
      return { ...record, request: { queueIndex, reusedBytes, failureReason: null } };
    });
  }

  async function requestPackages(packages: TrailPackage[]): Promise<void> {
    ports.files.requestPersistence();
    await Promise.all([...packages.map(saveRequest), ports.downloader.lock.acquire()]);
  }

  /** A failure only leaves the size unknown. The download measures again and reports its own errors. */
  async function measurePackages(packages: TrailPackage[]): Promise<void> {
    const watchdog = startStallWatchdog(ports);
    const files = removeDuplicateFiles(packages.flatMap(listPackageFiles));
    await measureFiles(context, files, watchdog).catch(() => undefined);
    watchdog.stop();
  }

  async function sweepAfter(recordChange: Promise<void>): Promise<void> {
    await Promise.all([recordChange, ports.downloader.lock.acquire()]);
    await sweeper.sweepFiles();
  }

  return {
    ...createAssetResolver(context),
    state,

    async load(): Promise<void> {
      await Promise.all([records.load().catch(console.warn), inventory.reload().catch(console.warn)]);
    },

    /** Resumes unfinished downloads and sweeps. Call it after every holder has called `retainTrail`. */
    start: queue.start,

    getTrails: () => state.getState().trails,
    getGuide: () => state.getState().guide,
    getDownloadState: (trail: Trail) => getDownloadState(context, trail),
    getUpdateSummary: () => getUpdateSummary(context),
    getStorageSummary: () => ({
      usedBytes: inventory.getUsedBytes(),
      hasDownloads: records.state.getState().size > 0 || records.hasUnreadableRecord(),
      hasRetainedTrail: sweeper.retainedTrails.size > 0,
    }),

    /** Queues the latest version of the trail: a first download, an update or a retry. */
    downloadTrail: (trailId: string) => requestPackages(findLatestPackages(trailId)),
    updateAllDownloads: () => requestPackages(listUpdates(context)),

    /** These two fetch the sizes that the manifest does not give. */
    measureTrail: (trailId: string) => measurePackages(findLatestPackages(trailId)),
    measureUpdates: () => measurePackages(listUpdates(context)),

    /** Cancelling an update keeps the downloaded copy. */
    cancelDownload: (trailId: string) => sweepAfter(records.removeRequest(trailId)),
    deleteDownload: (trailId: string) => sweepAfter(records.removeRecord(trailId)),
    deleteAllDownloads: () => sweepAfter(records.removeAllRecords()),

    /** Keeps the files of `trail` until `holder` retains another trail or null. */
    retainTrail(holder: string, trail: Trail | null): void {
      const previousTrail = sweeper.retainedTrails.get(holder);
      if (trail) sweeper.retainedTrails.set(holder, trail);
      else sweeper.retainedTrails.delete(holder);
      if (previousTrail && previousTrail !== trail) queue.scheduleProcessing();
    },
  };
}

export type DownloadStore = ReturnType<typeof createDownloadStore>;
