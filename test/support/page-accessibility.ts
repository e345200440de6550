import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const REFLOW_VIEWPORT = { width: 320, height: 640 };

/** Returns axe's WCAG 2.2 AA violations, one line per element. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Without `preload: false`, axe waits 10 s for audio that loads only when played.
  const { violations } = await new AxeBuilder({ page })
    .options({ preload: false })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Checks a server-rendered page at 320 px: axe in both colour schemes, and reflow at 200% text. */
export async function expectAccessiblePage(page: Page): Promise<void> {
  await page.setViewportSize(REFLOW_VIEWPORT);
  for (const summary of await page.locator('summary').all()) await summary.click();

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect(await findAccessibilityViolations(page)).toEqual([]);
  }

  await page.addStyleTag({ content: 'html { font-size: 200%; }' });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(REFLOW_VIEWPORT.width);
}
