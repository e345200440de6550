import { cp, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';
import {
  downloadTrail,
  expectWalkMap,
  getVisibleText,
  waitForServiceWorker,
} from '../support/browser-downloads';
import { createAppDriver } from '../support/browser-driver';
import { test as base, expect } from '../support/browser-fixtures';

const test = base.extend({
  build: 'production',
  /** A copy that a test can change. It has no compressed siblings, which would hide the change. */
  webDirectory: async ({ webDirectory }, use, testInfo) => {
    await cp(webDirectory, testInfo.outputPath('web'), {
      recursive: true,
      filter: (source) => !/\.(br|gz)$/.test(source),
    });
    await use(testInfo.outputPath('web'));
  },
});

async function replaceInFile(filePath, searchText, replacement) {
  await writeFile(filePath, (await readFile(filePath, 'utf8')).replaceAll(searchText, replacement));
}

/** Gives every script a new URL, so that the server has none of the previous release's. */
async function deployNextRelease(webDirectory) {
  await rename(
    path.join(webDirectory, '_expo/static/js/web'),
    path.join(webDirectory, '_expo/static/js/next'),
  );
  for (const filePath of await glob('**/*.{html,js}', { cwd: webDirectory, absolute: true })) {
    await replaceInFile(filePath, '_expo/static/js/web/', '_expo/static/js/next/');
  }
  await replaceInFile(path.join(webDirectory, 'sw.js'), 'revision:"', 'revision:"next-');
}

async function installNextRelease(page) {
  await page.evaluate(async () => {
    const controllerChange = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    document.dispatchEvent(new Event('visibilitychange'));
    await controllerChange;
  });
  await waitForServiceWorker(page);
}

/** Stops the server and opens the app in a new page, with an empty HTTP cache. */
async function reopenWithoutServer({ context, page, server }, pathname) {
  await server.stop();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  const newPage = await context.newPage();
  await newPage.goto(pathname);
  return newPage;
}

test.beforeEach(async ({ app, page }) => {
  await app.openFirstTime();
  await waitForServiceWorker(page);
});

test('check 2: a downloaded walk opens from cold with the server stopped', async ({
  context,
  page,
  server,
}) => {
  await getVisibleText(page, 'Riverside').click();
  await downloadTrail(page);
  const newPage = await reopenWithoutServer({ context, page, server }, '/trail/riverside');
  await createAppDriver(newPage).startWalk();
  await expectWalkMap(newPage);
});

test('downloaded audio seeks with the server stopped', async ({ context, page, server }) => {
  await getVisibleText(page, 'Riverside').click();
  await downloadTrail(page);
  const newPage = await reopenWithoutServer({ context, page, server }, '/point/riverside-1');
  const sheet = newPage.getByRole('dialog');
  const readPosition = () => newPage.locator('audio').evaluate((audio) => audio.currentTime);
  await sheet.getByRole('button', { name: 'Play', exact: true }).click();
  await expect.poll(readPosition).toBeGreaterThan(0);
  await sheet.getByRole('button', { name: 'Pause' }).click();
  await sheet.getByRole('button', { name: 'Forward 15 seconds' }).click();
  await expect.poll(readPosition).toBeGreaterThanOrEqual(15);
});

test('the cover of a trail that was only browsed shows offline', async ({ context, page, server }) => {
  const coverSelector = 'img[src*="/trails/riverside/"]';
  await expect
    .poll(() => page.locator(coverSelector).evaluate(({ src }) => caches.match(src).then(Boolean)))
    .toBe(true);
  const newPage = await reopenWithoutServer({ context, page, server }, '/');
  await expect
    .poll(() => newPage.locator(coverSelector).evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('point pages, the collector and health checks reach the server', async ({ page }) => {
  for (const pathname of ['/p/riverside-1', '/p/riverside-1/cy', '/events', '/healthz', '/readyz?verbose']) {
    expect((await page.goto(pathname)).fromServiceWorker(), pathname).toBe(false);
  }
});

test('the app is installable', async ({ context, page }) => {
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('a change to the shell within a release reaches a later load', async ({ page, webDirectory }) => {
  await replaceInFile(path.join(webDirectory, 'index.html'), '<body>', '<body data-revision="2">');
  await expect.poll(async () => (await page.reload()).text()).toContain('data-revision="2"');
});

test('a new release does not interrupt a walk', async ({ app, page, webDirectory }) => {
  await getVisibleText(page, 'Riverside').click();
  await app.startWalk();
  const timeOrigin = await page.evaluate('performance.timeOrigin');
  await deployNextRelease(webDirectory);
  await installNextRelease(page);
  await expectWalkMap(page);
  expect(await page.evaluate('performance.timeOrigin')).toBe(timeOrigin);
});

test('an open page finds each of its scripts after a new release', async ({ page, server, webDirectory }) => {
  const scriptPaths = await glob('_expo/**/*.js', { cwd: webDirectory });
  await deployNextRelease(webDirectory);
  await installNextRelease(page);
  await server.stop();
  const statuses = await page.evaluate(
    (paths) => Promise.all(paths.map(async (url) => (await fetch(`/${url}`, { cache: 'no-store' })).status)),
    scriptPaths,
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
});

test('the next load runs the new release, even offline', async ({ context, page, server, webDirectory }) => {
  await deployNextRelease(webDirectory);
  await installNextRelease(page);
  const newPage = await reopenWithoutServer({ context, page, server }, '/');
  await expect(getVisibleText(newPage, 'Riverside')).toBeVisible();
  await expect(newPage.locator('script[src]').first()).toHaveAttribute('src', /\/js\/next\//);
});
