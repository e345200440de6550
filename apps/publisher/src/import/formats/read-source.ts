import path from 'node:path';
import { UserError } from '../../cli/user-error';
import { MAP_FILE_EXTENSIONS, readMapFile } from './map-file';
import type { SourceContent } from './source-content';
import { convertWorksheet } from './worksheet';

const CSV_EXTENSIONS = ['.csv', '.tsv', '.txt'];
const WORKBOOK_EXTENSIONS = ['.xlsx', '.xlsm'];

async function readByExtension(filePath: string, sheetNames: string[]): Promise<SourceContent[]> {
  const extension = path.extname(filePath).toLowerCase();
  if (MAP_FILE_EXTENSIONS.includes(extension)) return [await readMapFile(filePath)];
  if (CSV_EXTENSIONS.includes(extension)) {
    const { readCsvFile } = await import('./csv');
    return [convertWorksheet(await readCsvFile(filePath))];
  }
  if (WORKBOOK_EXTENSIONS.includes(extension)) {
    const { readXlsxFile } = await import('./xlsx');
    const { worksheets, notes } = await readXlsxFile(filePath, sheetNames);
    const sources = worksheets.map(convertWorksheet);
    sources[0]?.notes.push(...notes);
    return sources;
  }
  if (extension === '.osm') {
    throw new UserError(`${filePath}: this is map data, not a trail. Name it under "map" in guide.yaml.`);
  }
  throw new UserError(
    `${filePath}: this type of file cannot be imported. Save a spreadsheet as XLSX or CSV, and a route as ` +
      'GPX, KML, KMZ or GeoJSON. Name photos and recordings in the columns of the spreadsheet.',
  );
}

/** Reads one input file, which gives several sources if `sheetNames` selects several worksheets. */
export async function readSourceFile(filePath: string, sheetNames: string[] = []): Promise<SourceContent[]> {
  const sources = await readByExtension(filePath, sheetNames);
  if (sources.some((source) => source.lines.length > 0 || source.records.length > 0)) return sources;
  const notes = sources.flatMap((source) => source.notes);
  throw new UserError([`${filePath}: the file holds no route and no places.`, ...notes].join('\n'));
}
