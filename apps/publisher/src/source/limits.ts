export const BYTES_PER_MB = 1_000_000;

/** The largest accepted file of each type, in bytes. */
export const MAX_FILE_BYTES = {
  data: 2 * BYTES_PER_MB,
  transcript: 0.05 * BYTES_PER_MB,
  image: 50 * BYTES_PER_MB,
  audio: 500 * BYTES_PER_MB,
  route: 50 * BYTES_PER_MB,
  mapData: 250 * BYTES_PER_MB,
} as const;
export type FileType = keyof typeof MAX_FILE_BYTES;

export const MAX_IMAGE_PIXELS = 64_000_000;
export const MAX_AUDIO_DURATION_MINUTES = 30;
export const MAX_TRAIL_COUNT = 500;
export const MAX_POINTS_PER_TRAIL = 1000;
export const MAX_IMAGES_PER_LIST = 50;
export const MIN_RADIUS_M = 5;
export const MAX_RADIUS_M = 500;
