import { applyOffset, projectOntoRoute } from '@trails/walk';
import { expect, test } from 'vitest';
import { compactRoute } from './compact-route';

function createWindingRoute(positionCount) {
  return Array.from({ length: positionCount }, (_value, index) =>
    applyOffset({ lat: 51.63, lng: -3.93 }, { eastM: index, northM: 40 * Math.sin(index / 50) }),
  );
}

test('keeps every position of a short route', () => {
  expect(compactRoute(createWindingRoute(100))).toHaveLength(100);
});

test('reduces a recorded route tenfold and stays within 2 m of it', () => {
  const route = createWindingRoute(2000);
  const compacted = compactRoute(route).map(([lat, lng]) => ({ lat, lng }));
  expect(compacted.length).toBeLessThan(200);
  expect(Math.max(...route.map((position) => projectOntoRoute(position, compacted).distanceM))).toBeLessThan(
    2,
  );
});
