import { beforeEach, describe, expect, test } from 'vitest';
import {
  createGpx,
  createImportFixture,
  createTrack,
  createWaypoint,
} from '../../../../../test/support/import-files';

const QUAY = 'Quay,51.62,-3.94,Coal.';
const MILL = 'Mill,51.63,-3.94,Flour.';
const LOCK = 'Lock,51.64,-3.94,Boats.';

let fixture;
const importRows = (rows, options) =>
  fixture.importFiles({ 'places.csv': ['Name,Lat,Long,Text,ID,Photo,Alt', ...rows].join('\n') }, options);
const readIds = () => fixture.readPoints().map(({ id }) => id);
const editTrailFile = (text, replacement) =>
  fixture.writeTrailFiles({ 'trail.yaml': fixture.readTrailFile().replace(text, replacement) });

beforeEach(async () => {
  fixture = createImportFixture();
  await importRows([QUAY, MILL, LOCK]);
});

describe('a point keeps its id', () => {
  test.each([
    ['renamed', 'Old Mill,51.63,-3.94,New text.', 'Old Mill', 51.63],
    ['moved', 'Mill,51.7,-3.94,New text.', 'Mill', 51.7],
    ['renamed and moved a little', 'Old Mill,51.6301,-3.94,New text.', 'Old Mill', 51.6301],
    ['renamed and moved with the same text', 'Old Mill,51.7,-3.94,Flour.', 'Old Mill', 51.7],
    ['wholly changed with its ID given', 'Old Mill,51.7,-3.94,New text.,mill', 'Old Mill', 51.7],
  ])('when it is %s', async (_description, row, expectedTitle, expectedLat) => {
    await importRows([QUAY, row, LOCK]);
    expect(fixture.readPoints()).toMatchObject([
      {},
      { id: 'mill', title: { en: expectedTitle }, lat: expectedLat },
      {},
    ]);
  });

  test('when rows are reordered', async () => {
    await importRows([LOCK, QUAY, MILL]);
    expect(readIds()).toEqual(['lock', 'quay', 'mill']);
  });

  test('when reordered rows are numbered again', async () => {
    await importRows([`${QUAY},1`, `${MILL},2`, `${LOCK},3`]);
    await importRows([`${LOCK},1`, `${QUAY},2`, `${MILL},3`]);
    expect(readIds()).toEqual(['lock', 'quay', 'mill']);
  });

  test('when places of one name are reordered and moved', async () => {
    await importRows(['Plaque,51.65,-3.94', 'Plaque,51.66,-3.94']);
    await importRows(['Plaque,51.661,-3.94', 'Plaque,51.651,-3.94']);
    expect(readIds().slice(3)).toEqual(['plaque-2', 'plaque']);
  });
});

describe('a new row', () => {
  test('is inserted where the sheet has it', async () => {
    await importRows(['Gate,51.61,-3.94', QUAY, 'Bridge,51.625,-3.94', MILL, LOCK]);
    expect(readIds()).toEqual(['gate', 'quay', 'bridge', 'mill', 'lock']);
  });

  test('does not take the id of the place whose row it replaces', async () => {
    await importRows([QUAY, 'Bridge,51.625,-3.94', LOCK]);
    expect(readIds()).toEqual(['quay', 'bridge', 'mill', 'lock']);
  });

  test('in a sheet of other places does not overwrite its neighbour', async () => {
    await importRows(['Crane,51.6201,-3.94']);
    expect(readIds()).toEqual(['quay', 'mill', 'lock', 'crane']);
  });

  test('with another ID does not overwrite a place of the same name', async () => {
    await importRows(['Plaque,51.65,-3.94,,first']);
    await importRows(['Plaque,51.66,-3.94,,second']);
    expect(readIds().slice(3)).toEqual(['first', 'second']);
  });
});

