import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test as base } from '@playwright/test';
import { LANGUAGES, VISIT_METHODS } from '@trails/content';
import { createPostgresUsageStore } from '@trails/usage';
import { runReport } from '../../apps/publisher/src/report/run-report';
import { createTestDatabase } from '../support/database';
import { expectAccessiblePage } from '../support/page-accessibility';
import { createBatch, createEvent } from '../support/usage-events';

const test = base.extend({
  openReport: async ({ page }, use, testInfo) => {
    const database = await createTestDatabase();
    const store = createPostgresUsageStore(database.url);
    const trailId = 'riverside';
    await store.recordBatch(
      createBatch([
        createEvent('walk_started', { trailId }),
        createEvent('download_failed', { trailId, language: 'en' }),
        ...VISIT_METHODS.map((method) =>
          createEvent('point_triggered', { trailId, pointId: 'riverside-1', method }),
        ),
      ]),
    );
    await store.close();

    await use(async (language) => {
      const out = testInfo.outputPath('report.html');
      await runReport(database.url, {
        language,
        out,
        site: path.join(process.env.TEST_GUIDE_DIRECTORY, 'site'),
      });
      await page.goto(pathToFileURL(out).href);
    });
    await database.drop();
  },
});

for (const language of LANGUAGES) {
  test(`the report in ${language} meets WCAG 2.2 AA`, async ({ page, openReport }) => {
    await openReport(language);
    await expectAccessiblePage(page);
  });

  test(`the report's tables in ${language} fit a phone`, async ({ page, openReport }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await openReport(language);
    const overflowsPx = await page
      .locator('.table')
      .evaluateAll((tables) => tables.map((table) => table.scrollWidth - table.clientWidth));
    expect(Math.max(...overflowsPx)).toBe(0);
  });
}

test('the report requests no other resource', async ({ page, openReport }) => {
  await openReport('en');
  expect((await page.requests()).map((request) => request.url())).toEqual([page.url()]);
});
