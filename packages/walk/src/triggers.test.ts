import { describe, expect, test } from 'vitest';
import {
  createFix,
  createPosition,
  createStationaryFixes,
  createWalkTrail,
  simulateCleanWalk,
  WALK_START_MS,
} from '../../../test/support/simulated-walk';
import {
  addManualVisit,
  applyFixes,
  createWalkProgress,
  createWalkRules,
  interruptWalk,
  replayTrack,
} from './index';

const trail = createWalkTrail([createPosition(0, 0), createPosition(300, 0), createPosition(600, 0)]);
const rules = createWalkRules(trail);
const initialProgress = createWalkProgress(WALK_START_MS);

function getTriggeredIds(fixes, { progress = initialProgress, walkRules = rules } = {}) {
  const { events } = applyFixes(walkRules, progress, fixes);
  return events.filter(({ type }) => type === 'pointTriggered').map(({ pointId }) => pointId);
}

test.each([
  ['two fixes 3 s apart', [createFix(25, 0, 0), createFix(25, 0, 3)]],
  ['two fixes 30 s apart', [createFix(25, 0, 0), createFix(25, 0, 30)]],
  ['a fix a second for 3 s', createStationaryFixes(29.9, 0, 0, 3)],
  ['an accuracy of exactly 50 m', createStationaryFixes(0, 0, 0, 3, 50)],
  ['an unordered batch', createStationaryFixes(0, 0, 0, 3).reverse()],
  ['a run that contains an invalid fix', [createFix(0, 0, 0), createFix(NaN, 0, 1), createFix(0, 0, 3)]],
])('a point triggers on %s', (_name, fixes) => {
  expect(getTriggeredIds(fixes)).toEqual(['p1']);
});

test.each([
  ['a run shorter than 3 s', [createFix(0, 0, 0), createFix(0, 0, 2.999)]],
  ['fixes just outside the radius', createStationaryFixes(30.1, 0, 0, 60)],
  ['a run broken by a fix outside', [createFix(0, 0, 0), createFix(40, 0, 2), createFix(0, 0, 4)]],
  ['a run broken by an inaccurate fix', [createFix(0, 0, 0), createFix(0, 0, 2, 80), createFix(0, 0, 4)]],
  ['a gap over 30 s', [createFix(0, 0, 0), createFix(0, 0, 31)]],
  ['a fix older than the walk', [createFix(0, 0, -5), createFix(0, 0, 1)]],
])('a point does not trigger on %s', (_name, fixes) => {
  expect(getTriggeredIds(fixes)).toEqual([]);
});

test.each([50.1, 80, 0, -1, NaN, Infinity, null])('a point does not trigger with accuracy %s', (acc) => {
  expect(getTriggeredIds(createStationaryFixes(0, 0, 0, 10, acc))).toEqual([]);
});

test('a fix that repeats a timestamp does not break a run', () => {
  expect(getTriggeredIds([createFix(0, 0, 0), createFix(99, 0, 0), createFix(0, 0, 3)])).toEqual(['p1']);
});

test.each([
  [44.9, ['p1']],
  [45.1, []],
])('wide sensitivity at %d m triggers %j', (eastM, expected) => {
  expect(
    getTriggeredIds(createStationaryFixes(eastM, 0, 0, 3), { walkRules: createWalkRules(trail, 'wide') }),
  ).toEqual(expected);
});

test('a point triggers once per journey', () => {
  const fixes = [0, 100, 0].flatMap((eastM, index) =>
    createStationaryFixes(eastM, 0, index * 10, index * 10 + 9),
  );
  expect(getTriggeredIds(fixes)).toEqual(['p1']);
});

test('points trigger in any order and at any speed', () => {
  expect(
    getTriggeredIds([...createStationaryFixes(600, 0, 0, 3), ...createStationaryFixes(0, 0, 4, 7)]),
  ).toEqual(['p3', 'p1']);
});

test('two points that qualify at once trigger in trail order', () => {
  const walkRules = createWalkRules(createWalkTrail([createPosition(20, 0), createPosition(0, 0)]));
  expect(getTriggeredIds(createStationaryFixes(0, 0, 0, 3), { walkRules })).toEqual(['p1', 'p2']);
});

test('a pause breaks a run', () => {
  const beforePause = applyFixes(rules, initialProgress, [createFix(0, 0, 0)]).progress;
  const { progress } = interruptWalk(beforePause, WALK_START_MS + 2000);
  expect(getTriggeredIds([createFix(0, 0, 1), createFix(0, 0, 4)], { progress })).toEqual([]);
});

test('a point marked by hand does not trigger', () => {
  expect(
    getTriggeredIds(createStationaryFixes(0, 0, 0, 9), { progress: addManualVisit(initialProgress, 'p1') }),
  ).toEqual([]);
});

describe('a circular trail', () => {
  const [start, middle, finish] = [createPosition(0, 0), createPosition(300, 0), createPosition(0, 20)];
  const loop = [start, middle, createPosition(300, 200), createPosition(0, 200), finish];
  const circularTrail = createWalkTrail([start, middle, finish], loop);

  test.each([
    ['at the start', [start, finish], ['p1']],
    ['on the approach to the start', [createPosition(-400, 20), finish, start], ['p1']],
    ['after the loop', loop, ['p1', 'p2', 'p3']],
    ['after a loop that misses every other point', [start, createPosition(0, 200), finish], ['p1', 'p3']],
  ])('triggers its last point only after a departure: %s', (_name, path, expected) => {
    expect(replayTrack(circularTrail, [simulateCleanWalk(path)]).visitedPointIds).toEqual(expected);
  });

  test('triggers its last point on a loop too small to depart from by distance', () => {
    const path = [start, createPosition(100, 0), finish];
    expect(replayTrack(createWalkTrail(path), [simulateCleanWalk(path)]).visitedPointIds).toEqual([
      'p1',
      'p2',
      'p3',
    ]);
  });
});
