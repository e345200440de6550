import { beforeEach, expect, test, vi } from 'vitest';
import { buildTrailWithAssets, createDownloadFixture } from '../../../../../test/support/download-fixtures';
import { STALL_TIMEOUT_MS } from './stall-watchdog';

let fixture;
let app;

beforeEach(async () => {
  vi.useFakeTimers({ now: 0 });
  fixture = createDownloadFixture();
  fixture.server.publishManifest({ version: 1, trails: [buildTrailWithAssets()] });
  app = await fixture.launchApp();
  await vi.runAllTimersAsync();
  return () => vi.useRealTimers();
});

/** Starts the download with `selectFault` applied to one file. Returns the live list of that file's requests. */
async function downloadWithFault(selectFault) {
  const requests = [];
  fixture.server.selectFault = (request) => {
    if (!request.url.endsWith('map.png')) return undefined;
    requests.push({ time: Date.now(), rangeStart: request.rangeStart });
    return selectFault(request);
  };
  await app.downloads.downloadTrail('riverside');
  await vi.advanceTimersByTimeAsync(0);
  return requests;
}

test('makes one attempt and three retries with backoff', async () => {
  const requests = await downloadWithFault(() => ({ type: 'wrong-bytes' }));
  await vi.runAllTimersAsync();
  expect(requests.map(({ time }) => time)).toEqual([0, 2000, 6000, 14_000]);
});

test.each([
  [{ type: 'unreachable' }, 'connection'],
  [{ type: 'stall', byteCount: 0 }, 'connection'],
  [{ type: 'status', status: 404 }, 'server'],
  [{ type: 'status', status: 500 }, 'server'],
  [{ type: 'login-page' }, 'corrupt-file'],
  [{ type: 'wrong-bytes' }, 'corrupt-file'],
])('the persistent fault %j fails with the error %s', async (fault, error) => {
  await downloadWithFault(() => fault);
  await vi.runAllTimersAsync();
  expect(app.getState()).toMatchObject({ status: 'failed', error });
});

test('a failure captures download_failed once', async () => {
  await downloadWithFault(() => ({ type: 'unreachable' }));
  await vi.runAllTimersAsync();
  expect(app.events).toEqual([['download_failed', { trailId: 'riverside' }]]);
});

test('trying again after a failure fetches only the missing file', async () => {
  await downloadWithFault(() => ({ type: 'unreachable' }));
  await vi.runAllTimersAsync();
  fixture.server.requests = [];
  await downloadWithFault(() => undefined);
  expect(app.getState().status).toBe('ready');
  expect(fixture.listFetchedPaths()).toEqual(['map.png']);
});

test('progress resets the retry count', async () => {
  const requests = await downloadWithFault(() => ({ type: 'cut', byteCount: 15 }));
  await vi.runAllTimersAsync();
  expect(app.getState().status).toBe('ready');
  expect(requests.map(({ rangeStart }) => rangeStart)).toEqual([0, 15, 30, 45, 60, 75, 90]);
});

test('the last retry restarts a file that does not resume', async () => {
  const requests = await downloadWithFault(({ rangeStart }) => ({
    type: 'stall',
    byteCount: rangeStart > 0 ? 0 : 40,
  }));
  await vi.runAllTimersAsync();
  expect(requests.map(({ rangeStart }) => rangeStart)).toEqual([0, 40, 40, 0]);
});

test('a body that never ends fails the download', async () => {
  fixture.downloader.transferFile = async ({ signal, onProgress }) => {
    for (let receivedBytes = 1000; ; receivedBytes += 1000) {
      signal.throwIfAborted();
      onProgress(receivedBytes);
      await new Promise((resolve) => setTimeout(resolve, 1000));
    }
  };
  await app.downloads.downloadTrail('riverside');
  await vi.runAllTimersAsync();
  expect(app.getState().status).toBe('failed');
});

test('going offline uses no retry', async () => {
  await downloadWithFault(() => {
    app.network.setOnline(false);
    return { type: 'unreachable' };
  });
  for (let reconnectCount = 0; reconnectCount < 10; reconnectCount += 1) {
    app.network.setOnline(true);
    await vi.runAllTimersAsync();
  }
  expect(app.getState().status).toBe('queued');
});

test('a download requested offline starts on reconnecting', async () => {
  app.network.setOnline(false);
  await app.downloads.downloadTrail('riverside');
  await vi.runAllTimersAsync();
  app.network.setOnline(true);
  await vi.runAllTimersAsync();
  expect(app.getState().status).toBe('ready');
});

test('a transfer is not treated as stalled while the app is hidden', async () => {
  const requests = await downloadWithFault(() => ({ type: 'stall', byteCount: 0 }));
  app.setVisible(false);
  await vi.advanceTimersByTimeAsync(10 * STALL_TIMEOUT_MS);
  expect(requests).toHaveLength(1);
});

test('a 404 refreshes the manifest, and the new version is downloaded', async () => {
  fixture.server.publishManifest({ version: 2, trails: [buildTrailWithAssets()] });
  await app.downloads.downloadTrail('riverside');
  await vi.advanceTimersByTimeAsync(0);
  expect(app.getState()).toMatchObject({ status: 'ready', contentVersion: 2 });
});

test('a trail that is withdrawn mid-download leaves nothing stored', async () => {
  await downloadWithFault(vi.fn().mockReturnValueOnce({ type: 'unreachable' }));
  fixture.server.publishManifest({ version: 2, trails: [] });
  await vi.runAllTimersAsync();
  expect(app.downloads.getStorageSummary()).toMatchObject({ usedBytes: 0, hasDownloads: false });
});
