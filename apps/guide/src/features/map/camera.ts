import { isWithinBounds, type Bounds, type Position } from '@trails/content';
import { applyOffset, calculateOffset, interpolatePosition } from '@trails/walk';
import { MAX_ZOOM, type CameraLimits, type MapCamera, type Size } from '../../ports/tile-map';

const WORLD_WIDTH_AT_ZOOM_0 = 256;

/** A displacement on the screen, in points. The y axis points down. */
export interface ScreenOffset {
  x: number;
  y: number;
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getMetresPerPoint({ centre, zoom }: MapCamera): number {
  const degreesPerPoint = 360 / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom);
  return calculateOffset(centre, { lat: centre.lat, lng: centre.lng + 1 }).eastM * degreesPerPoint;
}

/**
 * Returns the offset of `position` from the centre of the viewport. It is linear in latitude and longitude,
 * so it agrees with `projectPosition` on an image that is placed by its corners.
 */
export function projectToScreen(position: Position, camera: MapCamera): ScreenOffset {
  const { eastM, northM } = calculateOffset(camera.centre, position);
  const metresPerPoint = getMetresPerPoint(camera);
  return { x: eastM / metresPerPoint, y: -northM / metresPerPoint };
}

/** The inverse of `projectToScreen`. */
export function unprojectFromScreen({ x, y }: ScreenOffset, camera: MapCamera): Position {
  const metresPerPoint = getMetresPerPoint(camera);
  return applyOffset(camera.centre, { eastM: x * metresPerPoint, northM: -y * metresPerPoint });
}

/** Returns the size of `bounds` on the screen, and the offset of its centre. */
export function projectBounds({ n, s, e, w }: Bounds, camera: MapCamera): Size & ScreenOffset {
  const topLeft = projectToScreen({ lat: n, lng: w }, camera);
  const bottomRight = projectToScreen({ lat: s, lng: e }, camera);
  const width = bottomRight.x - topLeft.x;
  const height = bottomRight.y - topLeft.y;
  return { width, height, x: topLeft.x + width / 2, y: topLeft.y + height / 2 };
}

/** True if `position` is in the viewport, or at most `margin` points outside it. */
export function isInViewport(position: Position, camera: MapCamera, size: Size, margin = 0): boolean {
  const { x, y } = projectToScreen(position, camera);
  return Math.abs(x) <= size.width / 2 + margin && Math.abs(y) <= size.height / 2 + margin;
}

export function panCamera(camera: MapCamera, offset: ScreenOffset): MapCamera {
  return { centre: unprojectFromScreen(offset, camera), zoom: camera.zoom };
}

/** Changes the zoom within `limits`, and keeps the position at `focus` still on the screen. */
export function zoomCamera(
  camera: MapCamera,
  zoomChange: number,
  limits: CameraLimits,
  focus: ScreenOffset = { x: 0, y: 0 },
): MapCamera {
  const zoom = clampNumber(camera.zoom + zoomChange, limits.minZoom, MAX_ZOOM);
  const fraction = 1 - 2 ** (camera.zoom - zoom);
  return { centre: interpolatePosition(camera.centre, unprojectFromScreen(focus, camera), fraction), zoom };
}

/** Returns the camera that shows all of `bounds` in `size`, at `maxZoom` or less. */
export function fitCamera(bounds: Bounds, size: Size, maxZoom = MAX_ZOOM): MapCamera {
  const centre = { lat: (bounds.n + bounds.s) / 2, lng: (bounds.e + bounds.w) / 2 };
  const { width, height } = projectBounds(bounds, { centre, zoom: maxZoom });
  return { centre, zoom: maxZoom - Math.log2(Math.max(1, width / size.width, height / size.height)) };
}

/** Returns the position in `bounds` that is nearest to `position`. */
export function clampPosition({ lat, lng }: Position, { n, s, e, w }: Bounds): Position {
  return { lat: clampNumber(lat, s, n), lng: clampNumber(lng, w, e) };
}

/** Returns `camera` itself if it is within `limits`. */
export function constrainCamera(camera: MapCamera, { bounds, minZoom }: CameraLimits): MapCamera {
  const zoom = clampNumber(camera.zoom, minZoom, MAX_ZOOM);
  if (zoom === camera.zoom && isWithinBounds(camera.centre, bounds)) return camera;
  return { centre: clampPosition(camera.centre, bounds), zoom };
}

/** Interpolates the ground size of a point linearly, so that the focus of a zoom stays still. */
export function interpolateCamera(start: MapCamera, end: MapCamera, fraction: number): MapCamera {
  return {
    centre: interpolatePosition(start.centre, end.centre, fraction),
    zoom: -Math.log2(2 ** -start.zoom * (1 - fraction) + 2 ** -end.zoom * fraction),
  };
}
