import { stripVTControlCharacters } from 'node:util';
import { UserError } from '../../cli/user-error';
import type { SourceRecord } from '../formats/source-content';
import { assertUndamagedText } from '../values/text';
import type { ColumnKey, ColumnMap } from './map-columns';

/** At three bytes a character, a cell of this length still fits MAX_FILE_BYTES.transcript. */
const MAX_CELL_LENGTH = 15_000;
const BLANK_PATTERN = /^([Nn]\/[Aa]|NULL|[-–—])$/;
const INVISIBLE_CHARACTER_PATTERN = /(?!\s)\p{Cc}|[\u200B\u200E\u200F\uFEFF]/gu;
const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!)$/;

/** Gives access to a record's cells by column. A missing or blank cell is an empty string. */
export interface Row {
  getCell(key: ColumnKey): string;
  getCells(key: ColumnKey): string[];
}

function cleanCell(cell: string, heading: string | undefined): string {
  if (cell.length > MAX_CELL_LENGTH) {
    throw new UserError(`"${heading}" is over the limit of ${MAX_CELL_LENGTH} characters. Shorten it.`);
  }
  const text = stripVTControlCharacters(cell)
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .trim();
  if (FORMULA_ERROR_PATTERN.test(text)) throw new UserError(`"${heading}" holds the formula error ${text}.`);
  assertUndamagedText(text);
  return BLANK_PATTERN.test(text) ? '' : text;
}

export function createRow({ headings, cells }: SourceRecord, columns: ColumnMap): Row {
  if (cells.slice(headings.length).some((cell) => cell.trim())) {
    throw new UserError(
      `the row has ${cells.length} cells but there are ${headings.length} headings. ` +
        'Put quotation marks around any cell that holds a comma or a semicolon.',
    );
  }
  const getCells = (key: ColumnKey) =>
    (columns.get(key) ?? []).map((index) => cleanCell(cells[index] ?? '', headings[index]));
  return { getCells, getCell: (key) => getCells(key)[0] ?? '' };
}
