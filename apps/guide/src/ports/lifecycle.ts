/** Whether the app is on screen. It is not while the screen is locked, or in a headless launch. */
export interface Lifecycle {
  isVisible(): boolean;
  /** Calls `listener` on each change. Returns a function that unsubscribes. */
  subscribe(listener: (isVisible: boolean) => void): () => void;
}
