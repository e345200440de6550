import { hasPosition, type Position, type Trail, type Waypoint } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';

export const NEARBY_RADIUS_M = 1000;

export interface Place {
  trail: Trail;
  point: Waypoint;
}

export interface MeasuredPlace extends Place {
  distanceM: number;
}

/** Returns every point of `trails`, without the at-home points that retell one of the others. */
export function listPlaces(trails: Trail[]): Place[] {
  const places = trails.flatMap((trail) => trail.points.map((point) => ({ trail, point })));
  const pointIds = new Set(places.map(({ point }) => point.id));
  return places.filter(({ point }) => point.sameAs === null || !pointIds.has(point.sameAs));
}

/** Returns the places within `NEARBY_RADIUS_M` of `origin`, nearest first, and the nearest at any distance. */
export function findNearbyPlaces(
  places: Place[],
  origin: Position,
): { nearby: MeasuredPlace[]; nearest?: MeasuredPlace } {
  const measured = places
    .flatMap(({ trail, point }) =>
      hasPosition(point) ? { trail, point, distanceM: calculateDistanceM(origin, point) } : [],
    )
    .sort((first, second) => first.distanceM - second.distanceM);
  return { nearby: measured.filter((place) => place.distanceM <= NEARBY_RADIUS_M), nearest: measured[0] };
}
