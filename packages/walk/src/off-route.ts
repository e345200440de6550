import { z } from 'zod/v3';
import type { Fix } from './fix';

const ON_ROUTE_DISTANCE_M = 30;
const OFF_ROUTE_DISTANCE_M = 48;
const OFF_ROUTE_DISTANCE_PER_ACCURACY = 2;
const ON_ROUTE_EVIDENCE_MS = 8000;
const OFF_ROUTE_EVIDENCE_MS = 20_000;
/** Limits the weight of one fix, so that sparse outliers cannot change the status. */
const MAX_EVIDENCE_PER_FIX_MS = 7000;

export const routeStateSchema = z.object({
  /** `approaching` until the walker first reaches the route. */
  status: z.enum(['approaching', 'onRoute', 'offRoute']),
  /** Grows while fixes contradict `status`, and shrinks while they agree with it. */
  evidenceMs: z.number(),
});
export type RouteState = z.output<typeof routeStateSchema>;

export function createRouteState(): RouteState {
  return { status: 'approaching', evidenceMs: 0 };
}

/** `fix` must be accurate. `gapMs` is the time since the previous fix. */
export function updateRouteState(
  state: RouteState,
  fix: Fix,
  routeDistanceM: number,
  gapMs: number,
): RouteState {
  const isOnRoute = state.status === 'onRoute';
  const contradictsStatus = isOnRoute
    ? routeDistanceM > Math.max(OFF_ROUTE_DISTANCE_M, OFF_ROUTE_DISTANCE_PER_ACCURACY * fix.acc)
    : routeDistanceM <= ON_ROUTE_DISTANCE_M;
  const weightMs = Math.min(gapMs, MAX_EVIDENCE_PER_FIX_MS);
  const evidenceMs = Math.max(0, state.evidenceMs + (contradictsStatus ? weightMs : -weightMs));

  if (evidenceMs < (isOnRoute ? OFF_ROUTE_EVIDENCE_MS : ON_ROUTE_EVIDENCE_MS))
    return { status: state.status, evidenceMs };
  return { status: isOnRoute ? 'offRoute' : 'onRoute', evidenceMs: 0 };
}
