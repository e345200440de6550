import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCanvas } from '../canvas';
import { placeLabels } from './labels';

const canvas = createCanvas({ n: 51.63, s: 51.615, e: -3.93, w: -3.954 });
const createStreet = (names, start, end) => ({
  kind: 'street',
  names,
  isBridge: false,
  widthM: 0,
  vertices: [start, end],
});
const placeStreetLabels = (lines, obstacles = []) =>
  placeLabels({ areas: [], points: [], lines }, canvas, obstacles);
const isOverlapping = (first, second) =>
  first.minX < second.maxX &&
  second.minX < first.maxX &&
  first.minY < second.maxY &&
  second.minY < first.maxY;

test('labels of random streets never overlap', () => {
  const pointArbitrary = fc.noBias(fc.tuple(fc.nat(800), fc.nat(800)));
  const streets = fc
    .sample(fc.tuple(pointArbitrary, pointArbitrary), { seed: 1, numRuns: 60 })
    .map(([start, end], index) => createStreet([`Heol ${index}`, `Road ${index}`], start, end));

  const labels = placeStreetLabels(streets);

  const overlappingLabels = labels.filter((label, index) => {
    const otherBoxes = labels.slice(index + 1).flatMap((other) => other.boxes);
    return label.boxes.some((box) => otherBoxes.some((otherBox) => isOverlapping(box, otherBox)));
  });
  expect(labels.length).toBeGreaterThan(40);
  expect(overlappingLabels).toEqual([]);
});

test('a street that the route follows is labelled beside the route', () => {
  const route = { minX: 0, maxX: 800, minY: 397, maxY: 403 };
  const [label] = placeStreetLabels([createStreet(['Stryd y Gwynt'], [300, 400], [500, 400])], [route]);
  expect(label.boxes.some((box) => isOverlapping(box, route))).toBe(false);
});

test('a street that is shorter than its name is labelled only if the route follows it', () => {
  const streets = [createStreet(['Stryd y Gwynt'], [300, 400], [340, 400])];
  const route = { minX: 0, maxX: 800, minY: 397, maxY: 403 };
  expect([placeStreetLabels(streets).length, placeStreetLabels(streets, [route]).length]).toEqual([0, 1]);
});

test('letters keep their spacing on the inside of a bend', () => {
  const street = {
    ...createStreet(['Stryd y Gwynt']),
    vertices: [
      [300, 380],
      [350, 398],
      [400, 380],
    ],
  };
  const routeAndSouthSide = { minX: 0, maxX: 800, minY: 378, maxY: 800 };
  const [{ glyphs }] = placeStreetLabels([street], [routeAndSouthSide]);
  const advances = glyphs.slice(1).map(({ centre }, index) => centre[0] - glyphs[index].centre[0]);
  expect(Math.min(...advances)).toBeGreaterThan(3.5);
});

test('the Welsh name is above the English name on a street drawn from east to west', () => {
  const [label] = placeStreetLabels([createStreet(['Heol y Dŵr', 'Water Street'], [500, 400], [300, 400])]);
  const upperRow = label.glyphs
    .filter(({ centre }) => centre[1] < 400)
    .sort((first, second) => first.centre[0] - second.centre[0]);
  expect(String.fromCodePoint(...upperRow.flatMap(({ glyph }) => glyph.codePoints))).toBe('Heol y Dŵr');
});

test('short ways with the same name share one label', () => {
  const ways = [300, 340, 380, 420].map((x) => createStreet(['Stryd y Gwynt'], [x, 400], [x + 40, 400]));
  expect(placeStreetLabels(ways)).toHaveLength(1);
});

test('a name that the font cannot draw is omitted', () => {
  const [label] = placeStreetLabels([createStreet(['中央通り', 'Central Street'], [300, 400], [500, 400])]);
  expect(label.names).toEqual(['Central Street']);
});
