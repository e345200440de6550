import type { Trail, Waypoint } from '@trails/content';
import { addManualVisit, AUTO_PAUSE_DELAY_MS, type Fix } from '@trails/walk';
import { createFixProcessor } from './fix-processor';
import { createJourneyStore } from './journey-store';
import { createTrackingResources } from './tracking-resources';
import type { WalkDependencies } from './walk-dependencies';

/** Runs the walk. It needs no React, so the background task drives the same code as the screens. */
export function createWalkStore(dependencies: WalkDependencies) {
  const { ports, analytics, downloads, location, narration, settings, visits } = dependencies;
  const journeys = createJourneyStore(dependencies);
  const resources = createTrackingResources(dependencies, journeys);
  const processFixes = createFixProcessor(dependencies, journeys, resources.hasAudioSession);
  const { state } = journeys;

  function retainTrailFiles(): void {
    const { journey, trail } = state.getState();
    downloads.retainTrail('walk', journey && trail);
  }

  /** A trigger saves the journey before the visit, so a kill between the two writes is repaired here. */
  async function restoreVisits(): Promise<void> {
    const { journey, trail } = state.getState();
    if (!journey || !trail) return;
    const storedIds = new Set(visits.state.getState().visits.map(({ pointId }) => pointId));
    const missingPoints = trail.points.filter(
      ({ id }) => journey.visitedPointIds.includes(id) && !storedIds.has(id),
    );
    await Promise.all(missingPoints.map((point) => visits.recordVisit(point, 'gps')));
  }

  /** Background tracking outlives a process. Any other interrupted walk waits for "Resume walk". */
  function shouldContinueTracking(): boolean {
    const record = journeys.getRecord();
    return (
      record?.status === 'active' &&
      resources.isBackgroundAllowed() &&
      Date.now() - record.updatedAtMs < AUTO_PAUSE_DELAY_MS
    );
  }

  function openPoint(pointId: string): void {
    const { trail } = state.getState();
    const point = trail?.points.find(({ id }) => id === pointId);
    if (trail && point) narration.openSheet({ trail, point });
  }

  /** The task also delivers while the app is visible. Its fixes are used only while the watch is silent. */
  async function handleBackgroundFixes(fixes: Fix[]): Promise<void> {
    if (location.state.getState().signal === 'searching') await processFixes(fixes);
    await resources.waitUntilSynced();
  }

  /** Does not wait for the answer: a walk also works without location. */
  function requestPermissionIfUndetermined(): void {
    if (location.state.getState().access.permission === 'undetermined')
      void location.requestPermission('foreground');
  }

  return {
    state,
    resourceState: resources.state,
    readTrack: journeys.readTrack,
    eraseJourneys: journeys.eraseJourney,
    pauseWalk: () => journeys.setStatus('paused'),
    endWalk: () => journeys.setStatus('ended'),

    /** Call it after the settings, visits, location, narration and analytics have loaded. */
    async load(): Promise<void> {
      await journeys.load();
      await restoreVisits();
      if (shouldContinueTracking()) await journeys.takeOwnership();
      retainTrailFiles();
      state.subscribe(retainTrailFiles);
      location.state.subscribe(({ fix }, previous) => {
        if (fix && fix !== previous.fix) void processFixes([fix]);
      });
      ports.alerts.subscribeToTaps(openPoint);
      resources.startSyncing();
    },

    /** An entry calls this synchronously. `ready` resolves when every store has loaded. */
    defineBackgroundTask(ready: Promise<void>): void {
      ports.location.background?.defineTask((fixes) => ready.then(() => handleBackgroundFixes(fixes)));
    },

    /** Replaces any unfinished journey. Call it from a tap, which browsers require to unlock audio. */
    async startWalk(trail: Trail): Promise<void> {
      const previousEnded = state.getState().journey ? journeys.setStatus('ended') : undefined;
      narration.discardPausedClip();
      resources.beginAudioSession(trail);
      requestPermissionIfUndetermined();
      analytics.capture('walk_started', { trailId: trail.id });
      await previousEnded;
      await journeys.startJourney(trail);
    },

    async resumeWalk(): Promise<void> {
      if (state.getState().isTracking) return;
      requestPermissionIfUndetermined();
      await journeys.setStatus('active');
    },

    async markVisited(point: Waypoint): Promise<void> {
      await visits.recordVisit(point, 'manual');
      const { journey, trail } = state.getState();
      if (!journey || !trail?.points.some(({ id }) => id === point.id)) return;
      await journeys.updateRecord((record) =>
        record.id === journey.id
          ? { ...record, progress: addManualVisit(record.progress, point.id) }
          : record,
      );
    },

    /** The setting stays on after a refusal, so that a later grant in the system settings takes effect. */
    async enableBackgroundTracking(): Promise<void> {
      await location.requestPermission('background');
      await settings.updateSettings({ backgroundTracking: true });
    },
  };
}

export type WalkStore = ReturnType<typeof createWalkStore>;
