import { z } from 'zod/v3';
import { isAccurateFix, type Fix } from './fix';
import { calculateDistanceM } from './geometry';
import type { WalkRules } from './rules';

const MIN_RUN_DURATION_MS = 3000;
const MAX_FIX_GAP_MS = 30_000;

export const triggerStateSchema = z.object({
  /** The points visited on this journey, in the order of their visits. */
  visitedPointIds: z.array(z.string()),
  /** For each unvisited point that the last fix qualified for, the start of its unbroken run. */
  runs: z.array(z.object({ pointId: z.string(), startMs: z.number() })),
  /** The start of the unbroken run of fixes far from the finish of a circular trail. */
  departureStartMs: z.nullable(z.number()),
  hasDeparted: z.boolean(),
});
export type TriggerState = z.output<typeof triggerStateSchema>;

export function createTriggerState(): TriggerState {
  return { visitedPointIds: [], runs: [], departureStartMs: null, hasDeparted: false };
}

export function resetRuns(state: TriggerState): TriggerState {
  return { ...state, runs: [], departureStartMs: null };
}

/** Distance counts only after a visit, because a walker can start the walk on the way to the trail. */
function detectDeparture({ circularFinish }: WalkRules, state: TriggerState, fix: Fix): TriggerState {
  if (!circularFinish || state.hasDeparted || state.visitedPointIds.length === 0) return state;
  const isDistant = calculateDistanceM(fix, circularFinish.point) > circularFinish.departureDistanceM;
  const departureStartMs = isDistant ? (state.departureStartMs ?? fix.t) : null;
  const hasDeparted =
    (departureStartMs !== null && fix.t - departureStartMs >= MIN_RUN_DURATION_MS) ||
    circularFinish.distantPointIds.some((id) => state.visitedPointIds.includes(id));
  return { ...state, departureStartMs, hasDeparted };
}

/** Appends to `visitedPointIds`, in trail order, each point whose run of qualifying fixes now spans 3 s. */
export function updateTriggers(
  rules: WalkRules,
  previousState: TriggerState,
  fix: Fix,
  gapMs: number,
): TriggerState {
  if (!isAccurateFix(fix)) return resetRuns(previousState);
  const state = detectDeparture(
    rules,
    gapMs > MAX_FIX_GAP_MS ? resetRuns(previousState) : previousState,
    fix,
  );
  const disabledPoint = state.hasDeparted ? undefined : rules.circularFinish?.point;

  let { visitedPointIds } = state;
  const runs: TriggerState['runs'] = [];
  for (const point of rules.points) {
    if (point === disabledPoint || calculateDistanceM(fix, point) > point.radiusM) continue;
    if (visitedPointIds.includes(point.id)) continue;
    const startMs = state.runs.find(({ pointId }) => pointId === point.id)?.startMs ?? fix.t;
    if (fix.t - startMs >= MIN_RUN_DURATION_MS) visitedPointIds = [...visitedPointIds, point.id];
    else runs.push({ pointId: point.id, startMs });
  }
  return { ...state, visitedPointIds, runs };
}
