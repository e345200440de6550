import sharp, { type Sharp, type SharpOptions } from 'sharp';
import { MAX_IMAGE_PIXELS } from '../source/limits';

// Each image is decoded once and several are processed in parallel, so libvips' cache and its
// per-image threads would only add memory.
sharp.cache(false);
sharp.concurrency(1);

/** Returns a pipeline that applies the EXIF orientation. Its output is sRGB and has no metadata. */
export function decodeImage(bytes: Buffer, options: SharpOptions = {}): Sharp {
  // The default, failOn: 'warning', rejects the harmless irregularities in some phones' JPEG files.
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS, ...options });
}
