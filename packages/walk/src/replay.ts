import type { LocatedWaypoint, Trail } from '@trails/content';
import { isAccurateFix, isValidFix, type Fix } from './fix';
import { calculateDistanceM } from './geometry';
import { applyFixes, createWalkProgress, interruptWalk, type WalkEvent } from './progress';
import { createWalkRules, type Sensitivity, type WalkRules } from './rules';

export interface PointResult {
  pointId: string;
  /** The trigger radius, including the sensitivity factor. */
  radiusM: number;
  triggeredAtMs: number | null;
  /** True for the last point of a circular trail, which cannot trigger at the start. */
  isCircularFinish: boolean;
  /** The distance of the nearest accurate fix, or null if the track has none. */
  nearestM: number | null;
}

export interface ReplayResult {
  /** In the order in which they triggered. */
  visitedPointIds: string[];
  distanceM: number;
  /** One result for each point that has a position, in trail order. */
  points: PointResult[];
  offRouteAlertTimesMs: number[];
}

function createPointResult(
  rules: WalkRules,
  point: LocatedWaypoint,
  events: WalkEvent[],
  accurateFixes: Fix[],
): PointResult {
  const trigger = events.find((event) => event.type === 'pointTriggered' && event.pointId === point.id);
  const nearestM = accurateFixes.reduce(
    (minM, fix) => Math.min(minM, calculateDistanceM(fix, point)),
    Infinity,
  );
  return {
    pointId: point.id,
    radiusM: point.radiusM,
    triggeredAtMs: trigger?.fix.t ?? null,
    isCircularFinish: point === rules.circularFinish?.point,
    nearestM: accurateFixes.length > 0 ? nearestM : null,
  };
}

/** Applies the walk rules to a recorded track, as one journey with a pause between its `segments`. */
export function replayTrack(
  trail: Pick<Trail, 'points' | 'route'>,
  segments: readonly Fix[][],
  sensitivity: Sensitivity = 'standard',
): ReplayResult {
  const rules = createWalkRules(trail, sensitivity);
  const validSegments = segments.map((fixes) => fixes.filter(isValidFix));
  const events: WalkEvent[] = [];
  let progress = createWalkProgress(0);
  for (const fixes of validSegments) {
    const startMs = fixes.reduce((minMs, { t }) => Math.min(minMs, t), Infinity);
    const update = applyFixes(rules, interruptWalk(progress, startMs).progress, fixes);
    progress = update.progress;
    events.push(...update.events);
  }

  const accurateFixes = validSegments.flat().filter(isAccurateFix);
  return {
    visitedPointIds: progress.triggers.visitedPointIds,
    distanceM: interruptWalk(progress, progress.lastFixMs).progress.recorder.distanceM,
    points: rules.points.map((point) => createPointResult(rules, point, events, accurateFixes)),
    offRouteAlertTimesMs: events.filter(({ type }) => type === 'routeLeft').map(({ fix }) => fix.t),
  };
}
