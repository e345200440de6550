import { existsSync } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { UserError } from '../../cli/user-error';
import { calculateFileSha256 } from '../../media/hash';
import { BYTES_PER_MB, MAX_FILE_BYTES } from '../../source/limits';
import { isInsideDirectory } from './content-paths';
import { createMediaName } from './media-name';

const MEDIA_TYPES = {
  image: {
    directory: 'images',
    extensions: ['.jpg', '.jpeg', '.png', '.webp', '.svg', '.tif', '.tiff', '.gif', '.avif'],
    fix: 'Save it as JPEG. On an iPhone, Settings > Camera > Formats > Most Compatible takes JPEG instead of HEIC.',
  },
  audio: {
    directory: 'audio',
    extensions: ['.mp3', '.m4a', '.wav', '.aac', '.mp4'],
    fix: 'Export it as MP3, M4A or WAV.',
  },
};
export type MediaType = keyof typeof MEDIA_TYPES;

/** Compares names as Windows and macOS do, since the sheet was probably written on one of them. */
function normalizeFileName(name: string): string {
  return path.posix.normalize(name.replaceAll('\\', '/')).normalize('NFC').toLowerCase();
}

/** An absolute path that does not exist was written on another computer, so only its file name applies. */
function getRelativeName(name: string, sheetDirectory: string): string {
  if (!path.win32.isAbsolute(name)) return name;
  return existsSync(name) ? path.relative(sheetDirectory, name) : path.win32.basename(name);
}

/** Finds the photos and recordings that cells name, and plans their copies into a trail's directory. */
export function createMediaCollector(trailDirectory: string) {
  /** Source paths by target path, which is relative to `trailDirectory`. */
  const copies = new Map<string, string>();
  const listings = new Map<string, Promise<string[]>>();

  /** Returns the names in `directory`, or none if it is not a readable directory. */
  function listDirectory(directory: string): Promise<string[]> {
    const listing = listings.get(directory) ?? readdir(directory).catch(() => []);
    listings.set(directory, listing);
    return listing;
  }

  async function findPaths(
    directory: string,
    [segment, ...otherSegments]: string[],
    type: MediaType,
  ): Promise<string[]> {
    if (segment === undefined) return [directory];
    // Windows hides extensions, so a cell may leave it out.
    const acceptedNames = [segment, ...MEDIA_TYPES[type].extensions.map((extension) => segment + extension)];
    const names = (await listDirectory(directory)).filter((name) =>
      acceptedNames.includes(normalizeFileName(name)),
    );
    const matches = await Promise.all(
      names.map((name) => findPaths(path.join(directory, name), otherSegments, type)),
    );
    return matches.flat();
  }

  /** Looks beside the sheet, then in the directories beside it, then in the trail's directory. */
  async function findFile(name: string, sheetDirectory: string, type: MediaType): Promise<string> {
    const segments = normalizeFileName(getRelativeName(name, sheetDirectory)).split('/');
    const outsideMessage = `"${name}" leads outside the folder of the spreadsheet. Copy the file into that folder.`;
    if (segments[0] === '..') throw new UserError(outsideMessage);

    const subdirectories = (await listDirectory(sheetDirectory)).map((entry) =>
      path.join(sheetDirectory, entry),
    );
    for (const directories of [[sheetDirectory], subdirectories, [trailDirectory]]) {
      const matches = (
        await Promise.all(directories.map((directory) => findPaths(directory, segments, type)))
      ).flat();
      if (matches.length > 1) throw new UserError(`"${name}" could be ${matches.join(' or ')}. Write which.`);
      const [match] = matches;
      if (match === undefined) continue;
      if (isInsideDirectory(match, sheetDirectory) || isInsideDirectory(match, trailDirectory)) return match;
      throw new UserError(outsideMessage);
    }
    throw new UserError(
      `there is no file "${name}". Put it beside the spreadsheet, or in a folder beside it.`,
    );
  }

  /** Returns the path by which trail.yaml will refer to the file `name`. */
  async function addFile(name: string, sheetDirectory: string, type: MediaType): Promise<string> {
    const { directory, extensions, fix } = MEDIA_TYPES[type];
    const sourcePath = await findFile(name, sheetDirectory, type);
    if (!extensions.includes(path.extname(sourcePath).toLowerCase())) {
      throw new UserError(`"${name}" is in a format that cannot be published. ${fix}`);
    }
    const stats = await stat(sourcePath).catch(() => undefined);
    if (!stats?.isFile()) throw new UserError(`"${name}" is not a readable file.`);
    if (stats.size > MAX_FILE_BYTES[type]) {
      throw new UserError(
        `"${name}" is over the limit of ${MAX_FILE_BYTES[type] / BYTES_PER_MB} MB. Save it smaller.`,
      );
    }
    if (isInsideDirectory(sourcePath, trailDirectory)) {
      return path
        .relative(await realpath(trailDirectory), await realpath(sourcePath))
        .replaceAll(path.sep, '/');
    }

    const targetPath = `${directory}/${createMediaName(sourcePath, await calculateFileSha256(sourcePath))}`;
    copies.set(targetPath, sourcePath);
    return targetPath;
  }

  return { addFile, copies };
}

export type MediaCollector = ReturnType<typeof createMediaCollector>;
