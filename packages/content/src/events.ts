import type { UsageEvent } from './event-schema';

export type { UsageEvent };

export const MAX_EVENT_AGE_DAYS = 7;
export const MAX_EVENTS_PER_BATCH = 100;

export const VISIT_METHODS = ['gps', 'manual', 'audio'] as const;
export type VisitMethod = (typeof VISIT_METHODS)[number];

/** The properties that the caller supplies for each event. The analytics client adds `language`. */
export interface EventProperties {
  app_open: Record<string, never>;
  trail_opened: { trailId: string };
  walk_started: { trailId: string };
  point_triggered: { trailId: string; pointId: string; method: VisitMethod };
  postcard_saved: { trailId?: string };
  download_failed: { trailId: string };
}
export type EventName = keyof EventProperties;

/** The body of `POST /events`. */
export interface UsageBatch {
  distinct_id: string;
  events: UsageEvent[];
}
