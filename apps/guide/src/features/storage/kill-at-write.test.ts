import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { fileSystem } from '../../../../../test/support/doubles/expo-file-system';
import { createSimulatedDevice } from '../../../../../test/support/stand-ins/platform';
import { buildTrail } from '../../../../../test/support/trail-factory';
import { createNativeStorage } from '../../adapters/native/storage';
import { createSettingsStore } from '../settings/settings-store';
import { createVisitStore } from '../visits/visit-store';
import { createJourneyStore, TRACK_CHUNK_LENGTH } from '../walk/journey-store';
import { createDocuments } from './documents';

vi.mock('expo-file-system', () => import('../../../../../test/support/doubles/expo-file-system'));

const trail = buildTrail();

async function loadStores() {
  const ports = { device: createSimulatedDevice(), storage: createNativeStorage() };
  const documents = createDocuments({ storage: ports.storage, onSaveError: () => undefined });
  const settings = createSettingsStore({ ports, documents });
  const visits = createVisitStore({ documents, analytics: { capture: () => undefined } });
  const journey = createJourneyStore({ ports, documents });
  await Promise.all([settings.load(), visits.load(), journey.load()]);
  return { settings, visits, journey };
}

async function readSnapshot({ settings, visits, journey }) {
  const { language, textScale } = settings.state.getState();
  return {
    language,
    textScale,
    visitedPointIds: visits.state.getState().visits.map(({ pointId }) => pointId),
    journeyStatus: journey.getRecord()?.status,
    fixCount: (await journey.readTrack()).flat().length,
  };
}

/** Appends half a chunk, so that every second call also moves the track's tail to a chunk. */
function appendFixes({ journey }) {
  const keptFixes = Array(TRACK_CHUNK_LENGTH / 2).fill({ lat: 51.63, lng: -3.93, t: 0, acc: 5 });
  return journey.saveUpdate({ progress: journey.getProgress(), events: [], keptFixes });
}

const WRITES = [
  ({ settings }) => settings.updateSettings({ language: 'cy' }),
  ({ journey }) => journey.startJourney(trail),
  ...trail.points.flatMap((point) => [appendFixes, ({ visits }) => visits.recordVisit(point, 'gps')]),
  ({ settings }) => settings.updateSettings({ textScale: 2 }),
  appendFixes,
  ({ journey }) => journey.setStatus('ended'),
];

/** Runs `WRITES` until the kill. Returns the snapshot before them, and one after each completed write. */
async function runWrites(changesUntilKill) {
  fileSystem.reset();
  const stores = await loadStores();
  Object.assign(fileSystem, { changeCount: 0, killAtChange: changesUntilKill });
  const snapshots = [await readSnapshot(stores)];
  for (const write of WRITES) {
    // A killed write never settles. The double runs on microtasks, so any other ends before the next task.
    void write(stores);
    await setImmediate();
    if (fileSystem.isKilled) break;
    snapshots.push(await readSnapshot(stores));
  }
  return snapshots;
}

test('a kill at any file operation loses at most the write in progress', async () => {
  const expectedSnapshots = await runWrites(Infinity);
  const { changeCount } = fileSystem;
  expect(changeCount).toBeGreaterThan(2 * WRITES.length);

  for (let changesUntilKill = 1; changesUntilKill <= changeCount; changesUntilKill += 1) {
    const completedWriteCount = (await runWrites(changesUntilKill)).length - 1;
    fileSystem.restartProcess();
    const snapshotsAroundKill = expectedSnapshots.slice(completedWriteCount, completedWriteCount + 2);
    expect(snapshotsAroundKill).toContainEqual(await readSnapshot(await loadStores()));
  }
});
