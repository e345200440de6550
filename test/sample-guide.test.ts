import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, trailSchema } from '@trails/content';
import { convertMarkdownToText } from '@trails/content/markdown';
import { checkGuide } from '@trails/publisher';
import {
  calculateDistanceM,
  calculatePathLengthM,
  getPositionAlongRoute,
  projectOntoRoute,
  replayTrack,
} from '@trails/walk';
import { parse as parseCsv } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRandom, simulateWalk } from './support/simulated-walk';

const SAMPLE_DIRECTORY = path.resolve(import.meta.dirname, '../sample');
const OPEN_DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../shared/swansea');

const SIMULATION_SEEDS = [1, 2, 3, 4, 5];
const ROUTE_SAMPLE_INTERVAL_M = 5;
const MAX_WAY_DISTANCE_M = 15;
/** A point is a standing position, and a record's position is the centre of its building or site. */
const MAX_RECORD_DISTANCE_M = 50;

/** Rows of point id, `source_id` in places.csv, and an optional limit in metres for a distant viewpoint. */
const POINT_RECORDS = [
  ['morfa-rolling-mill', 'osm-w390659204', 70],
  ['hafod-limekiln', 'wd-q29490089'],
  ['musgrave-engine-house', 'cadw-11697'],
  ['bascule-bridge', 'cadw-GM392'],
  ['smiths-canal', 'cadw-GM481'],
  ['foxhole-staithes', 'cadw-GM482'],
  ['merchant-navy-memorial', 'osm-n487338698'],
  ['high-street-station', 'op-86729'],
  ['glynn-vivian-gallery', 'cadw-11553'],
  ['william-grove', 'op-39575'],
  ['mount-pleasant-chapel', 'cadw-11590'],
  ['hussey-vivian-statue', 'wd-q29490036'],
  ['swansea-castle', 'cadw-11568'],
  ['swansea-museum', 'cadw-11653'],
  ['old-guildhall', 'cadw-11643'],
  ['dylan-thomas-statue', 'osm-n10110391417'],
  ['captain-cat', 'osm-n10110391418'],
  ['john-henry-vivian-statue', 'wd-q29490045'],
  ['ecliptica', 'wd-q6635635-10'],
  ['lighthouse-tower', 'wd-q6635635-6'],
  ['globe-sundial', 'wd-q6635635-5'],
  ['copper-flame', 'wd-q6635635'],
  ['kilvey-windmill', 'osm-w116545102'],
  ['clyne-castle', 'cadw-14931', 100],
];

const { guide, problems } = await checkGuide({ contentDirectory: SAMPLE_DIRECTORY });
const walks = guide.trails.filter((trail) => trail.kind === 'walk');
const points = walks.flatMap((walk) => walk.points);

function countWords(markdown) {
  return convertMarkdownToText(markdown).trim().split(/\s+/).length;
}

/** Returns the fields of a source trail that the walk rules read, in the manifest's format. */
function convertToManifestTrail(walk) {
  return trailSchema.parse({
    id: walk.slug,
    slug: walk.slug,
    kind: walk.kind,
    contentVersion: 1,
    route: walk.route.map(({ lat, lng }) => [lat, lng]),
    points: walk.points.map(({ id, position, radiusM }, order) => ({ id, order, radiusM, ...position })),
  });
}

function sampleRoute(route) {
  const sampleCount = Math.ceil(calculatePathLengthM(route) / ROUTE_SAMPLE_INTERVAL_M);
  return Array.from({ length: sampleCount }, (_, index) =>
    getPositionAlongRoute(route, index * ROUTE_SAMPLE_INTERVAL_M),
  );
}

/** Omits the ways that are too far from `route` for any part of them to be within `MAX_WAY_DISTANCE_M`. */
function selectNearbyWays(ways, route) {
  return ways.filter(
    (way) => projectOntoRoute(way[0], route).distanceM <= calculatePathLengthM(way) + MAX_WAY_DISTANCE_M,
  );
}

