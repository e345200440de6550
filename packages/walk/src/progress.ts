import { z } from 'zod/v3';
import { absenceSchema, classifyProximity, detectVehicle, type Absence } from './absence';
import { isAccurateFix, isValidFix, type Fix } from './fix';
import { createRouteState, routeStateSchema, updateRouteState } from './off-route';
import type { WalkRules } from './rules';
import {
  createTrackRecorder,
  flushTrack,
  recordFix,
  trackRecorderSchema,
  type TrackRecorder,
  type TrackUpdate,
} from './track/recorder';
import { createTriggerState, resetRuns, triggerStateSchema, updateTriggers } from './triggers';

export const AUTO_PAUSE_DELAY_MS = 30 * 60_000;

/** All the state of the rules. It is JSON, and its size does not depend on the length of the walk. */
export const walkProgressSchema = z.object({
  /** A fix is dropped unless it is newer than this. */
  lastFixMs: z.number(),
  absence: z.nullable(absenceSchema),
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
    absence: null,
    triggers: createTriggerState(),
    route: createRouteState(),
    recorder: createTrackRecorder(),
  };
}

/** True if the walker has been far from the trail for `AUTO_PAUSE_DELAY_MS` at `timeMs`. */
export function shouldAutoPause(absence: Absence, timeMs: number): boolean {
  return timeMs - absence.startMs >= AUTO_PAUSE_DELAY_MS;
}

/** Travel to or from the trail is left out of the track, like a pause. */
function updateTrack(recorder: TrackRecorder, absence: Absence | null, fix: Fix, gapMs: number): TrackUpdate {
  if (absence && (absence.hasUsedVehicle || gapMs >= AUTO_PAUSE_DELAY_MS)) return flushTrack(recorder);
  return isAccurateFix(fix) ? recordFix(recorder, fix) : { recorder, keptFixes: [] };
}

function startAbsence({ lastFixMs, recorder }: WalkProgress, fix: Fix): Absence {
  return { startMs: lastFixMs, referenceFix: recorder.pendingFix ?? fix, hasUsedVehicle: false };
}

function applyFix(rules: WalkRules, previous: WalkProgress, fix: Fix): WalkUpdate {
  const gapMs = fix.t - previous.lastFixMs;
  const trailDistanceM = rules.calculateTrailDistanceM(fix);
  const triggers = updateTriggers(rules, previous.triggers, fix, gapMs);
  const route =
    rules.hasRoute && isAccurateFix(fix)
      ? updateRouteState(previous.route, fix, trailDistanceM, gapMs)
      : previous.route;

  const proximity = classifyProximity(fix, trailDistanceM);
  const currentAbsence = previous.absence ?? (proximity === 'far' ? startAbsence(previous, fix) : null);
  const absence = currentAbsence && detectVehicle(currentAbsence, fix);
  const { recorder, keptFixes } = updateTrack(previous.recorder, absence, fix, gapMs);

  const events: WalkEvent[] = triggers.visitedPointIds
    .slice(previous.triggers.visitedPointIds.length)
    .map((pointId) => ({ type: 'pointTriggered', pointId, fix }));
  if (previous.route.status === 'onRoute' && route.status === 'offRoute')
    events.push({ type: 'routeLeft', fix });

  const progress = {
    lastFixMs: fix.t,
    absence: proximity === 'near' ? null : absence,
    triggers,
    route,
    recorder,
  };
  return { progress, events, keptFixes };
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
