import { beforeEach, expect, test, vi } from 'vitest';
import {
  ASSET_BYTES,
  buildGuideWithMap,
  buildTrailWithAssets,
  createDownloadFixture,
} from '../../../../../test/support/download-fixtures';
import { buildTrail } from '../../../../../test/support/trail-factory';
import { RESERVED_BYTES } from './fetch-files';

/** Two points with three assets each, the trail's map and the overview map. */
const PACKAGE_BYTES = 8 * ASSET_BYTES;

let fixture;

beforeEach(() => {
  vi.useFakeTimers();
  fixture = createDownloadFixture();
  const trails = ['riverside', 'canal'].map((id) =>
    buildTrailWithAssets({ id, pointCount: 2, labels: { '1.jpg': 'shared' } }),
  );
  fixture.server.publishManifest({ version: 1, guide: buildGuideWithMap(), trails });
  return () => vi.useRealTimers();
});

async function launchApp(options) {
  const app = await fixture.launchApp(options);
  await vi.advanceTimersByTimeAsync(0);
  return app;
}

async function launchAndDownload(trailIds = ['riverside'], options = {}) {
  const app = await launchApp(options);
  for (const trailId of trailIds) await app.downloads.downloadTrail(trailId);
  await vi.advanceTimersByTimeAsync(0);
  return app;
}

function stallPath(path, byteCount) {
  fixture.server.selectFault = ({ url }) => (url.endsWith(path) ? { type: 'stall', byteCount } : undefined);
}

test('gives the size before the download', async () => {
  const { getState } = await launchApp();
  expect(getState()).toMatchObject({ status: 'none', bytesTotal: PACKAGE_BYTES, bytesDone: 0 });
});

test('a download is ready after an offline restart', async () => {
  await launchAndDownload();
  const { getState } = await launchApp({ isOnline: false });
  expect(getState()).toMatchObject({
    status: 'ready',
    bytesTotal: PACKAGE_BYTES,
    bytesDone: PACKAGE_BYTES,
    contentVersion: 1,
  });
});

test('fetches in walking order, the chosen language first', async () => {
  await launchAndDownload(['riverside'], { language: 'cy' });
  expect(fixture.listFetchedPaths().join(' ')).toBe(
    'map.png 1.cy.mp3 1.jpg 2.cy.mp3 2.jpg 1.en.mp3 2.en.mp3 overview.png',
  );
});

test('progress includes the bytes of an unfinished file', async () => {
  stallPath('2.jpg', 30);
  const { getState } = await launchAndDownload();
  expect(getState()).toMatchObject({ status: 'downloading', bytesDone: PACKAGE_BYTES - ASSET_BYTES + 30 });
});

test('a file is served locally as soon as it is verified', async () => {
  stallPath('2.jpg', 30);
  const { downloads, getTrail } = await launchAndDownload();
  expect(await downloads.resolveAssetUri(getTrail(), '1.en.mp3')).toMatch(/^file:.*\.mp3$/);
  expect(await downloads.resolveAssetUri(getTrail(), '2.jpg')).toBe(
    'https://guide.test/v1/trails/riverside/2.jpg',
  );
});

test('a second download is queued behind the first', async () => {
  stallPath('riverside/2.jpg', 30);
  const { getState } = await launchAndDownload(['riverside', 'canal']);
  expect(getState('canal').status).toBe('queued');
});

test('cancelling deletes the verified and the staged files', async () => {
  stallPath('2.jpg', 30);
  const { downloads, getState } = await launchAndDownload();
  await downloads.cancelDownload('riverside');
  await vi.runAllTimersAsync();
  expect(getState().status).toBe('none');
  expect([...fixture.files.verifiedFiles, ...fixture.files.stagedFiles]).toEqual([]);
});

