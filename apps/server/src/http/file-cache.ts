import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findPublicFile, getFileRevision } from './public-file';

/**
 * Returns a getter for the parsed content of a public file, or undefined while the file is missing. The
 * file is parsed once per revision. Each call makes one `stat`, which, unlike a watcher, sees a rename at once.
 */
export function createFileCache<Value>(
  rootDirectory: string,
  fileName: string,
  parseContent: (content: Buffer) => Value | Promise<Value>,
): () => Promise<Value | undefined> {
  const filePath = path.join(rootDirectory, fileName);
  let entry: { revision: string; value: Promise<Value | undefined> } | undefined;

  async function loadValue(): Promise<Value | undefined> {
    try {
      const file = findPublicFile(rootDirectory, fileName);
      return file && (await parseContent(await readFile(file.realPath)));
    } catch (error) {
      entry = undefined;
      throw error;
    }
  }

  return async () => {
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (!stats) return undefined;
    const revision = getFileRevision(stats);
    if (entry?.revision !== revision) entry = { revision, value: loadValue() };
    return entry.value;
  };
}
