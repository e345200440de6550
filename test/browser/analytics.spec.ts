import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createPostgresUsageStore } from '@trails/server';
import { expect, test } from '../support/browser-fixtures';
import { createTestDatabase } from '../support/database';

async function toggleAnalytics(page, app) {
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Share usage analytics' }).click();
  await app.openTab('Trails');
}

async function openTrail(app, name) {
  await app.getButton(name).click();
  await app.getButton('Back').click();
}

test('check 12: three trails opened with analytics off send no event', async ({ page, app, usageStore }) => {
  await app.openFirstTime();
  await expect.poll(() => usageStore.getEvents()).toMatchObject([{ event: 'app_open' }]);
  await toggleAnalytics(page, app);
  for (const name of [/Riverside/, /Canal/, /At home/]) await openTrail(app, name);

  // Events are sent in order, so the arrival of a later one proves that none was queued before it.
  await toggleAnalytics(page, app);
  await openTrail(app, /Canal/);
  await expect
    .poll(() => usageStore.getEvents().slice(1))
    .toMatchObject([{ properties: { trailId: 'canal' } }]);
});

const databaseTest = test.extend({
  databaseUrl: async ({ build: _build }, use) => {
    const database = await createTestDatabase();
    await use(database.url);
    await database.drop();
  },
  usageStore: async ({ databaseUrl }, use) => {
    const usageStore = createPostgresUsageStore(databaseUrl);
    await use(usageStore);
    await usageStore.close();
  },
});

databaseTest(
  'an event travels from the browser through PostgreSQL into the report',
  async ({ page, app, databaseUrl }) => {
    await app.openFirstTime();
    const response = page.waitForResponse((candidate) =>
      candidate.request().postData()?.includes('trail_opened'),
    );
    await openTrail(app, /Riverside/);
    await response;

    const env = { ...process.env, DATABASE_URL: databaseUrl };
    const { stdout } = await promisify(execFile)(
      'npm',
      ['run', '--silent', 'trails', '--', 'report', '--json'],
      { env },
    );
    expect(JSON.parse(stdout).totals).toMatchObject({ app_open: 1, trail_opened: 1 });
  },
);

test('events refused with 503 survive a reload and arrive later', async ({ page, app, usageStore }) => {
  await page.route('**/events', (route) => route.fulfill({ status: 503 }));
  const refusal = page.waitForResponse((response) => response.request().postData()?.includes('trail_opened'));
  await app.openFirstTime('/trail/riverside');
  await refusal;
  await page.goto('/');
  await page.unrouteAll();
  await expect.poll(() => usageStore.getEvents().map(({ event }) => event)).toContain('trail_opened');
});
