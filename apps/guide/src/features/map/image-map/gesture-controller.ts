import type { CameraLimits, MapCamera } from '../../../ports/tile-map';
import { constrainCamera, panCamera, zoomCamera, type ScreenOffset } from '../camera';
import { CAMERA_ANIMATION_MS, EASING_EXPONENT, type LiveCamera } from './live-camera';

/** A touch that moves less than this many points is a tap. */
const TAP_SLOP = 8;
const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_SLOP = 40;
/** A fling continues at the finger's mean velocity over this period before it lifted. */
const VELOCITY_WINDOW_MS = 100;
const FRAME_MS = 16;

export interface GestureOptions {
  limits: CameraLimits;
  hasInertia: boolean;
  onGestureStart(): void;
  onCameraChange(camera: MapCamera): void;
}

/** The fingers on the map. Positions are in page coordinates. */
interface TouchSample {
  count: number;
  centre: ScreenOffset;
  /** The distance between the first two fingers, or 0. */
  span: number;
  timeMs: number;
}

function measureDistance(first: ScreenOffset, second: ScreenOffset): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function subtractOffsets(first: ScreenOffset, second: ScreenOffset): ScreenOffset {
  return { x: first.x - second.x, y: first.y - second.y };
}

function sampleTouches(touches: ScreenOffset[], timeMs: number): TouchSample | null {
  const [first, second = first] = touches;
  if (!first || !second) return null;
  const centre = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { count: touches.length, centre, span: measureDistance(first, second), timeMs };
}

/** Returns how far the camera coasts after a drag, so that its animation starts at the finger's speed. */
function calculateFlingOffset(samples: TouchSample[], endTimeMs: number): ScreenOffset {
  const first = samples.find((sample) => endTimeMs - sample.timeMs < VELOCITY_WINDOW_MS);
  const last = samples.at(-1);
  if (!first || !last) return { x: 0, y: 0 };
  const { x, y } = subtractOffsets(first.centre, last.centre);
  const scale = CAMERA_ANIMATION_MS / EASING_EXPONENT / Math.max(endTimeMs - first.timeMs, FRAME_MS);
  return { x: x * scale, y: y * scale };
}

/** Converts drags, pinches, double taps and wheel turns into camera moves. */
export function createGestureController(liveCamera: LiveCamera) {
  let viewportCentre: ScreenOffset = { x: 0, y: 0 };
  /** The samples of the current touch. It has only the first until the touch exceeds `TAP_SLOP`. */
  let samples: TouchSample[] = [];
  let previousTap: TouchSample | null = null;

  const hasMoved = () => samples.length > 1;

  function exceedsTapSlop(touches: ScreenOffset[]): boolean {
    const [start] = samples;
    return start !== undefined && touches.some((touch) => measureDistance(touch, start.centre) > TAP_SLOP);
  }

  function zoomAtTouch({ centre }: TouchSample, zoomChange: number, limits: CameraLimits): MapCamera {
    return zoomCamera(
      liveCamera.state.getState(),
      zoomChange,
      limits,
      subtractOffsets(centre, viewportCentre),
    );
  }

  function handleTap(tap: TouchSample, options: GestureOptions): void {
    const isDoubleTap =
      previousTap !== null &&
      tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      measureDistance(tap.centre, previousTap.centre) < DOUBLE_TAP_SLOP;
    previousTap = isDoubleTap ? null : tap;
    if (!isDoubleTap) return;
    options.onGestureStart();
    options.onCameraChange(zoomAtTouch(tap, 1, options.limits));
  }

  return {
    exceedsTapSlop,

    setViewportCentre(pagePosition: ScreenOffset): void {
      viewportCentre = pagePosition;
    },

    startTouch(touches: ScreenOffset[], timeMs: number): void {
      const sample = sampleTouches(touches, timeMs);
      samples = sample ? [sample] : [];
    },

    moveTouch(touches: ScreenOffset[], timeMs: number, options: GestureOptions): void {
      const previous = samples.at(-1);
      const sample = sampleTouches(touches, timeMs);
      if (!previous || !sample) return;
      if (!hasMoved()) {
        if (!exceedsTapSlop(touches)) return;
        options.onGestureStart();
      }
      samples.push(sample);
      // A finger that lands or lifts moves the centre of the touches, but must not move the map.
      if (sample.count !== previous.count) return;

      const zoomChange = sample.span > 0 && previous.span > 0 ? Math.log2(sample.span / previous.span) : 0;
      const zoomed = zoomAtTouch(previous, zoomChange, options.limits);
      const panned = panCamera(zoomed, subtractOffsets(previous.centre, sample.centre));
      liveCamera.jumpTo(constrainCamera(panned, options.limits));
    },

    endTouch(timeMs: number, options: GestureOptions): void {
      const [start] = samples;
      if (start && !hasMoved()) return handleTap(start, options);
      const camera = liveCamera.state.getState();
      const isFling = options.hasInertia && samples.every((sample) => sample.count === 1);
      options.onCameraChange(isFling ? panCamera(camera, calculateFlingOffset(samples, timeMs)) : camera);
    },

    /** `focus` is relative to the centre of the viewport. */
    zoomAt(focus: ScreenOffset, zoomChange: number, options: GestureOptions): void {
      const { limits } = options;
      const camera = constrainCamera(
        zoomCamera(liveCamera.state.getState(), zoomChange, limits, focus),
        limits,
      );
      options.onGestureStart();
      liveCamera.jumpTo(camera);
      options.onCameraChange(camera);
    },
  };
}
