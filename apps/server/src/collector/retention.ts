import { MAX_EVENT_AGE_DAYS } from '@trails/content';
import { addDays, getUtcDay, type UsageStore } from '@trails/usage';
import type { FastifyInstance } from 'fastify';

export const CLEANUP_INTERVAL_MS = 10 * 60_000;

export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/**
 * Returns the UTC days that the collector accepts events for. The limits are whole days because the app
 * rounds timestamps down to the day. Tomorrow is included for a device whose clock is fast.
 */
export function getAcceptedDays(nowMs: number): DayRange {
  const today = getUtcDay(nowMs);
  return { firstDay: addDays(today, -MAX_EVENT_AGE_DAYS), lastDay: addDays(today, 1) };
}

/** Deletes the hashes of days that no longer accept events, at startup and then periodically. */
export function scheduleHashCleanup(server: FastifyInstance, usageStore: UsageStore): void {
  let timer: NodeJS.Timeout | undefined;
  let cleanup: Promise<void> | undefined;

  function startCleanup(): void {
    // The delay of one interval covers a request in flight at midnight, and clock skew between servers.
    const { firstDay } = getAcceptedDays(Date.now() - CLEANUP_INTERVAL_MS);
    cleanup = usageStore.deleteHashesBefore(firstDay).catch((error: unknown) => {
      server.log.warn({ err: error }, 'The database is unavailable; hash cleanup will run again later');
    });
  }

  server.addHook('onReady', async () => {
    startCleanup();
    timer = setInterval(startCleanup, CLEANUP_INTERVAL_MS).unref();
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await cleanup;
  });
}
