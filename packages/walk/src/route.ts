import type { Position, Trail } from '@trails/content';
import {
  calculateDistanceM,
  calculateOffset,
  calculateSegmentFraction,
  interpolatePosition,
  ZERO_OFFSET,
} from './geometry';

export const WALKING_SPEED_KMH = 4;
const ESTIMATE_STEP_MINUTES = 5;

export interface RouteProjection {
  /** The distance to the nearest position on the route. */
  distanceM: number;
  /** The length of the route from its start to that position. */
  alongM: number;
}

/** Returns the walking time at `WALKING_SPEED_KMH`, rounded up to a multiple of 5 minutes. */
export function estimateWalkMinutes(lengthKm: number): number {
  // Whole seconds, so that a floating-point error cannot add a step.
  const seconds = Math.round((lengthKm / WALKING_SPEED_KMH) * 3600);
  return Math.ceil(seconds / 60 / ESTIMATE_STEP_MINUTES) * ESTIMATE_STEP_MINUTES;
}

export function getRoutePositions(trail: Pick<Trail, 'route'>): Position[] {
  return trail.route.map(([lat, lng]) => ({ lat, lng }));
}

/** Finds the position on `route` that is nearest to `position`. An empty route is infinitely distant. */
export function projectOntoRoute(position: Position, route: readonly Position[]): RouteProjection {
  let nearest = { distanceM: Infinity, alongM: 0 };
  let startAlongM = 0;
  route.forEach((end, index) => {
    const start = route[index - 1] ?? end;
    const fraction = calculateSegmentFraction(
      ZERO_OFFSET,
      calculateOffset(position, start),
      calculateOffset(position, end),
    );
    const projected = interpolatePosition(start, end, fraction);
    const distanceM = calculateDistanceM(position, projected);
    if (distanceM < nearest.distanceM) {
      nearest = { distanceM, alongM: startAlongM + calculateDistanceM(start, projected) };
    }
    startAlongM += calculateDistanceM(start, end);
  });
  return nearest;
}

/** Returns the position `alongM` from the start of `route`, clamped to its ends. */
export function getPositionAlongRoute(route: readonly Position[], alongM: number): Position {
  let [start] = route;
  if (!start) throw new RangeError('route must contain at least one position');
  let remainingM = Math.max(0, alongM);
  for (const end of route) {
    const segmentLengthM = calculateDistanceM(start, end);
    if (remainingM < segmentLengthM) return interpolatePosition(start, end, remainingM / segmentLengthM);
    remainingM -= segmentLengthM;
    start = end;
  }
  return { lat: start.lat, lng: start.lng };
}
