import type { Waypoint } from '@trails/content';
import { useStore } from 'zustand';
import { useServices } from '../services';

export function useVisitedPointIds(): ReadonlySet<string> {
  return useStore(useServices().visits.pointIds);
}

/** Renders again only when one of `points` is visited. */
export function useVisitedCount(points: Waypoint[]): number {
  return useStore(
    useServices().visits.pointIds,
    (pointIds) => points.filter(({ id }) => pointIds.has(id)).length,
  );
}
