import type { Position } from '@trails/content';
import { calculateOffset } from '@trails/walk';
import simplify from 'simplify-js';

/** A drawn route has fewer positions than this. A recorded one has one a second. */
const MAX_UNSIMPLIFIED_POSITION_COUNT = 500;
const TOLERANCE_M = 1;
/** Six decimal places of a degree are about 0.1 m. */
const COORDINATE_DECIMALS = 6;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

function simplifyRoute(route: Position[]): Position[] {
  const [origin] = route;
  if (origin === undefined || route.length <= MAX_UNSIMPLIFIED_POSITION_COUNT) return route;
  const vertices = route.map((position) => {
    const { eastM, northM } = calculateOffset(origin, position);
    return { x: eastM, y: northM, position };
  });
  const keptVertices = new Set(simplify(vertices, TOLERANCE_M));
  return vertices.filter((vertex) => keptVertices.has(vertex)).map((vertex) => vertex.position);
}

/** Returns the route as the manifest stores it. Every app downloads every route, so size matters. */
export function compactRoute(route: Position[]): [number, number][] {
  return simplifyRoute(route).map(({ lat, lng }) => [roundCoordinate(lat), roundCoordinate(lng)]);
}
