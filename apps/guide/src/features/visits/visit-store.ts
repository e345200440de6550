import { VISIT_METHODS, type VisitMethod, type Waypoint } from '@trails/content';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import type { Analytics } from '../../ports/analytics';
import type { Documents } from '../storage/documents';

const visitSchema = z.object({
  pointId: z.string(),
  trailId: z.string(),
  firstVisitedAt: z.string(),
  method: z.enum(VISIT_METHODS),
});

export type Visit = z.output<typeof visitSchema>;

export function createVisitStore({ documents, analytics }: { documents: Documents; analytics: Analytics }) {
  const document = documents.createDocument<{ visits: Visit[] }>({
    key: 'visits',
    formatVersion: 1,
    schema: z.object({ visits: z.array(visitSchema) }),
    defaultValue: { visits: [] },
  });

  const pointIds = createStore<ReadonlySet<string>>(() => new Set());
  document.state.subscribe(({ visits }) =>
    pointIds.setState(new Set(visits.map(({ pointId }) => pointId)), true),
  );

  return {
    state: document.state,
    pointIds,
    load: document.load,

    /** Captures `point_triggered`, and stores the visit unless the point already has one. */
    recordVisit({ id: pointId, trailId }: Waypoint, method: VisitMethod): Promise<void> {
      analytics.capture('point_triggered', { pointId, trailId, method });
      const visit = { pointId, trailId, method, firstVisitedAt: new Date().toISOString() };
      return document.update((stored) =>
        stored.visits.some((other) => other.pointId === pointId)
          ? stored
          : { visits: [...stored.visits, visit] },
      );
    },

    eraseVisits: () => document.update(() => ({ visits: [] })),
  };
}

export type VisitStore = ReturnType<typeof createVisitStore>;
