import type { LocatedWaypoint, Position } from '@trails/content';
import { calculateDistanceM } from './geometry';
import type { WalkRules } from './rules';

/**
 * Returns the first unvisited point after the latest visited one, wrapping at the end. Before any visit,
 * returns the point nearest to `position`, or without a position the first point.
 */
export function findNextPoint(
  { points, circularFinish }: WalkRules,
  visitedPointIds: readonly string[],
  position: Position | null,
): LocatedWaypoint | undefined {
  const latestIndex = visitedPointIds
    .map((pointId) => points.findIndex(({ id }) => id === pointId))
    .filter((index) => index >= 0)
    .at(-1);
  if (latestIndex !== undefined) {
    const candidates = [...points.slice(latestIndex + 1), ...points.slice(0, latestIndex)];
    return candidates.find(({ id }) => !visitedPointIds.includes(id));
  }

  if (!position || points.length === 0) return points[0];
  return points
    .filter((point) => point !== circularFinish?.point)
    .reduce((nearest, point) =>
      calculateDistanceM(position, point) < calculateDistanceM(position, nearest) ? point : nearest,
    );
}
