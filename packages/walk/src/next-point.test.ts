import { expect, test } from 'vitest';
import { createPosition, createWalkTrail } from '../../../test/support/simulated-walk';
import { createWalkRules, findNextPoint } from './index';

const createRules = (...eastOffsetsM) =>
  createWalkRules(createWalkTrail(eastOffsetsM.map((eastM) => createPosition(eastM, 0))));
const rules = createRules(0, 200, 400, 600);

test.each([
  [[], 'p3'],
  [['p1'], 'p2'],
  [['p3', 'p2'], 'p4'],
  [['p1', 'p4'], 'p2'],
  [['p1', 'p2', 'p3', 'p4'], undefined],
])('beside p3, after the visits %j, the next point is %s', (visitedPointIds, expectedId) => {
  expect(findNextPoint(rules, visitedPointIds, createPosition(390, 0))?.id).toBe(expectedId);
});

test('without a visit or a position, the next point is the first', () => {
  expect(findNextPoint(rules, [], null).id).toBe('p1');
});

test('the last point of a circular trail is not next at the start', () => {
  expect(findNextPoint(createRules(0, 300, 10), [], createPosition(10, 0)).id).toBe('p1');
});

test('a trail without points has no next point', () => {
  expect(findNextPoint(createRules(), [], createPosition(0, 0))).toBeUndefined();
});
