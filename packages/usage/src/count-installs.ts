import type pg from 'pg';
import { hashUuid } from './day-secrets';

/**
 * A day keeps only its smallest hashes (a k-minimum-values sketch), so that invented install ids cannot
 * grow it. Below this size the count is exact; above it, the standard error is 1.6%.
 */
export const MAX_INSTALL_HASHES = 4096;
const HASH_HEX_DIGITS = 12;
const HASH_RANGE = 16 ** HASH_HEX_DIGITS;

const COUNT_INSTALLS_SQL = `
  WITH sketch AS (
    UPDATE open_days
    SET install_hashes = ARRAY(
      SELECT DISTINCT unnest(install_hashes || $2::bigint[]) ORDER BY 1 LIMIT ${MAX_INSTALL_HASHES}
    )
    WHERE day = $1
      AND NOT install_hashes @> $2
      AND coalesce(install_hashes[${MAX_INSTALL_HASHES}], ${HASH_RANGE}) > ANY ($2)
    RETURNING cardinality(install_hashes) AS hash_count, install_hashes[${MAX_INSTALL_HASHES}] AS last_hash
  )
  INSERT INTO daily_installs (day, install_count)
  SELECT $1, CASE
    WHEN hash_count < ${MAX_INSTALL_HASHES} THEN hash_count
    ELSE (hash_count - 1) * ${HASH_RANGE} / last_hash
  END
  FROM sketch
  ON CONFLICT (day) DO UPDATE
  SET install_count = greatest(daily_installs.install_count, excluded.install_count)`;

/** Adds `installIds` to the distinct installs of `day`. Idempotent. */
export async function countInstalls(
  pool: pg.Pool,
  day: string,
  secret: string,
  installIds: string[],
): Promise<void> {
  const hashes = installIds.map((id) => Number.parseInt(hashUuid(secret, id).slice(0, HASH_HEX_DIGITS), 16));
  await pool.query({ name: 'count-installs', text: COUNT_INSTALLS_SQL, values: [day, hashes] });
}
