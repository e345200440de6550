import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  createImage,
  createTemporaryDirectory,
  readMediaFixture,
} from '../../../../test/support/content-fixture';
import { encodePicture, MAX_THUMBNAIL_BYTES } from './encode-image';
import { inspectImage } from './inspect-image';

const SAMPLE_PHOTOS_DIRECTORY = path.join(import.meta.dirname, '../../../../../shared/samples/photos');

function inspectBytes(bytes) {
  const filePath = path.join(createTemporaryDirectory(), 'picture.jpg');
  writeFileSync(filePath, bytes);
  return inspectImage(filePath);
}

function createSvg(body, size = 'viewBox="0 0 30 20"') {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ${size}>${body}</svg>`,
  );
}

function createNoise(width, height) {
  return sharp({ create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 80 } } });
}

describe('encodePicture', () => {
  test('applies the EXIF orientation', async () => {
    const photo = await createImage('teal', 90, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { picture } = await encodePicture(photo, 'jpeg');
    expect(await sharp(picture).metadata()).toMatchObject({ width: 60, height: 90 });
  });

  test('removes the EXIF position', async () => {
    const photo = await createImage('teal')
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 37/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    for (const output of Object.values(await encodePicture(photo, 'jpeg'))) {
      expect((await sharp(output).metadata()).exif).toBeUndefined();
    }
  });

  test('reduces a 12-megapixel photo', async () => {
    const { picture, thumbnail } = await encodePicture(
      await createImage('teal', 4000, 3000).jpeg().toBuffer(),
      'jpeg',
    );
    expect(await sharp(picture).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
  });

  test('keeps the thumbnail of pure noise within its limit', async () => {
    const { thumbnail } = await encodePicture(await createNoise(640, 480).png().toBuffer(), 'png');
    expect(thumbnail.length).toBeLessThanOrEqual(MAX_THUMBNAIL_BYTES);
  });

  test('renders a small SVG at full size', async () => {
    const { picture } = await encodePicture(createSvg('<circle r="9"/>'), 'svg');
    expect((await sharp(picture).metadata()).width).toBe(1600);
  });

  test('never loads a file that an SVG references', async () => {
    const blackImagePath = path.join(createTemporaryDirectory(), 'black.png');
    await createImage('black').toFile(blackImagePath);
    const { thumbnail } = await encodePicture(
      createSvg(`<image href="file://${blackImagePath}" width="30" height="20"/>`),
      'svg',
    );
    expect((await sharp(thumbnail).stats()).channels[0].min).toBe(255);
  });
});

describe('inspectImage', () => {
  test('refuses HEIC by its content, and says to export JPEG', async () => {
    await expect(inspectBytes(readMediaFixture('photo.heic'))).rejects.toMatchObject({
      message: expect.stringContaining('HEIC'),
      fix: expect.stringContaining('JPEG'),
    });
  });

  test('refuses a truncated JPEG', async () => {
    const photo = await createNoise(300, 200).jpeg().toBuffer();
    await expect(inspectBytes(photo.subarray(0, photo.length / 2))).rejects.toThrow('damaged');
  });

  test('refuses an image over the pixel limit', async () => {
    await expect(inspectBytes(createSvg('', 'width="9000" height="9000"'))).rejects.toThrow('64 megapixels');
  });

  test.each([
    '<image href="photo.png"/>',
    "<use xlink:href='photo.png#part'/>",
    '<rect fill="url(photo.png#pattern)"/>',
    '<style>@import "photo.png";</style>',
  ])('refuses an SVG with %s', async (body) => {
    await expect(inspectBytes(createSvg(body))).rejects.toThrow('outside itself: photo.png');
  });

  test('accepts references within an SVG', async () => {
    const svg = createSvg('<linearGradient id="sky"/><rect id="box" fill="url(#sky)"/><use href="#box"/>');
    expect(await inspectBytes(svg)).toMatchObject({ format: 'svg', needsFont: false });
  });

  test('detects SVG text that needs a font', async () => {
    expect((await inspectBytes(createSvg('<text>Tawe</text>'))).needsFont).toBe(true);
  });
});

describe.runIf(existsSync(SAMPLE_PHOTOS_DIRECTORY))('real photos', () => {
  async function readPublishedPixels(name) {
    const { thumbnail } = await encodePicture(readFileSync(path.join(SAMPLE_PHOTOS_DIRECTORY, name)), 'jpeg');
    return sharp(thumbnail).resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  }

  test('all decode', async () => {
    for (const name of readdirSync(SAMPLE_PHOTOS_DIRECTORY).filter((name) => /\.(jpg|webp)$/.test(name))) {
      expect((await inspectImage(path.join(SAMPLE_PHOTOS_DIRECTORY, name))).width).toBeGreaterThan(600);
    }
  });

  test.each([
    ['Landscape_3.jpg', 'Landscape_8.jpg'],
    ['Landscape_1.jpg', 'Landscape_6.jpg'],
    ['Portrait_2.jpg', 'Portrait_6.jpg'],
  ])('%s and %s come out the same way up', async (firstName, secondName) => {
    const [first, second] = await Promise.all([firstName, secondName].map(readPublishedPixels));
    expect(Math.max(...first.map((value, index) => Math.abs(value - second[index])))).toBeLessThan(20);
  });
});
