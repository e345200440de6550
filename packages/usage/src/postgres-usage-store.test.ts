import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, queryDatabase } from '../../../test/support/database';
import { createBatch, createEvent } from '../../../test/support/usage-events';
import { MAX_INSTALL_HASHES } from './count-installs';
import { createPostgresUsageStore, readDailyCounts } from './index';

const DAY = '2027-03-01';
const NEXT_DAY = '2027-03-02';
const database = await createTestDatabase();
const runQuery = (sql) => queryDatabase(database.url, sql);
const dropTables = () =>
  runQuery('DROP TABLE IF EXISTS migrations, daily_events, daily_installs, open_days, counted_events');
const createVisit = (day = DAY, pointId = 'weir') =>
  createEvent('point_triggered', { trailId: 'river', pointId, method: 'gps' }, day);

function createStore() {
  const store = createPostgresUsageStore(database.url);
  onTestFinished(() => store.close());
  return store;
}

async function readEventTotal() {
  const { events } = await readDailyCounts(database.url);
  return events.reduce((total, { count }) => total + count, 0);
}

async function recordInstalls(installCount) {
  const store = createStore();
  const event = createVisit();
  await Promise.all(Array.from({ length: installCount }, () => store.recordBatch(createBatch([event]))));
  return (await readDailyCounts(database.url)).installs[0].count;
}

beforeEach(dropTables);
afterAll(() => database.drop());

test('keeps one count for each day, event and set of properties', async () => {
  await createStore().recordBatch(
    createBatch([createVisit(), createVisit(), createEvent('app_open', { language: 'en' }, NEXT_DAY)]),
  );
  expect((await readDailyCounts(database.url)).events).toEqual([
    {
      day: DAY,
      event: 'point_triggered',
      language: 'cy',
      trailId: 'river',
      pointId: 'weir',
      method: 'gps',
      count: 2,
    },
    {
      day: NEXT_DAY,
      event: 'app_open',
      language: 'en',
      trailId: null,
      pointId: null,
      method: null,
      count: 1,
    },
  ]);
});

test('counts a timestamp with an offset on its UTC day', async () => {
  await createStore().recordBatch(
    createBatch([{ ...createVisit(), timestamp: `${NEXT_DAY}T00:30:00+01:00` }]),
  );
  expect((await readDailyCounts(database.url)).events).toMatchObject([{ day: DAY }]);
});

test('counts only the new events of a batch that overlaps an earlier one', async () => {
  const store = createStore();
  const repeatedEvent = createVisit();
  await store.recordBatch(createBatch([repeatedEvent]));
  await store.recordBatch(createBatch([repeatedEvent, createVisit()]));
  expect(await readEventTotal()).toBe(2);
});

test('counts once an id that one batch repeats in another letter case', async () => {
  const event = createVisit();
  await createStore().recordBatch(createBatch([event, { ...event, id: event.id.toUpperCase() }]));
  expect(await readEventTotal()).toBe(1);
});

test('stores that migrate and record the same batches concurrently count each event once', async () => {
  const batches = Array.from({ length: 50 }, () =>
    createBatch(
      Array.from({ length: 20 }, (_, index) => createVisit(index % 2 ? DAY : NEXT_DAY, `p${index}`)),
    ),
  );
  const reversedBatches = batches.map((batch) => ({ ...batch, events: batch.events.toReversed() }));
  await Promise.all(
    [batches, reversedBatches, batches, reversedBatches].flatMap((list) =>
      list.map(createStore().recordBatch),
    ),
  );
  expect(await readEventTotal()).toBe(1000);
});

test('counts an install once for each day', async () => {
  const store = createStore();
  const installId = randomUUID();
  await store.recordBatch(createBatch([createVisit()], installId));
  await store.recordBatch(createBatch([createVisit(), createVisit(NEXT_DAY)], installId));
  await store.recordBatch(createBatch([createVisit()]));
  expect((await readDailyCounts(database.url)).installs).toEqual([
    { day: DAY, count: 2 },
    { day: NEXT_DAY, count: 1 },
  ]);
});

test('counts hundreds of installs exactly', async () => {
  expect(await recordInstalls(500)).toBe(500);
});

test('estimates the installs above MAX_INSTALL_HASHES without storing more hashes', async () => {
  expect(Math.abs((await recordInstalls(5000)) - 5000)).toBeLessThan(300);
  expect(await runQuery('SELECT cardinality(install_hashes) FROM open_days')).toEqual([
    { cardinality: MAX_INSTALL_HASHES },
  ]);
});

test('stores neither an install id nor an event id', async () => {
  const batch = createBatch([createVisit()]);
  await createStore().recordBatch(batch);
  const [{ dump }] = await runQuery(`SELECT schema_to_xml('public', true, false, '')::text AS dump`);
  expect(dump).toContain('weir');
  expect(dump).not.toContain(batch.distinct_id.slice(-12));
  expect(dump).not.toContain(batch.events[0].id.slice(-12));
});

test('hashes an install differently on each day', async () => {
  await createStore().recordBatch(createBatch([createVisit(), createVisit(NEXT_DAY)]));
  expect(await runQuery('SELECT DISTINCT unnest(install_hashes) FROM open_days')).toHaveLength(2);
});

test('keeps the installs of a day in one row, in hash order and not arrival order', async () => {
  const store = createStore();
  for (let index = 0; index < 12; index++)
    await store.recordBatch(createBatch([createVisit(DAY, `p${index}`)]));
  const rows = await runQuery('SELECT install_hashes::float8[] AS hashes FROM open_days');
  expect(rows).toEqual([{ hashes: rows[0].hashes.toSorted((first, second) => first - second) }]);
});

test('deleteHashesBefore deletes the secret and hashes of earlier days only', async () => {
  const store = createStore();
  await store.recordBatch(createBatch([createVisit(), createVisit(NEXT_DAY)]));
  await store.deleteHashesBefore(NEXT_DAY);
  const days = await runQuery(
    'SELECT day::text FROM open_days UNION ALL SELECT day::text FROM counted_events',
  );
  expect(days).toEqual([{ day: NEXT_DAY }, { day: NEXT_DAY }]);
});

test('deleteHashesBefore keeps the counts', async () => {
  const store = createStore();
  await store.recordBatch(createBatch([createVisit()]));
  await store.deleteHashesBefore(NEXT_DAY);
  expect(await readDailyCounts(database.url)).toMatchObject({
    events: [{ count: 1 }],
    installs: [{ count: 1 }],
  });
});

test('migrates again when the database is replaced by an empty one', async () => {
  const store = createStore();
  await store.checkAvailability();
  await dropTables();
  const batch = createBatch([createVisit()]);
  await expect(store.recordBatch(batch)).rejects.toThrow();
  await store.recordBatch(batch);
  expect(await readEventTotal()).toBe(1);
});
