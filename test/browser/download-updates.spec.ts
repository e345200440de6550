import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { publishGuide } from '@trails/publisher';
import {
  downloadTrail,
  getVisibleText,
  READY_BADGE,
  recordDownloadedPaths,
} from '../support/browser-downloads';
import { test as base, expect } from '../support/browser-fixtures';
import { encodeTone } from '../support/generated-guide';

const test = base.extend({
  siteDirectory: async ({ siteDirectory }, use, testInfo) => {
    await cp(path.dirname(siteDirectory), testInfo.outputPath(), { recursive: true });
    await use(testInfo.outputPath('site'));
  },
  /** Replaces a file of the downloaded trail, publishes, and opens Trails. */
  publishChange: async ({ app, page, siteDirectory }, use, testInfo) => {
    await app.openFirstTime('/trail/riverside');
    await downloadTrail(page);
    await use(async (relativePath, content) => {
      const contentDirectory = testInfo.outputPath('content');
      await writeFile(path.join(contentDirectory, 'trails/riverside', relativePath), content);
      await publishGuide({ contentDirectory, siteDirectory });
      await page.goto('/');
      await expect(getVisibleText(page, 'Update available')).toBeVisible();
    });
  },
});

test('correcting a transcript costs no media bytes', async ({ app, context, page, publishChange }) => {
  await publishChange('text/riverside-1.en.md', 'A corrected sentence.');
  const paths = recordDownloadedPaths(context);
  await app.getButton('Update all').click();
  await expect(getVisibleText(page, READY_BADGE)).toBeVisible();
  await page.goto('/trail/riverside/transcript');
  await expect(getVisibleText(page, 'A corrected sentence.')).toBeVisible();
  expect(paths).toEqual([]);
});

test('replacing a clip costs that clip alone', async ({
  app,
  context,
  page,
  publishChange,
  siteDirectory,
}) => {
  await publishChange('audio/riverside-1.en.mp3', await encodeTone(10));
  const paths = recordDownloadedPaths(context);
  const label = await app.getButton(/^Update all/).innerText();
  await app.getButton(/^Update all/).click();
  await expect(getVisibleText(page, READY_BADGE)).toBeVisible();

  expect(paths).toEqual([expect.stringMatching(/riverside-1.*\.mp3$/)]);
  const clip = await readFile(path.join(siteDirectory, paths[0]));
  expect(label).toBe(`Update all (${Math.ceil(clip.length / 1000)}\u00A0KB)`);
});
