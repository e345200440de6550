import { projectPosition } from '@trails/content';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  constrainCamera,
  fitCamera,
  getMetresPerPoint,
  projectBounds,
  projectToScreen,
  unprojectFromScreen,
  zoomCamera,
} from './camera';

const bounds = { n: 51.64, s: 51.62, e: -3.92, w: -3.95 };
const limits = { bounds, minZoom: 12 };
const camera = { centre: { lat: 51.63, lng: -3.93 }, zoom: 16 };
const positionArbitrary = fc.record({
  lat: fc.double({ min: bounds.s, max: bounds.n, noNaN: true }),
  lng: fc.double({ min: bounds.w, max: bounds.e, noNaN: true }),
});

test('a position lands on the same part of the image as the publisher drew it on', () => {
  const cameraArbitrary = fc.record({ centre: positionArbitrary, zoom: fc.integer({ min: 10, max: 19 }) });
  fc.assert(
    fc.property(positionArbitrary, cameraArbitrary, (position, anyCamera) => {
      const image = projectBounds(bounds, anyCamera);
      const fractions = projectPosition(position, bounds);
      expect(projectToScreen(position, anyCamera)).toEqual({
        x: expect.closeTo(image.x + (fractions.x - 0.5) * image.width, 3),
        y: expect.closeTo(image.y + (fractions.y - 0.5) * image.height, 3),
      });
    }),
    { seed: 1 },
  );
});

test('a zoom level has the scale of Web Mercator', () => {
  expect(getMetresPerPoint({ centre: { lat: 60, lng: 0 }, zoom: 16 })).toBeCloseTo(1.194, 2);
});

test('zooming keeps the position under the focus still', () => {
  const focus = { x: 120, y: -200 };
  const position = unprojectFromScreen(focus, camera);
  expect(projectToScreen(position, zoomCamera(camera, 1.5, limits, focus))).toEqual({
    x: expect.closeTo(120, 0),
    y: expect.closeTo(-200, 0),
  });
});

test('fitted bounds fill the limiting side', () => {
  const { width, height } = projectBounds(bounds, fitCamera(bounds, { width: 300, height: 600 }));
  expect(width).toBeCloseTo(300);
  expect(height).toBeLessThan(600);
});

test('a single position is fitted at the maximum zoom', () => {
  expect(fitCamera({ n: 51, s: 51, e: -4, w: -4 }, { width: 300, height: 600 }, 17).zoom).toBe(17);
});

test('a camera outside its limits moves to the nearest one inside', () => {
  expect(constrainCamera({ centre: { lat: 53, lng: -3.93 }, zoom: 5 }, limits)).toEqual({
    centre: { lat: 51.64, lng: -3.93 },
    zoom: 12,
  });
});
