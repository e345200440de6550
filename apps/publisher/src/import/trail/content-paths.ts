import path from 'node:path';
import { isWithinDirectory } from '../../source/content-reader';
import { resolveRealPath } from '../../source/write-content-file';

/** True if `filePath`, which need not exist, is inside `directory` once symbolic links are followed. */
export function isInsideDirectory(filePath: string, directory: string): boolean {
  return isWithinDirectory(resolveRealPath(path.resolve(filePath)), resolveRealPath(path.resolve(directory)));
}
