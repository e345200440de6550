import type { Trail } from '@trails/content';
import { Mutex } from 'async-mutex';
import { findTrailPackage, listOwnerFiles, listPackageFiles, type AssetFile } from './asset-files';
import type { DownloadContext } from './download-context';
import { discardTransfer } from './fetch-files';

/** Deletes the files and transfers that no download, request or retained trail references. */
export function createFileSweeper(context: DownloadContext) {
  const { ports, catalog, inventory, records } = context;
  const mutex = new Mutex();
  const retainedTrails = new Map<string, Trail>();

  function listRequestedFiles(): AssetFile[] {
    return [...records.state.getState()]
      .flatMap(
        ([trailId, { request }]) =>
          (request && findTrailPackage(catalog.state.getState().manifest, trailId)) ?? [],
      )
      .flatMap(listPackageFiles);
  }

  function listReferencedFiles(): AssetFile[] {
    return [
      ...records.listInstalledPackages().flatMap(listPackageFiles),
      ...[...retainedTrails.values()].flatMap(listOwnerFiles),
      ...listRequestedFiles(),
    ];
  }

  function areReferencesKnown(): boolean {
    // In both cases, storage holds a record that could reference any file.
    if (records.hasUnreadableRecord() || records.hasUnsavedChanges()) return false;
    // Only the manifest lists a request's files.
    const hasRequest = [...records.state.getState().values()].some(({ request }) => request);
    return !hasRequest || catalog.state.getState().manifest !== null;
  }

  async function deleteUnreferencedFiles(): Promise<void> {
    const transferNames = await ports.downloader.listTransfers();
    await inventory.reload();
    await records.load();
    if (!ports.downloader.lock.isHeld() || !areReferencesKnown()) return;

    const getFileNames = (files: AssetFile[]) => new Set(files.map((file) => file.fileName));
    const referencedNames = getFileNames(listReferencedFiles());
    const missingNames = getFileNames(listRequestedFiles().filter((file) => !inventory.isStored(file)));
    await inventory.deleteFiles(inventory.listStoredFileNames().filter((name) => !referencedNames.has(name)));
    for (const name of transferNames) if (!missingNames.has(name)) await discardTransfer(context, name);
  }

  return {
    /** The trails in use, by holder. Their files are kept even after an update or a deletion. */
    retainedTrails,

    /** Never rejects: the next sweep deletes what this one could not. */
    sweepFiles: () =>
      mutex
        .runExclusive(deleteUnreferencedFiles)
        .catch((error) => console.warn('The file sweep failed', error)),
  };
}

export type FileSweeper = ReturnType<typeof createFileSweeper>;
