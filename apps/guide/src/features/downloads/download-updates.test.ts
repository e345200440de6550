import { beforeEach, expect, test, vi } from 'vitest';
import {
  ASSET_BYTES,
  buildGuideWithMap,
  buildTrailWithAssets,
  createDownloadFixture,
} from '../../../../../test/support/download-fixtures';

const NEW_CLIP = { labels: { '1.en.mp3': 'new recording' } };

let fixture;
let app;

async function publishVersion(version, { riverside = {}, canal = {}, guide = buildGuideWithMap() } = {}) {
  const trails = Object.entries({ riverside, canal })
    .filter(([, overrides]) => overrides !== null)
    .map(([id, overrides]) => buildTrailWithAssets({ id, ...overrides }));
  fixture.server.publishManifest({ version, guide, trails });
  await app.catalog.refreshManifest();
  fixture.server.requests = [];
}

async function updateAll() {
  await app.downloads.updateAllDownloads();
  await vi.runAllTimersAsync();
}

beforeEach(async () => {
  vi.useFakeTimers();
  fixture = createDownloadFixture();
  app = await fixture.launchApp();
  await vi.advanceTimersByTimeAsync(0);
  await publishVersion(1);
  await Promise.all(['riverside', 'canal'].map(app.downloads.downloadTrail));
  await vi.runAllTimersAsync();
  return () => vi.useRealTimers();
});

test('a newer version makes a download stale', async () => {
  await publishVersion(2);
  expect(app.getState()).toMatchObject({ status: 'stale', contentVersion: 1, isAvailableOffline: true });
});

test('a stale download shows its own text with the newest access notes', async () => {
  await publishVersion(2, { riverside: { title: { en: 'Renamed' }, accessNotes: { en: 'Bridge closed' } } });
  expect(app.getTrail()).toMatchObject({ title: { en: 'Riverside' }, accessNotes: { en: 'Bridge closed' } });
});

test('a stale trail keeps its identity while other downloads change', async () => {
  await publishVersion(2, { riverside: { accessNotes: { en: 'Bridge closed' } } });
  const trail = app.getTrail();
  await app.downloads.deleteDownload('canal');
  expect(app.getTrail()).toBe(trail);
});

test('correcting a transcript fetches no file', async () => {
  const points = app.getTrail().points.map((point) => ({ ...point, transcript: { en: 'Corrected.' } }));
  await publishVersion(2, { riverside: { points } });
  await updateAll();
  expect(app.getTrail().points[0].transcript.en).toBe('Corrected.');
  expect(fixture.listFetchedPaths()).toEqual([]);
});

test('an update with no new file completes offline', async () => {
  await publishVersion(2);
  app.network.setOnline(false);
  await updateAll();
  expect(app.getState()).toMatchObject({ status: 'ready', contentVersion: 2 });
});

test('replacing a clip fetches only that clip', async () => {
  await publishVersion(2, { riverside: NEW_CLIP });
  await updateAll();
  expect(fixture.listFetchedPaths()).toEqual(['1.en.mp3']);
});

test('the update summary counts a shared file once', async () => {
  await publishVersion(2, { riverside: NEW_CLIP, canal: NEW_CLIP });
  expect(app.downloads.getUpdateSummary()).toEqual({
    trailCount: 2,
    bytesTotal: ASSET_BYTES,
    isSizeKnown: true,
  });
});

test('a failed update leaves the downloaded copy available', async () => {
  await publishVersion(2, { riverside: NEW_CLIP });
  fixture.server.selectFault = () => ({ type: 'wrong-bytes' });
  await updateAll();
  expect(app.getState()).toMatchObject({ status: 'failed', contentVersion: 1, isAvailableOffline: true });
});

test('a cancelled update leaves the download stale', async () => {
  await publishVersion(2, { riverside: NEW_CLIP });
  app.network.setOnline(false);
  await updateAll();
  await app.downloads.cancelDownload('riverside');
  expect(app.getState().status).toBe('stale');
});

test('the previous version survives a restart if its replacement could not be saved', async () => {
  await publishVersion(2, { riverside: NEW_CLIP });
  fixture.storage.beforeWrite = vi.fn().mockRejectedValue(new Error('Disk full'));
  await updateAll();
  const restartedApp = await fixture.launchApp({ isOnline: false });
  expect(restartedApp.getState()).toMatchObject({ contentVersion: 1, isAvailableOffline: true });
});

test('a replaced file is swept only after the walk that uses it', async () => {
  const walkedTrail = app.getTrail();
  app.downloads.retainTrail('walk', walkedTrail);
  await publishVersion(2, { riverside: NEW_CLIP });
  await updateAll();
  expect(app.downloads.isAssetStored(walkedTrail, '1.en.mp3')).toBe(true);

  app.downloads.retainTrail('walk', null);
  await vi.runAllTimersAsync();
  expect(app.downloads.isAssetStored(walkedTrail, '1.en.mp3')).toBe(false);
});

test('an unchanged file of an old version streams from the latest version', async () => {
  const oldTrail = app.getTrail();
  await app.downloads.deleteAllDownloads();
  await publishVersion(2, { riverside: NEW_CLIP });
  expect(await app.downloads.resolveAssetUri(oldTrail, '1.cy.mp3')).toContain('/v2/');
  expect(await app.downloads.resolveAssetUri(oldTrail, '1.en.mp3')).toContain('/v1/');
});

test('the guide has the newest text and the downloaded overview map', async () => {
  await publishVersion(2, { guide: { ...buildGuideWithMap('redrawn'), name: { en: 'Renamed' } } });
  const guide = app.downloads.getGuide();
  expect(guide.name.en).toBe('Renamed');
  expect(app.downloads.isAssetStored(guide, guide.overviewMap.image)).toBe(true);
});

test('a withdrawn download is listed last and stays available', async () => {
  await publishVersion(2, { riverside: null });
  await updateAll();
  expect(app.downloads.getTrails().map(({ id }) => id)).toEqual(['canal', 'riverside']);
  expect(app.getState()).toMatchObject({ isWithdrawn: true, isAvailableOffline: true });
});
