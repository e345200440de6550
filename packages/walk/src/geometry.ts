import type { Position } from '@trails/content';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A displacement on the local tangent plane. Accurate to about 0.1% within 10 km of its origin. */
export interface Offset {
  eastM: number;
  northM: number;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceM(a: Position, b: Position): number {
  const latitudeTerm = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latitudeTerm +
    Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function calculatePathLengthM(positions: readonly Position[]): number {
  return positions.reduce(
    (lengthM, position, index) => lengthM + calculateDistanceM(positions[index - 1] ?? position, position),
    0,
  );
}

export function calculateOffset(origin: Position, position: Position): Offset {
  return {
    eastM: (position.lng - origin.lng) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    northM: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `calculateOffset`. */
export function applyOffset(origin: Position, { eastM, northM }: Offset): Position {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: origin.lng + eastM / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** Returns the bearing of `target` from `origin`, in degrees clockwise from north, from 0 to 360. */
export function calculateBearingDeg(origin: Position, target: Position): number {
  const { eastM, northM } = calculateOffset(origin, target);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolatePosition(start: Position, end: Position, fraction: number): Position {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}
