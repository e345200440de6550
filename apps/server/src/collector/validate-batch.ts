import { formatIssues, type UsageEvent } from '@trails/content';
import { usageEventSchema } from '@trails/content/event-schema';
import { getTimestampDay } from '@trails/usage';
import * as z from 'zod';
import { HttpError } from '../http/http-error';
import type { DayRange } from './retention';

const MAX_EVENTS_PER_REQUEST = 1000;
/** A rejection quotes the client's ids and keys, whose length is otherwise limited only by the body's. */
const MAX_QUOTED_LENGTH = 300;

const envelopeSchema = z.object({ distinct_id: z.uuid(), events: z.array(z.unknown()) });
const compiledEventSchema = z.compile(usageEventSchema, { strict: true });
const eventIdSchema = z.object({ id: z.string().max(MAX_QUOTED_LENGTH) });

export interface Rejection {
  /** The event's index in the batch. */
  index: number;
  id: string | null;
  reason: string;
}

/** Validates a request body, except for its events. Throws an `HttpError` if the body is not a batch. */
export function parseEnvelope(body: unknown): z.output<typeof envelopeSchema> {
  const result = envelopeSchema.safeParse(body);
  if (!result.success) throw new HttpError(400, `Invalid batch: ${formatIssues(result.error)}`);
  const eventCount = result.data.events.length;
  if (eventCount > MAX_EVENTS_PER_REQUEST) {
    throw new HttpError(413, `events has ${eventCount} items; the limit is ${MAX_EVENTS_PER_REQUEST}`);
  }
  return result.data;
}

/** Validates each event separately, so that an invalid one does not affect the others. */
export function validateEvents(
  values: unknown[],
  { firstDay, lastDay }: DayRange,
): { events: UsageEvent[]; rejections: Rejection[] } {
  const events: UsageEvent[] = [];
  const rejections: Rejection[] = [];

  function rejectEvent(index: number, reason: string): void {
    const id = eventIdSchema.safeParse(values[index]).data?.id ?? null;
    rejections.push({ index, id, reason: reason.slice(0, MAX_QUOTED_LENGTH) });
  }

  for (const [index, value] of values.entries()) {
    const result = compiledEventSchema.safeParse(value);
    if (!result.success) {
      rejectEvent(index, formatIssues(result.error));
      continue;
    }
    const day = getTimestampDay(result.data.timestamp);
    if (day >= firstDay && day <= lastDay) events.push(result.data);
    else rejectEvent(index, `timestamp: must be on a UTC day from ${firstDay} to ${lastDay}`);
  }
  return { events, rejections };
}
