import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../../test/support/stand-ins/storage';
import { buildTrail } from '../../../../../test/support/trail-factory';
import { launchApp, launchWalk } from '../../../../../test/support/walk-harness';
import { TRACK_CHUNK_LENGTH } from './journey-store';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Passes the three points, with enough sharp turns between them to fill two track chunks. */
async function walkZigzag(app) {
  for (let eastM = 0; eastM <= 400; eastM += 5) {
    await vi.advanceTimersByTimeAsync(90_000);
    if (eastM % 200 === 0) await app.standAt(eastM, { acc: 3 });
    else await app.emitFix(eastM, eastM % 10 === 0 ? 0 : 120, 3);
  }
}

const listJourneyKeys = (storage) => [...storage.values.keys()].filter((key) => key.startsWith('journey'));

describe('after a kill', () => {
  let app;
  beforeEach(async () => {
    const killedApp = await launchWalk();
    await killedApp.standAt(0);
    await vi.advanceTimersByTimeAsync(600_000);
    app = await killedApp.relaunch();
  });

  test('the walk waits to be resumed', () => {
    expect(app.walk.state.getState()).toMatchObject({
      isTracking: false,
      journey: { visitedPointIds: ['riverside-1'] },
    });
    expect(app.ports.location.watchCount).toBe(0);
  });

  test('a resumed walk repeats no point', async () => {
    await app.walk.resumeWalk();
    await app.standAt(0);
    await app.standAt(200);
    expect([app.ports.alerts.vibrationCount, app.getSheetPointId()]).toEqual([1, 'riverside-2']);
  });

  test('the duration excludes the time that the app was not running', async () => {
    await app.walk.resumeWalk();
    expect((await app.endWalk()).durationMs).toBe(4000);
  });
});

test('a kill at any write keeps every earlier visit and kept fix, exactly once', async () => {
  const storage = createMemoryStorage();
  const snapshots = [];
  storage.beforeWrite = () => void snapshots.push(new Map(storage.values));
  const app = await launchWalk({ storage });
  await walkZigzag(app);
  await app.endWalk();
  const fullTrack = (await app.walk.readTrack()).flat();
  expect(fullTrack.length).toBeGreaterThan(2 * TRACK_CHUNK_LENGTH);

  let previous = { fixCount: 0, visitCount: 0 };
  for (const values of [...snapshots, new Map(storage.values)]) {
    const relaunched = await launchApp({ storage: createMemoryStorage(values) });
    const { journey, endedJourney } = relaunched.walk.state.getState();
    const visitedPointIds = (journey ?? endedJourney)?.visitedPointIds ?? [];
    const track = (await relaunched.walk.readTrack()).flat();
    expect(relaunched.getVisitedIds()).toEqual(visitedPointIds);
    expect(track).toEqual(fullTrack.slice(0, Math.max(track.length, previous.fixCount)));
    expect(visitedPointIds.length).toBeGreaterThanOrEqual(previous.visitCount);
    previous = { fixCount: track.length, visitCount: visitedPointIds.length };
  }
  expect(previous).toEqual({ fixCount: fullTrack.length, visitCount: 3 });
});

test('the track is complete although no chunk can be written', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  const app = await launchWalk();
  app.ports.storage.beforeWrite = (key) => {
    if (key.startsWith('journey-track.')) throw new Error('Disk full');
  };
  await walkZigzag(app);
  const relaunched = await app.relaunch();
  expect((await relaunched.walk.readTrack()).flat().length).toBeGreaterThan(2 * TRACK_CHUNK_LENGTH);
});

test('a pause splits the track into segments', async () => {
  const app = await launchWalk();
  await app.standAt(100);
  await app.walk.pauseWalk();
  await app.walk.resumeWalk();
  await app.standAt(300);
  await app.endWalk();
  expect(await app.walk.readTrack()).toHaveLength(2);
});

test('a walk keeps its copy of the trail when the published trail changes', async () => {
  const { ports } = await launchWalk();
  const storage = createMemoryStorage(
    new Map([...ports.storage.values].filter(([key]) => key.startsWith('journey'))),
  );
  const app = await launchApp({ storage, trails: [buildTrail({ spacingM: 500 })] });
  await app.walk.resumeWalk();
  await app.standAt(200);
  expect([app.downloads.getTrails()[0].lengthKm, app.getSheetPointId()]).toEqual([1, 'riverside-2']);
});

test.each([
  ['a new walk', (walk) => walk.startWalk(buildTrail()), ['journey-trail', 'journey']],
  ['erasing', (walk) => walk.eraseJourneys(), []],
])('%s deletes the previous track', async (_name, runAction, expectedKeys) => {
  const app = await launchWalk();
  await walkZigzag(app);
  await runAction(app.walk);
  expect(listJourneyKeys(app.ports.storage)).toEqual(expectedKeys);
});

describe('with a second tab', () => {
  let firstTab, secondTab;
  beforeEach(async () => {
    firstTab = await launchWalk();
    secondTab = await launchApp({ storage: firstTab.ports.storage.openTab() });
  });

  test('the second tab shows the visits of the first without tracking', async () => {
    await firstTab.standAt(0);
    expect(secondTab.walk.state.getState()).toMatchObject({
      isTracking: false,
      journey: { visitedPointIds: ['riverside-1'] },
    });
  });

  test.each(['resumeWalk', 'endWalk'])('%s in the second tab stops the first', async (action) => {
    await secondTab.walk[action]();
    await firstTab.standAt(0);
    expect([firstTab.ports.location.isWatching(), firstTab.getSheetPointId()]).toEqual([false, undefined]);
  });

  test('the first tab keeps a visit marked in the second', async () => {
    await firstTab.emitFix(0);
    await secondTab.walk.markVisited(buildTrail().points[2]);
    await firstTab.standAt(0);
    expect(secondTab.getJourney().visitedPointIds).toEqual(['riverside-3', 'riverside-1']);
  });
});
