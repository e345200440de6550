import type { UsageBatch, UsageEvent } from '@trails/content';
import { countEvents } from './count-events';
import { countInstalls } from './count-installs';
import { createPool, migrateDatabase } from './database';
import { createDaySecretCache } from './day-secrets';
import { getTimestampDay } from './days';
import { createGroupCommit } from './group-commit';
import type { UsageStore } from './usage-store';

const MAX_BATCHES_PER_COMMIT = 32;
const EVENT_COMMIT_CONCURRENCY = 2;
/** A day's installs are one row, so a concurrent update would wait for its lock and then be evaluated again. */
const INSTALL_COMMIT_CONCURRENCY = 1;
/** Keeps each DELETE well inside the query timeout. */
const MAX_ROWS_PER_DELETE = 50_000;

const DELETE_EVENT_HASHES_SQL = `
  DELETE FROM counted_events
  WHERE ctid = ANY (ARRAY(SELECT ctid FROM counted_events WHERE day < $1 LIMIT ${MAX_ROWS_PER_DELETE}))`;

interface DayUsage {
  installIds: Set<string>;
  events: UsageEvent[];
}

function groupByDay(batches: UsageBatch[]): Map<string, DayUsage> {
  const usageByDay = new Map<string, DayUsage>();
  for (const batch of batches) {
    for (const event of batch.events) {
      const day = getTimestampDay(event.timestamp);
      const usage = usageByDay.get(day) ?? { installIds: new Set(), events: [] };
      usage.installIds.add(batch.distinct_id);
      usage.events.push(event);
      usageByDay.set(day, usage);
    }
  }
  return usageByDay;
}

/** Connects and migrates on first use, and again after any failure, so the database can start later. */
export function createPostgresUsageStore(databaseUrl: string): UsageStore {
  const pool = createPool(databaseUrl);
  const secretCache = createDaySecretCache(pool);
  let migration: Promise<void> | undefined;

  async function runAfterMigration(operation: () => Promise<unknown>): Promise<void> {
    try {
      migration ??= migrateDatabase(databaseUrl);
      await migration;
      await operation();
    } catch (error) {
      migration = undefined;
      secretCache.clear();
      throw error;
    }
  }

  function createBatchCommit(
    countDay: (day: string, secret: string, usage: DayUsage) => Promise<void>,
    maxConcurrency: number,
  ): (batch: UsageBatch) => Promise<void> {
    async function countBatches(batches: UsageBatch[]): Promise<void> {
      for (const [day, usage] of groupByDay(batches))
        await countDay(day, await secretCache.getSecret(day), usage);
    }
    return createGroupCommit((batches) => runAfterMigration(() => countBatches(batches)), {
      maxGroupSize: MAX_BATCHES_PER_COMMIT,
      maxConcurrency,
    });
  }

  const commitEvents = createBatchCommit(
    (day, secret, { events }) => countEvents(pool, day, secret, events),
    EVENT_COMMIT_CONCURRENCY,
  );
  const commitInstall = createBatchCommit(
    (day, secret, { installIds }) => countInstalls(pool, day, secret, [...installIds]),
    INSTALL_COMMIT_CONCURRENCY,
  );

  async function deleteHashes(day: string): Promise<void> {
    await pool.query('DELETE FROM open_days WHERE day < $1', [day]);
    let result;
    do {
      result = await pool.query(DELETE_EVENT_HASHES_SQL, [day]);
    } while (result.rowCount === MAX_ROWS_PER_DELETE);
  }

  return {
    async recordBatch(batch) {
      // Both are idempotent, so the client's retry completes a partial failure.
      const results = await Promise.allSettled([commitEvents(batch), commitInstall(batch)]);
      for (const result of results) if (result.status === 'rejected') throw result.reason;
    },
    deleteHashesBefore: (day) => runAfterMigration(() => deleteHashes(day)),
    checkAvailability: () => runAfterMigration(() => pool.query('SELECT FROM open_days LIMIT 1')),
    close: () => pool.end(),
  };
}
