import { existsSync, realpathSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { UserError } from '../cli/user-error';
import { isWithinDirectory, type ContentReader } from './content-reader';

/** Resolves the symbolic links in `absolutePath`, whose last segments need not exist. */
export function resolveRealPath(absolutePath: string): string {
  if (existsSync(absolutePath)) return realpathSync.native(absolutePath);
  const parentPath = path.dirname(absolutePath);
  return parentPath === absolutePath
    ? absolutePath
    : path.join(resolveRealPath(parentPath), path.basename(absolutePath));
}

/** Writes atomically. Throws if a symbolic link leads `filePath` out of the content directory. */
export async function writeContentFile(
  reader: ContentReader,
  filePath: string,
  data: string | Buffer,
): Promise<void> {
  const realPath = resolveRealPath(path.join(reader.directory, filePath));
  if (!isWithinDirectory(realPath, reader.directory)) {
    throw new UserError(`${filePath} leads outside the content folder.`, { fix: 'Remove the link.' });
  }
  await mkdir(path.dirname(realPath), { recursive: true });
  await writeFileAtomic(realPath, data);
}
