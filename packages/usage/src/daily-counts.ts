import type { EventName, Language, VisitMethod } from '@trails/content';
import { createPool } from './database';

/** The number of events on one UTC day that had the same name and properties. */
export interface DailyEventCount {
  day: string;
  event: EventName;
  language: Language | null;
  trailId: string | null;
  pointId: string | null;
  method: VisitMethod | null;
  count: number;
}

export interface DailyCounts {
  events: DailyEventCount[];
  /** The number of distinct installs that sent an event for each day. */
  installs: { day: string; count: number }[];
}

// Days are read as text and counts as float8, because pg parses a date in the local time zone and
// returns a bigint as a string.
const READ_EVENTS_SQL = `
  SELECT to_char(day, 'YYYY-MM-DD') AS day, event, nullif(language, '') AS language,
    nullif(trail_id, '') AS "trailId", nullif(point_id, '') AS "pointId", nullif(method, '') AS method,
    event_count::float8 AS count
  FROM daily_events WHERE day BETWEEN $1 AND $2 ORDER BY 1, 2, 3, 4, 5, 6`;

const READ_INSTALLS_SQL = `
  SELECT to_char(day, 'YYYY-MM-DD') AS day, install_count AS count
  FROM daily_installs WHERE day BETWEEN $1 AND $2 ORDER BY 1`;

/**
 * Reads the counts from day `from` to day `to`, both included, in order of day. An omitted bound is
 * unlimited. Needs only SELECT privileges.
 */
export async function readDailyCounts(
  databaseUrl: string,
  { from = '-infinity', to = 'infinity' }: { from?: string; to?: string } = {},
): Promise<DailyCounts> {
  const pool = createPool(databaseUrl, { queryTimeoutMs: 0 });
  try {
    const events = await pool.query<DailyEventCount>(READ_EVENTS_SQL, [from, to]);
    const installs = await pool.query<DailyCounts['installs'][number]>(READ_INSTALLS_SQL, [from, to]);
    return { events: events.rows, installs: installs.rows };
  } finally {
    await pool.end();
  }
}
