import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Files, StagedFile } from '../../ports/files';
import type { AssetFile } from './asset-files';

const PROGRESS_NOTIFICATION_INTERVAL_MS = 100;

export interface FileTotals {
  storedBytes: number;
  /** Excludes the files whose size is unknown. */
  missingBytes: number;
  /** The part of `missingBytes` that has arrived but is not verified yet. */
  receivedBytes: number;
  missingFileCount: number;
  isSizeKnown: boolean;
}

/** An in-memory index of the file store, so that screens can query it synchronously. */
export function createFileInventory(files: Files) {
  /** Incremented on each change. */
  const revision = createStore(() => 0);
  const mutex = new Mutex();
  let storedSizes = new Map<string, number>();
  /** Sizes from HEAD responses. Null if the response had none. */
  const measuredSizes = new Map<string, number | null>();
  const receivedSizes = new Map<string, number>();
  let lastNotificationTime = 0;

  function notifyListeners(): void {
    lastNotificationTime = Date.now();
    revision.setState((value) => value + 1);
  }

  function setStoredSize(fileName: string, bytes: number | null): void {
    if (bytes === null) storedSizes.delete(fileName);
    else storedSizes.set(fileName, bytes);
    receivedSizes.delete(fileName);
    notifyListeners();
  }

  function isStored({ fileName, bytes }: AssetFile): boolean {
    return bytes === null ? storedSizes.has(fileName) : storedSizes.get(fileName) === bytes;
  }

  function getExpectedSize({ fileName, bytes }: AssetFile): number | null {
    return bytes ?? measuredSizes.get(fileName) ?? null;
  }

  function calculateTotals(assetFiles: AssetFile[]): FileTotals {
    const totals = {
      storedBytes: 0,
      missingBytes: 0,
      receivedBytes: 0,
      missingFileCount: 0,
      isSizeKnown: true,
    };
    for (const file of assetFiles) {
      if (isStored(file)) {
        totals.storedBytes += storedSizes.get(file.fileName) ?? 0;
        continue;
      }
      const expectedSize = getExpectedSize(file);
      totals.missingFileCount += 1;
      totals.missingBytes += expectedSize ?? 0;
      totals.receivedBytes += Math.min(receivedSizes.get(file.fileName) ?? 0, expectedSize ?? 0);
      totals.isSizeKnown &&= expectedSize !== null;
    }
    return totals;
  }

  files.subscribe((fileName, bytes) => void mutex.runExclusive(() => setStoredSize(fileName, bytes)));

  return {
    subscribe: revision.subscribe,
    isStored,
    getExpectedSize,
    calculateTotals,
    listStoredFileNames: () => [...storedSizes.keys()],
    getUsedBytes: () => [...storedSizes.values()].reduce((sum, bytes) => sum + bytes, 0),
    needsMeasuring: (file: AssetFile) =>
      file.bytes === null && !isStored(file) && !measuredSizes.has(file.fileName),

    /** Reads the file store again, which detects evicted files. */
    reload: () =>
      mutex.runExclusive(async () => {
        storedSizes = await files.listFiles();
        notifyListeners();
      }),

    commitFile: (fileName: string, stagedFile: StagedFile) =>
      mutex.runExclusive(async () => {
        await stagedFile.commit();
        setStoredSize(fileName, stagedFile.bytes);
      }),

    deleteFiles: (fileNames: string[]) =>
      mutex.runExclusive(async () => {
        for (const fileName of fileNames) storedSizes.delete(fileName);
        notifyListeners();
        for (const fileName of fileNames) await files.deleteFile(fileName);
      }),

    setMeasuredSize(fileName: string, bytes: number | null): void {
      measuredSizes.set(fileName, bytes);
      notifyListeners();
    },

    clearMeasuredSize: (fileName: string) => void measuredSizes.delete(fileName),

    setReceivedSize(fileName: string, bytes: number): void {
      receivedSizes.set(fileName, bytes);
      if (Date.now() - lastNotificationTime >= PROGRESS_NOTIFICATION_INTERVAL_MS) notifyListeners();
    },
  };
}

export type FileInventory = ReturnType<typeof createFileInventory>;
