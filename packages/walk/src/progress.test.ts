import { describe, expect, test } from 'vitest';
import {
  createFix,
  createPosition,
  createRandom,
  createStationaryFixes,
  createWalkTrail,
  generateStreetPath,
  simulateCleanWalk,
  simulateWalk,
  WALK_START_MS,
} from '../../../test/support/simulated-walk';
import {
  applyFixes,
  calculatePathLengthM,
  createWalkProgress,
  createWalkRules,
  interruptWalk,
  replayTrack,
  shouldAutoPause,
  walkProgressSchema,
} from './index';

const createPath = (...offsets) => offsets.map(([eastM, northM]) => createPosition(eastM, northM));
const route = createPath([0, 0], [1000, 0]);
const trail = createWalkTrail(route, route);
const rules = createWalkRules(trail);
const applyFromStart = (fixes) => applyFixes(rules, createWalkProgress(WALK_START_MS), fixes);
const measureDistanceM = (...segments) => replayTrack(trail, segments).distanceM;
const delayFixes = (fixes, delaySec) => fixes.map((fix) => ({ ...fix, t: fix.t + delaySec * 1000 }));

describe('distance', () => {
  const circle = Array.from({ length: 73 }, (_, index) => (index * Math.PI) / 36).map((angle) =>
    createPosition(100 * Math.cos(angle), 100 * Math.sin(angle)),
  );

  test.each([
    ['a short straight line', createPath([0, 0], [20, 0])],
    ['a walk out and back', createPath([0, 0], [300, 0], [0, 0])],
    ['a detour', createPath([0, 0], [200, 0], [200, 400], [260, 400], [260, 0], [1000, 0])],
    ['a circle', circle],
  ])('of clean fixes along %s is within 1 percent', (_name, path) => {
    const ratio = measureDistanceM(simulateCleanWalk(path)) / calculatePathLengthM(path);
    expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
  });

  test('of two fixes is the distance between them', () => {
    expect(measureDistanceM([createFix(0, 0, 0), createFix(100, 0, 80)])).toBeCloseTo(100, 1);
  });

  test.each([3, 6, 12])('is 0 after standing for 12 minutes with an error of %d m', (errorM) => {
    expect(measureDistanceM(simulateWalk(createRandom(errorM), [route[0]], { errorM }))).toBe(0);
  });

  test.each([
    ['the first fix', [0]],
    ['the second fix', [1]],
    ['a burst of five fixes', [50, 51, 52, 53, 54]],
    ['the last fix', [200]],
  ])('does not grow if %s is displaced by 100 m', (_name, indexes) => {
    const fixes = Array.from({ length: 201 }, (_, index) =>
      createFix(index, indexes.includes(index) ? 100 : 0, index),
    );
    expect(measureDistanceM(fixes)).toSatisfy((distanceM) => distanceM > 189 && distanceM < 200.1);
  });

  test('excludes inaccurate fixes', () => {
    expect(measureDistanceM(simulateCleanWalk(route, { accuracyM: 80 }))).toBe(0);
  });

  test('excludes movement during a pause', () => {
    const afterPause = delayFixes(simulateCleanWalk(createPath([500, 0], [600, 0])), 600);
    expect(measureDistanceM(simulateCleanWalk(createPath([0, 0], [100, 0])), afterPause)).toBeCloseTo(200, 0);
  });

  test('includes a noisy walk far from the trail', () => {
    const fixes = simulateWalk(createRandom(1), createPath([0, 0], [0, 4000]), {
      errorM: 3,
      outlierRate: 0.05,
    });
    expect(measureDistanceM(fixes)).toBeCloseTo(4000, -2);
  });

  test('excludes most of a drive away from the trail', () => {
    expect(measureDistanceM(simulateCleanWalk(createPath([0, 0], [0, 8000]), { speedMps: 12 }))).toBeLessThan(
      1000,
    );
  });

  test('excludes a drive to the trail with the screen locked', () => {
    expect(
      measureDistanceM([
        ...createStationaryFixes(0, 8000, 0, 9),
        ...delayFixes(simulateCleanWalk(route), 900),
      ]),
    ).toBeCloseTo(1000, -1);
  });
});

