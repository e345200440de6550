import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import {
  backgroundDownloader,
  CHUNK_INTERVAL_MS,
} from '../../../../../test/support/doubles/background-downloader';
import { fileSystem } from '../../../../../test/support/doubles/expo-file-system';
import { buildTrailWithAssets, launchDownloadStores } from '../../../../../test/support/download-fixtures';
import { createNativeDownloadPorts } from '../../../../../test/support/native-download-ports';
import { createSimulatedServer } from '../../../../../test/support/stand-ins/content-server';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../../../test/support/doubles/expo-file-system'),
);
jest.mock('@kesha-antonov/react-native-background-downloader', () =>
  jest.requireActual('../../../../../test/support/doubles/background-downloader'),
);

const FILE_COUNT = 10;

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createSimulatedServer();
  server.publishManifest({ version: 1, trails: [buildTrailWithAssets()] });
  fileSystem.reset();
  backgroundDownloader.reset(server);
});

afterEach(() => void jest.clearAllTimers());

async function launchApp() {
  const app = await launchDownloadStores(createNativeDownloadPorts(server));
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

/** Returns when each transfer has received its first chunk. `faults` apply to the first asset requests. */
async function startDownload(...faults) {
  const app = await launchApp();
  server.selectFault = () => faults.shift();
  await app.downloads.downloadTrail('riverside');
  await jest.advanceTimersByTimeAsync(CHUNK_INTERVAL_MS);
  return app;
}

function killApp(transferOutcome) {
  jest.clearAllTimers();
  backgroundDownloader.endProcess(transferOutcome);
}

test('a downloaded asset resolves to a file with its content', async () => {
  const { downloads, getTrail } = await startDownload();
  await jest.runAllTimersAsync();
  const uri = await downloads.resolveAssetUri(getTrail(), '1.cy.mp3');
  expect(fileSystem.files.get(uri).toString()).toContain('riverside/1.cy.mp3');
});

test('a partly written file is not served', async () => {
  const { downloads, getTrail } = await startDownload();
  expect(await downloads.resolveAssetUri(getTrail(), '1.cy.mp3')).toMatch(/^https:/);
});

test('running transfers are re-attached after a restart, with no new request', async () => {
  await startDownload();
  killApp('continue');
  const { getState } = await launchApp();
  await jest.runAllTimersAsync();
  expect(getState().status).toBe('ready');
  expect(server.listAssetRequests()).toHaveLength(FILE_COUNT);
});

test('paused transfers resume from their offset after a restart', async () => {
  await startDownload();
  killApp('pause');
  const { getState } = await launchApp();
  await jest.runAllTimersAsync();
  expect(getState().status).toBe('ready');
  expect(server.listAssetRequests().filter(({ rangeStart }) => rangeStart > 0)).toHaveLength(FILE_COUNT);
});

test('transfers that finished while the app was not running are not repeated', async () => {
  await startDownload();
  killApp('continue');
  await jest.runAllTimersAsync();
  expect((await launchApp()).getState().status).toBe('ready');
  expect(server.listAssetRequests()).toHaveLength(FILE_COUNT);
});

test('transfers that a force-quit cancelled start again', async () => {
  await startDownload();
  killApp('cancel');
  const { getState } = await launchApp();
  await jest.runAllTimersAsync();
  expect(getState().status).toBe('ready');
});

test('a silent stall is paused and resumed', async () => {
  const { getState } = await startDownload({ type: 'stall', byteCount: 40 });
  await jest.runAllTimersAsync();
  expect(getState().status).toBe('ready');
  expect(server.listAssetRequests().at(-1).rangeStart).toBe(40);
});

test('a login page that was saved as a success is replaced', async () => {
  const { downloads, getTrail } = await startDownload({ type: 'login-page' });
  await jest.runAllTimersAsync();
  const uri = await downloads.resolveAssetUri(getTrail(), 'map.png');
  expect(fileSystem.files.get(uri).toString()).toContain('riverside/map.png');
});

test('completeHandler is called for each finished and each failed task', async () => {
  await startDownload({ type: 'status', status: 500 });
  await jest.runAllTimersAsync();
  expect(backgroundDownloader.completedIds).toHaveLength(FILE_COUNT + 1);
});

test('cancelling stops every native transfer and deletes its file', async () => {
  const { downloads } = await startDownload();
  await downloads.cancelDownload('riverside');
  expect(backgroundDownloader.nativeTransfers.size).toBe(0);
  expect([...fileSystem.files.keys()].filter((uri) => !uri.includes('/storage/'))).toEqual([]);
});

test('a trail of 142 files is enqueued in a bounded batch', async () => {
  server.publishManifest({ version: 1, trails: [buildTrailWithAssets({ pointCount: 47 })] });
  await startDownload();
  expect(backgroundDownloader.nativeTransfers.size).toBe(16);
});

test('an asset path with spaces and accents gets an ASCII destination', async () => {
  server.publishManifest({
    version: 1,
    trails: [buildTrailWithAssets({ gallery: ['lluniau/Y Tŵr 100%.JPG'] })],
  });
  await startDownload();
  const destinations = [...backgroundDownloader.nativeTransfers.values()].map(
    ({ destination }) => destination,
  );
  expect(destinations).toEqual(
    Array(FILE_COUNT + 1).fill(expect.stringMatching(/staged-assets\/[a-z0-9.]+$/)),
  );
});

test('unknown free space does not refuse a download', async () => {
  fileSystem.availableDiskSpace = null;
  const { getState } = await startDownload();
  await jest.runAllTimersAsync();
  expect(getState().status).toBe('ready');
});

test('no stored document contains the container path, which an iOS update changes', async () => {
  await startDownload();
  await jest.runAllTimersAsync();
  expect([...fileSystem.files.values()].join()).not.toContain(fileSystem.documentUri);
});
