import * as z from 'zod/mini';
import { isAccurateFix, isValidFix, type Fix } from './fix';
import {
  AUTO_PAUSE_DELAY_MS,
  createRouteState,
  routeStateSchema,
  updateFarSinceMs,
  updateRouteState,
} from './off-route';
import type { WalkRules } from './rules';
import { createTrackRecorder, flushTrack, recordFix, trackRecorderSchema } from './track/recorder';
import { createTriggerState, resetRuns, triggerStateSchema, updateTriggers } from './triggers';

/** All the state of the rules. It is JSON, and its size does not depend on the length of the walk. */
export const walkProgressSchema = z.object({
  /** A fix is dropped unless it is newer than this. */
  lastFixMs: z.number(),
  farSinceMs: z.nullable(z.number()),
  triggers: triggerStateSchema,
  route: routeStateSchema,
  recorder: trackRecorderSchema,
});
export type WalkProgress = z.output<typeof walkProgressSchema>;

export type WalkEvent =
  { type: 'pointTriggered'; pointId: string; fix: Fix } | { type: 'routeLeft'; fix: Fix };

export interface WalkUpdate {
  progress: WalkProgress;
  events: WalkEvent[];
  /** The fixes to append to the journey's track. */
  keptFixes: Fix[];
}

export function createWalkProgress(startMs: number): WalkProgress {
  return {
    lastFixMs: startMs - 1,
    farSinceMs: null,
    triggers: createTriggerState(),
    route: createRouteState(),
    recorder: createTrackRecorder(),
  };
}

function applyFix(rules: WalkRules, previous: WalkProgress, fix: Fix): WalkUpdate {
  const gapMs = fix.t - previous.lastFixMs;
  const trailDistanceM = rules.calculateTrailDistanceM(fix);
  const isAccurate = isAccurateFix(fix);

  const triggers = updateTriggers(rules, previous.triggers, fix, gapMs);
  const route =
    isAccurate && rules.hasRoute
      ? updateRouteState(previous.route, fix, trailDistanceM, gapMs)
      : previous.route;
  const farSinceMs = updateFarSinceMs(previous.farSinceMs, fix, trailDistanceM);
  const { recorder, keptFixes } = isAccurate
    ? recordFix(previous.recorder, fix)
    : { recorder: previous.recorder, keptFixes: [] };

  const events: WalkEvent[] = triggers.visitedPointIds
    .slice(previous.triggers.visitedPointIds.length)
    .map((pointId) => ({ type: 'pointTriggered', pointId, fix }));
  if (previous.route.status === 'onRoute' && route.status === 'offRoute')
    events.push({ type: 'routeLeft', fix });

  return { progress: { lastFixMs: fix.t, farSinceMs, triggers, route, recorder }, events, keptFixes };
}

/** Applies a batch of raw fixes in time order. Drops those that are invalid, repeated or out of date. */
export function applyFixes(rules: WalkRules, progress: WalkProgress, fixes: readonly Fix[]): WalkUpdate {
  const batch: WalkUpdate = { progress, events: [], keptFixes: [] };
  for (const fix of fixes.filter(isValidFix).sort((a, b) => a.t - b.t)) {
    if (fix.t <= batch.progress.lastFixMs) continue;
    const update = applyFix(rules, batch.progress, fix);
    batch.progress = update.progress;
    batch.events.push(...update.events);
    batch.keptFixes.push(...update.keptFixes);
  }
  return batch;
}

/**
 * Marks a pause, a resumption or the end of the walk at `timeMs`. Completes the track and its distance,
 * resets every run, and makes `applyFixes` drop fixes taken before `timeMs`.
 */
export function interruptWalk(progress: WalkProgress, timeMs: number): WalkUpdate {
  const { recorder, keptFixes } = flushTrack(progress.recorder);
  return {
    progress: { ...createWalkProgress(timeMs), triggers: resetRuns(progress.triggers), recorder },
    events: [],
    keptFixes,
  };
}

/** Records a visit that no fix triggered. The point does not trigger afterwards. */
export function addManualVisit(progress: WalkProgress, pointId: string): WalkProgress {
  const { triggers } = progress;
  if (triggers.visitedPointIds.includes(pointId)) return progress;
  return { ...progress, triggers: { ...triggers, visitedPointIds: [...triggers.visitedPointIds, pointId] } };
}

/** True if the walker has been far from the trail for `AUTO_PAUSE_DELAY_MS`. */
export function shouldAutoPause({ farSinceMs, lastFixMs }: WalkProgress): boolean {
  return farSinceMs !== null && lastFixMs - farSinceMs >= AUTO_PAUSE_DELAY_MS;
}
