import type { UsageEvent } from '@trails/content';
import pg from 'pg';
import { hashUuid } from './day-secrets';

// One statement, so that the hashes and their increments commit together, and a repeated hash rolls back
// both. Both inserts are sorted, so that concurrent commits lock rows in the same order and cannot deadlock.
// The WHERE clause makes the hashes go first, which halves the time for which the counts are locked.
const COUNT_EVENTS_QUERY = {
  name: 'count-events',
  text: `
    WITH inserted AS (
      INSERT INTO counted_events (day, event_hash)
      SELECT $1, unnest(string_to_array($2, ',')::uuid[]) ORDER BY 2
      RETURNING 1
    )
    INSERT INTO daily_events (day, event, language, trail_id, point_id, method, event_count)
    SELECT $1, split_part(key, '/', 1), split_part(key, '/', 2), split_part(key, '/', 3),
      split_part(key, '/', 4), split_part(key, '/', 5), count(*)
    FROM unnest(string_to_array($3 COLLATE "C", ',')) AS key
    WHERE (SELECT count(*) FROM inserted) > 0
    GROUP BY key ORDER BY key
    ON CONFLICT (day, event, language, trail_id, point_id, method) DO UPDATE
    SET event_count = daily_events.event_count + excluded.event_count`,
};

const FIND_COUNTED_HASHES_SQL = `
  SELECT replace(event_hash::text, '-', '') AS hash FROM counted_events WHERE day = $1 AND event_hash = ANY ($2)`;

/** Joins the key columns of an event's count. The event schema allows no `/` or `,` in any of them. */
function getCounterKey({ event, properties }: UsageEvent): string {
  const { language = '', trailId = '' } = properties;
  const { pointId = '', method = '' } = event === 'point_triggered' ? properties : {};
  return `${event}/${language}/${trailId}/${pointId}/${method}`;
}

/** Returns false, having counted nothing, if any of the hashes was counted before. */
async function tryCountEvents(
  client: pg.PoolClient,
  day: string,
  counterKeysByHash: Map<string, string>,
): Promise<boolean> {
  const values = [day, [...counterKeysByHash.keys()].join(), [...counterKeysByHash.values()].join()];
  try {
    await client.query({ ...COUNT_EVENTS_QUERY, values });
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'counted_events_pkey') return false;
    throw error;
  }
}

/**
 * Adds to the counts of `day` those of `events` that were not counted before. It looks for repeated events
 * only after a unique violation, because they are rare and ON CONFLICT doubles the cost of every insert.
 */
export async function countEvents(
  pool: pg.Pool,
  day: string,
  secret: string,
  events: UsageEvent[],
): Promise<void> {
  const counterKeysByHash = new Map<string, string>();
  for (const event of events) counterKeysByHash.set(hashUuid(secret, event.id), getCounterKey(event));

  // `pool.query` would close the connection after a unique violation.
  const client = await pool.connect();
  try {
    while (counterKeysByHash.size > 0 && !(await tryCountEvents(client, day, counterKeysByHash))) {
      const { rows } = await client.query<{ hash: string }>(FIND_COUNTED_HASHES_SQL, [
        day,
        [...counterKeysByHash.keys()],
      ]);
      for (const { hash } of rows) counterKeysByHash.delete(hash);
    }
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}
