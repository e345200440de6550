import type { Position } from '@trails/content';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A displacement on the local tangent plane. Accurate to about 0.1% within 10 km of its origin. */
export interface Offset {
  eastM: number;
  northM: number;
}

export const ZERO_OFFSET: Offset = { eastM: 0, northM: 0 };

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

/** Returns how far along the segment, from 0 at `start` to 1 at `end`, it is nearest to `point`. */
export function calculateSegmentFraction(point: Offset, start: Offset, end: Offset): number {
  const eastM = end.eastM - start.eastM;
  const northM = end.northM - start.northM;
  const squaredLength = eastM * eastM + northM * northM;
  if (squaredLength === 0) return 0;
  const dotProduct = (point.eastM - start.eastM) * eastM + (point.northM - start.northM) * northM;
  return Math.min(1, Math.max(0, dotProduct / squaredLength));
}

export function calculateSegmentDistanceM(point: Offset, start: Offset, end: Offset): number {
  const fraction = calculateSegmentFraction(point, start, end);
  const eastM = point.eastM - start.eastM - fraction * (end.eastM - start.eastM);
  const northM = point.northM - start.northM - fraction * (end.northM - start.northM);
  return Math.sqrt(eastM * eastM + northM * northM);
}