test('trails share an identical file', async () => {
  const { downloads } = await launchAndDownload(['riverside', 'canal']);
  expect(fixture.listFetchedPaths().filter((path) => path === '1.jpg')).toHaveLength(1);
  expect(downloads.getStorageSummary().usedBytes).toBe(2 * PACKAGE_BYTES - 2 * ASSET_BYTES);
});

test('deleting a download keeps only the files that another needs', async () => {
  const { downloads, getState } = await launchAndDownload(['riverside', 'canal']);
  await downloads.deleteDownload('riverside');
  expect(getState('canal').status).toBe('ready');
  expect(downloads.getStorageSummary().usedBytes).toBe(PACKAGE_BYTES);
});

test.each([
  [PACKAGE_BYTES + RESERVED_BYTES - 1, { status: 'failed', error: 'no-space', bytesDone: 0 }],
  [PACKAGE_BYTES + RESERVED_BYTES, { status: 'ready' }],
])('with %d bytes free the state is %j', async (freeBytes, expectedState) => {
  fixture.files.freeBytes = freeBytes;
  expect((await launchAndDownload()).getState()).toMatchObject(expectedState);
});

test('an evicted file is detected when it is requested', async () => {
  const { downloads, getState, getTrail } = await launchAndDownload();
  fixture.files.verifiedFiles.clear();
  expect(await downloads.resolveAssetUri(getTrail(), '1.jpg')).toMatch(/^https:/);
  expect(getState()).toMatchObject({ status: 'failed', error: 'missing-files' });
});

test('repairing a download fetches only the truncated file', async () => {
  await launchAndDownload();
  const [mapFileName] = fixture.files.verifiedFiles.keys();
  fixture.files.verifiedFiles.set(mapFileName, Buffer.alloc(0));
  fixture.server.requests = [];
  expect((await launchAndDownload()).getState().status).toBe('ready');
  expect(fixture.listFetchedPaths()).toEqual(['map.png']);
});

test('no file is swept while a record is unreadable', async () => {
  await launchAndDownload();
  fixture.storage.values.set('download.riverside', '{');
  expect((await launchApp()).downloads.getStorageSummary().usedBytes).toBe(PACKAGE_BYTES);
});

test('deleting all downloads includes those with an unreadable record', async () => {
  await launchAndDownload(['riverside', 'canal']);
  fixture.storage.values.set('download.riverside', '{');
  await (await launchApp()).downloads.deleteAllDownloads();
  expect(fixture.files.verifiedFiles.size).toBe(0);
});

test('without `assets`, the size comes from HEAD requests', async () => {
  fixture.server.publishManifest({ version: 1, trails: [buildTrail()] });
  const { downloads, getState } = await launchApp();
  await downloads.measureTrail('riverside');
  const measuredBytes = getState().bytesTotal;
  expect((await launchAndDownload()).getState()).toMatchObject({
    status: 'ready',
    bytesTotal: measuredBytes,
  });
});

test('without `assets`, each new version fetches every file again', async () => {
  for (const version of [1, 2]) {
    fixture.server.publishManifest({ version, trails: [buildTrail({ pointCount: 1 })] });
    await launchAndDownload();
  }
  expect(fixture.listFetchedPaths()).toHaveLength(6);
});

test.each([
  ['answers HEAD too', undefined],
  ['has another length than HEAD gave', { bytes: 5000, contentType: 'audio/mpeg' }],
  ['has no length to compare with', { bytes: null, contentType: 'audio/mpeg' }],
])('without `assets`, a login page that %s is rejected', async (_name, headers) => {
  fixture.server.publishManifest({ version: 1, trails: [buildTrail()] });
  await launchApp();
  fixture.server.selectFault = () => ({ type: 'login-page' });
  if (headers) vi.spyOn(fixture.content, 'fetchAssetHeaders').mockResolvedValue(headers);
  const { getState } = await launchAndDownload();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(getState()).toMatchObject({ status: 'failed', error: 'corrupt-file' });
  expect(fixture.files.verifiedFiles.size).toBe(0);
});
