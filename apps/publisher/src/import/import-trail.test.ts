import { mkdirSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createGpx,
  createImportFixture,
  createTrack,
  createWaypoint,
} from '../../../../test/support/import-files';
import { checkGuide } from '../check/check-guide';
import { readRouteFile } from './read-route';

const ROUTE_GPX = createGpx(createTrack('Walk', [51.62, 51.625], [51.625, 51.63]));
const QUAY_CSV = 'Enw,Name,Lat,Long,Testun,Text\nY Cei,The Quay,51.62,-3.94,Glo.,Coal.';
const createPhotoSheet = (photoCell) => ({
  'places.csv': `Name,Lat,Long,Photo\nQuay,51.62,-3.94,${photoCell}`,
});

let fixture;
beforeEach(() => {
  fixture = createImportFixture();
});

describe('a new trail', () => {
  test('passes check', async () => {
    await fixture.importFiles({ 'walk.gpx': ROUTE_GPX, 'places.csv': QUAY_CSV });
    const { problems } = await checkGuide({ contentDirectory: fixture.contentDirectory });
    expect(problems.filter((problem) => problem.severity === 'error')).toEqual([]);
  });

  test('has a route file that reads back unchanged', async () => {
    const { route } = await fixture.importFiles({ 'walk.gpx': ROUTE_GPX });
    expect(await readRouteFile(path.join(fixture.trailDirectory, 'route.gpx'))).toEqual(route);
  });

  test.each(['Dock: #1 {old}', '*Quay', 'null', '- [a]'])('keeps the name %s as text', async (name) => {
    await fixture.importFiles({ 'walk.gpx': createGpx(createWaypoint(name, 51.62)) });
    expect(fixture.readPoints()[0].title.en).toBe(name);
  });

  test('gives places of one name different ids', async () => {
    await fixture.importFiles({ 'places.csv': 'Enw,Lat,Long\nTŷ’r Cei,51.62,-3.94\nTŷ’r Cei,51.62,-3.94' });
    expect(fixture.readPoints().map(({ id }) => id)).toEqual(['tyr-cei', 'tyr-cei-2']);
  });

  test("avoids another trail's ids", async () => {
    await fixture.importFiles({ 'places.csv': QUAY_CSV }, { slug: 'docks' });
    await fixture.importFiles({ 'places.csv': QUAY_CSV });
    expect(fixture.readPoints()[0].id).toBe('river-the-quay');
  });

  test('ignores an ID that two rows share', async () => {
    const files = { 'places.csv': 'ID,Name,Lat,Long\nquay,A,51.62,-3.94\nquay,B,51.63,-3.94' };
    await fixture.importFiles(files);
    expect(fixture.readPoints().map(({ id }) => id)).toEqual(['a', 'b']);
  });

  test('needs no positions if it is heard at home', async () => {
    await fixture.importFiles({ 'places.csv': 'Name,Text\nQuay,Coal.' }, { isAtHome: true });
    expect(fixture.readTrailFile()).toContain('kind: audioOnly');
  });
});

describe('several files', () => {
  test.each(['THE QUAY', 'Y Cei', 'Y Cei / The Quay'])(
    'take a row and the waypoint %s for one place',
    async (name) => {
      await fixture.importFiles({
        'places.csv': 'Enw,Name\nY Cei,The Quay',
        'walk.gpx': createGpx(createWaypoint(name, 51.62)),
      });
      expect(fixture.readPoints()).toEqual([
        { id: 'the-quay', title: { cy: 'Y Cei', en: 'The Quay' }, lat: 51.62, lng: -3.94 },
      ]);
    },
  );

  test("do not take a waypoint's Welsh name for English", async () => {
    await fixture.importFiles({
      'places.csv': 'Enw,Testun\nY Cei,Glo.',
      'walk.gpx': createGpx(createWaypoint('Y Cei', 51.62)),
    });
    expect(fixture.readPoints()[0].title).toEqual({ cy: 'Y Cei', en: '' });
  });

  test('say when a row and its waypoint are far apart', async () => {
    const { notes } = await fixture.importFiles({
      'places.csv': QUAY_CSV,
      'walk.gpx': createGpx(createWaypoint('The Quay', 51.63)),
    });
    expect(notes).toContainEqual(expect.stringContaining('row 2: its position is 1.1 km from'));
  });

  test('keep distant places of one name apart', async () => {
    await fixture.importFiles({
      'north.csv': 'Name,Lat,Long\nPlaque,51.65,-3.94',
      'south.csv': 'Name,Lat,Long\nPlaque,51.62,-3.94',
    });
    expect(fixture.readPoints().map(({ lat }) => lat)).toEqual([51.65, 51.62]);
  });
});

