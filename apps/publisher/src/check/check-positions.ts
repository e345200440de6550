import { isWithinBounds, type Bounds, type Position } from '@trails/content';
import { calculateDistanceM, projectOntoRoute } from '@trails/walk';
import { formatDistance } from '../cli/format';
import { getPointPositions, type SourcePoint, type SourceTrail } from '../source/model';
import type { Diagnosis } from '../source/problem';

/** With latitude and longitude swapped, this box lies in the Indian Ocean. */
const WALES_BOUNDS: Bounds = { n: 53.5, s: 51.3, e: -2.6, w: -5.5 };
/** Positions further apart than this do not belong to one walk. */
const MAX_WALK_SPAN_M = 50_000;

function isNearAny(position: Position, references: Position[]): boolean {
  return references.some((reference) => calculateDistanceM(position, reference) <= MAX_WALK_SPAN_M);
}

/** True if swapping the coordinates of `position` moves it into Wales, or from far away to near `references`. */
function isSwapped(position: Position, references: Position[]): boolean {
  const swapped = { lat: position.lng, lng: position.lat };
  if (isWithinBounds(position, WALES_BOUNDS)) return false;
  return (
    isWithinBounds(swapped, WALES_BOUNDS) ||
    (!isNearAny(position, references) && isNearAny(swapped, references))
  );
}

function diagnosePosition(
  point: SourcePoint,
  route: Position[],
  otherPositions: Position[],
): Diagnosis | null {
  const { position, radiusM } = point;
  if (position === null) return null;
  if (isSwapped(position, route.length > 0 ? route : otherPositions)) {
    return {
      code: 'swapped-coordinates',
      message: 'Latitude and longitude are swapped.',
      fix: `Write "lat: ${position.lng}" and "lng: ${position.lat}".`,
    };
  }
  if (route.length === 0) {
    if (otherPositions.length === 0 || isNearAny(position, otherPositions)) return null;
    return {
      code: 'unreachable-point',
      message: `The point is over ${formatDistance(MAX_WALK_SPAN_M)} from every other point of the walk.`,
      fix: 'Correct its position. A longitude west of Greenwich needs a minus sign.',
    };
  }
  const { distanceM } = projectOntoRoute(position, route);
  if (distanceM <= radiusM) return null;
  return {
    code: 'unreachable-point',
    message: `The point cannot trigger: it is ${formatDistance(distanceM)} from the route, and its radius is ${radiusM} m.`,
    fix: 'Move the point to where a walker stands, take the route nearer, or raise "radiusM".',
  };
}

export function checkPositions(trail: SourceTrail): void {
  const [routeStart] = trail.route;
  const isRouteSwapped = routeStart !== undefined && isSwapped(routeStart, []);
  if (isRouteSwapped) {
    trail.location.getChild('route').reportError({
      code: 'swapped-coordinates',
      message: "The route's latitudes and longitudes are swapped.",
      fix: 'Export it again. GeoJSON and KML give the longitude first.',
    });
  }
  const positions = getPointPositions(trail);
  for (const point of trail.points) {
    const otherPositions = positions.filter((position) => position !== point.position);
    const diagnosis = diagnosePosition(point, isRouteSwapped ? [] : trail.route, otherPositions);
    if (diagnosis !== null) point.location.getChild('lat').reportError(diagnosis);
  }
}
