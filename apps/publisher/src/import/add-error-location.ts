import { UserError } from '../cli/user-error';

/** Returns the result of `action`, and prefixes the message of any UserError that it throws with `location`. */
export function addErrorLocation<Result>(location: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    throw error instanceof UserError ? new UserError(`${location}: ${error.message}`) : error;
  }
}
