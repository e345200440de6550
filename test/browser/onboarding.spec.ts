import { expect, test } from '../support/browser-fixtures';

test('check 1: an English device preselects English, and choosing Cymraeg gives Welsh labels', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await expect(page.getByRole('button', { pressed: true })).toHaveText('English');
  await app.getButton('Cymraeg').click();
  await app.getButton('Nid nawr').click();

  await expect(page.getByRole('tab')).toHaveText(['Llwybrau', 'Archwilio', 'Cardiau post', 'Gosodiadau']);
  await expect(app.getButton(/Glan yr Afon/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'cy');
});

test.describe('on a Welsh device', () => {
  test.use({ locale: 'cy-GB' });

  test('Cymraeg is preselected', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { pressed: true })).toHaveText('Cymraeg');
  });
});

test('"Also allow in background" turns background tracking on', async ({ page, app }) => {
  await page.goto('/settings');
  await app.getButton('English').click();
  await app.getButton('Also allow in background').click();
  await expect(page.getByRole('switch', { name: 'Background tracking' })).toBeChecked();
});

test("a link to a point opens its sheet after a new user's onboarding", async ({ page, app }) => {
  await app.openFirstTime('/point/canal-2');
  await expect(page.getByRole('dialog', { name: 'Lock 2' })).toBeVisible();
  await expect(page).toHaveURL('/trail/canal');
});

test('a link to nothing leads on to the trails', async ({ app }) => {
  await app.openFirstTime('/trail/missing');
  await app.getButton('See all trails').click();
  await expect(app.getButton(/Riverside/)).toBeVisible();
});

test('the language switch stays on the same screen', async ({ page, app }) => {
  await app.openFirstTime('/trail/riverside/transcript');
  await app.getButton('Cymraeg').click();
  await expect(page.locator('[lang=cy]').getByText('Hanes Pont 5, ger y dŵr.')).toBeVisible();
});

test('settings survive a reload', async ({ page, app }) => {
  await app.openFirstTime('/settings');
  await page.getByRole('switch', { name: 'High contrast' }).click();
  await app.updateSettings({});
  await page.reload();
  await expect(page.getByRole('switch', { name: 'High contrast' })).toBeChecked();
});

test('with browser storage blocked, the app warns and still plays a point', async ({ page, app }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Site data is blocked', 'SecurityError');
    };
  });
  await app.openFirstTime('/point/riverside-1');
  await expect(page.getByText('Your latest changes could not be saved.')).toBeVisible();
  await app.getButton('Play').click();
  await expect.poll(async () => (await app.readAudio()).currentTime).toBeGreaterThan(0);
});
