import type { UsageBatch, UsageEvent } from '@trails/content';
import type { UsageStore } from '@trails/server';

export interface MemoryUsageStore extends UsageStore {
  /** Every batch received, repeats included, without its rejected events. */
  readonly batches: UsageBatch[];
  /** Returns the events received, once for each id. */
  getEvents(): UsageEvent[];
}

/** A stand-in for PostgreSQL that keeps what it receives until the process exits. */
export function createMemoryUsageStore(): MemoryUsageStore {
  const batches: UsageBatch[] = [];
  return {
    batches,
    getEvents() {
      const events = batches.flatMap((batch) => batch.events);
      return [...new Map(events.map((event) => [event.id, event])).values()];
    },
    async recordBatch(batch) {
      batches.push(batch);
    },
    async deleteHashesBefore() {},
    async checkAvailability() {},
    async close() {},
  };
}
