import { once } from 'node:events';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { expect, test as base } from '../support/browser-fixtures';
import {
  dragMouse,
  getModeOption,
  getPin,
  openModeSwitch,
  readCentre,
  readPinSpacing,
  selectMapMode,
} from '../support/browser-map';

const TILE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><path d="M1 1h254v254H1z" fill="#cdc"/></svg>';

const test = base.extend({
  tileStatusCode: [200, { option: true }],

  /** A copy of the site whose Street tiles come from a local server. It has no Satellite tiles. */
  siteDirectory: async ({ siteDirectory, tileStatusCode }, use, testInfo) => {
    const tileServer = createServer((_request, response) => {
      response
        .writeHead(tileStatusCode, { 'content-type': 'image/svg+xml' })
        .end(tileStatusCode === 200 ? TILE : '');
    });
    await once(tileServer.listen(0, '127.0.0.1'), 'listening');

    const directory = testInfo.outputPath('site');
    await cp(siteDirectory, directory, { recursive: true });
    const manifestPath = path.join(directory, 'manifest.json');
    const manifest = JSON.parse(await readFile(manifestPath, 'utf8'));
    const url = `http://127.0.0.1:${tileServer.address().port}/{z}/{x}/{y}.svg`;
    manifest.guide.tiles = { street: { url, credit: { en: '© <b>Local</b> tiles' } } };
    await writeFile(manifestPath, JSON.stringify(manifest));

    await use(directory);
    tileServer.close().closeAllConnections();
  },
});

test.use({ build: 'production' });

test.beforeEach(({ app }) => app.openFirstTime('/explore', { allowsLocation: false }));

async function showStreetMap(page) {
  await selectMapMode(page, 'Street');
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
}

test('a mode with no tile address is disabled with a reason', async ({ page }) => {
  await openModeSwitch(page);
  await expect(getModeOption(page, 'Satellite')).toBeDisabled();
  await expect(page.getByText('Not provided with this guide')).toBeVisible();
});

test('Street shows the publisher’s tiles, with their credit as text', async ({ page }) => {
  await showStreetMap(page);
  await expect(page.getByText('© <b>Local</b> tiles')).toBeVisible();
});

test('the zoom button moves the tile map', async ({ app, page }) => {
  await showStreetMap(page);
  const spacing = await readPinSpacing(page);
  await app.getButton('Zoom in').click();
  await expect.poll(async () => (await readPinSpacing(page)) / spacing).toBeGreaterThan(1.9);
});

test('a pin on the tile map opens its sheet', async ({ page }) => {
  await showStreetMap(page);
  await getPin(page, 3).click();
  await expect(page.getByRole('dialog', { name: 'Bridge 3' })).toBeVisible();
});

test('a drag from a pin pans the tile map and opens nothing', async ({ page }) => {
  await showStreetMap(page);
  const start = await readCentre(getPin(page, 1));
  await dragMouse(page, start, { x: start.x + 30, y: start.y });
  expect((await readCentre(getPin(page, 1))).x).toBeGreaterThan(start.x + 20);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('when the tile server refuses', () => {
  test.use({ tileStatusCode: 403 });

  test('the pins stay and the offline map is offered', async ({ app, page }) => {
    await selectMapMode(page, 'Street');
    await expect(page.getByText('This map is not loading.')).toBeVisible();
    await expect(getPin(page, 3)).toBeVisible();
    await app.getButton('Use the offline map').click();
    await expect(app.getButton('Map type: Offline')).toBeVisible();
  });
});
