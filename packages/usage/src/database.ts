import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 8_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 8,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection emits `error`, which ends the process if nothing listens. The query that was
  // using the connection rejects too, and the pool replaces it.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** Applies pending migrations. An advisory lock serializes servers that start together. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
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
    // Closing the connection releases the lock even after a query timeout.
    client.release(true);
  }
}
