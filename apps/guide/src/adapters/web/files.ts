import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { LEADING_BYTE_COUNT, StorageFullError, type Files } from '../../ports/files';
import { createDatabaseGetter } from './database';
import { stagedBlobs } from './staged-blobs';

const DATABASE_NAME = 'assets';
/** Maps a file name to a Blob. */
const STORE_NAME = 'files';

type FileChange = [fileName: string, bytes: number | null];

/**
 * Keeps files in IndexedDB and serves them as `blob:` URLs, which are seekable without a service worker.
 * It also works on a plain-HTTP LAN address, which has no `crypto.subtle` or `navigator.storage`.
 */
export function createWebFiles(): Files {
  const getDatabase = createDatabaseGetter(DATABASE_NAME, [STORE_NAME]);
  const channel = new BroadcastChannel(DATABASE_NAME);
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(fileName: string): void {
    const objectUrl = objectUrls.get(fileName);
    if (objectUrl !== undefined) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(fileName);
  }

  function publishChange(...change: FileChange): void {
    revokeObjectUrl(change[0]);
    channel.postMessage(change);
  }

  function subscribe(listener: (...change: FileChange) => void): () => void {
    const handleMessage = (event: MessageEvent<FileChange>) => listener(...event.data);
    channel.addEventListener('message', handleMessage);
    return () => channel.removeEventListener('message', handleMessage);
  }

  async function commitBlob(fileName: string, blob: Blob): Promise<void> {
    try {
      await (await getDatabase()).put(STORE_NAME, blob, fileName);
    } catch (cause) {
      const isQuotaError = cause instanceof DOMException && cause.name === 'QuotaExceededError';
      throw isQuotaError ? new StorageFullError(`Writing ${fileName} exceeded the quota`, { cause }) : cause;
    }
    stagedBlobs.delete(fileName);
    publishChange(fileName, blob.size);
  }

  subscribe(revokeObjectUrl);

  return {
    subscribe,

    async listFiles() {
      const { store } = (await getDatabase()).transaction(STORE_NAME);
      const [fileNames, blobs] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return new Map(blobs.map((blob: Blob, index) => [String(fileNames[index]), blob.size]));
    },

    async getFileUri(fileName) {
      if (objectUrls.has(fileName)) return objectUrls.get(fileName);
      const blob: Blob | undefined = await (await getDatabase()).get(STORE_NAME, fileName);
      // A concurrent call may have created the URL during the read.
      if (blob && !objectUrls.has(fileName)) objectUrls.set(fileName, URL.createObjectURL(blob));
      return objectUrls.get(fileName);
    },

    async deleteFile(fileName) {
      await (await getDatabase()).delete(STORE_NAME, fileName);
      publishChange(fileName, null);
    },

    async openStagedFile(fileName) {
      const blob = stagedBlobs.get(fileName);
      if (!blob) return undefined;
      const data = new Uint8Array(await blob.arrayBuffer());
      return {
        bytes: data.length,
        sha256: bytesToHex(sha256(data)),
        leadingBytes: data.subarray(0, LEADING_BYTE_COUNT),
        commit: () => commitBlob(fileName, blob),
      };
    },

    async getFreeBytes() {
      const { quota, usage = 0 } = (await navigator.storage?.estimate?.()) ?? {};
      return quota === undefined ? null : quota - usage;
    },

    requestPersistence: () => void navigator.storage?.persist().catch(console.warn),
  };
}
