import sharp from 'sharp';
import { CAPTION_AREA } from '../support/app-modules';
import { expect, test } from '../support/browser-fixtures';

const SEASIDE_FRAME = 'apps/guide/assets/frames/seaside.png';
const SEASIDE_TEXT_COLOR = [0x12, 0x3f, 0x55];

const isSimilarColor = (first, second) =>
  [0, 1, 2].every((channel) => Math.abs(first[channel] - second[channel]) < 32);

async function readPixels(image, area) {
  const data = await sharp(image).extract(area).ensureAlpha().raw().toBuffer();
  return Array.from({ length: data.length / 4 }, (_value, index) => data.subarray(index * 4, index * 4 + 4));
}

/** Opens the only postcard and returns the file that Share falls back to saving. */
async function sharePostcard(page, app) {
  await app.getButton(/^Postcard, /).click();
  const download = page.waitForEvent('download');
  await app.getButton('Share').click();
  return (await download).path();
}

async function pickPhoto(page, app, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await app.getButton('Choose from photos').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test.beforeEach(async ({ page, app }) => {
  await app.openFirstTime('/postcards');
  await expect(page.getByRole('heading', { name: 'No postcards yet' })).toBeVisible();
  await app.getButton('Make a postcard').click();
});

test.describe('after taking a photo', () => {
  test.use({ permissions: ['camera'] });
  test.beforeEach(({ app }) => app.getButton('Take photo').click());

  test('check 9: the saved JPEG has the frame and the caption, and deleting restores the empty state', async ({
    page,
    app,
  }) => {
    await page.getByRole('radiogroup', { name: 'Frame' }).getByRole('radio').nth(1).click();
    await page.getByRole('textbox', { name: 'Caption' }).fill('Canal day');
    await app.getButton('Save').click();
    await expect(app.getButton(/^Postcard, Canal day/)).toHaveCount(1);

    const jpeg = await sharePostcard(page, app);
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1350 });
    const border = { left: 0, top: 0, width: 30, height: 1350 };
    const [actualPixels, framePixels] = await Promise.all([
      readPixels(jpeg, border),
      readPixels(SEASIDE_FRAME, border),
    ]);
    const matchCount = actualPixels.filter((pixel, index) =>
      isSimilarColor(pixel, framePixels[index]),
    ).length;
    expect(matchCount / actualPixels.length).toBeGreaterThan(0.95);
    const textPixels = (await readPixels(jpeg, CAPTION_AREA)).filter((pixel) =>
      isSimilarColor(pixel, SEASIDE_TEXT_COLOR),
    );
    expect(textPixels.length).toBeGreaterThan(3000);

    await app.getButton('Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByRole('heading', { name: 'No postcards yet' })).toBeVisible();
  });

  test('check 10: the caption stops at 60 characters', async ({ page }) => {
    const caption = page.getByRole('textbox', { name: 'Caption' });
    await caption.pressSequentially('dŵr a thŷ '.repeat(7));
    await expect(caption).toHaveValue('dŵr a thŷ '.repeat(6));
  });

  test('going back asks before discarding it', async ({ page, app }) => {
    await app.getButton('Back').click();
    await app.getButton('Discard').click();
    await expect(page.getByRole('heading', { name: 'No postcards yet' })).toBeVisible();
  });
});

test.describe('with the camera denied', () => {
  test.beforeEach(({ page }) => page.getByRole('heading', { name: 'The camera is not available' }).waitFor());

  test('a picked photo is saved upright and unstretched, without its EXIF position', async ({
    page,
    app,
  }) => {
    // Upright, the photo is 2000 × 1350 with a 400-pixel red square whose top left is at (800, 200).
    const svg =
      '<svg width="2000" height="1350"><path d="M0 0h2000v1350H0" fill="blue"/><path d="M800 200h400v400H800" fill="red"/></svg>';
    const photo = await sharp(Buffer.from(svg))
      .rotate(270)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 37/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    await pickPhoto(page, app, photo);
    await app.getButton('Save').click();

    const jpeg = await sharePostcard(page, app);
    const countRedPixels = async (area) => (await readPixels(jpeg, area)).filter(([red]) => red > 128).length;
    expect(await countRedPixels({ left: 130, top: 400, width: 820, height: 1 })).toBeCloseTo(400, -1);
    expect(await countRedPixels({ left: 540, top: 130, width: 1, height: 810 })).toBeCloseTo(400, -1);
    expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
  });

  test('a file that is not a photo cannot be saved', async ({ page, app }) => {
    await pickPhoto(page, app, Buffer.from('not a photo'));
    await expect(page.getByText('This photo or frame could not be opened.')).toBeVisible();
    await expect(app.getButton('Save')).toBeDisabled();
  });
});
