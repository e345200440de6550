import { StorageFullError } from '../../ports/files';
import { createDatabaseGetter } from './database';

export const ASSET_DATABASE_NAME = 'assets';

/** Both object stores map a file name to a Blob. */
export const VERIFIED_STORE_NAME = 'verified';
export const STAGED_STORE_NAME = 'staged';

export const getAssetDatabase = createDatabaseGetter(ASSET_DATABASE_NAME, [
  VERIFIED_STORE_NAME,
  STAGED_STORE_NAME,
]);

export async function readBlob(storeName: string, fileName: string): Promise<Blob | undefined> {
  return (await getAssetDatabase()).get(storeName, fileName);
}

export async function writeBlob(storeName: string, fileName: string, blob: Blob): Promise<void> {
  try {
    await (await getAssetDatabase()).put(storeName, blob, fileName);
  } catch (cause) {
    const isQuotaError = cause instanceof DOMException && cause.name === 'QuotaExceededError';
    throw isQuotaError
      ? new StorageFullError(`Writing ${fileName} exceeded the storage quota`, { cause })
      : cause;
  }
}

export async function deleteBlob(storeName: string, fileName: string): Promise<void> {
  await (await getAssetDatabase()).delete(storeName, fileName);
}
