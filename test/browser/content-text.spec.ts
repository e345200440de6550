import { expect, test } from '../support/browser-fixtures';

const MARKUP = '<img src=x onerror="document.title=1"><b>bold</b>';

/** Opens the sheet of a point whose manifest entry has `overrides`. */
async function openPoint(page, app, overrides) {
  await page.route('**/manifest.json', async (route) => {
    const manifest = await (await route.fetch()).json();
    Object.assign(manifest.trails[0].points[0], overrides);
    await route.fulfill({ json: manifest });
  });
  await app.openFirstTime('/point/riverside-1');
  return page.getByRole('dialog');
}

test('markup in a title and a transcript stays text', async ({ page, app }) => {
  const sheet = await openPoint(page, app, { title: { en: MARKUP }, transcript: { en: MARKUP } });
  await expect(sheet.getByText(MARKUP, { exact: true })).toHaveCount(2);
});

test('only http and https links are links', async ({ page, app }) => {
  const sheet = await openPoint(page, app, {
    transcript: { en: '[safe](https://example.org/) [unsafe](javascript:alert(1))' },
  });
  await expect(sheet.getByRole('link')).toHaveText(['safe']);
  await expect(sheet.getByRole('link')).toHaveAttribute('href', 'https://example.org/');
});

test('a missing translation falls back with a label and its own language tag', async ({ page, app }) => {
  const sheet = await openPoint(page, app, { transcript: { cy: 'Dim ond Cymraeg.' } });
  await expect(sheet.getByText('In Welsh only', { exact: true })).toBeVisible();
  await expect(sheet.locator('[lang=cy]').getByText('Dim ond Cymraeg.')).toBeVisible();
});

test('a missing recording falls back with a label', async ({ page, app }) => {
  const sheet = await openPoint(page, app, { audio: { cy: 'audio/riverside-1.cy.mp3' } });
  await expect(sheet.getByText('The audio is in Welsh only.')).toBeVisible();
});
