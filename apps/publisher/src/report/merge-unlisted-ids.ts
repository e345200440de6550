import type { Manifest } from '@trails/content';
import { OVERFLOW_ID, type DailyCounts } from '@trails/usage';

/**
 * Replaces each id that `manifest` does not have with `OVERFLOW_ID`. Anyone can post an id to the
 * collector, so the page for funders must not print them.
 */
export function mergeUnlistedIds({ events, installs }: DailyCounts, { trails }: Manifest): DailyCounts {
  const trailIds = new Set(trails.map(({ id }) => id));
  const pointIds = new Set(trails.flatMap(({ points }) => points.map(({ id }) => id)));
  const replaceId = (id: string | null, listedIds: Set<string>) =>
    id === null || listedIds.has(id) ? id : OVERFLOW_ID;
  return {
    installs,
    events: events.map((count) => ({
      ...count,
      trailId: replaceId(count.trailId, trailIds),
      pointId: replaceId(count.pointId, pointIds),
    })),
  };
}
