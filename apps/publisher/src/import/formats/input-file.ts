import { readFile, stat } from 'node:fs/promises';
import { UserError } from '../../cli/user-error';
import { BYTES_PER_MB } from '../../source/limits';

const MAX_INPUT_MB = 100;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Throws a UserError that begins with `subject` if `byteCount` exceeds `limitMb`. */
export function assertSizeWithinLimit(subject: string, byteCount: number, limitMb: number): void {
  if (byteCount <= limitMb * BYTES_PER_MB) return;
  const sizeMb = Math.ceil(byteCount / BYTES_PER_MB);
  throw new UserError(`${subject} is ${sizeMb} MB, over the limit of ${limitMb} MB. Export only this trail.`);
}

/** Reads a regular, non-empty file of at most `limitMb`. */
export async function readInputFile(filePath: string, limitMb = MAX_INPUT_MB): Promise<Buffer> {
  const throwReadError = (error: NodeJS.ErrnoException): never => {
    const cause = error.code === 'ENOENT' ? 'there is no such file' : `cannot be read (${error.code})`;
    throw new UserError(`${filePath}: ${cause}.`);
  };
  const stats = await stat(filePath).catch(throwReadError);
  if (!stats.isFile()) throw new UserError(`${filePath}: not a file.`);
  if (stats.size === 0) throw new UserError(`${filePath}: the file is empty. Export it again.`);
  assertSizeWithinLimit(`${filePath}: the file`, stats.size, limitMb);
  return readFile(filePath).catch(throwReadError);
}

export function decodeUtf8(bytes: Uint8Array, filePath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(
      `${filePath}: not UTF-8 text, so letters such as ŵ would be garbled. Save it as UTF-8.`,
    );
  }
}
