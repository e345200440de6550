import { isWithinBounds } from '@trails/content';
import type { MapCamera } from '../../ports/tile-map';
import { projectBounds } from './camera';
import type { MapContent, MapImage } from './map-content';

/** A detail image whose longer side is shorter than this on the screen is too small to read. */
const MIN_DETAIL_SIDE = 420;

/** Returns the images to draw, from the bottom: the base image, and the most central legible detail image. */
export function selectImages({ baseImage, detailImages }: MapContent, camera: MapCamera): MapImage[] {
  const [detail] = detailImages
    .filter((image) => isWithinBounds(camera.centre, image.bounds))
    .map((image) => ({ image, ...projectBounds(image.bounds, camera) }))
    .filter(({ width, height }) => baseImage === null || Math.max(width, height) >= MIN_DETAIL_SIDE)
    .sort(
      (first, second) =>
        Math.hypot(first.x, first.y) / first.width - Math.hypot(second.x, second.y) / second.width,
    );
  return [baseImage, detail?.image].filter((image) => image !== null && image !== undefined);
}
