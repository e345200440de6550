import type { Fix } from '@trails/walk';

export type LocationScope = 'foreground' | 'background';

/** The system can still show its prompt when `denied`, but not when `blocked`. */
export type LocationPermission = 'undetermined' | 'denied' | 'blocked' | LocationScope;

export interface LocationAccess {
  permission: LocationPermission;
  /** False if the user granted approximate location only. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface BackgroundLocation {
  /** Must be called while the entry module is evaluated: a headless launch mounts no component. */
  defineTask(handleFixes: (fixes: Fix[]) => Promise<void>): void;
  /** Starts the updates, or changes their persistent notification. The app must be visible. */
  startUpdates(notification: { title: string; body: string }): Promise<void>;
  /** Also stops updates that an earlier process started. */
  stopUpdates(): Promise<void>;
}

export interface LocationProvider {
  /** Null on a platform that cannot track in the background. */
  background: BackgroundLocation | null;
  /** Opens the system settings for `target`. Null on a platform that cannot. */
  openSettings: ((target: 'permission' | 'services') => Promise<void>) | null;
  /** Never shows a prompt. */
  readAccess(): Promise<LocationAccess>;
  /** Resolves when the user has answered. `readAccess` then gives the result. */
  requestPermission(scope: LocationScope): Promise<void>;
  /**
   * Reports a fix every second or two, also while the user stands still. After `onError` the watch may
   * have ended. Returns a function that stops it.
   */
  watchPosition(onFix: (fix: Fix) => void, onError: () => void): () => void;
}
