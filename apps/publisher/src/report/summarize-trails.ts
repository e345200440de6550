import type { Localized, Trail, VisitMethod } from '@trails/content';
import { OVERFLOW_ID, type DailyEventCount } from '@trails/usage';
import { groupCounts, sumCounts, type UsageTotals } from './usage-totals';

/** With fewer visits, one walker without location permission would flag every pin. */
export const MIN_VISITS_TO_FLAG = 5;

export interface PointUsage {
  id: string;
  title: Localized;
  /** Null if the trail no longer has the point. */
  order: number | null;
  visits: Record<VisitMethod | 'total', number>;
  /** True if most visits were marked by hand, which suggests a misplaced pin. */
  isMostlyManual: boolean;
}

export interface TrailUsage extends UsageTotals {
  id: string;
  title: Localized;
  /** Null if the guide no longer has the trail. */
  kind: Trail['kind'] | null;
  points: PointUsage[];
}

/** Returns the ids of `published` in order, followed by the other counted ids. */
function listIds(published: { id: string }[], countsById: Map<string, unknown>): string[] {
  const countedIds = [...countsById.keys()].sort(new Intl.Collator('en', { numeric: true }).compare);
  return [...new Set([...published.map(({ id }) => id), ...countedIds])];
}

function summarizePoints(counts: DailyEventCount[], trail: Trail | undefined): PointUsage[] {
  const countsByPointId = groupCounts(counts, ({ pointId }) => pointId);
  return listIds(trail?.points ?? [], countsByPointId).map((id) => {
    const point = trail?.points.find((candidate) => candidate.id === id);
    const visits = { total: 0, gps: 0, manual: 0, audio: 0 };
    for (const { method, count } of countsByPointId.get(id) ?? []) {
      visits.total += count;
      if (method) visits[method] += count;
    }
    const hasPin = id !== OVERFLOW_ID && trail?.kind !== 'audioOnly';
    const isMostlyManual = hasPin && visits.total >= MIN_VISITS_TO_FLAG && visits.manual > visits.total / 2;
    return { id, title: point?.title ?? {}, order: point?.order ?? null, visits, isMostlyManual };
  });
}

export function summarizeTrails(counts: DailyEventCount[], trails: Trail[]): TrailUsage[] {
  // `trailId` is optional in a point's event.
  const trailIdsByPointId = new Map(
    trails.flatMap(({ points }) => points.map(({ id, trailId }) => [id, trailId])),
  );
  const countsByTrailId = groupCounts(
    counts,
    ({ trailId, pointId }) => trailId ?? (pointId && (trailIdsByPointId.get(pointId) ?? OVERFLOW_ID)),
  );

  return listIds(trails, countsByTrailId).map((id) => {
    const trail = trails.find((candidate) => candidate.id === id);
    const trailCounts = countsByTrailId.get(id) ?? [];
    return {
      id,
      title: trail?.title ?? {},
      kind: trail?.kind ?? null,
      ...sumCounts(trailCounts),
      points: summarizePoints(trailCounts, trail),
    };
  });
}
