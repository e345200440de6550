export const LEADING_BYTE_COUNT = 64;

export class StorageFullError extends Error {}

/** What the downloader has written so far. It is not served until it has been verified and committed. */
export interface StagedFile {
  bytes: number;
  sha256: string;
  /** Up to `LEADING_BYTE_COUNT` bytes from the start of the file. */
  leadingBytes: Uint8Array;
  /** Moves the file into the store, under the same name. */
  commit(): Promise<void>;
}

/** The store of verified asset files. A file name matches `[a-z0-9.]+`. */
export interface Files {
  /** Returns the size in bytes of each file, by name. */
  listFiles(): Promise<Map<string, number>>;
  /** Returns a URI that an image or an audio player can load, or undefined if the file is missing. */
  getFileUri(fileName: string): Promise<string | undefined>;
  deleteFile(fileName: string): Promise<void>;
  openStagedFile(fileName: string): Promise<StagedFile | undefined>;
  /** Resolves to null if the platform cannot tell. */
  getFreeBytes(): Promise<number | null>;
  /** Asks the platform not to evict the files when space is low. It may refuse. */
  requestPersistence(): void;
  /** Calls `listener` when another browser tab commits a file, or deletes one (`bytes` is then null). */
  subscribe(listener: (fileName: string, bytes: number | null) => void): () => void;
}