describe('on a noisy walk', () => {
  const random = createRandom(7);
  const path = generateStreetPath(random);
  const fixes = simulateWalk(random, path, { errorM: 6 });
  const streetRules = createWalkRules(createWalkTrail(path, path));
  const expected = applyFixes(streetRules, createWalkProgress(WALK_START_MS), fixes);

  test('distanceM is the sum of the distances between kept fixes', () => {
    const ending = interruptWalk(expected.progress, Infinity);
    expect(ending.progress.recorder.distanceM).toBeCloseTo(
      calculatePathLengthM([...expected.keptFixes, ...ending.keptFixes]),
      6,
    );
  });

  test('storing and loading the progress between batches changes nothing', () => {
    let progress = createWalkProgress(WALK_START_MS);
    for (let index = 0; index < fixes.length; index += 37) {
      const loaded = walkProgressSchema.parse(JSON.parse(JSON.stringify(progress)));
      progress = applyFixes(streetRules, loaded, fixes.slice(index, index + 37)).progress;
    }
    expect(progress).toEqual(expected.progress);
  });
});

test('the stored progress stays small on a long straight walk', () => {
  expect(
    JSON.stringify(applyFromStart(simulateCleanWalk(route, { speedMps: 0.3 })).progress).length,
  ).toBeLessThan(8000);
});

describe('the off-route alert', () => {
  const excursion = [
    [0, 0],
    [100, 0],
    [100, 90],
    [400, 90],
  ];
  const countAlerts = (offsets, walkTrail = trail) =>
    replayTrack(walkTrail, [simulateCleanWalk(createPath(...offsets))]).offRouteAlertTimesMs.length;

  test.each([
    ['once for a long excursion', excursion, 1],
    ['again after a return to the route', [...excursion, [400, 0], [500, 0], [500, 120]], 2],
    [
      'never on the way to the route',
      [
        [0, 200],
        [0, 0],
      ],
      0,
    ],
    [
      'never on the other side of a wide street',
      [
        [0, 0],
        [100, 35],
        [600, 35],
      ],
      0,
    ],
  ])('is raised %s', (_name, offsets, expectedCount) => {
    expect(countAlerts(offsets)).toBe(expectedCount);
  });

  test('is the same for a route with dense vertices', () => {
    const denseRoute = Array.from({ length: 501 }, (_, index) => createPosition(index * 2, 0));
    expect(countAlerts(excursion, createWalkTrail(route, denseRoute))).toBe(1);
  });

  test('is never raised on a trail without a route', () => {
    expect(countAlerts(excursion, createWalkTrail(route))).toBe(0);
  });
});

test.each([
  ['30 minutes far from the route', [createFix(0, 900, 0), createFix(0, 900, 1800)], true],
  ['30 minutes of coarse fixes indoors', [createFix(0, 5000, 0, 800), createFix(0, 5000, 1800, 800)], true],
  ['29 minutes far from the route', [createFix(0, 900, 0), createFix(0, 900, 1740)], false],
  ['an hour beside the route', [createFix(0, 150, 0), createFix(0, 150, 3600)], false],
  ['fixes too coarse to tell', [createFix(0, 900, 0, 2000), createFix(0, 900, 1800, 2000)], false],
  ['a return in between', [createFix(0, 900, 0), createFix(0, 0, 900), createFix(0, 900, 1800)], false],
])('the automatic pause after %s', (_name, fixes, expected) => {
  const { absence, lastFixMs } = applyFromStart(fixes).progress;
  expect(absence !== null && shouldAutoPause(absence, lastFixMs)).toBe(expected);
});
