import { expect, test } from '../support/browser-fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

let phone;
const pressInPhone = (name) => phone.getByRole('button', { name, exact: true }).last().click();

test.beforeEach(async ({ page }) => {
  phone = page.frameLocator('iframe');
  await page.goto('/trail/riverside');
  for (const name of ['English', 'Allow while using', 'Start walk', 'Start walk']) await pressInPhone(name);
  await phone.getByRole('dialog', { name: 'Bridge 1' }).waitFor();
});

test('starting a walk plays the first point without touching the simulator', async () => {
  await expect.poll(() => phone.locator('audio').evaluate((audio) => audio.currentTime)).toBeGreaterThan(0);
});

test('the walker reaches the next point at the highest speed', async ({ page }) => {
  await page.getByRole('radio', { name: '50×' }).click();
  await page.getByRole('switch', { name: 'Stand still while a place plays' }).click();
  await expect(phone.getByRole('dialog', { name: 'Bridge 2' })).toBeVisible({ timeout: 60_000 });
});

test('jumping to a point triggers it', async ({ page }) => {
  await page.getByRole('button', { name: 'Jump to 4' }).click();
  await expect(phone.getByRole('dialog', { name: 'Bridge 4' })).toBeVisible();
});

test('going offline cuts the app off from the server', async ({ page }) => {
  await page.getByRole('switch', { name: 'Go offline' }).click();
  await expect(page.evaluate(() => fetch('/manifest.json', { cache: 'no-store' }))).rejects.toThrow(
    'Failed to fetch',
  );
});
