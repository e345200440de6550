import { hash, randomBytes } from 'node:crypto';
import type pg from 'pg';

/** Short, so that a secret does not stay in memory after its row is deleted. */
const SECRET_TTL_MS = 1000;

/** Returns the secret of `day`, which the first server to ask creates and every server shares. */
async function fetchDaySecret(pool: pg.Pool, day: string): Promise<string> {
  const { rows } = await pool.query<{ secret: string }>('SELECT secret FROM open_days WHERE day = $1', [day]);
  if (rows[0]) return rows[0].secret;

  const secret = randomBytes(32).toString('base64');
  await pool.query('INSERT INTO open_days (day, secret) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    day,
    secret,
  ]);
  return fetchDaySecret(pool, day);
}

export function createDaySecretCache(pool: pg.Pool) {
  const secretsByDay = new Map<string, string>();
  return {
    async getSecret(day: string): Promise<string> {
      const cachedSecret = secretsByDay.get(day);
      if (cachedSecret !== undefined) return cachedSecret;
      const secret = await fetchDaySecret(pool, day);
      secretsByDay.set(day, secret);
      setTimeout(() => secretsByDay.delete(day), SECRET_TTL_MS).unref();
      return secret;
    },
    clear: () => secretsByDay.clear(),
  };
}

/**
 * Returns a 128-bit keyed hash of `uuid`, in hex. Both inputs have a fixed length, so a secret prefix
 * is as strong as HMAC here, and faster.
 */
export function hashUuid(secret: string, uuid: string): string {
  return hash('sha256', secret + uuid.toLowerCase()).slice(0, 32);
}
