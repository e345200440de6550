import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server, with a role that may create databases. */
export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://trails:trails@127.0.0.1:5432/postgres';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function queryDatabase(databaseUrl: string, sql: string): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `trails_test_${randomBytes(8).toString('hex')}`;
  await queryDatabase(DATABASE_URL, `CREATE DATABASE ${name}`);
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    async drop() {
      // DROP DATABASE WITH (FORCE) fails for an ordinary role while autovacuum is connected.
      await queryDatabase(
        DATABASE_URL,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
      );
      await queryDatabase(DATABASE_URL, `DROP DATABASE IF EXISTS ${name}`);
    },
  };
}
