import { readdirSync } from 'node:fs';
import { idSchema } from '@trails/content';
import type { ContentReader } from './content-reader';
import { getTrailDirectory, getTrailFilePath, GUIDE_FILE_PATH, TRAILS_DIRECTORY } from './layout';
import { MAX_TRAIL_COUNT } from './limits';
import type { Problem } from './problem';
import { readYamlFile, type YamlFile } from './read-yaml-file';
import { getPointId, guideFileSchema, trailFileSchema } from './schema';
import type { GuideFile, PointEntry, TrailFile } from './schema';
import { SourceLocation } from './source-location';

export interface ParsedPoint extends YamlFile<PointEntry> {
  id: string;
}

export interface ParsedTrail extends YamlFile<TrailFile> {
  slug: string;
  points: ParsedPoint[];
}

function isTrailDirectory(reader: ContentReader, slug: string, problems: Problem[]): boolean {
  const location = new SourceLocation({ file: getTrailDirectory(slug), problems });
  if (!reader.hasEntry(getTrailFilePath(slug))) {
    location.reportWarning({
      code: 'missing-trail-file',
      message: 'This folder has no trail.yaml, so it is left out.',
      fix: 'Add a trail.yaml, or move the folder out of trails.',
    });
    return false;
  }
  if (idSchema.safeParse(slug).success) return true;
  location.reportError({
    code: 'invalid-value',
    message: `"${slug}" cannot be the name of a trail's folder.`,
    fix: 'Rename it with only letters without accents, digits and hyphens.',
  });
  return false;
}

/** Returns the slugs of all trails: those that guide.yaml lists, in its order, then the others sorted. */
function listTrailSlugs(reader: ContentReader, guide: YamlFile<GuideFile>, problems: Problem[]): string[] {
  const location = new SourceLocation({ file: TRAILS_DIRECTORY, problems });
  const directory = reader.hasEntry(TRAILS_DIRECTORY) ? reader.resolvePath(TRAILS_DIRECTORY, location) : null;
  const slugs = (directory === null ? [] : readdirSync(directory, { withFileTypes: true }))
    .filter((entry) => !entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .filter((slug) => isTrailDirectory(reader, slug, problems))
    .sort();

  if (slugs.length === 0) {
    location.reportError({
      code: 'no-trails',
      message: 'The guide has no trails.',
      fix: 'Add one with "trails import".',
    });
  }
  if (slugs.length > MAX_TRAIL_COUNT) {
    const message = `The guide has ${slugs.length} trails, over the limit of ${MAX_TRAIL_COUNT}.`;
    location.reportError({ code: 'too-many-trails', message, fix: 'Divide them between several guides.' });
    return [];
  }

  const listedSlugs = guide.data.trails.flatMap((slug, index) => {
    if (slug === null) return [];
    if (slugs.includes(slug)) return [slug];
    guide.location.getChild('trails', index).reportError({
      code: 'missing-file',
      message: `${getTrailFilePath(slug)} is missing.`,
      fix: `Add that trail, or take "${slug}" off this list.`,
    });
    return [];
  });
  return [...new Set([...listedSlugs, ...slugs])];
}

function listPoints(slug: string, trailFile: YamlFile<TrailFile>): ParsedPoint[] {
  return trailFile.data.points.flatMap((data, index) => {
    if (data === null) return [];
    const id = getPointId(slug, data);
    const location = trailFile.location.getChild('points', index).withPointId(id);
    if (id !== null && idSchema.safeParse(id).success) return [{ id, data, location }];
    location.getChild('id').reportError({
      code: 'missing-id',
      message: `Point ${index + 1} has no id.`,
      fix: 'Give it one that will never change, such as "id: old-bridge".',
    });
    return [];
  });
}

/** Parses guide.yaml and every trail.yaml, without opening the files that they name. */
export function readContentFiles(
  reader: ContentReader,
  problems: Problem[],
): { guide: YamlFile<GuideFile>; trails: ParsedTrail[] } {
  // An unusable guide.yaml is already reported. An empty one takes its place, so that trails are still checked.
  const guide = readYamlFile(reader, GUIDE_FILE_PATH, guideFileSchema, problems) ?? {
    data: guideFileSchema.parse({}),
    location: new SourceLocation({ file: GUIDE_FILE_PATH, problems, removedPaths: [[]] }),
  };
  const trails = listTrailSlugs(reader, guide, problems).flatMap((slug) => {
    const trailFile = readYamlFile(reader, getTrailFilePath(slug), trailFileSchema, problems);
    return trailFile === null ? [] : [{ ...trailFile, slug, points: listPoints(slug, trailFile) }];
  });
  return { guide, trails };
}
