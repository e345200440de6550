import type { Bounds, Position } from '@trails/content';

/** Returns the smallest bounds that contain `positions`. */
export function calculateExtent(positions: Iterable<Position>): Bounds {
  const extent = { n: -Infinity, s: Infinity, e: -Infinity, w: Infinity };
  for (const { lat, lng } of positions) {
    extent.n = Math.max(extent.n, lat);
    extent.s = Math.min(extent.s, lat);
    extent.e = Math.max(extent.e, lng);
    extent.w = Math.min(extent.w, lng);
  }
  return extent;
}

export function isWithinBounds({ lat, lng }: Position, { n, s, e, w }: Bounds): boolean {
  return lat <= n && lat >= s && lng <= e && lng >= w;
}
