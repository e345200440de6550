import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { LANGUAGES, type Localized, type Position } from '@trails/content';
import { parseDocument, type Document } from 'yaml';
import { UserError } from '../../cli/user-error';
import { getTrailDirectory, getTrailFilePath, getTranscriptPath } from '../../source/layout';
import { resolveRealPath } from '../../source/write-content-file';
import { getErrorMessage } from '../formats/input-file';
import { hashValue } from '../merge/hash-cells';
import type { ImportHistory } from '../merge/import-history';
import { listChangedFields, type TrailPoint } from '../merge/trail-point';
import { setPoints, setTranslations } from './edit-document';
import { formatRouteAsGpx } from './format-route';
import { getImportHistoryPath, type StoredTrail } from './read-trail';
import type { PlannedFile } from './write-files';

export interface TrailUpdate {
  inputPaths: string[];
  title: Localized;
  isAtHome: boolean;
  /** Empty if the trail's route is to stay as it is. */
  route: Position[];
  points: TrailPoint[];
  /** Source paths by target path, which is relative to the trail's directory. */
  mediaCopies: Map<string, string>;
}

const YAML_LINE_WIDTH = 120;
const NEW_TRAIL_YAML = `# Edit this file freely. Importing again applies only the cells that have changed.
kind: walk
title:
  cy: ""
  en: ""
# A sentence or two for the trail's page.
summary:
  cy: ""
  en: ""
# Surfaces, steps, slopes, gates and toilets.
accessNotes:
  cy: ""
  en: ""
# theme: natural # or industrial, victorian or sculptural
route:

# Never change an id: printed signs and walkers' progress depend on it.
points:
`;

/** True unless the last import gave the same route, in which case an edit to the trail's copy is kept. */
export function isNewRoute({ reader, slug, file, history }: StoredTrail, route: Position[]): boolean {
  const hasRoute = file?.data.route && reader.hasEntry(`${getTrailDirectory(slug)}/${file.data.route}`);
  return route.length > 0 && (!hasRoute || hashValue(route) !== history.routeHash);
}

/** Returns a file name for the route that overwrites nothing but an earlier import's route. */
function chooseRouteName({ reader, slug, file, history }: StoredTrail, inputPaths: string[]): string {
  const realInputPaths = inputPaths.map((inputPath) => resolveRealPath(path.resolve(inputPath)));
  for (let number = 1; ; number += 1) {
    const name = number === 1 ? 'route.gpx' : `route-${number}.gpx`;
    const routePath = `${getTrailDirectory(slug)}/${name}`;
    const isImported = history.routeHash !== undefined && name === file?.data.route;
    const isInput = realInputPaths.includes(path.join(reader.directory, routePath));
    if (!reader.hasEntry(routePath) || (isImported && !isInput)) return name;
  }
}

function formatDocument(document: Document, filePath: string): string {
  try {
    return document.toString({ lineWidth: YAML_LINE_WIDTH });
  } catch (error) {
    // Reordering or removing points can leave an alias before its anchor.
    throw new UserError(
      `${filePath} cannot be updated (${getErrorMessage(error)}). Write that value out in full.`,
    );
  }
}

function planTrailFile({ slug, file }: StoredTrail, update: TrailUpdate, routeName?: string): PlannedFile[] {
  const filePath = getTrailFilePath(slug);
  // The failsafe schema keeps scalars as written, as `readYamlFile` does.
  const document = parseDocument(file?.text ?? NEW_TRAIL_YAML, { schema: 'failsafe', customTags: ['null'] });
  const originalText = formatDocument(document, filePath);
  if (update.isAtHome) document.set('kind', 'audioOnly');
  setTranslations(document, document, 'title', { ...file?.data.title, ...update.title }, file?.data.title);
  if (routeName) document.set('route', routeName);
  setPoints(document, update.points);
  const text = formatDocument(document, filePath);
  return text === originalText ? [] : [{ path: filePath, text }];
}

function planTranscripts(slug: string, point: TrailPoint): PlannedFile[] {
  const changedFields = listChangedFields(point);
  return LANGUAGES.filter((language) => changedFields.includes(`text.${language}`)).map((language) => ({
    path: getTranscriptPath(slug, point.id, language),
    text: `${point.values[`text.${language}`]}\n`,
  }));
}

function planHistory(trail: StoredTrail, { route, points }: TrailUpdate): PlannedFile[] {
  const history: ImportHistory = {
    ...trail.history,
    points: points.map(({ id, history }) => ({ id, ...history })),
  };
  if (route.length > 0) history.routeHash = hashValue(route);
  if (isDeepStrictEqual(history, trail.history)) return [];
  return [{ path: getImportHistoryPath(trail.slug), text: `${JSON.stringify(history, null, 2)}\n` }];
}

/**
 * Lists the files that `update` changes. trail.yaml follows the files that it names, and the history comes
 * last, so that running a killed import again completes it.
 */
export function planFiles(trail: StoredTrail, update: TrailUpdate): PlannedFile[] {
  const directory = getTrailDirectory(trail.slug);
  const routeName = update.route.length > 0 ? chooseRouteName(trail, update.inputPaths) : undefined;
  const mediaFiles = [...update.mediaCopies].map(([name, sourcePath]) => ({
    path: `${directory}/${name}`,
    sourcePath,
  }));
  return [
    ...mediaFiles.filter((file) => !trail.reader.hasEntry(file.path)),
    ...(routeName ? [{ path: `${directory}/${routeName}`, text: formatRouteAsGpx(update.route) }] : []),
    ...update.points.flatMap((point) => planTranscripts(trail.slug, point)),
    ...planTrailFile(trail, update, routeName),
    ...planHistory(trail, update),
  ];
}