function readOpenDataFile(fileName) {
  return readFileSync(path.join(OPEN_DATA_DIRECTORY, fileName), 'utf8');
}

test('the sample has no errors or warnings', () => {
  expect(problems).toEqual([]);
});

test('six walks have 47 points in total', () => {
  expect(walks).toHaveLength(6);
  expect(points).toHaveLength(47);
});

test('the walks cover all four themes', () => {
  expect(new Set(walks.map((walk) => walk.theme))).toEqual(
    new Set(['industrial', 'victorian', 'natural', 'sculptural']),
  );
});

test('two routes end at their start', () => {
  const circularWalks = walks.filter(({ route }) => calculateDistanceM(route[0], route.at(-1)) === 0);
  expect(circularWalks.map((walk) => walk.slug)).toEqual(['maritime-sculptures', 'clyne']);
});

test('the at-home trail references each point once', () => {
  const atHomeTrail = guide.trails.find((trail) => trail.kind === 'audioOnly');
  expect(atHomeTrail.points.map((point) => point.sameAs).sort()).toEqual(points.map(({ id }) => id).sort());
});

test.each(LANGUAGES)('each %s transcript has 80 to 130 words', (language) => {
  const transcripts = points.map(({ id, transcript }) => ({
    id,
    wordCount: countWords(transcript[language]),
  }));
  expect(transcripts.filter(({ wordCount }) => wordCount < 80 || wordCount > 130)).toEqual([]);
});

describe.each(walks)('$slug', (walk) => {
  test('the route is 1.5 to 6 km long', () => {
    const lengthM = calculatePathLengthM(walk.route);
    expect(lengthM).toBeGreaterThanOrEqual(1500);
    expect(lengthM).toBeLessThanOrEqual(6000);
  });

  test('each point before the last has directions in both languages', () => {
    for (const { id, directions } of walk.points.slice(0, -1)) {
      expect(directions, id).toEqual({ cy: expect.any(String), en: expect.any(String) });
    }
  });

  test.each(['standard', 'wide'])(
    'a simulated walk triggers each point once, in order (%s)',
    (sensitivity) => {
      const trail = convertToManifestTrail(walk);
      const expectedIds = walk.points.map(({ id }) => id);
      for (const seed of SIMULATION_SEEDS) {
        const fixes = simulateWalk(createRandom(seed), walk.route, { errorM: 6 });
        expect(replayTrack(trail, [fixes], sensitivity).visitedPointIds, `seed ${seed}`).toEqual(expectedIds);
      }
    },
  );
});

describe.skipIf(!existsSync(OPEN_DATA_DIRECTORY))('compared with open data', () => {
  let ways;
  let records;

  beforeAll(() => {
    const { features } = JSON.parse(readOpenDataFile('streets.geojson'));
    ways = features.map(({ geometry }) => geometry.coordinates.map(([lng, lat]) => ({ lat, lng })));
    records = parseCsv(readOpenDataFile('places.csv'), { columns: true, cast: true });
  });

  test.each(walks)('at least 0.95 of the $slug route is within 15 m of a way', ({ route }) => {
    const nearbyWays = selectNearbyWays(ways, route);
    const positions = sampleRoute(route);
    const matchedPositions = positions.filter((position) =>
      nearbyWays.some((way) => projectOntoRoute(position, way).distanceM <= MAX_WAY_DISTANCE_M),
    );
    expect(matchedPositions.length / positions.length).toBeGreaterThanOrEqual(0.95);
  });

  test.for(POINT_RECORDS)('%s is near record %s', ([pointId, sourceId, limitM = MAX_RECORD_DISTANCE_M]) => {
    const { position } = points.find(({ id }) => id === pointId);
    const record = records.find((row) => row.source_id === sourceId);
    expect(calculateDistanceM(position, record)).toBeLessThanOrEqual(limitM);
  });
});
