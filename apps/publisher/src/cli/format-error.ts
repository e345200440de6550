import { inspect } from 'node:util';
import { isSystemError } from './system-error';
import { UserError } from './user-error';

const FIXES_BY_ERROR_CODE: Record<string, string> = {
  ENOSPC: 'The disk is full. Free some space and try again.',
  EACCES: 'Check that you have permission to use that file or folder.',
  EPERM: 'Check that you have permission to use that file or folder.',
  EROFS: 'That disk is read-only. Choose another folder.',
  ENOENT: 'Check the spelling of that file or folder.',
};

/** Formats an error for the terminal. Only an unexpected error includes a stack trace. */
export function formatError(error: unknown): string {
  if (error instanceof UserError) return `error: ${error.message} ${error.fix ?? ''}`.trimEnd();
  if (isSystemError(error))
    return `error: ${error.message}. ${FIXES_BY_ERROR_CODE[error.code ?? ''] ?? ''}`.trimEnd();
  return `Unexpected error. Please report it with this text:\n${inspect(error)}`;
}
