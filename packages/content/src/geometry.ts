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
