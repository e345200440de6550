import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findPublicFile, getFileRevision } from './public-file';

/**
 * Returns a getter for the revision of `filePath`, or undefined while it is missing. A `stat`, unlike a
 * watcher, sees a rename at once. The requests of one event loop iteration share it: they all arrived before it.
 */
function createRevisionGetter(filePath: string): () => string | undefined {
  let snapshot: { revision: string | undefined } | undefined;
  return () => {
    if (!snapshot) {
      const stats = statSync(filePath, { throwIfNoEntry: false });
      snapshot = { revision: stats && getFileRevision(stats) };
      setImmediate(() => (snapshot = undefined));
    }
    return snapshot.revision;
  };
}

/**
 * Returns a getter for the parsed content of a public file, or undefined while the file is missing. The
 * file is parsed once per revision.
 */
export function createFileCache<Value>(
  rootDirectory: string,
  fileName: string,
  parseContent: (content: Buffer) => Value | Promise<Value>,
): () => Promise<Value | undefined> {
  const getRevision = createRevisionGetter(path.join(rootDirectory, fileName));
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
    const revision = getRevision();
    if (revision === undefined) return undefined;
    if (entry?.revision !== revision) entry = { revision, value: loadValue() };
    return entry.value;
  };
}
