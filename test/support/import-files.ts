import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { parse } from 'yaml';
import { importTrail } from '../../apps/publisher/src/import/import-trail';
import { previewImport } from '../../apps/publisher/src/import/preview-import';

export function createGpx(body) {
  return `<?xml version="1.0"?>
<gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3">
${body}</gpx>`;
}

/** Returns a track along longitude -3.94 with one segment for each list of latitudes. */
export function createTrack(name, ...segments) {
  const createSegment = (latitudes) =>
    `<trkseg>${latitudes.map((lat) => `<trkpt lat="${lat}" lon="-3.94"/>`).join('')}</trkseg>`;
  return `<trk><name>${name}</name>${segments.map(createSegment).join('')}</trk>`;
}

export function createWaypoint(name, lat) {
  return `<wpt lat="${lat}" lon="-3.94"><name>${name}</name></wpt>`;
}

export function createWorkbook(rowsBySheetName) {
  return writeExcelFile(Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

/** Creates a directory for input files and an empty content directory, both removed when the test ends. */
export function createImportFixture() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'trails-import-'));
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  const inputDirectory = path.join(rootDirectory, 'input');
  const contentDirectory = path.join(rootDirectory, 'guide');
  const trailDirectory = path.join(contentDirectory, 'trails/river');

  function writeFiles(directory, contentsByName) {
    return Object.entries(contentsByName).map(([name, content]) => {
      const filePath = path.join(directory, name);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
      return filePath;
    });
  }
  const readTrailFile = (name = 'trail.yaml') => readFileSync(path.join(trailDirectory, name), 'utf8');
  writeFiles(contentDirectory, { 'guide.yaml': 'name: { cy: Llwybrau, en: Trails }' });

  return {
    inputDirectory,
    contentDirectory,
    trailDirectory,
    readTrailFile,
    readPoints: () => parse(readTrailFile()).points,
    writeInputs: (files) => writeFiles(inputDirectory, files),
    writeTrailFiles: (files) => writeFiles(trailDirectory, files),
    previewFiles: (files, options = {}) =>
      previewImport({ filePaths: writeFiles(inputDirectory, files), ...options }),
    importFiles: (files, options = {}) =>
      importTrail({
        filePaths: writeFiles(inputDirectory, files),
        contentDirectory,
        slug: 'river',
        ...options,
      }),
    /** Returns every entry of the content directory, with the content of each file. */
    takeSnapshot: () =>
      readdirSync(contentDirectory, { recursive: true, withFileTypes: true }).map((entry) => {
        const entryPath = path.join(entry.parentPath, entry.name);
        return [entryPath, entry.isFile() ? readFileSync(entryPath, 'utf8') : null];
      }),
  };
}

export function previewFiles(files, options = {}) {
  return createImportFixture().previewFiles(files, options);
}

/** Returns the values of each point in `files`. */
export async function previewValues(files, options = {}) {
  const { points } = await previewFiles(files, options);
  return points.map((point) => point.values);
}