describe('photos and recordings', () => {
  test.each(['Photos/IMG 1.JPG', 'photos\\img 1.jpg', 'IMG 1.JPG', 'IMG 1'])(
    'are found from the cell %s',
    async (cell) => {
      fixture.writeInputs({ 'Photos/IMG 1.JPG': 'photo' });
      await fixture.importFiles(createPhotoSheet(cell));
      expect(fixture.readTrailFile(fixture.readPoints()[0].images[0].file)).toBe('photo');
    },
  );

  test('stay apart when they share a name', async () => {
    fixture.writeInputs({ 'cy/1.wav': 'Welsh', 'en/1.wav': 'English' });
    await fixture.importFiles({
      'places.csv': 'Name,Lat,Long,Sain,Audio\nQuay,51.62,-3.94,cy/1.wav,en/1.wav',
    });
    const { cy, en } = fixture.readPoints()[0].audio;
    expect([fixture.readTrailFile(cy), fixture.readTrailFile(en)]).toEqual(['Welsh', 'English']);
  });

  test('each get their own alt text and the shared credit', async () => {
    fixture.writeInputs({ 'a.jpg': 'a', 'b.jpg': 'b' });
    await fixture.importFiles({
      'places.csv':
        'Name,Lat,Long,Photos,Alt text,Credit\nQuay,51.62,-3.94,a.jpg; b.jpg,A crane; A ship,Museum',
    });
    expect(fixture.readPoints()[0].images).toMatchObject([
      { alt: { en: 'A crane' }, credit: 'Museum' },
      { alt: { en: 'A ship' }, credit: 'Museum' },
    ]);
  });

  test('are found by file name when a cell holds a path from another computer', async () => {
    fixture.writeInputs({ 'photos/tower.jpg': 'a' });
    const { changedPaths } = await fixture.importFiles(createPhotoSheet('D:\\Trails\\Pictures\\tower.jpg'));
    expect(changedPaths).toContainEqual(expect.stringContaining('images/tower-'));
  });

  test.each([
    ['absent.jpg', 'there is no file'],
    ['../outside.jpg', 'leads outside'],
    ['link.jpg', 'leads outside'],
    ['twin.jpg', 'could be'],
    ['phone.heic', 'Save it as JPEG'],
  ])('refuse the cell %s', async (cell, expectedMessage) => {
    const [outsidePath] = fixture.writeInputs({
      '../outside.jpg': 'a',
      'a/twin.jpg': 'b',
      'b/twin.jpg': 'c',
      'phone.HEIC': 'd',
    });
    symlinkSync(outsidePath, path.join(fixture.inputDirectory, 'link.jpg'));
    await expect(fixture.importFiles(createPhotoSheet(cell))).rejects.toThrow(expectedMessage);
  });
});

describe('the content directory', () => {
  test('is unchanged by a dry run', async () => {
    const snapshot = fixture.takeSnapshot();
    await fixture.importFiles({ 'places.csv': QUAY_CSV }, { isDryRun: true });
    expect(fixture.takeSnapshot()).toEqual(snapshot);
  });

  test('is unchanged if one row is bad', async () => {
    const snapshot = fixture.takeSnapshot();
    await expect(
      fixture.importFiles({ 'walk.gpx': ROUTE_GPX, 'places.csv': `${QUAY_CSV}\nPont,Bridge,,` }),
    ).rejects.toThrow('row 3');
    expect(fixture.takeSnapshot()).toEqual(snapshot);
  });

  test('is restored if a later file cannot be written', async () => {
    await fixture.importFiles({ 'walk.gpx': createGpx(createTrack('Old', [51.6, 51.61])) });
    fixture.writeTrailFiles({ text: 'a file where the transcripts need a directory' });
    const snapshot = fixture.takeSnapshot();
    await expect(fixture.importFiles({ 'walk.gpx': ROUTE_GPX, 'places.csv': QUAY_CSV })).rejects.toThrow(
      'Cannot write',
    );
    expect(fixture.takeSnapshot()).toEqual(snapshot);
  });

  test('is never left through a symbolic link', async () => {
    const outsideDirectory = path.join(fixture.inputDirectory, 'outside');
    for (const directory of [outsideDirectory, fixture.trailDirectory])
      mkdirSync(directory, { recursive: true });
    symlinkSync(outsideDirectory, path.join(fixture.trailDirectory, 'text'));
    await expect(fixture.importFiles({ 'places.csv': QUAY_CSV })).rejects.toThrow(
      'leads outside the content folder',
    );
    expect(readdirSync(outsideDirectory)).toEqual([]);
  });

  test('is not edited while trail.yaml is invalid', async () => {
    fixture.writeTrailFiles({ 'trail.yaml': 'points: [' });
    await expect(fixture.importFiles({ 'places.csv': QUAY_CSV })).rejects.toThrow('not valid YAML');
  });

  test('keeps a route file that no import wrote', async () => {
    fixture.writeTrailFiles({ 'trail.yaml': 'route: route.gpx', 'route.gpx': 'original' });
    await fixture.importFiles({ 'walk.gpx': ROUTE_GPX });
    expect(fixture.readTrailFile('route.gpx')).toBe('original');
    expect(fixture.readTrailFile()).toContain('route: route-2.gpx');
  });
});
