import type { Trail } from '@trails/content';
import { applyFixes, isAccurateFix, shouldAutoPause, type Fix, type WalkEvent } from '@trails/walk';
import { changeStatus } from './journey';
import type { JourneyStore } from './journey-store';
import { createWalkAlerts } from './walk-alerts';
import type { WalkDependencies } from './walk-dependencies';
import { getWalkRules } from './walk-rules';

/** After a longer delivery delay the walker has moved on, so the point is not played. */
const MAX_FIX_DELAY_MS = 60_000;

/**
 * Returns the function that applies fixes to the tracked journey and acts on the resulting events. State
 * changes synchronously, so concurrent calls apply in order. The promise resolves when all is saved.
 */
export function createFixProcessor(
  dependencies: WalkDependencies,
  journeys: JourneyStore,
  canPlayAudio: () => boolean,
) {
  const { narration, settings, visits } = dependencies;
  const alerts = createWalkAlerts(dependencies);

  /** Presents the points that `fix` triggered at once, and records their visits after `journeySaved`. */
  async function handleArrivals(
    trail: Trail,
    events: WalkEvent[],
    fix: Fix,
    journeySaved: Promise<void>,
  ): Promise<void> {
    const points = trail.points.filter(({ id }) =>
      events.some((event) => event.type === 'pointTriggered' && event.pointId === id && event.fix === fix),
    );
    const canPlay = canPlayAudio() && Date.now() - fix.t <= MAX_FIX_DELAY_MS;
    await Promise.all([
      narration.handleArrivals(
        points.map((point) => ({ trail, point })),
        { canPlay },
      ),
      ...points.map(alerts.announceArrival),
      ...points.map((point) => journeySaved.then(() => visits.recordVisit(point, 'gps'))),
    ]);
  }

  /** Pauses as of `timeMs`, so that the time away from the trail is not part of the duration. */
  async function pauseAutomatically(timeMs: number): Promise<void> {
    await journeys.updateRecord(
      (record) => ({ ...changeStatus(record, 'paused', timeMs), isAutoPaused: true }),
      timeMs,
    );
    await alerts.announceAutoPause();
  }

  return async function processFixes(fixes: Fix[]): Promise<void> {
    const { trail, isTracking } = journeys.state.getState();
    const previousProgress = journeys.getProgress();
    if (!isTracking || !trail || !previousProgress) return;

    const rules = getWalkRules(trail, settings.state.getState().sensitivity);
    const update = applyFixes(rules, previousProgress, fixes);
    const { events, progress } = update;
    const journeySaved = journeys.saveUpdate(update);
    const tasks = [journeySaved];

    const latestFix = fixes.find(({ t }) => t === progress.lastFixMs);
    if (latestFix && isAccurateFix(latestFix)) narration.handleWalkerMoved(latestFix);

    const triggeringFixes = new Set(
      events.filter(({ type }) => type === 'pointTriggered').map(({ fix }) => fix),
    );
    for (const fix of triggeringFixes) tasks.push(handleArrivals(trail, events, fix, journeySaved));

    const hasLeftRoute =
      progress.route.status === 'offRoute' && events.some(({ type }) => type === 'routeLeft');
    const hasPointsLeft = progress.triggers.visitedPointIds.length < trail.points.length;
    if (hasLeftRoute && hasPointsLeft) tasks.push(alerts.announceOffRoute());

    if (progress.absence && shouldAutoPause(progress.absence, progress.lastFixMs)) {
      tasks.push(pauseAutomatically(progress.absence.startMs));
    }
    await Promise.all(tasks);
  };
}
