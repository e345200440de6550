import { getVisibleText } from '../support/browser-downloads';
import { expect, test } from '../support/browser-fixtures';

const MANIFEST_FAULTS = {
  'an unreachable server': (route) => route.abort(),
  'no response': () => undefined,
  'a 403': (route) => route.fulfill({ status: 403 }),
  'a 503': (route) => route.fulfill({ status: 503 }),
  'an HTML page': (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
};

test('cached trails show through each manifest fault', async ({ app, page }) => {
  await app.openFirstTime();
  await expect(getVisibleText(page, 'Riverside')).toBeVisible();

  for (const [faultName, handleRoute] of Object.entries(MANIFEST_FAULTS)) {
    await page.route('**/manifest.json', handleRoute);
    await Promise.all([page.waitForRequest('**/manifest.json'), page.reload()]);
    await expect(getVisibleText(page, 'Riverside'), faultName).toBeVisible();
  }
});

test('with no cache and no server, the app asks to connect once and can retry', async ({ app, page }) => {
  await page.route('**/manifest.json', (route) => route.abort());
  await app.openFirstTime();
  await expect(getVisibleText(page, 'Connect once to load trails')).toBeVisible();

  // The server recovers only after the press, so that the automatic retry cannot remove the button first.
  const press = app.getButton('Try again').click();
  await page.route('**/manifest.json', (route) => press.then(() => route.continue()));
  await press;
  await expect(getVisibleText(page, 'Riverside')).toBeVisible();
});
