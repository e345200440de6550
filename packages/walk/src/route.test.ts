import { expect, test } from 'vitest';
import { applyOffset, calculateDistanceM } from './geometry';
import { estimateWalkMinutes, getPositionAlongRoute, projectOntoRoute } from './route';

const createPosition = (eastM, northM) => applyOffset({ lat: 51.63, lng: -3.93 }, { eastM, northM });
const route = [
  createPosition(0, 0),
  createPosition(100, 0),
  createPosition(100, 0),
  createPosition(100, 100),
];

test.each([
  [0, 0],
  [1, 15],
  [2.4, 40],
  [3, 45],
  [3.01, 50],
])('estimateWalkMinutes(%d) is %d', (lengthKm, expected) => {
  expect(estimateWalkMinutes(lengthKm)).toBe(expected);
});

test.each([
  ['beside a segment', createPosition(40, -10), 10, 40],
  ['after a repeated vertex', createPosition(120, 70), 20, 170],
  ['before the start', createPosition(-30, -40), 50, 0],
  ['past the end', createPosition(100, 125), 25, 200],
])('projectOntoRoute projects a position %s', (_name, position, distanceM, alongM) => {
  expect(projectOntoRoute(position, route)).toEqual({
    distanceM: expect.closeTo(distanceM, 1),
    alongM: expect.closeTo(alongM, 1),
  });
});

test('projectOntoRoute reports an infinite distance to an empty route', () => {
  expect(projectOntoRoute(route[0], []).distanceM).toBe(Infinity);
});

test.each([
  [-5, createPosition(0, 0)],
  [150, createPosition(100, 50)],
  [999, createPosition(100, 100)],
])('getPositionAlongRoute at %d m', (alongM, expected) => {
  expect(calculateDistanceM(getPositionAlongRoute(route, alongM), expected)).toBeLessThan(0.01);
});
