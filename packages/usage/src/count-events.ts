import type { UsageEvent } from '@trails/content';
import type pg from 'pg';
import { hashUuid } from './day-secrets';

// One statement, so that a hash and its increment commit together. Both inserts are sorted, so that
// concurrent servers take row locks in the same order and cannot deadlock.
const COUNT_EVENTS_SQL = `
  WITH received AS (
    SELECT *
    FROM unnest($2::uuid[], $3::text[], $4::text[], $5::text[], $6::text[], $7::text[])
      AS columns (event_hash, event, language, trail_id, point_id, method)
  ), inserted AS (
    INSERT INTO counted_events (day, event_hash)
    SELECT $1, event_hash FROM received ORDER BY event_hash
    ON CONFLICT DO NOTHING
    RETURNING event_hash
  )
  INSERT INTO daily_events (day, event, language, trail_id, point_id, method, event_count)
  SELECT $1, event, language, trail_id, point_id, method, count(*)
  FROM received JOIN inserted USING (event_hash)
  GROUP BY event, language, trail_id, point_id, method
  ORDER BY concat_ws('/', event, language, trail_id, point_id, method) COLLATE "C"
  ON CONFLICT (day, event, language, trail_id, point_id, method) DO UPDATE
  SET event_count = daily_events.event_count + excluded.event_count`;

/** Adds to the counts of `day` those of `events` that were not counted before. Their ids must be distinct. */
export async function countEvents(
  pool: pg.Pool,
  day: string,
  secret: string,
  events: UsageEvent[],
): Promise<void> {
  await pool.query(COUNT_EVENTS_SQL, [
    day,
    events.map(({ id }) => hashUuid(secret, id)),
    events.map(({ event }) => event),
    events.map(({ properties }) => properties.language ?? ''),
    events.map(({ properties }) => properties.trailId ?? ''),
    events.map(({ event, properties }) => (event === 'point_triggered' ? properties.pointId : '')),
    events.map(({ event, properties }) => (event === 'point_triggered' ? properties.method : '')),
  ]);
}
