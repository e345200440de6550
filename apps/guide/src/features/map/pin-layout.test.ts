import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getTestPosition } from '../../../../../test/support/trail-factory';
import { MARKER_SIZE } from '../../ports/tile-map';
import { projectToScreen } from './camera';
import { layOutPins } from './pin-layout';

const camera = { centre: getTestPosition(0), zoom: 15 };
const createCrowd = (count) => Array.from({ length: count }, () => getTestPosition(0));

function assertForLayouts(assertion) {
  const positionArbitrary = fc
    .tuple(fc.nat(800), fc.nat(800))
    .map(([eastM, northM]) => getTestPosition(eastM, northM));
  const itemsArbitrary = fc.array(positionArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.property(itemsArbitrary, fc.constantFrom(1, 4, Infinity), (items, maxSpreadCount) =>
    assertion(layOutPins(items, camera, { maxSpreadCount }), items),
  );
  fc.assert(property, { seed: 1 });
}

test('no two touch targets overlap', () => {
  assertForLayouts((pins) => {
    const offsets = pins.map((pin) => projectToScreen(pin.position, camera));
    const separations = offsets.flatMap((first, index) =>
      offsets.slice(index + 1).map(({ x, y }) => Math.max(Math.abs(first.x - x), Math.abs(first.y - y))),
    );
    expect(Math.min(...separations)).toBeGreaterThan(MARKER_SIZE - 0.01);
  });
});

test('every item is placed exactly once', () => {
  assertForLayouts((pins, items) => {
    const placedIndexes = pins.flatMap((pin) => pin.items ?? pin.item).map((item) => items.indexOf(item));
    expect(placedIndexes.sort((first, second) => first - second)).toEqual([...items.keys()]);
  });
});

test('a small group moves apart', () => {
  const pins = layOutPins(createCrowd(4), camera, { maxSpreadCount: 4 });
  expect(pins.map((pin) => pin.isDisplaced)).toEqual([false, true, true, true]);
});

test('a large group forms a cluster', () => {
  expect(layOutPins(createCrowd(5), camera, { maxSpreadCount: 4 })).toMatchObject([{ type: 'cluster' }]);
});

test('the priority item keeps its own pin at its true position', () => {
  const items = createCrowd(9);
  const pins = layOutPins(items, camera, { maxSpreadCount: 1, priorityItem: items[6] });
  expect(pins.find((pin) => pin.item === items[6])).toMatchObject({ isDisplaced: false });
});
