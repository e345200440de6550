/** Keeps the screen on. Call both methods only while the app is visible, and `acquire` again on each return. */
export interface WakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}
