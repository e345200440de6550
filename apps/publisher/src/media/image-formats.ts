export const FRAME_SIZE_PX = { width: 1080, height: 1350 };

/** A drawn map stays lossless. A scanned or photographed one would be several times larger as PNG. */
export function getMapExtension(format: string): 'png' | 'jpg' {
  return format === 'jpeg' || format === 'webp' ? 'jpg' : 'png';
}
