import { expect, test } from '../support/browser-fixtures';

test('a sheet keeps focus inside it', async ({ page, app }) => {
  await app.openFirstTime('/point/riverside-1');
  await page.getByRole('dialog').waitFor();
  for (let pressCount = 0; pressCount < 25; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});

test('Escape closes a sheet and returns focus to the row that opened it', async ({ page, app }) => {
  await app.openFirstTime('/trail/riverside');
  await app.getButton(/^2\. Bridge 2/).press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(app.getButton(/^2\. Bridge 2/)).toBeFocused();
});

for (const key of ['Space', 'Enter']) {
  test(`${key} toggles a switch`, async ({ page, app }) => {
    await app.openFirstTime('/settings');
    await page.getByRole('switch', { name: 'Reduce motion' }).press(key);
    await expect(page.getByRole('switch', { name: 'Reduce motion' })).toBeChecked();
  });
}

test('opening a trail moves focus to the start of its screen', async ({ page, app }) => {
  await app.openFirstTime();
  await app.getButton(/Riverside/).press('Enter');
  await expect(page.getByRole('main')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(app.getButton('Back')).toBeFocused();
});

test('an arrow key moves the seek bar', async ({ page, app }) => {
  await app.openFirstTime('/point/riverside-1');
  await page.getByRole('slider').press('ArrowRight');
  await expect
    .poll(() =>
      page.locator('audio').evaluate(({ played }) => played.length && played.start(played.length - 1)),
    )
    .toBe(5);
});

test('focus moves to the next control when the focused one is removed', async ({ app }) => {
  await app.openFirstTime('/point/riverside-1');
  await app.getButton('Close').press('Tab');
  await app.getButton('Mark as visited').press('Enter');
  await expect(app.getButton('Transcript')).toBeFocused();
});

test('focus moves to an adjacent control when the focused one is disabled', async ({ page, app }) => {
  await page.route('**/*.mp3', () => undefined);
  await app.openFirstTime('/trail/at-home/listen');
  await app.getButton('Next place').press('Enter');
  await app.getButton('Previous place').press('Enter');
  await expect(app.getButton('Back 15 seconds')).toBeFocused();
});

test('a row of the at-home trail opens the player at that point', async ({ page, app }) => {
  await app.openFirstTime('/trail/at-home');
  await app.getButton(/^47\. Story 47/).press('Enter');
  await expect(page).toHaveURL('/trail/at-home/listen');
  await expect(page.getByRole('heading', { name: 'Story 47' })).toBeVisible();
});

test("the player's list opens at the current point", async ({ page, app }) => {
  await app.openFirstTime('/trail/at-home');
  await app.getButton(/^47\. Story 47/).press('Enter');
  await app.getButton('All places').press('Enter');
  const currentRow = page.getByRole('dialog').getByRole('button', { name: /^47\. Story 47/ });
  await expect(currentRow).toBeInViewport();
  await expect(currentRow).toBeFocused();
});
