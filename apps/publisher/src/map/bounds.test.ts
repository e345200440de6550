import { projectPosition } from '@trails/content';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateMapBounds, measureBounds } from './bounds';

const positionsArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: 51.6, max: 51.65, noNaN: true }),
    lng: fc.double({ min: -4, max: -3.9, noNaN: true }),
  }),
  { minLength: 1 },
);
const assertForPositions = (assertion) => fc.assert(fc.property(positionsArbitrary, assertion), { seed: 1 });

test('every position is at least 15% of the map from each edge', () => {
  assertForPositions((positions) => {
    const bounds = calculateMapBounds(positions);
    for (const { x, y } of positions.map((position) => projectPosition(position, bounds))) {
      expect(Math.min(x, y, 1 - x, 1 - y)).toBeGreaterThan(0.15);
    }
  });
});

test('the aspect ratio is from 3:4 to 1:1', () => {
  assertForPositions((positions) => {
    const { widthM, heightM } = measureBounds(calculateMapBounds(positions));
    expect(widthM / heightM).toBeGreaterThan(0.749);
    expect(widthM / heightM).toBeLessThan(1.001);
  });
});
