import { beforeEach, expect, test, vi } from 'vitest';
import { projectToScreen } from '../camera';
import { createGestureController } from './gesture-controller';
import { createLiveCamera } from './live-camera';

const startCamera = { centre: { lat: 51.63, lng: -3.93 }, zoom: 16 };
const limits = { bounds: { n: 52, s: 51, e: -3, w: -5 }, minZoom: 12 };
let controller, options;

beforeEach(() => {
  controller = createGestureController(createLiveCamera(startCamera));
  options = { limits, hasInertia: false, onGestureStart: vi.fn(), onCameraChange: vi.fn() };
});

/** Performs one touch. Each frame lists the x coordinate of each finger, and frames are 20 ms apart. */
function performTouch(frames, { startTimeMs = 0, restMs = 0 } = {}) {
  const [first, ...others] = frames.map((frame) => frame.map((x) => ({ x, y: 0 })));
  controller.startTouch(first, startTimeMs);
  others.forEach((touches, index) => controller.moveTouch(touches, startTimeMs + (index + 1) * 20, options));
  controller.endTouch(startTimeMs + others.length * 20 + restMs, options);
}

const getReportedCamera = () => options.onCameraChange.mock.lastCall[0];
const getMapShift = () => projectToScreen(startCamera.centre, getReportedCamera()).x;

test('the map follows a drag', () => {
  performTouch([[0], [30], [100]]);
  expect(getMapShift()).toBeCloseTo(100);
});

test('an unsteady tap is not a gesture', () => {
  performTouch([[0], [3], [5]]);
  expect(options.onGestureStart).not.toHaveBeenCalled();
});

test('doubling the distance between two fingers zooms in one level', () => {
  performTouch([[-50], [-50, 50], [-100, 100]]);
  expect(getReportedCamera().zoom).toBeCloseTo(17);
});

test('a finger that lands or lifts does not move the map', () => {
  performTouch([[-50], [-50, 50], [50]]);
  expect(getMapShift()).toBeCloseTo(0);
});

test('a fling carries the map past the finger', () => {
  options.hasInertia = true;
  performTouch([[0], [20], [40], [60]]);
  expect(getMapShift()).toBeCloseTo(180);
});

test('a finger that rests before it lifts does not fling', () => {
  options.hasInertia = true;
  performTouch([[0], [20], [40], [60]], { restMs: 200 });
  expect(getMapShift()).toBeCloseTo(60);
});

test('a double tap zooms in one level', () => {
  performTouch([[10]]);
  performTouch([[12]], { startTimeMs: 200 });
  expect(getReportedCamera().zoom).toBe(17);
});
