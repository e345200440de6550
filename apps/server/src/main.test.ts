import { readDailyCounts } from '@trails/usage';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../../test/support/database';
import { startDatabaseProxy } from '../../../test/support/database-proxy';
import { startServerProcess } from '../../../test/support/server-process';
import { createDirectoryFixture, createManifestJson } from '../../../test/support/site-fixture';
import { createBatch, createEvent, postBatch } from '../../../test/support/usage-events';

const WAIT_OPTIONS = { timeout: 60_000 };

async function createDatabase() {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database;
}

async function startServer(databaseUrl, siteFiles = {}) {
  const server = await startServerProcess({
    DATABASE_URL: databaseUrl,
    SITE_DIR: await createDirectoryFixture({
      'manifest.json': JSON.stringify(createManifestJson()),
      ...siteFiles,
    }),
    EVENTS_PER_MINUTE: '1000000',
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function readEventTotal(database) {
  const { events } = await readDailyCounts(database.url);
  return events.reduce((total, { count }) => total + count, 0);
}

/** Posts `batch` to each server in turn until one acknowledges it. Returns the number of retries. */
async function postUntilAcknowledged(servers, batch) {
  let attemptCount = 0;
  await vi.waitFor(async () => {
    const server = servers[attemptCount++ % servers.length];
    expect(await postBatch(server.url, batch)).toBe(200);
  }, WAIT_OPTIONS);
  return attemptCount - 1;
}

test('exits with code 1 and names a missing setting', async () => {
  await expect(startServer('')).rejects.toThrow(
    /Exit code 1: The server cannot start:\nDATABASE_URL must be set/,
  );
});

test.each([
  ['at startup', 0],
  ['after a batch', 1],
])('serves trails through a database outage that begins %s, then recovers', async (_name, earlierCount) => {
  const database = await createDatabase();
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(() => proxy.close());
  proxy.setAvailable(earlierCount > 0);
  const server = await startServer(proxy.url);
  if (earlierCount > 0) await postUntilAcknowledged([server], createBatch([createEvent()]));

  proxy.setAvailable(false);
  const batch = createBatch([createEvent()]);
  expect(await postBatch(server.url, batch)).toBe(503);
  expect((await fetch(`${server.url}/manifest.json`)).status).toBe(200);

  proxy.setAvailable(true);
  await postUntilAcknowledged([server], batch);
  expect(await readEventTotal(database)).toBe(earlierCount + 1);
});

test('counts every acknowledged event once when one of two servers is killed under load', async () => {
  const database = await createDatabase();
  const servers = await Promise.all([startServer(database.url), startServer(database.url)]);
  const pendingBatches = Array.from({ length: 200 }, () =>
    createBatch(Array.from({ length: 25 }, () => createEvent())),
  );
  let retryCount = 0;

  async function runClient(preferredServers) {
    while (pendingBatches.length > 0) {
      if (pendingBatches.length === 100) void servers[0].stop('SIGKILL');
      const batchRetryCount = await postUntilAcknowledged(preferredServers, pendingBatches.pop());
      retryCount += batchRetryCount;
    }
  }
  await Promise.all(
    Array.from({ length: 16 }, (_, index) => runClient(index % 2 ? servers : servers.toReversed())),
  );

  expect(retryCount).toBeGreaterThan(0);
  expect(await readEventTotal(database)).toBe(200 * 25);
});

test('finishes a download in flight on SIGTERM, then exits with code 0', async () => {
  const audio = Buffer.alloc(32 * 1024 * 1024);
  const server = await startServer((await createDatabase()).url, { 'v3/guide/long.mp3': audio });
  const response = await fetch(`${server.url}/v3/guide/long.mp3`);

  const exitCode = server.stop('SIGTERM');
  await vi.waitFor(() => expect(server.logLines.join()).toContain('Shutting down'), WAIT_OPTIONS);

  expect((await response.arrayBuffer()).byteLength).toBe(audio.length);
  expect(await exitCode).toBe(0);
});
