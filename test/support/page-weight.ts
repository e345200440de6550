import type { Page } from '@playwright/test';

/** Loads `url` in an unused page, and returns the bytes of every response, headers included. */
export async function measurePageBytes(page: Page, url: string): Promise<number> {
  await page.goto(url, { waitUntil: 'networkidle' });
  const sizes = await Promise.all((await page.requests()).map((request) => request.sizes()));
  return sizes.reduce((total, size) => total + size.responseHeadersSize + size.responseBodySize, 0);
}
