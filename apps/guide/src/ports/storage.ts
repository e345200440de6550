/** Durable key-value storage for text. Keys match `[A-Za-z0-9_.-]+`. */
export interface Storage {
  read(key: string): Promise<string | undefined>;
  /**
   * Replaces the value of `key` with the result of `updater`, atomically, also across browser tabs.
   * If the process is killed or `updater` throws, the previous value remains.
   */
  update(key: string, updater: (current: string | undefined) => string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Calls `listener` when another browser tab changes a key. Returns a function that unsubscribes. */
  subscribe(listener: (key: string) => void): () => void;
}
