import type { Position } from './geometry';
import type { Waypoint } from './manifest';

export type LocatedWaypoint = Waypoint & Position;

export function hasPosition(point: Waypoint): point is LocatedWaypoint {
  return point.lat !== null && point.lng !== null;
}
