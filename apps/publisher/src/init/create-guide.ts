import { existsSync, statSync } from 'node:fs';
import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';
import { UserError } from '../cli/user-error';
import { resolveRealPath } from '../source/write-content-file';

const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, 'template');

/** Copies the example guide to `contentDirectory`, which must be absent or hold only hidden files. */
export async function createGuide(contentDirectory: string): Promise<void> {
  const directory = resolveRealPath(path.resolve(contentDirectory));
  if (existsSync(directory)) {
    const isEmpty =
      statSync(directory).isDirectory() && (await readdir(directory)).every((name) => name.startsWith('.'));
    if (!isEmpty)
      throw new UserError(`${directory} already exists and is not an empty folder.`, {
        fix: 'Name a new one.',
      });
  }
  await cp(TEMPLATE_DIRECTORY, directory, { recursive: true, force: false });
}
