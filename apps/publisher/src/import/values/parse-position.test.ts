import { calculateDistanceM } from '@trails/walk';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseEastingNorthing, parseLatLng, parsePositionCell } from './parse-position';

test.each([
  ['51.625', '-3.9375'],
  ['51,625', '-3,9375'],
  ['5.1625E+01', '-3.9375e0'],
  ['+51.625', '−3.9375'],
  ['51.625° N', '3.9375° W'],
  ['N51 37.5', 'W003 56.25'],
  ['51°37\'30"N', '3°56′15″w'],
])('reads latitude %s and longitude %s', (latitude, longitude) => {
  expect(parseLatLng(latitude, longitude)).toEqual({ lat: 51.625, lng: -3.9375 });
});

test('keeps the sign of a longitude under one degree', () => {
  expect(parseLatLng('51°30′', '-0°30′').lng).toBe(-0.5);
});

test.each([
  ['51.625.000', '-3.9', 'not a latitude'],
  ['51°75′', '-3.9', 'not a latitude'],
  ['51.5 30', '-3.9', 'not a latitude'],
  ['3.9 W', '51.6 N', 'not a latitude'],
  ['51.6', 'near the bridge', 'not a longitude'],
  ['516250', '-3.9', 'not between -90 and 90'],
  ['0', '0', 'Atlantic'],
])('refuses latitude %s and longitude %s', (latitude, longitude, expectedMessage) => {
  expect(() => parseLatLng(latitude, longitude)).toThrow(expectedMessage);
});

test.each([
  '51.625, -3.9375',
  '(51.625,-3.9375)',
  '51.625 -3.9375',
  '51,625; -3,9375',
  '51,625, -3,9375',
  '51,625,-3,9375',
  '51°37\'30.0"N 3°56\'15.0"W',
  'N 51° 37.500 W 003° 56.250',
  '3.9375W, 51.625N',
  'POINT (-3.9375 51.625)',
  'POINT Z (-3.9375 51.625 0)',
])('reads the cell %s', (cell) => {
  expect(parsePositionCell(cell)).toEqual({ lat: 51.625, lng: -3.9375 });
});

test('reads back any decimal pair', () => {
  const createDegrees = (limit) =>
    fc
      .integer({ min: -limit * 1e5, max: limit * 1e5 })
      .filter(Boolean)
      .map((value) => value / 1e5);
  const property = fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
    expect(parsePositionCell(`${lat.toFixed(5)}, ${lng.toFixed(5)}`)).toEqual({ lat, lng });
  });
  fc.assert(property, { seed: 1 });
});

const CAISTER_WATER_TOWER = { lat: 52.6580078, lng: 1.716074 };

test.each(['TG 51410 13177', 'tg5141013177', '651410, 313177', 'POINT (651409.8 313177.4)'])(
  'converts %s from the National Grid to within 5 m',
  (cell) => {
    expect(calculateDistanceM(parsePositionCell(cell), CAISTER_WATER_TOWER)).toBeLessThan(5);
  },
);

test('reads thousands separators in an easting and a northing', () => {
  expect(parseEastingNorthing('651,410', '313 177')).toEqual(parseEastingNorthing('651410', '313177'));
});

test.each(['SS 65 93', 'SS 6572 930', 'SS 65721 930', '51,625', '51.625', 'High Street'])(
  'refuses the cell %s',
  (cell) => {
    expect(() => parsePositionCell(cell)).toThrow('Write it like');
  },
);
