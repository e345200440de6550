import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createGpx, createImportFixture, createTrack } from '../../../../test/support/import-files';

const MAIN_PATH = path.resolve(import.meta.dirname, '../main.ts');
const TEMPLATE_PATH = path.resolve(import.meta.dirname, '../../../../docs/places-template.csv');

function runImport(...commandArguments) {
  return spawnSync(process.execPath, ['--import', 'tsx', MAIN_PATH, 'import', ...commandArguments], {
    encoding: 'utf8',
  });
}

test('--dry-run --json prints only the route and points, with no content directory', () => {
  const filePaths = createImportFixture().writeInputs({
    'walk.gpx': createGpx(createTrack('Walk', [51.62, 51.63])),
    'places.csv': 'Enw,Lat,Long,Owner\nY Cei,51.62,-3.94,Cadw',
  });
  expect(JSON.parse(runImport(...filePaths, '--dry-run', '--json').stdout)).toEqual({
    route: [
      [51.62, -3.94],
      [51.63, -3.94],
    ],
    points: [{ title: { cy: 'Y Cei', en: '' }, lat: 51.62, lng: -3.94 }],
  });
});

test("imports the manual's template", () => {
  const { contentDirectory } = createImportFixture();
  const result = runImport(
    TEMPLATE_PATH,
    '--into',
    contentDirectory,
    '--trail',
    'river',
    '--title-cy',
    'Afon',
    '--title-en',
    'River',
  );
  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Added the-water-tower'),
    stderr: expect.not.stringContaining('note:'),
  });
});

test('exits with code 1 and the cause', () => {
  expect(runImport('absent.gpx', '--dry-run')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('absent.gpx: there is no such file'),
  });
});

test('refuses a slug that is a path', () => {
  const { contentDirectory } = createImportFixture();
  expect(runImport(TEMPLATE_PATH, '--into', contentDirectory, '--trail', '../river').stderr).toContain(
    '--trail takes only',
  );
});
