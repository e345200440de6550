import { existsSync } from 'node:fs';
import path from 'node:path';
import { calculatePathLengthM } from '@trails/walk';
import { describe, expect, test } from 'vitest';
import { previewImport } from './preview-import';

const SHARED_DIRECTORY = path.resolve(import.meta.dirname, '../../../../../shared');
const previewSample = (name) =>
  previewImport({ filePaths: [path.join(SHARED_DIRECTORY, 'samples/routes', name)] });

describe.skipIf(!existsSync(path.join(SHARED_DIRECTORY, 'samples')))('files from other tools', () => {
  test.each([
    ['trek.gpx', 5025],
    ['osm.gpx', 9525 + 23],
    ['apple_watch_route.gpx', 68],
    ['gxtrack.kml', 527],
  ])('%s gives a route of %i m', async (name, expectedLengthM) => {
    expect(calculatePathLengthM((await previewSample(name)).route)).toBeCloseTo(expectedLengthM, 0);
  });

  test.each([
    ['wpt.gpx', 40],
    ['twopoints.kml', 2],
    ['cdata.kml', 1],
    ['../../swansea/places.csv', 140],
  ])('%s gives %i places', async (name, expectedCount) => {
    expect((await previewSample(name)).points).toHaveLength(expectedCount);
  });

  test.each([
    ['multitrackgpx.gpx', 'not one route'],
    ['north_core.gpx', 'not one route'],
    ['strava.gpx', 'nothing was recorded'],
    ['empty_trk.gpx', 'no route and no places'],
    ['networklink.kml', 'network link'],
  ])('%s is refused with "%s"', async (name, expectedMessage) => {
    await expect(previewSample(name)).rejects.toThrow(expectedMessage);
  });
});
