import type { Fix } from '@trails/walk';
import { canWatchPosition } from '../../apps/guide/src/features/location/location-access';
import type {
  BackgroundLocation,
  LocationAccess,
  LocationPermission,
  LocationProvider,
} from '../../apps/guide/src/ports/location';

export interface SimulatedLocation extends LocationProvider {
  permissionRequestCount: number;
  /** The number of watches ever started. */
  watchCount: number;
  /** The persistent notification, while background updates run. */
  backgroundNotification: { title: string; body: string } | null;
  isWatching(): boolean;
  /** Delivers `fix` to each watch and to the running background task. Resolves when the task has finished. */
  emitFix(fix: Fix): Promise<void>;
  /** A request is granted unless the permission is `blocked`. */
  setPermission(permission: LocationPermission): void;
  setServicesEnabled(areServicesEnabled: boolean): void;
  setPrecise(isPrecise: boolean): void;
}

interface SimulatedLocationOptions {
  permission?: LocationPermission;
  supportsBackground?: boolean;
}

export function createSimulatedLocation({
  permission = 'undetermined',
  supportsBackground = true,
}: SimulatedLocationOptions = {}): SimulatedLocation {
  const watches = new Set<{ onFix(fix: Fix): void; onError(): void }>();
  let access: LocationAccess = { permission, isPrecise: true, areServicesEnabled: true };
  let runTask: ((fixes: Fix[]) => Promise<void>) | undefined;

  function changeAccess(changes: Partial<LocationAccess>): void {
    access = { ...access, ...changes };
    if (!canWatchPosition(access) || 'isPrecise' in changes)
      for (const watch of [...watches]) watch.onError();
  }

  const background: BackgroundLocation = {
    defineTask(handleFixes) {
      runTask = handleFixes;
    },
    async startUpdates(notification) {
      location.backgroundNotification = notification;
    },
    async stopUpdates() {
      location.backgroundNotification = null;
    },
  };

  const location: SimulatedLocation = {
    permissionRequestCount: 0,
    watchCount: 0,
    backgroundNotification: null,
    background: supportsBackground ? background : null,
    openSettings: null,
    readAccess: async () => access,
    isWatching: () => watches.size > 0,
    setPermission: (newPermission) => changeAccess({ permission: newPermission }),
    setServicesEnabled: (areServicesEnabled) => changeAccess({ areServicesEnabled }),
    setPrecise: (isPrecise) => changeAccess({ isPrecise }),

    async requestPermission(scope) {
      location.permissionRequestCount += 1;
      if (access.permission !== 'blocked' && access.permission !== 'background')
        changeAccess({ permission: scope });
    },

    watchPosition(onFix, onError) {
      const watch = { onFix, onError };
      location.watchCount += 1;
      watches.add(watch);
      return () => watches.delete(watch);
    },

    async emitFix(fix) {
      if (!canWatchPosition(access)) return;
      for (const watch of [...watches]) watch.onFix(fix);
      if (location.backgroundNotification) await runTask?.([fix]);
    },
  };
  return location;
}
