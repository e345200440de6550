import { calculatePathLengthM } from '@trails/walk';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRoute } from './build-route';

const METRES_PER_DEGREE = 111_195;

/** Creates a line through positions that lie `distancesM` north of the equator. */
function createLine(distancesM, overrides = {}) {
  const positions = distancesM.map((distanceM) => ({ lat: distanceM / METRES_PER_DEGREE, lng: 0 }));
  return { filePath: 'walk.gpx', name: undefined, kind: 'drawing', positions, ...overrides };
}

function buildDistancesM(lines, options) {
  return buildRoute(lines, options).route.map(({ lat }) => Math.round(lat * METRES_PER_DEGREE));
}

test('closes a small gap and says so', () => {
  const { route, notes } = buildRoute([createLine([0, 200]), createLine([240, 400])]);
  expect(calculatePathLengthM(route)).toBeCloseTo(400, 0);
  expect(notes).toEqual([expect.stringContaining('gap of 40 m between line 1 and line 2')]);
});

const distantLines = [createLine([0, 200], { name: 'Monday' }), createLine([5200, 5300], { name: 'Friday' })];

test('refuses a large gap and lists the lines', () => {
  expect(() => buildRoute(distantLines)).toThrow(
    /gap of 5.0 km.*line 1 "Monday", 200 m.*line 2 "Friday", 100 m/s,
  );
});

test.each(['2', 'friday'])('uses only the line selected as %s', (selector) => {
  expect(buildDistancesM(distantLines, { lineSelectors: [selector] })).toEqual([5200, 5300]);
});

test('refuses a selector that matches no line', () => {
  expect(() => buildRoute(distantLines, { lineSelectors: ['Sunday'] })).toThrow('matches no line');
});

test('closes a large gap within maxGapM', () => {
  expect(buildDistancesM(distantLines, { maxGapM: 6000 })).toEqual([0, 200, 5200, 5300]);
});

test('refuses a jump inside a recording', () => {
  expect(() => buildRoute([createLine([0, 10, 2010], { kind: 'recording' })])).toThrow('gap of 2.0 km');
});

test('accepts a long straight leg that was drawn', () => {
  expect(buildDistancesM([createLine([0, 2000])])).toEqual([0, 2000]);
});

test.each([
  ['never moves', createLine([900, 900])],
  ['planned route', createLine([0, 200], { kind: 'plan' })],
  ['outline of an area', createLine([0, 50, 0], { kind: 'outline' })],
])('leaves out a line with the note "%s"', (expectedNote, line) => {
  const track = createLine([0, 100, 200]);
  expect(buildRoute([line, track])).toEqual({
    route: track.positions,
    notes: [expect.stringContaining(expectedNote)],
  });
});

test('keeps the start of a circular route', () => {
  expect(buildDistancesM([createLine([0, 500]), createLine([480, 2])])).toEqual([0, 500, 480, 2]);
});

test('joins drawn segments given in any order and direction', () => {
  const startsM = fc.shuffledSubarray([0, 50, 100, 150, 200], { minLength: 5 });
  const reversals = fc.array(fc.boolean(), { minLength: 5, maxLength: 5 });
  const property = fc.property(startsM, reversals, (starts, isReversed) => {
    const lines = starts.map((start, index) =>
      createLine(isReversed[index] ? [start + 50, start] : [start, start + 50]),
    );
    expect(calculatePathLengthM(buildRoute(lines).route)).toBeCloseTo(250, 0);
  });
  fc.assert(property, { seed: 1 });
});
