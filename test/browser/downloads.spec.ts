import {
  downloadTrail,
  expectWalkMap,
  getVisibleText,
  READY_BADGE,
  recordDownloadedPaths,
  startDownload,
} from '../support/browser-downloads';
import { expect, test } from '../support/browser-fixtures';

const TRAIL_PATH = '/trail/riverside';

test.beforeEach(({ app }) => app.openFirstTime(TRAIL_PATH));

for (const build of ['dev', 'production']) {
  test.describe(`${build} build`, () => {
    test.use({ build });

    test('check 2: a downloaded trail and its map load in airplane mode', async ({
      app,
      context,
      page,
      server,
    }) => {
      await downloadTrail(page);
      await expect(page.getByRole('progressbar', { name: 'Download progress' })).toHaveAttribute(
        'aria-valuenow',
        '100',
      );
      // The app preloads its lazy screens shortly after it starts.
      await page.waitForFunction(() =>
        performance.getEntriesByType('resource').some(({ name }) => name.includes('/deferred-')),
      );

      await context.setOffline(true);
      await server.stop();
      await app.startWalk();
      await expectWalkMap(page);
    });
  });
}

test('cancelling a download frees its storage', async ({ app, page }) => {
  await page.route('**/*.mp3', () => undefined, { times: 1 });
  await startDownload(page);
  await expect(getVisibleText(page, /^Downloading [1-9]\d%$/)).toBeVisible();
  await app.getButton('Cancel download').click();
  await expect(getVisibleText(page, 'Not downloaded')).toBeVisible();
  await app.getButton('Back').click();
  await app.openTab('Settings');
  await expect(getVisibleText(page, 'Storage used: 0 KB')).toBeVisible();
});

test('a download is deleted after confirmation', async ({ app, page }) => {
  await downloadTrail(page);
  await app.getButton('Delete download').click();
  await app.getButton('Delete').click();
  await expect(getVisibleText(page, 'Not downloaded')).toBeVisible();
});

test('deleting all downloads frees their storage', async ({ app, page }) => {
  await downloadTrail(page);
  await page.goto('/settings');
  await expect(getVisibleText(page, /^Storage used: [\d.]+\sMB$/)).toBeVisible();
  await app.getButton('Delete all downloads').click();
  await app.getButton('Delete').click();
  await expect(getVisibleText(page, 'Storage used: 0 KB')).toBeVisible();
});

test('a download is refused when space is low', async ({ page }) => {
  await page.evaluate('navigator.storage.estimate = async () => ({ quota: 60e6, usage: 10e6 })');
  await startDownload(page);
  await expect(
    getVisibleText(page, /^There is not enough space. This download needs 5\d\.\d\sMB free/),
  ).toBeVisible();
});

test.describe('with a quota below the size of the trail', () => {
  // Chromium caches the available space at the first write, so the quota is set before the app opens.
  test.use({
    page: async ({ baseURL, context, page }, use) => {
      const session = await context.newCDPSession(page);
      await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 500_000 });
      await use(page);
    },
  });

  test('a failed write mid-download is reported as a lack of space', async ({ page }) => {
    await page.evaluate('void (navigator.storage.estimate = async () => ({}))');
    await startDownload(page);
    await expect(getVisibleText(page, /^There is not enough space/)).toBeVisible();
  });
});

test('a download asks for persistent storage', async ({ page }) => {
  await page.evaluate('void (navigator.storage.persist = async () => (window.wasPersistCalled = true))');
  await downloadTrail(page);
  expect(await page.evaluate('window.wasPersistCalled')).toBe(true);
});

test('a file whose connection was cut resumes with a Range request', async ({ page }) => {
  await page.evaluate(() => {
    const realFetch = window.fetch;
    window.fetch = async (url, options) => {
      if (!String(url).endsWith('.mp3')) return realFetch(url, options);
      window.fetch = realFetch;
      const chunks = [(await (await realFetch(url, options)).bytes()).subarray(0, 1000)];
      const body = new ReadableStream(
        {
          pull: (stream) =>
            chunks.length > 0 ? stream.enqueue(chunks.pop()) : stream.error(new TypeError('Cut')),
        },
        { highWaterMark: 0 },
      );
      return new Response(body);
    };
  });
  const resumedResponse = page.waitForResponse((response) => response.status() === 206);
  await downloadTrail(page);
  expect((await resumedResponse).request().headers().range).toBe('bytes=1000-');
});

test('evicted files make a download incomplete', async ({ page }) => {
  await downloadTrail(page);
  await page.reload();
  await expect(getVisibleText(page, READY_BADGE)).toBeVisible();
  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('assets').onsuccess = () => resolve())),
  );
  await page.reload();
  await expect(getVisibleText(page, 'Download incomplete')).toBeVisible();
});

test('two tabs share one download', async ({ context, page }) => {
  const secondPage = await context.newPage();
  await secondPage.goto(TRAIL_PATH);
  await expect(getVisibleText(secondPage, 'Not downloaded')).toBeVisible();
  const paths = recordDownloadedPaths(context);
  await downloadTrail(page);
  await expect(getVisibleText(secondPage, READY_BADGE)).toBeVisible();
  expect(paths).toEqual([...new Set(paths)]);
});

test('another tab finishes the download when its tab closes', async ({ context, page }) => {
  const secondPage = await context.newPage();
  await secondPage.route('**/*.mp3', () => undefined);
  await secondPage.goto(TRAIL_PATH);
  await Promise.all([secondPage.waitForRequest('**/*.mp3'), startDownload(secondPage)]);
  await secondPage.close();
  await expect(getVisibleText(page, READY_BADGE)).toBeVisible();
});
