import { expect, type BrowserContext, type Page } from '@playwright/test';

export const READY_BADGE = 'Ready offline';

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Presses Download on Trail Detail. */
export async function startDownload(page: Page) {
  await page.getByRole('button', { name: /^Download for offline \(\d/ }).click();
}

export async function downloadTrail(page: Page) {
  await startDownload(page);
  await expect(getVisibleText(page, READY_BADGE)).toBeVisible();
}

/** Waits until the walk screen shows its pins on a decoded map image. */
export async function expectWalkMap(page: Page) {
  await expect(page.getByRole('button', { name: /^Place 1: Bridge 1/ })).toBeVisible();
  const mapImage = page.getByLabel('Map', { exact: true }).locator('img').first();
  await expect.poll(() => mapImage.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Returns the live list of the asset paths that the downloader requests, in any tab. */
export function recordDownloadedPaths(context: BrowserContext): string[] {
  const paths: string[] = [];
  context.on('request', (request) => {
    const { pathname } = new URL(request.url());
    const isDownload =
      request.resourceType() === 'fetch' && request.method() === 'GET' && !request.serviceWorker();
    if (isDownload && /^\/v\d+\//.test(pathname)) paths.push(pathname);
  });
  return paths;
}
