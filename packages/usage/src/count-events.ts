import type { UsageEvent } from '@trails/content';
import type pg from 'pg';
import { hashUuid } from './day-secrets';

// One statement, so that a hash and its increment commit together. Both inserts are sorted, so that
// concurrent commits take row locks in the same order and cannot deadlock.
const COUNT_EVENTS_SQL = `
  WITH received (event_hash, counter_key) AS (
    SELECT * FROM unnest(string_to_array($2, ',')::uuid[], string_to_array($3 COLLATE "C", ','))
  ), inserted AS (
    INSERT INTO counted_events (day, event_hash)
    SELECT $1, event_hash FROM received ORDER BY event_hash
    ON CONFLICT DO NOTHING
    RETURNING event_hash
  ), increments AS (
    SELECT counter_key, string_to_array(counter_key, '/') AS parts, count(*) AS event_count
    FROM received JOIN inserted USING (event_hash)
    GROUP BY counter_key
  )
  INSERT INTO daily_events (day, event, language, trail_id, point_id, method, event_count)
  SELECT $1, parts[1], parts[2], parts[3], parts[4], parts[5], event_count
  FROM increments ORDER BY counter_key
  ON CONFLICT (day, event, language, trail_id, point_id, method) DO UPDATE
  SET event_count = daily_events.event_count + excluded.event_count`;

/** Joins the key columns of an event's count. The event schema allows no `/` or `,` in any of them. */
function getCounterKey({ event, properties }: UsageEvent): string {
  const { language = '', trailId = '' } = properties;
  const { pointId = '', method = '' } = event === 'point_triggered' ? properties : {};
  return `${event}/${language}/${trailId}/${pointId}/${method}`;
}

/** Adds to the counts of `day` those of `events` that were not counted before. Their ids must be distinct. */
export async function countEvents(
  pool: pg.Pool,
  day: string,
  secret: string,
  events: UsageEvent[],
): Promise<void> {
  const hashes = events.map(({ id }) => hashUuid(secret, id));
  await pool.query(COUNT_EVENTS_SQL, [day, hashes.join(), events.map(getCounterKey).join()]);
}
