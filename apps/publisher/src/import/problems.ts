import { UserError } from '../cli/user-error';

const MAX_LISTED_PROBLEM_COUNT = 50;

/** Returns the message of a UserError, and rethrows any other error. */
export function getUserMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  throw error;
}

/** Returns the result of `action`, and prefixes the message of any UserError that it throws with `location`. */
export function addErrorLocation<Result>(location: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    throw new UserError(`${location}: ${getUserMessage(error)}`);
  }
}

/** Collects the messages of one import, so that the publisher sees every problem at once. */
export interface Messages {
  errors: string[];
  /** A fix that several errors share, printed once after them. */
  fix?: string;
  notes: string[];
}

/** Joins `lines` for the terminal, which a control character in a cell could otherwise drive. */
export function formatLines(lines: string[]): string {
  return lines.join('\n').replace(/(?!\n)\p{Cc}/gu, ' ');
}

export function assertNoErrors({ errors, fix }: Messages): void {
  if (errors.length === 0) return;
  const lines = errors.slice(0, MAX_LISTED_PROBLEM_COUNT);
  if (errors.length > lines.length) lines.push(`There are ${errors.length - lines.length} more problems.`);
  if (fix) lines.push(fix);
  throw new UserError(formatLines([...lines, 'Nothing was imported.']));
}
