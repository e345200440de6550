import { expect, test } from 'vitest';
import { selectImages } from './select-images';

const overview = { path: 'overview', bounds: { n: 51.7, s: 51.55, e: -3.85, w: -4.05 } };
const west = { path: 'west', bounds: { n: 51.63, s: 51.61, e: -3.93, w: -3.96 } };
const east = { path: 'east', bounds: { n: 51.63, s: 51.61, e: -3.91, w: -3.94 } };

test.each([
  { name: 'only the overview in a wide view', lng: -3.95, zoom: 12, expectedImages: [overview] },
  {
    name: 'a trail map over the overview in a close view',
    lng: -3.95,
    zoom: 15,
    expectedImages: [overview, west],
  },
  { name: 'the more central of two trail maps', lng: -3.932, zoom: 15, expectedImages: [overview, east] },
  { name: 'only the overview away from the trails', lng: -4, zoom: 15, expectedImages: [overview] },
])('selects $name', ({ lng, zoom, expectedImages }) => {
  const content = { baseImage: overview, detailImages: [west, east] };
  expect(selectImages(content, { centre: { lat: 51.62, lng }, zoom })).toEqual(expectedImages);
});
