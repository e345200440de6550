import type { Language, Position } from '@trails/content';
import { formatCount } from '../cli/format';
import type { ProgressListener } from '../cli/task-queue';
import { MAX_POINTS_PER_TRAIL } from '../source/limits';
import { readSourceFile } from './formats/read-source';
import type { SourceContent } from './formats/source-content';
import { mergeSources } from './merge-sources';
import { getImportLocation, type TrailPoint } from './merge/trail-point';
import { getDisplayTitle } from './point-values';
import { assertNoErrors, getUserMessage, type Messages } from './problems';
import { buildRoute, type RouteOptions } from './route/build-route';

export interface ReadOptions extends RouteOptions {
  filePaths: string[];
  sheetNames?: string[];
  /** The language of a column whose heading names none. */
  defaultLanguage?: Language;
  /** True for a trail to hear at home, whose points need no position. */
  isAtHome?: boolean;
  onProgress?: ProgressListener;
}

export interface ImportPreview {
  /** Empty if the files hold no route. */
  route: Position[];
  points: TrailPoint[];
  notes: string[];
}

export async function readSources(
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

export function reportIncompletePoints(points: TrailPoint[], isAtHome: boolean, messages: Messages): void {
  const importedPoints = points.filter(getImportLocation);
  const unlocatedPoints = isAtHome ? [] : importedPoints.filter((point) => !point.values.position);
  for (const point of unlocatedPoints) {
    const title = getDisplayTitle(point.values);
    messages.errors.push(
      `${getImportLocation(point)}: ${title ? `"${title}"` : 'this place'} has no position.`,
    );
  }
  if (unlocatedPoints.length > 0) {
    messages.fix =
      'Give each place a Latitude and Longitude or a Grid reference, or import a route file that has a waypoint ' +
      'of the same name. For a trail to hear at home, import with --at-home.';
  }

  const untitledPoints = importedPoints.filter((point) => !getDisplayTitle(point.values));
  if (untitledPoints[0]) {
    const count = formatCount(untitledPoints.length, 'place');
    messages.notes.push(`${count} came with no name, starting at ${getImportLocation(untitledPoints[0])}.`);
  }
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
