import { randomUUID } from 'node:crypto';
import type { UsageBatch, UsageEvent } from '@trails/content';
import { getUtcDay } from '@trails/usage';

/** Returns an event with a new id, dated as the app dates it. It is not validated. */
export function createEvent(event = 'app_open', properties = {}, day = getUtcDay(Date.now())): UsageEvent {
  const timestamp = `${day}T00:00:00.000Z`;
  return { id: randomUUID(), event, timestamp, properties: { language: 'cy', ...properties } } as UsageEvent;
}

export function createBatch(events: UsageEvent[], installId: string = randomUUID()): UsageBatch {
  return { distinct_id: installId, events };
}

/** Posts `batch` to a listening server, and returns the status code. */
export async function postBatch(serverUrl: string, batch: UsageBatch): Promise<number> {
  const response = await fetch(`${serverUrl}/events`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(batch),
  });
  await response.arrayBuffer();
  return response.status;
}
