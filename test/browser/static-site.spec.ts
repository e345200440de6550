import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { downloadTrail, getVisibleText } from '../support/browser-downloads';
import { test as base, expect } from '../support/browser-fixtures';
import { encodeTone } from '../support/generated-guide';
import { startStaticFileServer } from '../support/static-file-server';

const HAND_WRITTEN_MANIFEST = {
  version: 1,
  publishedAt: '2027-01-01T00:00:00Z',
  trails: [
    {
      id: 't2',
      slug: 'riverside',
      kind: 'walk',
      title: { cy: 'Glan yr Afon', en: 'Riverside' },
      lengthKm: 2.4,
      points: [
        {
          id: 't2p1',
          order: 1,
          lat: 51.63,
          lng: -3.93,
          radiusM: 30,
          audio: { cy: 't2/p1_cy.mp3', en: 't2/p1_en.mp3' },
        },
      ],
    },
  ],
};

const test = base.extend({
  server: async ({ webDirectory }, use, testInfo) => {
    const siteDirectory = testInfo.outputPath('site');
    const audioDirectory = path.join(siteDirectory, 'v1/trails/riverside/t2');
    await mkdir(audioDirectory, { recursive: true });
    await writeFile(path.join(audioDirectory, 'p1_cy.mp3'), await encodeTone(5));
    await writeFile(path.join(audioDirectory, 'p1_en.mp3'), await encodeTone(30));
    await writeFile(path.join(siteDirectory, 'manifest.json'), JSON.stringify(HAND_WRITTEN_MANIFEST));
    const server = await startStaticFileServer([siteDirectory, webDirectory]);
    await use(server);
    server.stop();
  },
});

test('a hand-written manifest on a static file server downloads and plays', async ({ app, page, server }) => {
  await app.openFirstTime();
  await getVisibleText(page, 'Riverside').click();
  await downloadTrail(page);
  await page.getByRole('button', { name: /Place 1/ }).click();
  await app.getButton('Play').waitFor();

  server.stop();
  await app.getButton('Play').click();
  await expect.poll(async () => (await app.readAudio()).currentTime).toBeGreaterThan(0.2);
});
