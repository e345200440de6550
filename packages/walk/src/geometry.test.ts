import { expect, test } from 'vitest';
import { applyOffset, calculateBearingDeg, calculateDistanceM, calculatePathLengthM } from './geometry';

const origin = { lat: 51.63, lng: -3.93 };

test.each([
  ['one degree of latitude', { lat: 51, lng: -4 }, { lat: 52, lng: -4 }, 111_194.9],
  ['a quarter of the equator', { lat: 0, lng: 0 }, { lat: 0, lng: 90 }, 10_007_543.4],
  ['a step across the antimeridian', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111.2],
  ['identical positions', origin, origin, 0],
])('calculateDistanceM measures %s', (_name, a, b, expectedM) => {
  expect(calculateDistanceM(a, b)).toBeCloseTo(expectedM, 0);
});

test('calculatePathLengthM sums the segments', () => {
  const corner = applyOffset(origin, { eastM: 30, northM: 40 });
  expect(calculatePathLengthM([origin, corner, origin])).toBeCloseTo(100, 2);
});

test('calculatePathLengthM returns 0 for an empty path', () => {
  expect(calculatePathLengthM([])).toBe(0);
});

test.each([
  [0, 10, 0],
  [10, 10, 45],
  [0, -10, 180],
  [-10, 0, 270],
])('calculateBearingDeg of %d m east and %d m north is %d', (eastM, northM, expectedDeg) => {
  expect(calculateBearingDeg(origin, applyOffset(origin, { eastM, northM }))).toBeCloseTo(expectedDeg);
});
