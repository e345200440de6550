import * as z from 'zod/mini';
import { languageSchema } from './language';
import { idSchema } from './schema-helpers';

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

function createEventSchema<Name extends EventName, Shape extends z.core.$ZodShape>(name: Name, shape: Shape) {
  // Strict, so that a client that adds a property, such as a coordinate, is told so.
  const commonProperties = z.strictObject({
    language: z.optional(languageSchema),
    trailId: z.optional(idSchema),
  });
  return z.object({
    id: z.uuid(),
    event: z.literal(name),
    timestamp: z.iso.datetime({ offset: true }),
    properties: z.extend(commonProperties, shape),
  });
}

export const usageEventSchema = z.discriminatedUnion('event', [
  createEventSchema('app_open', {}),
  createEventSchema('trail_opened', { trailId: idSchema }),
  createEventSchema('walk_started', {}),
  createEventSchema('point_triggered', { pointId: idSchema, method: z.enum(VISIT_METHODS) }),
  createEventSchema('postcard_saved', {}),
  createEventSchema('download_failed', { trailId: idSchema }),
]);
export type UsageEvent = z.output<typeof usageEventSchema>;

/** The body of `POST /events`. */
export interface UsageBatch {
  distinct_id: string;
  events: UsageEvent[];
}
