-- Up Migration

-- Permanent counts. An empty string in a key column means that the event had no such property.
CREATE TABLE daily_events (
  day date NOT NULL,
  event text COLLATE "C" NOT NULL,
  language text COLLATE "C" NOT NULL,
  trail_id text COLLATE "C" NOT NULL,
  point_id text COLLATE "C" NOT NULL,
  method text COLLATE "C" NOT NULL,
  event_count bigint NOT NULL,
  PRIMARY KEY (day, event, language, trail_id, point_id, method)
) WITH (fillfactor = 70);

CREATE TABLE daily_installs (
  day date PRIMARY KEY,
  install_count integer NOT NULL
);

-- The remaining tables hold only the days that can still receive events.

-- A day's installs are one sorted array, not one row each: a row's physical position and
-- transaction id (ctid, xmin) would link it to the counts that were written at the same time.
CREATE TABLE open_days (
  day date PRIMARY KEY,
  secret text NOT NULL,
  install_hashes bigint[] NOT NULL DEFAULT '{}'
);
ALTER TABLE open_days ALTER install_hashes SET STORAGE EXTERNAL;

-- Keyed hashes of event ids, for deduplication. No install id goes into them.
CREATE TABLE counted_events (
  day date NOT NULL,
  event_hash uuid NOT NULL,
  PRIMARY KEY (day, event_hash)
);
