import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

// Both are shorter than the app's 10 s request timeout, so an unresponsive database gives a 503.
const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 8_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** A `queryTimeoutMs` of 0 disables the query timeout. */
export function createPool(databaseUrl: string, { queryTimeoutMs = QUERY_TIMEOUT_MS } = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 7,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
  });
  // A lost connection emits `error`, which ends the process if nothing listens. The query that was
  // using the connection rejects too, and the pool replaces it.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/**
 * Applies pending migrations. An advisory lock serializes servers that start together. The connection is
 * not shared, so closing it releases the lock even after a query timeout.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  const client = await pool.connect();
  try {
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    client.release();
    await pool.end();
  }
}
