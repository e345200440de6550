import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildTrail } from '../../../../../test/support/trail-factory';
import { launchApp, launchWalk } from '../../../../../test/support/walk-harness';

const MINUTE_MS = 60_000;
const launchBackgroundWalk = (options = {}) =>
  launchWalk({ settings: { backgroundTracking: true }, ...options });

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('an arrival', () => {
  let app;
  beforeEach(async () => {
    app = await launchWalk();
    await app.standAt(200);
  });

  test('opens the sheet', () => expect(app.getSheetPointId()).toBe('riverside-2'));
  test('plays the clip', () => expect(app.ports.audio.getPlayingUri()).toMatch(/2\.en\.mp3$/));
  test('vibrates, with no notification while the app is visible', () => {
    expect(app.ports.alerts).toMatchObject({ vibrationCount: 1, notifications: [] });
  });
  test('records a gps visit', () => {
    expect(app.visits.state.getState().visits).toMatchObject([{ pointId: 'riverside-2', method: 'gps' }]);
  });
  test('happens again on a second walk', async () => {
    app.narration.closeSheet();
    await app.walk.startWalk(buildTrail());
    await app.standAt(200);
    expect(app.getSheetPointId()).toBe('riverside-2');
  });
});

test('a launch neither prompts for nor watches location', async () => {
  const app = await launchApp({ permission: 'undetermined' });
  expect(app.ports.location).toMatchObject({ permissionRequestCount: 0, watchCount: 0 });
});

test('starting a walk asks for a permission that was never answered', async () => {
  const app = await launchWalk({ permission: 'undetermined' });
  expect(app.ports.location.isWatching()).toBe(true);
});

test('a change of sensitivity applies to the walk in progress', async () => {
  const app = await launchWalk();
  await app.settings.updateSettings({ sensitivity: 'wide' });
  await app.standAt(40);
  expect(app.getJourney().visitedPointIds).toEqual(['riverside-1']);
});

test('with location blocked, a point marked by hand counts for the journey', async () => {
  const app = await launchWalk({ permission: 'blocked' });
  await app.walk.markVisited(buildTrail().points[1]);
  expect(app.getJourney().visitedPointIds).toEqual(['riverside-2']);
});

test('a point of another trail marked by hand does not count for the journey', async () => {
  const app = await launchWalk();
  await app.walk.markVisited(buildTrail({ id: 'canal' }).points[0]);
  expect([app.getVisitedIds(), app.getJourney().visitedPointIds]).toEqual([['canal-1'], []]);
});

test('the duration excludes a pause', async () => {
  const app = await launchWalk();
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  await app.walk.pauseWalk();
  await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
  await app.walk.resumeWalk();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect((await app.endWalk()).durationMs).toBe(3 * MINUTE_MS);
});

test('leaving the route alerts once', async () => {
  const app = await launchWalk();
  await app.standAt(100, { durationSec: 10 });
  await app.standAt(100, { northM: 80, durationSec: 90 });
  expect([app.ports.alerts.vibrationCount, app.getJourney().isOffRoute]).toEqual([1, true]);
});

test('leaving the route after the last point does not alert', async () => {
  const app = await launchWalk();
  for (const point of buildTrail().points) await app.walk.markVisited(point);
  await app.standAt(400, { durationSec: 10 });
  await app.standAt(500, { durationSec: 30 });
  expect(app.ports.alerts.vibrationCount).toBe(0);
});

test('a forgotten walk pauses as of the time that the walker left', async () => {
  const app = await launchBackgroundWalk();
  await app.standAt(100, { durationSec: 10 });
  app.ports.lifecycle.setVisible(false);
  await app.emitFix(100, 3000);
  await vi.advanceTimersByTimeAsync(30 * MINUTE_MS);
  await app.emitFix(100, 3000);
  expect(app.getJourney()).toMatchObject({
    status: 'paused',
    isAutoPaused: true,
    durationMs: 10_000,
    distanceM: 0,
  });
  expect(app.ports.alerts.notifications).toMatchObject([{ title: 'Walk paused' }]);
});

describe('background tracking', () => {
  test.each([
    [true, 'background', true],
    [true, 'foreground', false],
    [false, 'background', false],
  ])(
    'with the setting %s and %s permission runs (%s), or else the screen is kept on',
    async (backgroundTracking, permission, expected) => {
      const { ports } = await launchWalk({ settings: { backgroundTracking }, permission });
      expect(ports.location.backgroundNotification !== null).toBe(expected);
      expect(ports.wakeLock.isHeld).toBe(!expected);
    },
  );

  test('shows its notification in the language of the app', async () => {
    const app = await launchBackgroundWalk();
    await app.settings.updateSettings({ language: 'cy' });
    await vi.advanceTimersByTimeAsync(0);
    expect(app.ports.location.backgroundNotification.title).toBe('Glan yr Afon');
  });

  test('stops when its permission is withdrawn', async () => {
    const { ports } = await launchBackgroundWalk();
    ports.location.setPermission('blocked');
    await vi.advanceTimersByTimeAsync(0);
    expect(ports.location.backgroundNotification).toBeNull();
  });
});

describe.each([true, false])('with backgroundTracking %s', (backgroundTracking) => {
  test.each(['pauseWalk', 'endWalk', 'eraseJourneys'])('%s releases every resource', async (action) => {
    const { ports, walk } = await launchWalk({ settings: { backgroundTracking } });
    await walk[action]();
    await vi.advanceTimersByTimeAsync(0);
    expect(ports.location.isWatching()).toBe(false);
    expect(ports).toMatchObject({
      location: { backgroundNotification: null },
      wakeLock: { isHeld: false },
      audio: { heldMetadata: null },
    });
  });
});

test('a clip that was previewed and left paused does not hold back the first arrival', async () => {
  const app = await launchApp();
  const [trail] = app.downloads.getTrails();
  const previewedItem = { trail, point: trail.points[0] };
  app.narration.playItem(previewedItem);
  await vi.advanceTimersByTimeAsync(0);
  app.narration.togglePlayback(previewedItem);
  await app.walk.startWalk(trail);
  await app.standAt(200);
  expect(app.ports.audio.getPlayingUri()).toMatch(/2\.en\.mp3$/);
});
