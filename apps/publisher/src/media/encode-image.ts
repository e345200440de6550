import sharp, { type JpegOptions, type Sharp } from 'sharp';
import { decodeImage } from './decode-image';
import { FRAME_SIZE_PX, getMapExtension } from './image-formats';

const PICTURE_SIZE_PX = 1600;
const PICTURE_QUALITY = 78;
const MAP_SIZE_PX = 4096;
const MAP_QUALITY = 85;

/** Leaves a point page, which shows a thumbnail, under 100 KB. */
export const MAX_THUMBNAIL_BYTES = 45_000;
const MAX_THUMBNAIL_HEIGHT_RATIO = 1.5;

/** Tried in order until the output fits in MAX_THUMBNAIL_BYTES. */
const THUMBNAIL_SETTINGS = [
  { width: 640, quality: 74 },
  { width: 640, quality: 55 },
  { width: 640, quality: 40 },
  { width: 520, quality: 40 },
  { width: 400, quality: 35 },
];
const SMALLEST_THUMBNAIL_SETTING = { width: 280, quality: 25 };

/** Resizes to fit a square and replaces transparency with white. Only a vector image is enlarged. */
function resizeImage(bytes: Buffer, format: string, sizePx: number): Sharp {
  return decodeImage(bytes)
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: format !== 'svg' })
    .flatten({ background: 'white' });
}

function encodeJpeg(image: Sharp, format: string, options: JpegOptions): Promise<Buffer> {
  // Chroma subsampling blurs the edges between a drawing's flat colours.
  const chromaSubsampling = format === 'svg' ? '4:4:4' : '4:2:0';
  return image.jpeg({ chromaSubsampling, mozjpeg: true, ...options }).toBuffer();
}

async function encodeThumbnail(image: Sharp, format: string): Promise<Buffer> {
  function encodeWithSetting({ width, quality }: typeof SMALLEST_THUMBNAIL_SETTING): Promise<Buffer> {
    const height = width * MAX_THUMBNAIL_HEIGHT_RATIO;
    return encodeJpeg(
      image.clone().resize(width, height, { fit: 'inside', withoutEnlargement: true }),
      format,
      { quality },
    );
  }
  for (const setting of THUMBNAIL_SETTINGS) {
    const thumbnail = await encodeWithSetting(setting);
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) return thumbnail;
  }
  return encodeWithSetting(SMALLEST_THUMBNAIL_SETTING);
}

/** Returns a phone-sized JPEG and its thumbnail. `format` is the source's, as `inspectImage` reports it. */
export async function encodePicture(
  bytes: Buffer,
  format: string,
): Promise<{ picture: Buffer; thumbnail: Buffer }> {
  const { data, info } = await resizeImage(bytes, format, PICTURE_SIZE_PX)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  return {
    // mozjpeg takes several times as long, and saves little on flat colours.
    picture: await encodeJpeg(image.clone(), format, { quality: PICTURE_QUALITY, mozjpeg: format !== 'svg' }),
    thumbnail: await encodeThumbnail(image, format),
  };
}

export function encodeMapImage(bytes: Buffer, format: string): Promise<Buffer> {
  const image = resizeImage(bytes, format, MAP_SIZE_PX);
  return getMapExtension(format) === 'jpg'
    ? encodeJpeg(image, format, { quality: MAP_QUALITY })
    : image.png({ palette: true, effort: 1 }).toBuffer();
}

export function encodeFrame(bytes: Buffer): Promise<Buffer> {
  return decodeImage(bytes)
    .resize({ ...FRAME_SIZE_PX, fit: 'fill' })
    .png()
    .toBuffer();
}
