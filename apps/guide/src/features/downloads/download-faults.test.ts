import { getAssetUrl } from '@trails/content';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { backgroundDownloader } from '../../../../../test/support/doubles/background-downloader';
import { fileSystem } from '../../../../../test/support/doubles/expo-file-system';
import {
  buildGuideWithMap,
  buildTrailWithAssets,
  launchDownloadStores,
} from '../../../../../test/support/download-fixtures';
import { downloadScenario, POINT_COUNT, TRAIL_IDS } from '../../../../../test/support/download-scenarios';
import { createNativeDownloadPorts } from '../../../../../test/support/native-download-ports';
import {
  calculateSha256,
  createSimulatedServer,
  SERVER_URL,
} from '../../../../../test/support/stand-ins/content-server';

vi.mock('expo-file-system', () => import('../../../../../test/support/doubles/expo-file-system'));
vi.mock(
  '@kesha-antonov/react-native-background-downloader',
  () => import('../../../../../test/support/doubles/background-downloader'),
);

const RUN_COUNT = 500;
const SETTLE_TIME_MS = 600_000;

/** Returns the hash of each stored asset's actual bytes. */
function readStoredHashes() {
  const assetFiles = [...fileSystem.files].filter(([uri]) => uri.includes('/assets/'));
  return new Set(assetFiles.map(([, data]) => calculateSha256(data)));
}

function listAssetHashes(...owners) {
  return owners.flatMap((owner) => Object.values(owner.assets).map(({ sha256 }) => sha256));
}

/** Runs the real stores and phone adapters on doubles of the native libraries, and records each violation. */
function createSimulation() {
  const server = createSimulatedServer();
  const violations = [];
  const faults = [];
  const hashesByUrl = new Map();
  const labelsByTrailId = Object.fromEntries(TRAIL_IDS.map((id) => [id, { '1.jpg': 'shared picture' }]));
  const playableTrailIds = new Set();
  /** The files that have been verified for a request that is saved and not cancelled. */
  const verifiedHashes = new Set();
  let mayHaveUnsavedRequest = false;
  let transferOutcome = 'continue';
  let version = 0;
  let app;

  function publishVersion() {
    version += 1;
    const trails = TRAIL_IDS.map((id) =>
      buildTrailWithAssets({ id, pointCount: POINT_COUNT, labels: labelsByTrailId[id] }),
    );
    const manifest = server.publishManifest({ version, guide: buildGuideWithMap(), trails });
    for (const owner of [manifest.guide, ...manifest.trails]) {
      for (const [path, { sha256 }] of Object.entries(owner.assets))
        hashesByUrl.set(getAssetUrl(SERVER_URL, owner, path), sha256);
    }
  }

  server.selectFault = ({ url }) => {
    const sha256 = hashesByUrl.get(url);
    if (verifiedHashes.has(sha256) || readStoredHashes().has(sha256))
      violations.push(`fetched twice: ${url}`);
    return faults.shift();
  };

  function checkTrails() {
    if (fileSystem.isKilled) return;
    const storedHashes = readStoredHashes();
    for (const trailId of TRAIL_IDS) {
      const { status, isAvailableOffline } = app.getState(trailId);
      const isComplete = listAssetHashes(app.getTrail(trailId), app.downloads.getGuide()).every((hash) =>
        storedHashes.has(hash),
      );
      if ((status === 'ready' || isAvailableOffline) && !isComplete)
        violations.push(`${status} but incomplete: ${trailId}`);
      if (playableTrailIds.has(trailId) && !isAvailableOffline)
        violations.push(`no longer playable: ${trailId}`);
    }
  }

  async function launchApp() {
    app = await launchDownloadStores(createNativeDownloadPorts(server), {
      isOnline: app?.network.isOnline(),
    });
    await vi.advanceTimersByTimeAsync(0);
    app.downloads.state.subscribe(checkTrails);
  }

  async function advanceTime(delayMs) {
    await vi.advanceTimersByTimeAsync(delayMs);
    if (!mayHaveUnsavedRequest) for (const hash of readStoredHashes()) verifiedHashes.add(hash);
    if (fileSystem.isKilled) {
      vi.clearAllTimers();
      backgroundDownloader.endProcess(transferOutcome);
      fileSystem.restartProcess();
      mayHaveUnsavedRequest = fileSystem.isFull;
      await launchApp();
    }
    checkTrails();
    if (mayHaveUnsavedRequest) return;
    for (const trailId of TRAIL_IDS)
      if (app.getState(trailId).isAvailableOffline) playableTrailIds.add(trailId);
  }

  async function removeDownload({ type, trailId }) {
    if (type === 'delete') playableTrailIds.delete(trailId);
    void (type === 'delete' ? app.downloads.deleteDownload(trailId) : app.downloads.cancelDownload(trailId));
    await advanceTime(0);
    verifiedHashes.clear();
  }

  const actionHandlers = {
    download: ({ trailId }) => void app.downloads.downloadTrail(trailId),
    cancel: removeDownload,
    delete: removeDownload,
    refresh: () => void app.catalog.refreshManifest(),
    'update-all': () => void app.downloads.updateAllDownloads(),
    'set-online': ({ isOnline }) => app.network.setOnline(isOnline),
    'set-disk-full'({ isFull }) {
      fileSystem.isFull = isFull;
      mayHaveUnsavedRequest ||= isFull;
    },
    publish({ trailId, changedPaths }) {
      for (const path of changedPaths) labelsByTrailId[trailId][path] = `${trailId}/${path} after ${version}`;
      publishVersion();
    },
    kill(action) {
      fileSystem.killAtChange = fileSystem.changeCount + action.changesUntilKill;
      transferOutcome = action.transferOutcome;
    },
  };

  return {
    violations,

    async runScenario(scenario) {
      vi.clearAllTimers();
      fileSystem.reset();
      backgroundDownloader.reset(server);
      publishVersion();
      await launchApp();
      faults.push(...scenario.faults);
      for (const { action, delayMs } of scenario.steps) {
        await actionHandlers[action.type](action);
        await advanceTime(delayMs);
      }
    },

    /** Ends every fault and downloads every trail. */
    async recoverFromFaults() {
      faults.length = 0;
      Object.assign(fileSystem, { isFull: false, killAtChange: Infinity });
      app.network.setOnline(true);
      await advanceTime(SETTLE_TIME_MS);
      await app.catalog.refreshManifest();
      for (const trailId of TRAIL_IDS) await app.downloads.downloadTrail(trailId);
      await advanceTime(SETTLE_TIME_MS);
      return app;
    },
  };
}

test(`downloads stay correct in ${RUN_COUNT} seeded fault scenarios`, { timeout: 600_000 }, async () => {
  vi.useFakeTimers();
  // A killed process keeps running here, and reports its failed file operations.
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);

  const property = fc.asyncProperty(downloadScenario, async (scenario) => {
    const simulation = createSimulation();
    await simulation.runScenario(scenario);
    const { downloads, getState } = await simulation.recoverFromFaults();

    expect(simulation.violations).toEqual([]);
    expect(TRAIL_IDS.map((trailId) => getState(trailId).status)).toEqual(['ready', 'ready']);
    expect(readStoredHashes()).toEqual(
      new Set(listAssetHashes(downloads.getGuide(), ...downloads.getTrails())),
    );
    expect([...fileSystem.files.keys()].filter((uri) => uri.includes('/staged-assets/'))).toEqual([]);
  });
  await fc.assert(property, { seed: 20270108, numRuns: RUN_COUNT });
});
