import type { Trail } from '@trails/content';
import { findTrailPackage, listPackageFiles, removeDuplicateFiles, type TrailPackage } from './asset-files';
import type { DownloadContext } from './download-context';
import type { FailureReason } from './download-records';

export type DownloadStatus = 'none' | 'queued' | 'downloading' | 'ready' | 'failed' | 'stale';

/** `missing-files` means that files were removed from outside the app after the download had finished. */
export type DownloadError = FailureReason | 'missing-files';

export interface DownloadState {
  trailId: string;
  status: DownloadStatus;
  /** When `ready`, the size of the download. Otherwise the bytes to fetch, which excludes reused files. */
  bytesTotal: number;
  bytesDone: number;
  /** False until every file's size is known. `bytesTotal` is then too low. */
  isSizeKnown: boolean;
  /** The version of the downloaded copy if there is one, else the trail's. */
  contentVersion: number;
  error: DownloadError | null;
  /** True if every file of the downloaded copy is stored. It stays true during an update, even a failed one. */
  isAvailableOffline: boolean;
  /** True if the trail is downloaded but no longer in the manifest. */
  isWithdrawn: boolean;
}

export interface UpdateSummary {
  trailCount: number;
  /** A file that several trails share counts once. */
  bytesTotal: number;
  isSizeKnown: boolean;
}

/** The state is derived from the stored files on each call, so it cannot be `ready` while one is missing. */
export function getDownloadState(context: DownloadContext, trail: Trail): DownloadState {
  const { ports, catalog, inventory, records } = context;
  const { manifest } = catalog.state.getState();
  const { installed, request } = records.getRecord(trail.id);
  const latest = findTrailPackage(manifest, trail.id);
  const installedTotals = inventory.calculateTotals(installed ? listPackageFiles(installed) : []);
  const latestTotals = inventory.calculateTotals(latest ? listPackageFiles(latest) : []);

  const state: DownloadState = {
    trailId: trail.id,
    status: 'none',
    bytesTotal: latestTotals.missingBytes,
    bytesDone: 0,
    isSizeKnown: latestTotals.isSizeKnown,
    contentVersion: (installed?.trail ?? trail).contentVersion,
    error: null,
    isAvailableOffline: installed !== null && installedTotals.missingFileCount === 0,
    isWithdrawn: installed !== null && manifest !== null && !latest,
  };

  if (request && latest) {
    const fetchedBytes = Math.max(latestTotals.storedBytes - request.reusedBytes, 0);
    const progress = {
      bytesTotal: fetchedBytes + latestTotals.missingBytes,
      bytesDone: fetchedBytes + latestTotals.receivedBytes,
    };
    if (request.failureReason)
      return { ...state, ...progress, status: 'failed', error: request.failureReason };
    const isActive = ports.network.isOnline() && records.listQueuedTrailIds()[0] === trail.id;
    return { ...state, ...progress, status: isActive ? 'downloading' : 'queued' };
  }
  if (!installed) return state;
  if (!state.isAvailableOffline) return { ...state, status: 'failed', error: 'missing-files' };
  if (latest && latest.trail.contentVersion > state.contentVersion) return { ...state, status: 'stale' };

  const { storedBytes } = installedTotals;
  return { ...state, status: 'ready', bytesTotal: storedBytes, bytesDone: storedBytes, isSizeKnown: true };
}

/** Returns the latest package of each stale download. */
export function listUpdates(context: DownloadContext): TrailPackage[] {
  const { manifest } = context.catalog.state.getState();
  if (!manifest) return [];
  return manifest.trails
    .filter((trail) => context.records.getRecord(trail.id).installed)
    .filter((trail) => getDownloadState(context, trail).status === 'stale')
    .map((trail) => ({ trail, guide: manifest.guide }));
}

export function getUpdateSummary(context: DownloadContext): UpdateSummary {
  const updates = listUpdates(context);
  const totals = context.inventory.calculateTotals(removeDuplicateFiles(updates.flatMap(listPackageFiles)));
  return { trailCount: updates.length, bytesTotal: totals.missingBytes, isSizeKnown: totals.isSizeKnown };
}

export function isInProgress({ status }: DownloadState): boolean {
  return status === 'queued' || status === 'downloading';
}
