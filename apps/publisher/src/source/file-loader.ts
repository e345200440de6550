import { statSync } from 'node:fs';
import path from 'node:path';
import type { TaskQueue } from '../cli/task-queue';
import { UserError } from '../cli/user-error';
import { calculateFileSha256 } from '../media/hash';
import type { BuildCache } from './build-cache';
import { diagnoseReadError, type ContentReader } from './content-reader';
import type { FileType } from './limits';
import type { SourceFile } from './model';
import type { Diagnosis } from './problem';
import type { SourceLocation } from './source-location';

/** The coarsest timestamp resolution of a supported file system (FAT). */
const TIMESTAMP_RESOLUTION_MS = 2000;

/** Decodes a file and returns JSON properties. Throws a UserError if the file is unusable. */
type Inspector<Properties> = (absolutePath: string) => Promise<Properties>;

/** Converts a file name written in the YAML file of `location` to a path relative to the content directory. */
function resolveFileName(fileName: string, location: SourceLocation): string {
  if (path.win32.isAbsolute(fileName)) return fileName;
  return path.posix.join(path.posix.dirname(location.file), fileName.replaceAll('\\', '/'));
}

function diagnoseUnusableFile(error: UserError, absolutePath: string, filePath: string): Diagnosis {
  const message = error.message.includes(absolutePath)
    ? error.message.replaceAll(absolutePath, () => filePath)
    : `${filePath} cannot be used. ${error.message}`;
  return { code: 'unreadable-file', message, fix: error.fix ?? 'Correct the file, or name another.' };
}

/** Hashes and inspects media files. A file that the cache knows is not opened. */
export class FileLoader {
  constructor(
    readonly reader: ContentReader,
    private readonly cache: BuildCache,
    private readonly queue: TaskQueue,
  ) {}

  /** Loads a file that a YAML field names. Returns null after reporting an error at `location`. */
  async loadFile<Properties>(
    fileName: string,
    fileType: FileType,
    location: SourceLocation,
    inspect: Inspector<Properties>,
  ): Promise<SourceFile<Properties> | null> {
    const filePath = resolveFileName(fileName, location);
    const absolutePath = this.reader.resolveFile(filePath, fileType, location);
    if (absolutePath === null) return null;
    try {
      return await this.inspectFile(absolutePath, fileType, inspect);
    } catch (error) {
      location.reportError(
        error instanceof UserError
          ? diagnoseUnusableFile(error, absolutePath, filePath)
          : diagnoseReadError(error, filePath),
      );
      return null;
    }
  }

  async inspectFile<Properties>(
    absolutePath: string,
    fileType: FileType,
    inspect: Inspector<Properties>,
  ): Promise<SourceFile<Properties>> {
    const loadProperties = async () => {
      const sha256 = await this.hashFile(absolutePath);
      const properties = await this.cache.getOrCompute(['inspect', fileType, sha256], () =>
        inspect(absolutePath),
      );
      return { absolutePath, sha256, properties };
    };
    // One unusable file must not stop the queue, so the task settles instead of rejecting.
    const [result] = await this.queue.run(() => Promise.allSettled([loadProperties()]));
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  }

  private hashFile(absolutePath: string): Promise<string> {
    // ctime changes on every write and cannot be set, so it detects an edit that preserves size and mtime.
    const { size, mtimeMs, ctimeMs, ino } = statSync(absolutePath);
    const canChangeUndetected = Date.now() - ctimeMs < TIMESTAMP_RESOLUTION_MS;
    if (canChangeUndetected) return calculateFileSha256(absolutePath);
    return this.cache.getOrCompute(['sha256', absolutePath, size, mtimeMs, ctimeMs, ino], () =>
      calculateFileSha256(absolutePath),
    );
  }
}
