import path from 'node:path';
import { LANGUAGES, type Localized } from '@trails/content';
import { getTrailDirectory } from '../source/layout';
import { assertPointCountWithinLimit, mergeSources } from './merge-sources';
import { assignPointIds } from './merge/assign-ids';
import { getImportLocation, type TrailPoint } from './merge/trail-point';
import { readSources, reportIncompletePoints, type ImportPreview, type ReadOptions } from './preview-import';
import { assertNoErrors, type Messages } from './problems';
import { createMediaCollector } from './trail/media-files';
import { isNewRoute, planFiles } from './trail/plan-files';
import { readTrail, type StoredTrail } from './trail/read-trail';
import { writeFiles } from './trail/write-files';

export interface ImportOptions extends ReadOptions {
  contentDirectory: string;
  slug: string;
  title?: Localized;
  /** True to remove the trail's points that the files do not list. */
  shouldRemoveMissing?: boolean;
  isDryRun?: boolean;
}

export interface ImportResult extends ImportPreview {
  removedPoints: TrailPoint[];
  /** Relative to the content directory. */
  changedPaths: string[];
}

/** Returns the translations to write to the trail's title. A new trail is named after its slug until it has them. */
function chooseTitle({ slug, file }: StoredTrail, requestedTitle: Localized, messages: Messages): Localized {
  const defaultTitle = file
    ? undefined
    : slug.replace(/[-_]+/g, ' ').replace(/^./, (letter) => letter.toUpperCase());
  const title: Localized = {};
  for (const language of LANGUAGES) {
    const text = requestedTitle[language] || defaultTitle;
    if (text) title[language] = text;
  }
  if (defaultTitle && LANGUAGES.some((language) => !requestedTitle[language])) {
    messages.notes.push(
      `The trail is called "${defaultTitle}" until you give --title-cy and --title-en, or edit trail.yaml.`,
    );
  }
  return title;
}

/** Creates or updates a trail from the files. If it throws, the content directory is unchanged. */
export async function importTrail(options: ImportOptions): Promise<ImportResult> {
  const messages: Messages = { errors: [], notes: [] };
  const trail = readTrail(options.contentDirectory, options.slug);
  const { sources, route } = await readSources(options, messages);
  const mediaCollector = createMediaCollector(
    path.join(trail.reader.directory, getTrailDirectory(trail.slug)),
  );
  const mergedPoints = await mergeSources(sources, trail.points, { ...options, messages, mediaCollector });
  const isAtHome = options.isAtHome || trail.file?.data.kind === 'audioOnly';
  reportIncompletePoints(mergedPoints, isAtHome, messages);
  assertNoErrors(messages);

  // A file with only a route says nothing about which points the trail should have.
  const missingPoints = mergedPoints.some(getImportLocation)
    ? mergedPoints.filter((point) => !getImportLocation(point))
    : [];
  const removedPoints = options.shouldRemoveMissing ? missingPoints : [];
  if (missingPoints.length > removedPoints.length) {
    const ids = missingPoints.map((point) => point.id).join(', ');
    messages.notes.push(
      `Kept, though not in these files: ${ids}. To remove them, import with --remove-missing.`,
    );
  }
  const points = mergedPoints.filter((point) => !removedPoints.includes(point));
  assertPointCountWithinLimit(points.length);
  assignPointIds(mergedPoints, trail.slug, trail.otherTrailsIds);

  const files = planFiles(trail, {
    inputPaths: options.filePaths,
    title: chooseTitle(trail, options.title ?? {}, messages),
    isAtHome,
    route: isNewRoute(trail, route) ? route : [],
    points,
    mediaCopies: mediaCollector.copies,
  });
  if (!options.isDryRun) await writeFiles(trail.reader.directory, files);
  return {
    route,
    points,
    removedPoints,
    notes: messages.notes,
    changedPaths: files.map((file) => file.path),
  };
}
