import { UserError } from '../../cli/user-error';
import { addErrorLocation } from '../problems';
import { parseHeading } from '../columns/parse-heading';
import { parseWktPaths } from '../values/parse-position';
import type { SourceContent } from './source-content';

export const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 500;
export const MAX_SHEET_MB = 50;
/** The heading row is searched for in this many rows, since a title and remarks may stand above it. */
export const HEADING_SEARCH_ROW_COUNT = 50;
const MIN_KNOWN_COLUMN_COUNT = 2;

export interface Worksheet {
  filePath: string;
  /** Identifies the worksheet in messages, such as `places.xlsx, sheet "Canal"`. */
  location: string;
  rows: string[][];
}

export interface HeadingRow {
  index: number;
  knownColumnCount: number;
}

/** Returns the first row with the most known headings, or undefined if no row has two. */
export function findHeadingRow(rows: string[][]): HeadingRow | undefined {
  return rows
    .slice(0, HEADING_SEARCH_ROW_COUNT)
    .map((cells, index) => ({
      index,
      knownColumnCount: cells.slice(0, MAX_COLUMN_COUNT).filter(parseHeading).length,
    }))
    .filter((row) => row.knownColumnCount >= MIN_KNOWN_COLUMN_COUNT)
    .sort((first, second) => second.knownColumnCount - first.knownColumnCount)[0];
}

/** Converts each row below the headings to a record or, if it holds a WKT line or polygon, to lines. */
export function convertWorksheet({ filePath, location, rows }: Worksheet): SourceContent {
  const headingIndex = findHeadingRow(rows)?.index ?? -1;
  const headings = rows[headingIndex]?.map((heading) => heading.trim());
  if (!headings) {
    throw new UserError(
      `${location}: no row of headings found. Above the places, add headings such as ` +
        '"Name (Welsh)", "Name (English)", "Latitude" and "Longitude", or "Enw" and "Cyfeirnod grid".',
    );
  }
  if (headings.length > MAX_COLUMN_COUNT) {
    throw new UserError(
      `${location}: over the limit of ${MAX_COLUMN_COUNT} columns. Delete the unused ones.`,
    );
  }
  const columnTypes = headings.map((heading) => parseHeading(heading)?.type);
  const [geometryIndex, titleIndex] = [columnTypes.indexOf('coordinates'), columnTypes.indexOf('title')];

  const content: SourceContent = { filePath, kind: 'sheet', lines: [], records: [], notes: [] };
  for (const [index, cells] of rows.entries()) {
    const isBlankOrHeadings = cells.every((cell, column) => ['', headings[column]].includes(cell.trim()));
    if (index <= headingIndex || isBlankOrHeadings) continue;

    const rowLocation = `${location}, row ${index + 1}`;
    const geometry = cells[geometryIndex] ?? '';
    if (/LINESTRING|POLYGON/i.test(geometry)) {
      const kind = /POLYGON/i.test(geometry) ? 'outline' : 'drawing';
      for (const positions of addErrorLocation(rowLocation, () => parseWktPaths(geometry))) {
        content.lines.push({ filePath, name: cells[titleIndex], kind, positions });
      }
    } else {
      content.records.push({ location: rowLocation, headings, cells });
    }
    if (content.records.length > MAX_ROW_COUNT) {
      throw new UserError(
        `${location}: over the limit of ${MAX_ROW_COUNT} rows. Keep only this trail's places.`,
      );
    }
  }
  return content;
}
