import { readFileSync, realpathSync, statSync, lstatSync } from 'node:fs';
import path from 'node:path';
import { formatByteCount } from '../cli/format';
import { hasErrorCode, isSystemError } from '../cli/system-error';
import { UserError } from '../cli/user-error';
import { GUIDE_FILE_PATH } from './layout';
import { MAX_FILE_BYTES, type FileType } from './limits';
import type { Diagnosis } from './problem';
import type { SourceLocation } from './source-location';

/** True if `candidate` is `directory` or lies below it. Both paths are absolute. */
export function isWithinDirectory(candidate: string, directory: string): boolean {
  const relativePath = path.relative(directory, candidate);
  return relativePath.split(path.sep)[0] !== '..' && !path.isAbsolute(relativePath);
}

/** Returns why the file at `absolutePath` cannot be read as `fileType`, or null if it can. */
export function diagnoseFile(
  absolutePath: string,
  displayPath: string,
  fileType: FileType,
): Diagnosis | null {
  const stats = statSync(absolutePath);
  if (!stats.isFile()) {
    return { code: 'missing-file', message: `${displayPath} is not a file.`, fix: 'Name a file instead.' };
  }
  if (stats.size <= MAX_FILE_BYTES[fileType]) return null;
  return {
    code: 'file-too-large',
    message: `${displayPath} is ${formatByteCount(stats.size)}, over the limit of ${formatByteCount(MAX_FILE_BYTES[fileType])}.`,
    fix: 'Use a smaller file.',
  };
}

function diagnoseOutsidePath(filePath: string): Diagnosis {
  return {
    code: 'path-outside-content',
    message: `${filePath} leads outside the content folder.`,
    fix: 'Copy the file itself into the content folder, and name it relative to this YAML file.',
  };
}

/** Converts a failure to read `filePath` to a diagnosis. Rethrows an error that the user cannot correct. */
export function diagnoseReadError(error: unknown, filePath: string): Diagnosis {
  if (hasErrorCode(error, 'ENOENT', 'ENOTDIR', 'ERR_INVALID_ARG_VALUE')) {
    const fix = 'Add the file, or correct its name. Capital letters matter.';
    return { code: 'missing-file', message: `${filePath} is missing.`, fix };
  }
  if (hasErrorCode(error, 'ERR_ENCODING_INVALID_ENCODED_DATA')) {
    const fix = 'Save it as plain text, with the encoding UTF-8.';
    return { code: 'unreadable-file', message: `${filePath} is not UTF-8 text.`, fix };
  }
  if (!isSystemError(error)) throw error;
  const fix = "Check the file's name and permissions.";
  return { code: 'unreadable-file', message: `${filePath} cannot be opened (${error.code}).`, fix };
}

/** Reads the content directory, and nothing outside it. Paths are relative to that directory. */
export class ContentReader {
  /** Absolute, with symbolic links resolved. */
  readonly directory: string;

  constructor(contentDirectory: string) {
    if (!statSync(contentDirectory, { throwIfNoEntry: false })?.isDirectory()) {
      throw new UserError(`There is no folder ${path.resolve(contentDirectory)}.`, {
        fix: 'Check its name, or make one with "trails init".',
      });
    }
    this.directory = realpathSync.native(contentDirectory);
    if (!this.hasEntry(GUIDE_FILE_PATH)) {
      throw new UserError(`${this.directory} is not a content folder: it has no ${GUIDE_FILE_PATH}.`, {
        fix: 'Name the folder that holds that file, or make one with "trails init".',
      });
    }
  }

  /** True for a broken symbolic link too, so that it is reported instead of skipped. */
  hasEntry(filePath: string): boolean {
    try {
      return lstatSync(path.join(this.directory, filePath), { throwIfNoEntry: false }) !== undefined;
    } catch (error) {
      if (hasErrorCode(error, 'ENOTDIR')) return false;
      throw error;
    }
  }

  /** Returns the real path of a file or directory, or null after reporting an error at `location`. */
  resolvePath(filePath: string, location: SourceLocation): string | null {
    try {
      const absolutePath = path.resolve(this.directory, filePath);
      const isRelative = !path.win32.isAbsolute(filePath) && isWithinDirectory(absolutePath, this.directory);
      const realPath = isRelative ? realpathSync.native(absolutePath) : null;
      if (realPath !== null && isWithinDirectory(realPath, this.directory)) return realPath;
      location.reportError(diagnoseOutsidePath(filePath));
    } catch (error) {
      location.reportError(diagnoseReadError(error, filePath));
    }
    return null;
  }

  /** Like `resolvePath`, but also requires a regular file within the size limit of `fileType`. */
  resolveFile(filePath: string, fileType: FileType, location: SourceLocation): string | null {
    const realPath = this.resolvePath(filePath, location);
    const diagnosis = realPath === null ? null : diagnoseFile(realPath, filePath, fileType);
    if (diagnosis === null) return realPath;
    location.reportError(diagnosis);
    return null;
  }

  /** Returns NFC text with LF line endings, or null after reporting an error at `location`. */
  readText(filePath: string, fileType: FileType, location: SourceLocation): string | null {
    const realPath = this.resolveFile(filePath, fileType, location);
    if (realPath === null) return null;
    try {
      const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(realPath));
      return text.normalize().replaceAll(/\r\n?/g, '\n');
    } catch (error) {
      location.reportError(diagnoseReadError(error, filePath));
      return null;
    }
  }
}
