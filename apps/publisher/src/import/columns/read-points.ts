import { LANGUAGES, type Language } from '@trails/content';
import { UserError } from '../../cli/user-error';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../source/limits';
import type { SourceContent, SourceRecord } from '../formats/source-content';
import { listFields, type ImportedPoint, type PointValues, type TextField } from '../point-values';
import { addErrorLocation, getUserMessage, type Messages } from '../problems';
import { convertDescription, convertLinesToParagraphs } from '../values/description';
import { mapColumns, type ColumnMap } from './map-columns';
import { readImages } from './read-images';
import { readPosition } from './read-position';
import { createRow, type Row } from './row';

function parseRadiusM(cell: string): number {
  const radiusM = Number(cell.replace(/m(etres|eters|etr)?$/i, '').replace(',', '.'));
  if (radiusM >= MIN_RADIUS_M && radiusM <= MAX_RADIUS_M) return Math.round(radiusM);
  throw new UserError(
    `the radius "${cell}" is not a number of metres from ${MIN_RADIUS_M} to ${MAX_RADIUS_M}.`,
  );
}

function readValues(
  row: Row,
  record: SourceRecord,
  kind: SourceContent['kind'],
  addNote: (note: string) => void,
): PointValues {
  const values: PointValues = {};
  const setText = (field: TextField, text: string) => {
    if (text) values[field] = text;
  };
  for (const language of LANGUAGES) {
    setText(`title.${language}`, row.getCell(`title.${language}`).replace(/\s+/g, ' '));
    setText(`directions.${language}`, row.getCell(`directions.${language}`).replace(/\s+/g, ' '));
    setText(`audio.${language}`, row.getCell(`audio.${language}`));
    const text = row.getCell(`text.${language}`);
    setText(
      `text.${language}`,
      kind === 'map' ? convertDescription(text, record) : convertLinesToParagraphs(text),
    );
    if (kind === 'map' && /<img\s/i.test(text)) {
      addNote(
        'the picture in its description is not imported. Save the picture, and name it in a Photo column.',
      );
    }
  }

  const position = record.position ?? readPosition(row, addNote);
  if (position) values.position = position;
  const radiusCell = row.getCell('radius');
  if (radiusCell) values.radiusM = parseRadiusM(radiusCell);
  const images = readImages(row);
  if (images.length > 0) values.images = images;
  return values;
}

/** Returns the columns of each record. A sheet's records share their headings; a map file's may not. */
function createColumnFinder(source: SourceContent, messages: Messages, defaultLanguage?: Language) {
  const columnsByHeadings = new Map<string, ColumnMap>();
  return ({ headings }: SourceRecord): ColumnMap => {
    const cacheKey = headings.join('\0');
    const cachedColumns = columnsByHeadings.get(cacheKey);
    if (cachedColumns) return cachedColumns;

    const columns = addErrorLocation(source.filePath, () => mapColumns(headings, defaultLanguage));
    columnsByHeadings.set(cacheKey, columns);
    const usedIndexes = new Set([...columns.values()].flat());
    const unusedHeadings = headings.filter((heading, index) => heading && !usedIndexes.has(index));
    if (source.kind === 'sheet' && unusedHeadings.length > 0) {
      messages.notes.push(
        `${source.filePath}: these columns are not imported: ${unusedHeadings.join(', ')}.`,
      );
    }
    return columns;
  };
}

/** Interprets the records of `source`, in the order of its Order column if every record has a number there. */
export function readPoints(
  source: SourceContent,
  messages: Messages,
  defaultLanguage?: Language,
): ImportedPoint[] {
  const findColumns = createColumnFinder(source, messages, defaultLanguage);
  const points: (ImportedPoint & { order: number })[] = [];
  for (const record of source.records) {
    const { location } = record;
    const columns = findColumns(record);
    const addNote = (note: string) => messages.notes.push(`${location}: ${note}`);
    try {
      const row = createRow(record, columns);
      const values = readValues(row, record, source.kind, addNote);
      const reference = row.getCell('id') || undefined;
      const order = Number.parseFloat(row.getCell('order').replace(',', '.'));
      if (listFields(values).length > 0 || reference) points.push({ location, reference, values, order });
      else addNote('left out, because it has no name and no position.');
    } catch (error) {
      messages.errors.push(`${location}: ${getUserMessage(error)}`);
    }
  }

  const unnumberedPoint = points.find((point) => Number.isNaN(point.order));
  if (!unnumberedPoint) return points.sort((first, second) => first.order - second.order);
  if (points.some((point) => !Number.isNaN(point.order))) {
    messages.notes.push(
      `${unnumberedPoint.location}: it has no number, so the places keep the order of the file.`,
    );
  }
  return points;
}
