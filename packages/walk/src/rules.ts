import { hasPosition, type LocatedWaypoint, type Position, type Trail } from '@trails/content';
import { calculateDistanceM, calculateOffset, calculateSegmentDistanceM } from './geometry';
import { getRoutePositions } from './route';

export type Sensitivity = 'standard' | 'wide';
const RADIUS_FACTORS: Record<Sensitivity, number> = { standard: 1, wide: 1.5 };

/** How far outside the last point's radius a walker has clearly left the start of a circular trail. */
const DEPARTURE_MARGIN_M = 100;

/** The last point of a circular trail, which overlaps the first. */
export interface CircularFinish {
  point: LocatedWaypoint;
  departureDistanceM: number;
  /** The points that overlap neither the first nor the last. A visit to one proves a departure. */
  distantPointIds: string[];
}

/** What the walk rules need of a trail, computed once. */
export interface WalkRules {
  /** The points that have a position, in order. `radiusM` includes the sensitivity factor. */
  points: LocatedWaypoint[];
  circularFinish: CircularFinish | null;
  hasRoute: boolean;
  /** Measures to the route or, for a trail without one, to the line through its points. */
  calculateTrailDistanceM(position: Position): number;
}

const areOverlapping = (a: LocatedWaypoint, b: LocatedWaypoint) =>
  calculateDistanceM(a, b) <= a.radiusM + b.radiusM;

function findCircularFinish(points: LocatedWaypoint[], route: Position[]): CircularFinish | null {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last || !areOverlapping(first, last)) return null;

  const departureDistanceM = last.radiusM + DEPARTURE_MARGIN_M;
  const distantPointIds = points
    .filter((point) => !areOverlapping(point, first) && !areOverlapping(point, last))
    .map(({ id }) => id);
  const canDepart =
    distantPointIds.length > 0 ||
    route.some((vertex) => calculateDistanceM(vertex, last) > departureDistanceM);
  return canDepart ? { point: last, departureDistanceM, distantPointIds } : null;
}

/** Projects `line` onto a plane once, so that measuring to it needs no trigonometry per vertex. */
function createDistanceCalculator(line: Position[]): (position: Position) => number {
  const [origin] = line;
  if (!origin) return () => Infinity;
  const vertices = line.map((vertex) => calculateOffset(origin, vertex));
  return (position) => {
    const offset = calculateOffset(origin, position);
    return vertices.reduce(
      (minM, end, index) =>
        Math.min(minM, calculateSegmentDistanceM(offset, vertices[index - 1] ?? end, end)),
      Infinity,
    );
  };
}

export function createWalkRules(
  trail: Pick<Trail, 'points' | 'route'>,
  sensitivity: Sensitivity = 'standard',
): WalkRules {
  const points = trail.points
    .filter(hasPosition)
    .map((point) => ({ ...point, radiusM: point.radiusM * RADIUS_FACTORS[sensitivity] }));
  const route = getRoutePositions(trail);
  const hasRoute = route.length > 1;
  return {
    points,
    circularFinish: findCircularFinish(points, route),
    hasRoute,
    calculateTrailDistanceM: createDistanceCalculator(hasRoute ? route : points),
  };
}
