import * as z from 'zod';
import { VISIT_METHODS, type EventName } from './events';
import { LANGUAGES } from './language';
import { ID_PATTERN, MAX_ID_LENGTH } from './schema-helpers';

// The collector compiles this schema, which needs Zod 4. The app imports only its type.

const idSchema = z.string().regex(ID_PATTERN, 'must match [A-Za-z0-9_-]+').max(MAX_ID_LENGTH);

function createEventSchema<Name extends EventName, Shape extends z.core.$ZodShape>(name: Name, shape: Shape) {
  // Strict, so that a client that adds a property, such as a coordinate, is told so.
  const commonProperties = z.strictObject({
    language: z.optional(z.enum(LANGUAGES)),
    trailId: z.optional(idSchema),
  });
  return z.object({
    id: z.uuid(),
    event: z.literal(name),
    timestamp: z.iso.datetime({ offset: true }),
    properties: commonProperties.extend(shape),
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
