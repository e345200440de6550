import path from 'node:path';
import { LANGUAGES, type Language, type Localized, type Position } from '@trails/content';
import { formatCount } from '../cli/format';
import type { ProgressListener } from '../cli/task-queue';
import { getTrailDirectory } from '../source/layout';
import { MAX_POINTS_PER_TRAIL } from '../source/limits';
import { readSourceFile } from './formats/read-source';
import type { SourceContent } from './formats/source-content';
import { assertPointCountWithinLimit, mergeSources } from './merge-sources';
import { assignPointIds } from './merge/assign-ids';
import { getImportLocation, type TrailPoint } from './merge/trail-point';
import { getDisplayTitle } from './point-values';
import { assertNoErrors, getUserMessage, type Messages } from './problems';
import { buildRoute, type RouteOptions } from './route/build-route';
import { createMediaCollector } from './trail/media-files';
import { isNewRoute, planFiles } from './trail/plan-files';
import { readTrail, type StoredTrail } from './trail/read-trail';
import { writeFiles } from './trail/write-files';

export interface ReadOptions extends RouteOptions {
  filePaths: string[];
  sheetNames?: string[];
  /** The language of a column whose heading names none. */
  defaultLanguage?: Language;
  /** True for a trail to hear at home, whose points need no position. */
  isAtHome?: boolean;
  onProgress?: ProgressListener;
}

export interface ImportOptions extends ReadOptions {
  contentDirectory: string;
  slug: string;
  title?: Localized;
  /** True to remove the trail's points that the files do not list. */
  shouldRemoveMissing?: boolean;
  isDryRun?: boolean;
}

export interface ImportPreview {
  /** Empty if the files hold no route. */
  route: Position[];
  points: TrailPoint[];
  notes: string[];
}

export interface ImportResult extends ImportPreview {
  removedPoints: TrailPoint[];
  /** Relative to the content directory. */
  changedPaths: string[];
}

async function readSources(
  options: ReadOptions,
  messages: Messages,
): Promise<{ sources: SourceContent[]; route: Position[] }> {
  const sources: SourceContent[] = [];
  for (const [index, filePath] of options.filePaths.entries()) {
    try {
      sources.push(...(await readSourceFile(filePath, options.sheetNames)));
    } catch (error) {
      messages.errors.push(getUserMessage(error));
    }
    options.onProgress?.({
      stage: 'Reading files',
      completedCount: index + 1,
      totalCount: options.filePaths.length,
    });
  }
  assertNoErrors(messages);

  const { route, notes } = buildRoute(
    sources.flatMap((source) => source.lines),
    options,
  );
  messages.notes = [...sources.flatMap((source) => source.notes), ...notes];
  if (route.length === 0 && sources.every((source) => source.records.length === 0)) {
    messages.errors = [
      `${options.filePaths.join(', ')}: there is no usable route, and no places.`,
      ...messages.notes,
    ];
  }
  return { sources, route };
}

function reportIncompletePoints(points: TrailPoint[], isAtHome: boolean, messages: Messages): void {
  const importedPoints = points.filter(getImportLocation);
  const unlocatedPoints = isAtHome ? [] : importedPoints.filter((point) => !point.values.position);
  for (const point of unlocatedPoints) {
    const title = getDisplayTitle(point.values);
    messages.errors.push(
      `${getImportLocation(point)}: ${title ? `"${title}"` : 'this place'} has no position.`,
    );
  }
  if (unlocatedPoints.length > 0) {
    messages.cure =
      'Give each place a Latitude and Longitude or a Grid reference, or import a route file that has a waypoint ' +
      'of the same name. For a trail to hear at home, import with --at-home.';
  }

  const untitledPoints = importedPoints.filter((point) => !getDisplayTitle(point.values));
  if (untitledPoints[0]) {
    const count = formatCount(untitledPoints.length, 'place');
    messages.notes.push(`${count} came with no name, starting at ${getImportLocation(untitledPoints[0])}.`);
  }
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

/** Reads the route and places of the files, without a content directory. */
export async function previewImport(options: ReadOptions): Promise<ImportPreview> {
  const messages: Messages = { errors: [], notes: [] };
  const { sources, route } = await readSources(options, messages);
  const points = await mergeSources(sources, [], { ...options, messages });
  reportIncompletePoints(points, options.isAtHome ?? false, messages);
  assertNoErrors(messages);
  if (points.length > MAX_POINTS_PER_TRAIL) {
    messages.notes.push(`A trail holds at most ${MAX_POINTS_PER_TRAIL} places. Divide these between trails.`);
  }
  return { route, points, notes: messages.notes };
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
