export interface TransferRequest {
  url: string;
  /** The name of the staged file to write. It also identifies the transfer. */
  fileName: string;
  /** Aborting pauses the transfer and rejects its promise. */
  signal: AbortSignal;
  /** `receivedBytes` includes the bytes from before a resume. */
  onProgress(receivedBytes: number): void;
}

/** Ensures that one browser tab at a time writes and deletes files. A phone always holds it. */
export interface DownloadLock {
  /** Takes the lock from the tab that holds it. That tab regains it when this one closes. */
  acquire(): Promise<void>;
  isHeld(): boolean;
  subscribe(listener: (isHeld: boolean) => void): () => void;
}

/** Transfers URLs to staged files. It neither retries nor verifies. */
export interface Downloader {
  maxParallelTransfers: number;
  lock: DownloadLock;
  /**
   * Starts the transfer, or resumes the one with the same `fileName`. Resolves when any 2xx body has been
   * written. Rejects with `HttpStatusError` on an error status.
   */
  transferFile(request: TransferRequest): Promise<void>;
  /** Returns the file names of all transfers and staged files, including those of an earlier launch. */
  listTransfers(): Promise<string[]>;
  /** Stops the transfer, if any, and deletes its staged file. */
  discardTransfer(fileName: string): Promise<void>;
}
