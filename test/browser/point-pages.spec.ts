import { expect, test } from '../support/browser-fixtures';
import { tapNativePlayButton } from '../support/native-audio-player';
import { expectAccessiblePage } from '../support/page-accessibility';
import { measurePageBytes } from '../support/page-weight';

const POINT_URL = '/p/riverside-1';

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  for (const label of ['Gwrando yn Gymraeg', 'Listen in English']) {
    test(`"${label}" plays in one tap, without scrolling`, async ({ page }) => {
      await page.goto(POINT_URL);
      const audio = page.getByLabel(label);
      await expect(audio).toBeInViewport({ ratio: 1 });
      await tapNativePlayButton(audio);
      await expect.poll(() => audio.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    });
  }

  test('a language link opens the transcript in that language', async ({ page }) => {
    await page.goto(POINT_URL);
    await page.getByRole('link', { name: 'Cymraeg' }).click();
    await expect(page.getByRole('heading', { name: 'Trawsgrifiad' })).toBeVisible();
  });
});

test('a point page weighs under 100 KB before audio', async ({ page }) => {
  expect(await measurePageBytes(page, POINT_URL)).toBeLessThan(100_000);
});

test('a point page loads its picture and font with no console error', async ({ page }) => {
  await page.goto(POINT_URL, { waitUntil: 'networkidle' });
  await expect(page.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  expect((await page.consoleMessages()).map((message) => message.text())).toEqual([]);
});

for (const url of [POINT_URL, `${POINT_URL}/cy`, '/p/removed-point']) {
  test(`${url} meets WCAG 2.2 AA`, async ({ page }) => {
    await page.goto(url);
    await expectAccessiblePage(page);
  });
}
