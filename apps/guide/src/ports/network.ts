/** Whether the device has a network connection. A connection does not imply that the server is reachable. */
export interface Network {
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