describe('a deleted row', () => {
  test('is kept and reported', async () => {
    const { notes } = await importRows([QUAY, LOCK]);
    expect(readIds()).toEqual(['quay', 'mill', 'lock']);
    expect(notes).toEqual([expect.stringContaining('not in these files: mill')]);
  });

  test('is removed on request', async () => {
    await importRows([QUAY, LOCK], { shouldRemoveMissing: true });
    expect(readIds()).toEqual(['quay', 'lock']);
  });

  test('is not inferred from a file with only a route', async () => {
    await fixture.importFiles(
      { 'walk.gpx': createGpx(createTrack('Walk', [51.62, 51.64])) },
      { shouldRemoveMissing: true },
    );
    expect(readIds()).toEqual(['quay', 'mill', 'lock']);
  });
});

describe('importing again', () => {
  test('writes nothing if nothing has changed', async () => {
    expect((await importRows([QUAY, MILL, LOCK])).changedPaths).toEqual([]);
  });

  test('applies a changed cell', async () => {
    await importRows(['Quay,51.62,-3.94,Copper.']);
    expect(fixture.readTrailFile('text/quay.en.md')).toBe('Copper.\n');
  });

  test('keeps what blank cells leave out', async () => {
    expect((await importRows(['Quay,,,', MILL, LOCK])).changedPaths).toEqual([]);
  });

  test('keeps an edit whose cell has not changed', async () => {
    editTrailFile('lat: 51.62', 'lat: 51.621');
    await importRows(['Quay,51.62,-3.94,Copper.', MILL, LOCK]);
    expect(fixture.readPoints()[0].lat).toBe(51.621);
  });

  test('finds a point whose name and position were both edited', async () => {
    editTrailFile(/en: Quay\s+lat: 51.62/, 'en: Wharf\n    lat: 51.621');
    await importRows(['Quay,51.62,-3.94,Copper.', MILL, LOCK]);
    expect(readIds()).toEqual(['quay', 'mill', 'lock']);
  });

  test('keeps each comment with its point', async () => {
    editTrailFile('  - id: quay', '  # Ask the harbour master\n  - id: quay');
    editTrailFile('lat: 51.62', 'lat: 51.62 # by the steps');
    await importRows([MILL, 'Quay,51.61,-3.94', LOCK]);
    expect(fixture.readTrailFile()).toMatch(
      /id: mill.*# Ask the harbour master\n {2}- id: quay.*lat: 51.61 # by the steps/s,
    );
  });

  test("does not replace a sheet's name with a waypoint's label", async () => {
    await fixture.importFiles({ 'walk.gpx': createGpx(createWaypoint('WPT 001', 51.62)) });
    expect(fixture.readPoints().map(({ title }) => title.en)).toEqual(['Quay', 'Mill', 'Lock']);
  });

  test("does not replace a sheet's order with a map file's", async () => {
    await fixture.importFiles({
      'walk.gpx': createGpx(createWaypoint('Lock', 51.64) + createWaypoint('Quay', 51.62)),
    });
    expect(readIds()).toEqual(['quay', 'mill', 'lock']);
  });

  test('takes a retouched photo and keeps its alt text', async () => {
    fixture.writeInputs({ 'quay.jpg': 'first' });
    await importRows([`${QUAY},,quay.jpg,A crane`]);
    fixture.writeInputs({ 'quay.jpg': 'second' });
    await importRows([`${QUAY},,quay.jpg,`]);
    const [{ file, alt }] = fixture.readPoints()[0].images;
    expect([fixture.readTrailFile(file), alt.en]).toEqual(['second', 'A crane']);
  });

  test('applies alt text to the photo that a blank cell leaves out', async () => {
    fixture.writeInputs({ 'quay.jpg': 'photo' });
    await importRows([`${QUAY},,quay.jpg,`]);
    await importRows([`${QUAY},,,A crane`]);
    expect(fixture.readPoints()[0].images).toMatchObject([
      { file: expect.stringContaining('quay'), alt: { en: 'A crane' } },
    ]);
  });
});
