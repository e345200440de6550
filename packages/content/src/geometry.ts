/** A WGS84 position, in degrees. */
export interface Position {
  lat: number;
  lng: number;
}

/** The edges of a north-up map image, in degrees. */
export interface Bounds {
  n: number;
  s: number;
  e: number;
  w: number;
}

/**
 * Projects `position` linearly onto a map image. Returns fractions of its width and height, from the
 * top left corner. A position outside `bounds` gives a value outside 0..1.
 */
export function projectPosition({ lat, lng }: Position, { n, s, e, w }: Bounds): { x: number; y: number } {
  return { x: (lng - w) / (e - w), y: (n - lat) / (n - s) };
}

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
