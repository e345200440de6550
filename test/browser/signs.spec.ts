import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { publishGuide } from '@trails/publisher';
import { createServer } from '@trails/server';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { importTrail } from '../../apps/publisher/src/import/import-trail';
import { writeSigns } from '../../apps/publisher/src/signs/write-signs';
import { createMemoryUsageStore } from '../../dev/server/memory-usage-store';

const PLACES_CSV = `Enw,Name,Lledred,Hydred,Testun,Text
Tŵr y Dŵr,The Water Tower,51.62,-3.94,Hanes y tŵr.,The story of the tower.
${'Gweithfeydd Copr '.repeat(8)},${'MORFA COPPERWORKS '.repeat(8)},51.625,-3.94,Copr.,Copper.`;

test.describe.configure({ mode: 'default' });

let rootDirectory;
let contentDirectory;
let server;
let publicUrl;

test.beforeAll(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'trails-signs-'));
  contentDirectory = await mkdtemp(path.join(rootDirectory, 'guide-'));
  const sheetPath = path.join(rootDirectory, 'places.csv');
  const siteDirectory = path.join(rootDirectory, 'site');
  await writeFile(path.join(contentDirectory, 'guide.yaml'), 'name: { cy: Llwybrau, en: Trails }');
  await writeFile(sheetPath, PLACES_CSV);
  await importTrail({ filePaths: [sheetPath], contentDirectory, slug: 'river' });
  await publishGuide({ contentDirectory, siteDirectory });
  server = await createServer({ siteDirectory, usageStore: createMemoryUsageStore() });
  publicUrl = await server.listen({ host: '127.0.0.1', port: 0 });
});

test.afterAll(async () => {
  await server?.close();
  await rm(rootDirectory, { recursive: true });
});

async function openSigns(page, paperSize) {
  const outputPath = path.join(rootDirectory, 'signs.html');
  await writeSigns({ contentDirectory, publicUrl, outputPath, paperSize });
  await page.emulateMedia({ media: 'print' });
  await page.goto(pathToFileURL(outputPath).href);
}

async function decodeQrCode(screenshot) {
  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test("a sign's QR code opens its point", async ({ page }) => {
  await openSigns(page, 'A5');
  const url = await decodeQrCode(await page.locator('.sign').first().screenshot());
  expect(url).toBe(`${publicUrl}/p/the-water-tower`);

  await page.goto(url);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/Tŵr y Dŵr.*The Water Tower/s);
});

test('the signs load nothing from outside their file', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await openSigns(page, 'A5');
  expect(requestedUrls).toEqual([page.url()]);
});

for (const paperSize of ['A4', 'A5']) {
  test(`each ${paperSize} sign prints on one page`, async ({ page }) => {
    await openSigns(page, paperSize);
    const pdf = await page.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  });

  test(`a long title fits its ${paperSize} sign`, async ({ page }) => {
    await openSigns(page, paperSize);
    await page.evaluate(() => document.fonts.ready);
    const overflowPx = await page
      .locator('.sign')
      .last()
      .evaluate((sign) => sign.scrollHeight - sign.clientHeight);
    expect(overflowPx).toBe(0);
  });
}
