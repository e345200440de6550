import { expect, test } from 'vitest';
import { buildTrail, getTestPosition } from '../../../../../test/support/trail-factory';
import { findNearbyPlaces, listPlaces } from './places';

const walk = buildTrail({ pointCount: 4, spacingM: 600 });
const retelling = buildTrail({
  id: 'home',
  kind: 'audioOnly',
  points: [{ id: 'home-1', order: 1, sameAs: 'riverside-1' }],
});
const getIds = (places) => places.map(({ point }) => point.id);

test('a retold place is listed once', () => {
  expect(listPlaces([walk, retelling])).toEqual(listPlaces([walk]));
});

test('a retelling is listed if its walk is withdrawn', () => {
  expect(getIds(listPlaces([retelling]))).toEqual(['home-1']);
});

test('nearby places are within 1 km, nearest first', () => {
  const { nearby } = findNearbyPlaces(listPlaces([walk]), getTestPosition(790));
  expect(getIds(nearby)).toEqual(['riverside-2', 'riverside-3', 'riverside-1']);
});

test('the nearest place is found beyond 1 km', () => {
  expect(findNearbyPlaces(listPlaces([walk]), getTestPosition(9000))).toMatchObject({
    nearby: [],
    nearest: { point: { id: 'riverside-4' } },
  });
});

test('a place with no position is never nearby', () => {
  expect(findNearbyPlaces(listPlaces([retelling]), { lat: 0, lng: 0 })).toEqual({ nearby: [] });
});
