import { LANGUAGES, type Localized } from '@trails/content';
import { formatProblems } from '../../check/format-problems';
import { UserError } from '../../cli/user-error';
import { ContentReader } from '../../source/content-reader';
import { getTrailDirectory, getTrailFilePath } from '../../source/layout';
import { parseJson } from '../../source/parse-json';
import type { Problem } from '../../source/problem';
import { readContentFiles } from '../../source/read-content-files';
import { readTranscripts } from '../../source/read-transcripts';
import type { PointEntry, TrailFile } from '../../source/schema';
import { SourceLocation } from '../../source/source-location';
import { importHistorySchema, type ImportHistory } from '../merge/import-history';
import type { TrailPoint } from '../merge/trail-point';
import type { PointValues } from '../point-values';

/** A trail as the content directory holds it before an import. */
export interface StoredTrail {
  reader: ContentReader;
  slug: string;
  /** Undefined if the trail does not exist yet. */
  file?: { text: string; data: TrailFile };
  history: ImportHistory;
  points: TrailPoint[];
  otherTrailsIds: string[];
}

export function getImportHistoryPath(slug: string): string {
  return `${getTrailDirectory(slug)}/last-import.json`;
}

function readImportHistory(reader: ContentReader, slug: string, problems: Problem[]): ImportHistory {
  const file = getImportHistoryPath(slug);
  if (!reader.hasEntry(file)) return { formatVersion: 1, points: [] };
  const text = reader.readText(file, 'data', new SourceLocation({ file, problems })) ?? '';
  const { data: history } = importHistorySchema.safeParse(parseJson(text));
  if (history) return history;
  throw new UserError(
    `${file} is damaged, or comes from a newer release. Restore it from a backup, or delete it to apply every cell again.`,
  );
}

function convertToValues(entry: PointEntry, transcripts: Localized): PointValues {
  const values: PointValues = { radiusM: entry.radiusM };
  for (const language of LANGUAGES) {
    values[`title.${language}`] = entry.title[language];
    values[`text.${language}`] = transcripts[language];
    values[`directions.${language}`] = entry.directions[language];
    values[`audio.${language}`] = entry.audio[language];
  }
  if (entry.lat !== null && entry.lng !== null) values.position = { lat: entry.lat, lng: entry.lng };
  const images = entry.images.filter((image) => image !== null);
  if (images.length > 0) values.images = images;
  return values;
}

/** Throws if the trail has an invalid field, which an edit would lose, or another trail's ids are unreadable. */
function assertEditable(slug: string, problems: Problem[]): void {
  const blockingProblems = problems.filter(
    ({ severity, file, code }) =>
      severity === 'error' && (file.startsWith(`${getTrailDirectory(slug)}/`) || code === 'invalid-yaml'),
  );
  if (blockingProblems.length === 0) return;
  throw new UserError(
    `Nothing was imported. Correct the content folder first.\n\n${formatProblems(blockingProblems)}`,
  );
}

export function readTrail(contentDirectory: string, requestedSlug: string): StoredTrail {
  const reader = new ContentReader(contentDirectory);
  const problems: Problem[] = [];
  const { trails } = readContentFiles(reader, problems);
  // Slugs that differ only in case name one directory on Windows and macOS.
  const trail = trails.find(({ slug }) => slug.toLowerCase() === requestedSlug.toLowerCase());
  const slug = trail?.slug ?? requestedSlug;
  const otherTrailsIds = trails.flatMap((other) => (other === trail ? [] : other.points.map(({ id }) => id)));
  if (!trail) {
    assertEditable(slug, problems);
    return { reader, slug, history: { formatVersion: 1, points: [] }, points: [], otherTrailsIds };
  }

  const history = readImportHistory(reader, slug, problems);
  const historiesById = new Map(history.points.map(({ id, ...pointHistory }) => [id, pointHistory]));
  const points = trail.points.map((point): TrailPoint => {
    const storedValues = convertToValues(point.data, readTranscripts(reader, slug, point));
    return {
      id: point.id,
      values: { ...storedValues },
      storedValues,
      storedIndex: trail.data.points.indexOf(point.data),
      history: historiesById.get(point.id) ?? {},
      locations: {},
    };
  });
  const text = reader.readText(getTrailFilePath(slug), 'data', trail.location) ?? '';
  assertEditable(slug, problems);
  return { reader, slug, file: { text, data: trail.data }, history, points, otherTrailsIds };
}
