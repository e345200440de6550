import { isAccurateFix, isValidFix, type Fix } from '@trails/walk';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Alerts } from '../../ports/alerts';
import type { Lifecycle } from '../../ports/lifecycle';
import type { LocationAccess, LocationProvider, LocationScope } from '../../ports/location';
import type { SettingsStore } from '../settings/settings-store';
import { canWatchPosition, hasPermission } from './location-access';

const HEALTH_CHECK_INTERVAL_MS = 3000;
const SIGNAL_TIMEOUT_MS = 15_000;

export type GpsSignal = 'searching' | 'good' | 'weak';

interface LocationState {
  access: LocationAccess;
  /** The latest fix of the foreground watch. */
  fix: Fix | null;
  signal: GpsSignal;
}

interface LocationDependencies {
  ports: { alerts: Alerts; lifecycle: Lifecycle; location: LocationProvider };
  settings: Pick<SettingsStore, 'getTranslator'>;
}

/** Holds the permission state and the one foreground watch, which runs only while something retains it. */
export function createLocationStore({
  ports: { alerts, lifecycle, location },
  settings,
}: LocationDependencies) {
  const state = createStore<LocationState>(() => ({
    access: { permission: 'undetermined', isPrecise: true, areServicesEnabled: true },
    fix: null,
    signal: 'searching',
  }));
  let retainCount = 0;
  let lastReceivedMs = 0;
  let unsubscribeWatch: (() => void) | null = null;
  let healthCheckTimer: ReturnType<typeof setInterval> | undefined;

  function handleFix(fix: Fix): void {
    if (!isValidFix(fix)) return;
    lastReceivedMs = Date.now();
    state.setState({ fix, signal: isAccurateFix(fix) ? 'good' : 'weak' });
  }

  function stopWatch(): void {
    if (!unsubscribeWatch) return;
    unsubscribeWatch();
    unsubscribeWatch = null;
    state.setState({ signal: 'searching' });
  }

  /** The next health check starts a new watch, so a persistent error cannot cause a busy loop. */
  function handleWatchError(): void {
    stopWatch();
    void refreshAccess();
  }

  /** Android's quick settings and a browser's site settings change access without any event. */
  function checkHealth(): void {
    const silenceMs = Date.now() - lastReceivedMs;
    if (silenceMs >= SIGNAL_TIMEOUT_MS) state.setState({ signal: 'searching' });
    if (silenceMs >= HEALTH_CHECK_INTERVAL_MS) void refreshAccess().then(syncWatch);
  }

  function syncWatch(): void {
    const isNeeded = retainCount > 0 && lifecycle.isVisible();
    const canWatch = canWatchPosition(state.getState().access);
    clearInterval(healthCheckTimer);
    if (isNeeded) healthCheckTimer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);

    if (isNeeded && canWatch) unsubscribeWatch ??= location.watchPosition(handleFix, handleWatchError);
    else stopWatch();
    if (state.getState().fix && (retainCount === 0 || !canWatch)) state.setState({ fix: null });
  }

  async function refreshAccess(): Promise<void> {
    try {
      const access = await location.readAccess();
      if (shallow(access, state.getState().access)) return;
      // A watch keeps the precision that was granted when it started.
      stopWatch();
      state.setState({ access });
      syncWatch();
    } catch (error) {
      console.warn('Failed to read location access', error);
    }
  }

  /** Background tracking also needs notifications: its persistent one, and those of arrivals. */
  async function requestPermission(scope: LocationScope): Promise<boolean> {
    try {
      await location.requestPermission(scope);
      if (scope === 'background' && hasPermission(await location.readAccess(), 'foreground')) {
        await alerts.requestPermission(settings.getTranslator().formatMessage('walk.notification.channel'));
      }
    } catch (error) {
      console.warn(`Failed to request ${scope} location permission`, error);
    }
    await refreshAccess();
    return hasPermission(state.getState().access, scope);
  }

  return {
    state,
    refreshAccess,
    requestPermission,
    supportsBackground: location.background !== null,

    async load(): Promise<void> {
      lifecycle.subscribe((isVisible) => {
        syncWatch();
        if (isVisible) void refreshAccess();
      });
      await refreshAccess();
    },

    /** Keeps the watch running while the app is visible. Returns a function that releases it. */
    retainWatch(): () => void {
      retainCount += 1;
      syncWatch();
      return () => {
        retainCount -= 1;
        syncWatch();
      };
    },
  };
}

export type LocationStore = ReturnType<typeof createLocationStore>;
