import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createPostgresUsageStore } from '@trails/usage';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../../../test/support/database';
import { createDirectoryFixture, createManifestJson } from '../../../../test/support/site-fixture';
import { createBatch, createEvent } from '../../../../test/support/usage-events';
import { runReport } from './run-report';

const database = await createTestDatabase();

beforeAll(async () => {
  const store = createPostgresUsageStore(database.url);
  const days = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'];
  await store.recordBatch(
    createBatch(days.map((day) => createEvent('walk_started', { trailId: 'river' }, day))),
  );
  await store.recordBatch(
    createBatch([
      createEvent(
        'point_triggered',
        { trailId: 'spam-trail', pointId: 'spam-point', method: 'gps' },
        days[0],
      ),
    ]),
  );
  await store.close();
});
afterAll(() => database.drop());

const createSite = () =>
  createDirectoryFixture({
    'manifest.json': JSON.stringify(createManifestJson()),
    'v3/guide/plate-small.jpg': 'abc',
  });

test.each([
  [{}, 4],
  [{ from: '2027-03-01' }, 3],
  [{ from: '2027-03-01', to: '2027-03-31' }, 2],
])('--json with the period %j totals %i walks', async (period, expectedCount) => {
  const output = await runReport(database.url, {
    language: 'en',
    site: await createSite(),
    json: true,
    ...period,
  });
  expect(JSON.parse(output).totals.walk_started).toBe(expectedCount);
});

test('writes the page to --out, with the cover embedded', async () => {
  const site = await createSite();
  const out = path.join(site, 'reports/march.html');
  expect(await runReport(database.url, { language: 'cy', site, out })).toBe(`Wrote ${out}\n`);
  expect(await readFile(out, 'utf8')).toContain('src="data:image/jpeg;base64,YWJj"');
});

test('the page merges the ids that are not in the manifest', async () => {
  const site = await createSite();
  const out = path.join(site, 'report.html');
  await runReport(database.url, { language: 'en', site, out });
  const page = await readFile(out, 'utf8');
  expect(page).toContain('Others, not in the current guide');
  expect(page).not.toContain('spam-');
});

test('warns and reports ids when the site has no manifest', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const site = await createDirectoryFixture({});
  expect(await runReport(database.url, { language: 'en', site, csv: true })).toContain(
    'walk_started,cy,river,,',
  );
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('--site'));
});

test.each([
  [{ from: '01/03/2027' }, '--from 01/03/2027 is not a date.'],
  [{ to: '2027-02-30' }, '--to 2027-02-30 is not a date.'],
  [{ from: '2027-03-02', to: '2027-03-01' }, '--from 2027-03-02 is after --to 2027-03-01.'],
])('refuses the period %j', async (period, message) => {
  await expect(runReport(database.url, period)).rejects.toMatchObject({ name: 'UserError', message });
});

test('names DATABASE_URL when it is not set', async () => {
  await expect(runReport(undefined, {})).rejects.toThrow('DATABASE_URL is not set.');
});

test('does not report zeros from a database that the server has never used', async () => {
  const emptyDatabase = await createTestDatabase();
  onTestFinished(() => emptyDatabase.drop());
  await expect(runReport(emptyDatabase.url, {})).rejects.toThrow('has no usage tables');
});
