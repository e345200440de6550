import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createDownloadFixture } from '../../../../../test/support/download-fixtures';
import { buildTrail } from '../../../../../test/support/trail-factory';

const TIMEOUT_MS = 10_000;

let fixture;

beforeEach(() => {
  vi.useFakeTimers();
  fixture = createDownloadFixture();
  fixture.server.publishManifest({ version: 1, trails: [buildTrail()] });
  return () => vi.useRealTimers();
});

async function launchApp(options) {
  const app = await fixture.launchApp(options);
  await vi.advanceTimersByTimeAsync(0);
  return { ...app, getCatalogState: app.catalog.state.getState };
}

test('shows the cached manifest while the request is pending', async () => {
  await launchApp();
  fixture.server.selectFault = () => ({ type: 'stall', byteCount: 0 });
  const { getCatalogState } = await launchApp();
  expect(getCatalogState()).toMatchObject({ status: 'ready', manifest: { version: 1 } });
});

describe.each([
  { type: 'unreachable' },
  { type: 'stall', byteCount: 5 },
  { type: 'status', status: 403 },
  { type: 'status', status: 503 },
  { type: 'login-page' },
])('with the fault %j', (fault) => {
  test('the cached manifest stays, also after another launch', async () => {
    await launchApp();
    fixture.server.selectFault = () => fault;
    await launchApp();
    await vi.advanceTimersByTimeAsync(TIMEOUT_MS);
    const { getCatalogState } = await launchApp();
    await vi.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(getCatalogState()).toMatchObject({ status: 'ready', manifest: { version: 1 } });
  });

  test('an empty cache makes the catalog unavailable within the timeout', async () => {
    fixture.server.selectFault = () => fault;
    const { getCatalogState } = await launchApp();
    await vi.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(getCatalogState().status).toBe('unavailable');
  });

  test('the request is retried later', async () => {
    fixture.server.selectFault = vi.fn().mockReturnValueOnce(fault);
    const { getCatalogState } = await launchApp();
    await vi.runAllTimersAsync();
    expect(getCatalogState().status).toBe('ready');
  });
});

test('JSON that is not a manifest does not replace the cache', async () => {
  const { catalog } = await launchApp();
  vi.spyOn(fixture.content, 'fetchManifest').mockResolvedValue({ json: { error: 'Sign in' }, etag: null });
  await catalog.refreshManifest();
  expect((await launchApp()).getCatalogState().manifest.version).toBe(1);
});

test('sends no request while offline', async () => {
  const { getCatalogState } = await launchApp({ isOnline: false });
  expect(getCatalogState().status).toBe('unavailable');
  expect(fixture.server.requests).toEqual([]);
});

test('fetches the manifest on reconnecting', async () => {
  const { getCatalogState, network } = await launchApp({ isOnline: false });
  network.setOnline(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(getCatalogState().status).toBe('ready');
});

test('fetches the manifest on returning to the screen', async () => {
  const { getCatalogState, setVisible } = await launchApp();
  setVisible(false);
  fixture.server.publishManifest({ version: 2, trails: [] });
  setVisible(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(getCatalogState().manifest.version).toBe(2);
});

test('sends the ETag of the cached manifest', async () => {
  await launchApp();
  await launchApp();
  expect(fixture.server.requests.map(({ etag }) => etag)).toEqual([null, expect.stringMatching(/^".+"$/)]);
});

test('sends no ETag if the cached manifest is unreadable', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  fixture.storage.values.set(
    'manifest',
    JSON.stringify({ formatVersion: 1, data: { json: {}, etag: '"a"' } }),
  );
  await launchApp();
  expect(fixture.server.requests[0].etag).toBeNull();
});
