import type { UsageBatch, UsageEvent } from '@trails/content';
import { countEvents } from './count-events';
import { countInstalls } from './count-installs';
import { createPool, migrateDatabase } from './database';
import { getDaySecret } from './day-secrets';
import { getTimestampDay } from './days';
import { createGroupCommit } from './group-commit';
import type { UsageStore } from './usage-store';

const COMMIT_LIMITS = { maxGroupSize: 32, maxConcurrency: 3 };
/** Keeps each DELETE well inside the query timeout. */
const MAX_ROWS_PER_DELETE = 50_000;

const DELETE_EVENT_HASHES_SQL = `
  DELETE FROM counted_events
  WHERE ctid = ANY (ARRAY(SELECT ctid FROM counted_events WHERE day < $1 LIMIT ${MAX_ROWS_PER_DELETE}))`;

interface DayUsage {
  installIds: Set<string>;
  eventsById: Map<string, UsageEvent>;
}

function groupByDay(batches: UsageBatch[]): Map<string, DayUsage> {
  const usageByDay = new Map<string, DayUsage>();
  for (const batch of batches) {
    for (const event of batch.events) {
      const day = getTimestampDay(event.timestamp);
      const usage = usageByDay.get(day) ?? { installIds: new Set(), eventsById: new Map() };
      usage.installIds.add(batch.distinct_id);
      usage.eventsById.set(event.id.toLowerCase(), event);
      usageByDay.set(day, usage);
    }
  }
  return usageByDay;
}

/** Connects and migrates on first use, and again after any failure, so the database can start later. */
export function createPostgresUsageStore(databaseUrl: string): UsageStore {
  const pool = createPool(databaseUrl);
  let migration: Promise<void> | undefined;

  async function runAfterMigration(operation: () => Promise<unknown>): Promise<void> {
    try {
      migration ??= migrateDatabase(databaseUrl);
      await migration;
      await operation();
    } catch (error) {
      migration = undefined;
      throw error;
    }
  }

  async function recordBatches(batches: UsageBatch[]): Promise<void> {
    for (const [day, { installIds, eventsById }] of groupByDay(batches)) {
      const secret = await getDaySecret(pool, day);
      // Both are idempotent, so the client's retry completes a partial failure.
      await Promise.all([
        countInstalls(pool, day, secret, [...installIds]),
        countEvents(pool, day, secret, [...eventsById.values()]),
      ]);
    }
  }

  async function deleteHashes(day: string): Promise<void> {
    await pool.query('DELETE FROM open_days WHERE day < $1', [day]);
    let result;
    do {
      result = await pool.query(DELETE_EVENT_HASHES_SQL, [day]);
    } while (result.rowCount === MAX_ROWS_PER_DELETE);
  }

  return {
    recordBatch: createGroupCommit<UsageBatch>(
      (batches) => runAfterMigration(() => recordBatches(batches)),
      COMMIT_LIMITS,
    ),
    deleteHashesBefore: (day) => runAfterMigration(() => deleteHashes(day)),
    checkAvailability: () => runAfterMigration(() => pool.query('SELECT FROM open_days LIMIT 1')),
    close: () => pool.end(),
  };
}
