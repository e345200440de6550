import { createStore } from 'zustand/vanilla';
import type { MapCamera } from '../../../ports/tile-map';
import { interpolateCamera } from '../camera';

export const CAMERA_ANIMATION_MS = 360;
/** The exponent of the ease-out curve, which is also its initial slope. */
export const EASING_EXPONENT = 3;

/** Holds the camera of the current frame, which changes too often to be the screen's React state. */
export function createLiveCamera(initialCamera: MapCamera) {
  const state = createStore<MapCamera>(() => initialCamera);
  let frameId: number | null = null;

  function stopAnimation(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
  }

  function jumpTo(camera: MapCamera): void {
    stopAnimation();
    state.setState(camera, true);
  }

  function animateTo(target: MapCamera): void {
    stopAnimation();
    const start = state.getState();
    const startTimeMs = performance.now();

    function drawFrame(): void {
      const progress = (performance.now() - startTimeMs) / CAMERA_ANIMATION_MS;
      if (progress >= 1) return jumpTo(target);
      state.setState(interpolateCamera(start, target, 1 - (1 - progress) ** EASING_EXPONENT), true);
      frameId = requestAnimationFrame(drawFrame);
    }
    if (target !== start) frameId = requestAnimationFrame(drawFrame);
  }

  return { state, jumpTo, animateTo, stopAnimation };
}

export type LiveCamera = ReturnType<typeof createLiveCamera>;
