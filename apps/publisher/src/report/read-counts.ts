import { readDailyCounts, type DailyCounts } from '@trails/usage';
import * as z from 'zod';
import { UserError } from '../cli/user-error';

const UNDEFINED_TABLE_CODE = '42P01';

export interface RequestedPeriod {
  from?: string;
  to?: string;
}

function validatePeriod({ from, to }: RequestedPeriod): void {
  for (const [option, day] of Object.entries({ from, to })) {
    if (day !== undefined && !z.iso.date().safeParse(day).success) {
      throw new UserError(`--${option} ${day} is not a date.`, {
        fix: 'Write it as YYYY-MM-DD, such as 2027-03-01. To name the output file, use --out.',
      });
    }
  }
  if (from && to && from > to) throw new UserError(`--from ${from} is after --to ${to}.`);
}

/** Reads the counts of `period`. Throws a `UserError` if the period is invalid or the database is unusable. */
export async function readCounts(
  databaseUrl: string | undefined,
  period: RequestedPeriod,
): Promise<DailyCounts> {
  validatePeriod(period);
  if (!databaseUrl) {
    throw new UserError('DATABASE_URL is not set.', {
      fix: 'Set it to the server’s database, such as postgres://USER:PASSWORD@HOST:5432/DATABASE.',
    });
  }
  try {
    return await readDailyCounts(databaseUrl, period);
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    if (code === UNDEFINED_TABLE_CODE) {
      throw new UserError('The database at DATABASE_URL has no usage tables.', {
        cause,
        fix: 'Use the same DATABASE_URL as the server, which creates them when it starts.',
      });
    }
    // A connection that fails on several addresses throws an AggregateError with an empty message.
    throw new UserError(`Cannot read the database: ${message || code}.`, {
      cause,
      fix: 'Check that PostgreSQL is running and that DATABASE_URL is right.',
    });
  }
}
