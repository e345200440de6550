import { realpathSync, statSync, type Stats } from 'node:fs';
import path from 'node:path';
import { isSafeAssetPath } from '@trails/content';

const NOT_FOUND_CODES = new Set(['ENOENT', 'ENOTDIR', 'ENAMETOOLONG', 'ELOOP']);

export interface PublicFile {
  realPath: string;
  stats: Stats;
}

function isPublicPath(relativePath: string): boolean {
  return isSafeAssetPath(relativePath) && !relativePath.split('/').some((segment) => segment.startsWith('.'));
}

/**
 * Finds the regular file at `relativePath` under `rootDirectory`. Returns undefined if there is none, or
 * if the path, before or after resolving symlinks, leaves the directory or has a dot-name.
 * Synchronous, because reading metadata from a local disk costs less than a trip to the thread pool.
 */
export function findPublicFile(rootDirectory: string, relativePath: string): PublicFile | undefined {
  if (!isPublicPath(relativePath)) return undefined;
  const filePath = path.resolve(rootDirectory, relativePath);
  try {
    const realPath = realpathSync.native(filePath);
    if (realPath !== filePath) {
      const realRelativePath = path.relative(realpathSync.native(rootDirectory), realPath);
      if (!isPublicPath(realRelativePath.replaceAll(path.sep, '/'))) return undefined;
    }
    const stats = statSync(realPath);
    return stats.isFile() ? { realPath, stats } : undefined;
  } catch (error) {
    if (NOT_FOUND_CODES.has((error as NodeJS.ErrnoException).code ?? '')) return undefined;
    throw error;
  }
}

/** Returns a cache key that changes whenever the file is modified or replaced. */
export function getFileRevision({ dev, ino, size, ctimeMs }: Stats): string {
  return `${dev}:${ino}:${size}:${ctimeMs}`;
}
