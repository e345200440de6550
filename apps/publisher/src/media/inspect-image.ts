import { readFile } from 'node:fs/promises';
import { UserError } from '../cli/user-error';
import { MAX_IMAGE_PIXELS } from '../source/limits';
import { decodeImage } from './decode-image';
import { estimateImageMemoryMb, runWithinMemoryBudget } from './memory-budget';
import { findExternalReference, hasTextElement } from './svg';

const PROBE_SIZE_PX = 64;
const HEIC_SIGNATURE = /^.{4}ftyp.{0,40}(heic|heix|hevc|hevx)/s;

export interface ImageProperties {
  format: string;
  /** In pixels, after the EXIF orientation is applied. */
  width: number;
  height: number;
  hasTransparency: boolean;
  /** True for an SVG with text, whose rendering depends on the installed fonts. */
  needsFont: boolean;
}

function validateSvg(svg: string): void {
  if (!/<(\w+:)?svg[\s>]/.test(svg)) {
    throw new UserError('It is a compressed SVG.', { fix: 'Save it as plain SVG or as PNG.' });
  }
  const reference = findExternalReference(svg);
  if (reference !== undefined) {
    throw new UserError(`The SVG refers to something outside itself: ${reference.slice(0, 100)}`, {
      fix: 'Embed what it refers to, or export the picture as PNG.',
    });
  }
}

async function readImageProperties(bytes: Buffer): Promise<ImageProperties> {
  const { format, autoOrient } = await decodeImage(bytes, { limitInputPixels: false }).metadata();
  const { width, height } = autoOrient;
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new UserError(
      `It is ${width} × ${height} pixels, over the limit of ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
      {
        fix: 'Save a smaller copy.',
      },
    );
  }
  const svg = format === 'svg' ? bytes.toString() : null;
  if (svg !== null) validateSvg(svg);

  // Resizing reads every pixel, so it detects a truncated file that has a valid header.
  const alphaValues = await runWithinMemoryBudget(estimateImageMemoryMb(autoOrient), () =>
    decodeImage(bytes)
      .resize(PROBE_SIZE_PX, PROBE_SIZE_PX, { fit: 'inside' })
      .ensureAlpha()
      .extractChannel('alpha')
      .raw()
      .toBuffer(),
  );
  return {
    format,
    width,
    height,
    hasTransparency: alphaValues.some((alpha) => alpha < 128),
    needsFont: svg !== null && hasTextElement(svg),
  };
}

/** Decodes the whole image. Throws a UserError if it cannot be published. */
export async function inspectImage(filePath: string): Promise<ImageProperties> {
  const bytes = await readFile(filePath);
  if (HEIC_SIGNATURE.test(bytes.toString('latin1', 0, 64))) {
    throw new UserError('It is a HEIC photo, which cannot be read.', {
      fix: 'Export it as JPEG. On an iPhone, Settings > Camera > Formats > Most Compatible saves new photos as JPEG.',
    });
  }
  try {
    return await readImageProperties(bytes);
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError('It is damaged, or in a format that cannot be read.', {
      fix: 'Copy it again from the original, or export it as JPEG, PNG, WebP or SVG.',
      cause: error,
    });
  }
}
