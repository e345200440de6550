import readExcelFile from 'read-excel-file/universal';
import { UserError } from '../../cli/user-error';
import { extractArchive } from './archive';
import { getErrorMessage, readInputFile } from './input-file';
import { findHeadingRow, MAX_SHEET_MB, type Worksheet } from './worksheet';

/** read-excel-file allocates every cell up to a worksheet's last used row and column. */
const MAX_CELL_COUNT = 30_000_000;
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;

function assertCellCountWithinLimit(xml: string, filePath: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + Number.parseInt(letter, 36) - 9, 0);
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, columnNumber);
    if (rowCount * columnCount > MAX_CELL_COUNT) {
      throw new UserError(
        `${filePath}: cell ${letters}${rowNumber} takes a sheet over the limit of ${MAX_CELL_COUNT} cells. ` +
          'Copy the places to a new workbook.',
      );
    }
  }
}

async function readWorksheets(filePath: string): Promise<(Worksheet & { name: string })[]> {
  const bytes = await readInputFile(filePath);
  for (const entry of Object.values(extractArchive(bytes, filePath, /\.(xml|rels)$/, MAX_SHEET_MB))) {
    assertCellCountWithinLimit(new TextDecoder().decode(entry), filePath);
  }
  const sheets = await readExcelFile(new Uint8Array(bytes).buffer).catch((error: unknown) => {
    throw new UserError(
      `${filePath}: not a readable workbook (${getErrorMessage(error)}). Save it again as .xlsx.`,
    );
  });
  const formatCell = (cell: unknown) =>
    cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
  return sheets.map(({ sheet: name, data }) => ({
    filePath,
    name,
    location: `${filePath}, sheet "${name}"`,
    rows: data.map((cells) => cells.map(formatCell)),
  }));
}

/** Reads the worksheets in `sheetNames` or, if that is empty, the only worksheet that has known headings. */
export async function readXlsxFile(
  filePath: string,
  sheetNames: string[],
): Promise<{ worksheets: Worksheet[]; notes: string[] }> {
  const allSheets = await readWorksheets(filePath);
  const listNames = (sheets: typeof allSheets) => sheets.map(({ name }) => `"${name}"`).join(', ');

  if (sheetNames.length > 0) {
    const worksheets = sheetNames.map((sheetName) => {
      const worksheet = allSheets.find(
        ({ name }) => name.trim().toLowerCase() === sheetName.trim().toLowerCase(),
      );
      if (worksheet) return worksheet;
      throw new UserError(`${filePath}: there is no sheet "${sheetName}", only ${listNames(allSheets)}.`);
    });
    return { worksheets, notes: [] };
  }

  const pointSheets = allSheets.filter(({ rows }) => findHeadingRow(rows));
  if (pointSheets.length > 1) {
    throw new UserError(
      `${filePath}: the sheets ${listNames(pointSheets)} all list places. ` +
        'Import with --sheet NAME for each sheet that belongs to this trail.',
    );
  }
  const skippedSheets = allSheets.filter((sheet) => sheet.rows.length > 0 && !pointSheets.includes(sheet));
  return {
    worksheets: pointSheets.length > 0 ? pointSheets : allSheets,
    notes: skippedSheets.map(
      ({ location }) => `${location}: left out, because it has no headings for places.`,
    ),
  };
}
