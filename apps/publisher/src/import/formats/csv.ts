import { CsvError, parse, type Options } from 'csv-parse/sync';
import { UserError } from '../../cli/user-error';
import { readInputFile } from './input-file';
import { findHeadingRow, HEADING_SEARCH_ROW_COUNT, MAX_SHEET_MB, type Worksheet } from './worksheet';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's own limit. It counts blank rows, which MAX_ROW_COUNT does not. */
const MAX_RECORD_COUNT = 1_048_576;
const PARSER_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
} satisfies Options;

/** Returns the delimiter that yields the most known headings. Decimal commas defeat a count of characters. */
function findDelimiter(bytes: Buffer): string | undefined {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const options = {
      ...PARSER_OPTIONS,
      delimiter,
      to: HEADING_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    };
    return findHeadingRow(parse(bytes, options))?.knownColumnCount ?? 0;
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

function parseRows(bytes: Buffer, filePath: string): string[][] {
  try {
    return parse(bytes, { ...PARSER_OPTIONS, delimiter: findDelimiter(bytes), to: MAX_RECORD_COUNT + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UserError(
      `${filePath}, row ${Number(error.records) + 1}: not valid CSV (${error.message}). Check its quotation marks.`,
    );
  }
}

export async function readCsvFile(filePath: string): Promise<Worksheet> {
  const rows = parseRows(await readInputFile(filePath, MAX_SHEET_MB), filePath);
  if (rows.length > MAX_RECORD_COUNT) {
    throw new UserError(
      `${filePath}: over the limit of ${MAX_RECORD_COUNT} lines. Keep only this trail's places.`,
    );
  }
  const undecodedIndex = rows.findIndex((cells) => cells.some((cell) => /[\uFFFD\0]/.test(cell)));
  if (undecodedIndex >= 0) {
    throw new UserError(
      `${filePath}, row ${undecodedIndex + 1}: the file is not UTF-8, so letters such as ŵ and ŷ would be garbled. ` +
        'In Excel, choose Save As and then "CSV UTF-8" or "Excel Workbook (.xlsx)".',
    );
  }
  return { filePath, location: filePath, rows };
}
