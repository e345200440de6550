import { selectText, type Trail } from '@trails/content';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { hasPermission } from '../location/location-access';
import type { JourneyStore } from './journey-store';
import type { WalkDependencies } from './walk-dependencies';

/** Holds the watch, background updates, wake lock and audio session for exactly as long as a walk is tracked. */
export function createTrackingResources(
  { ports, location, narration, settings }: WalkDependencies,
  journeys: JourneyStore,
) {
  const { lifecycle, wakeLock } = ports;
  const { background } = ports.location;
  const state = createStore<{ backgroundStatus: 'stopped' | 'running' | 'failed' }>(() => ({
    backgroundStatus: 'stopped',
  }));
  const mutex = new Mutex();
  let lastInputs: ReturnType<typeof readInputs> | undefined;
  let releaseWatch: (() => void) | null = null;
  let audioSession: { trail: Trail; isBackgroundTracking: boolean } | null = null;
  let hasWakeLock = false;

  function isBackgroundAllowed(): boolean {
    return (
      background !== null &&
      settings.state.getState().backgroundTracking &&
      hasPermission(location.state.getState().access, 'background')
    );
  }

  function readInputs() {
    const { trail, isTracking } = journeys.state.getState();
    return {
      trackedTrail: isTracking ? trail : null,
      isBackgroundAllowed: isBackgroundAllowed(),
      areServicesEnabled: location.state.getState().access.areServicesEnabled,
      isVisible: lifecycle.isVisible(),
      translator: settings.getTranslator(),
    };
  }

  function beginAudioSession(trail: Trail): void {
    const isBackgroundTracking = isBackgroundAllowed();
    if (shallow(audioSession, { trail, isBackgroundTracking })) return;
    audioSession = { trail, isBackgroundTracking };
    narration.beginWalk(trail, { isBackgroundTracking });
  }

  /** Starts again on each return to the app, which restores updates that the system has stopped. */
  async function syncBackgroundUpdates(): Promise<void> {
    const { trackedTrail, isBackgroundAllowed, areServicesEnabled, isVisible, translator } = readInputs();
    try {
      if (!trackedTrail || !isBackgroundAllowed) {
        await background?.stopUpdates();
        state.setState({ backgroundStatus: 'stopped' });
      } else if (isVisible && areServicesEnabled) {
        await background?.startUpdates({
          title: selectText(trackedTrail.title, translator.language),
          body: translator.formatMessage('walk.notification.tracking'),
        });
        state.setState({ backgroundStatus: 'running' });
      }
    } catch (error) {
      console.warn('Failed to start or stop background location updates', error);
      state.setState({ backgroundStatus: 'failed' });
    }
  }

  async function syncWakeLock(): Promise<void> {
    const { trackedTrail, isVisible } = readInputs();
    if (!isVisible) return;
    const isNeeded = trackedTrail !== null && state.getState().backgroundStatus !== 'running';
    try {
      if (isNeeded) await wakeLock.acquire();
      else if (hasWakeLock) await wakeLock.release();
      hasWakeLock = isNeeded;
    } catch (error) {
      console.warn('Failed to change the wake lock', error);
    }
  }

  function syncResources(): void {
    const inputs = readInputs();
    if (shallow(inputs, lastInputs)) return;
    lastInputs = inputs;

    if (inputs.trackedTrail) {
      releaseWatch ??= location.retainWatch();
      // The system grants an audio session only to a visible app.
      if (inputs.isVisible) beginAudioSession(inputs.trackedTrail);
    } else if (releaseWatch) {
      releaseWatch();
      releaseWatch = null;
      audioSession = null;
      narration.endWalk();
    }
    void mutex.runExclusive(() => syncBackgroundUpdates().then(syncWakeLock));
  }

  return {
    state,
    isBackgroundAllowed,
    beginAudioSession,
    /** False after a headless launch, until the app becomes visible. */
    hasAudioSession: () => audioSession !== null,
    waitUntilSynced: () => mutex.waitForUnlock(),

    startSyncing(): void {
      for (const source of [journeys.state, settings.state, location.state, lifecycle])
        source.subscribe(syncResources);
      syncResources();
    },
  };
}
