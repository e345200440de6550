import { expect, test } from '../support/browser-fixtures';

test.beforeEach(async ({ app }) => {
  await app.openFirstTime('/', { allowsLocation: false });
  await app.getButton(/At home/).click();
  await app.getButton('Listen').click();
});

test('check 7: 47 points play in order with auto-advance, and location is never used', async ({
  page,
  app,
}) => {
  await page.locator('audio').evaluate((audio) => {
    window.endedClips = [];
    document.addEventListener('ended', () => window.endedClips.push(audio.src.split('/').at(-1)), {
      capture: true,
    });
  });
  await app.getButton('Play').click();
  await expect(app.getButton('Play again')).toBeVisible({ timeout: 150_000 });

  const expectedClips = Array.from({ length: 47 }, (_value, index) => `at-home-${index + 1}.en.mp3`);
  expect(await page.evaluate(() => window.endedClips)).toEqual(expectedClips);
  expect(await page.evaluate(() => window.simulator.location)).toMatchObject({
    permissionRequestCount: 0,
    watchCount: 0,
  });
});

test('auto-advance leaves focus where it is', async ({ page, app }) => {
  await app.getButton('Play').press('Enter');
  await expect(page.getByRole('heading', { name: 'Story 1', exact: true })).toBeHidden();
  await expect(app.getButton('Pause')).toBeFocused();
});

test('the list jumps to a point, which is remembered after a reload', async ({ page, app }) => {
  await app.getButton('All places').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^47\. Story 47/ })
    .click();
  await expect(app.getButton('Play again')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Story 47' })).toBeVisible();
});
