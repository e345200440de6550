import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createNarrationHarness } from '../../../../../test/support/narration-harness';
import { buildTrail, getTestPosition } from '../../../../../test/support/trail-factory';
import { BUFFER_TIMEOUT_MS, START_TIMEOUT_MS } from './player';

const trail = buildTrail();
const [first, second, third] = trail.points.map((point) => ({ trail, point }));
let audio, narration, settings, toasts, storage, playFor;

async function arriveAt(...items) {
  await narration.handleArrivals(items, { canPlay: true });
  await playFor(1);
}
const getUnheardIds = () => narration.history.state.getState().unheardPointIds;

beforeEach(async () => {
  vi.useFakeTimers();
  ({ audio, narration, settings, toasts, storage, playFor } = await createNarrationHarness());
});
afterEach(() => vi.useRealTimers());

test('an arrival opens the sheet and plays', async () => {
  await arriveAt(first);
  expect(narration.state.getState().sheetItem).toBe(first);
  expect(audio.getPlayingUri()).toBe('1.en.mp3');
});

test('with auto-play off, an arrival opens the sheet in silence', async () => {
  await settings.updateSettings({ autoPlay: false });
  await arriveAt(first);
  expect(narration.state.getState().sheetItem).toBe(first);
  expect(audio.tracks).toEqual([]);
});

test('closing the sheet does not stop the clip', async () => {
  await arriveAt(first);
  narration.closeSheet();
  expect(audio.getPlayingUri()).toBe('1.en.mp3');
});

test('of two simultaneous arrivals, the first shows and the second queues', async () => {
  await arriveAt(first, second);
  expect(narration.state.getState()).toEqual({ sheetItem: first, queue: [second] });
});

test('an arrival that cannot play is listed as not heard', async () => {
  await narration.handleArrivals([first], { canPlay: false });
  await playFor(1);
  expect(audio.tracks).toEqual([]);
  expect(getUnheardIds()).toEqual([first.point.id]);
});

describe('an arrival during playback', () => {
  beforeEach(async () => {
    await arriveAt(first);
    await arriveAt(second);
  });

  test('is queued with a toast', () => {
    expect(audio.getPlayingUri()).toBe('1.en.mp3');
    expect(toasts.state.getState().toast).toEqual({ message: 'Queued: Bridge 2' });
  });

  test.each([
    ['ends', () => audio.finishTrack()],
    ['fails', () => audio.failTrack()],
    ['is skipped', () => narration.skipClip()],
  ])('plays when the clip %s', async (_description, stopClip) => {
    stopClip();
    await playFor(1);
    expect(audio.getPlayingUri()).toBe('2.en.mp3');
  });

  test('plays when the clip stalls for good', async () => {
    audio.advancePlayback(0, { isBuffering: true });
    await vi.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS);
    expect(audio.getPlayingUri()).toBe('2.en.mp3');
  });

  test('does not play when a call pauses the clip', async () => {
    audio.interruptPlayback();
    await arriveAt(third);
    expect(audio.isPlaying).toBe(false);
    expect(narration.state.getState()).toEqual({ sheetItem: third, queue: [second, third] });
  });

  test('is listed as not heard once it is left far behind', async () => {
    narration.handleWalkerMoved(getTestPosition(400));
    audio.finishTrack();
    await playFor(1);
    expect(audio.isPlaying).toBe(false);
    expect(getUnheardIds()).toEqual([second.point.id]);
  });

  test('is listed as not heard after a restart', async () => {
    ({ narration } = await createNarrationHarness({ storage }));
    expect(getUnheardIds()).toEqual([second.point.id]);
  });
});

test('a clip that fails opens its sheet, which shows the transcript', async () => {
  await arriveAt(first);
  narration.closeSheet();
  audio.failTrack();
  expect(narration.state.getState().sheetItem).toEqual(first);
});

describe('a clip that the system refuses to start', () => {
  beforeEach(async () => {
    audio.isPlayRefused = true;
    await arriveAt(first);
    // The clock moves but no timer fires, as on Android in the background.
    vi.setSystemTime(Date.now() + START_TIMEOUT_MS);
    audio.isPlayRefused = false;
  });

  test('is detected without a timer', () => {
    narration.handleWalkerMoved(first.point);
    expect(narration.playback.getState()).toMatchObject({ item: first, status: 'blocked' });
  });

  test('is tried again before the next arrival', async () => {
    await arriveAt(second);
    expect(audio.getPlayingUri()).toBe('1.en.mp3');
    expect(narration.state.getState().queue).toEqual([second]);
  });

  test('is listed as not heard once it is left far behind', async () => {
    narration.handleWalkerMoved(third.point);
    await arriveAt(third);
    expect(audio.getPlayingUri()).toBe('3.en.mp3');
    expect(getUnheardIds()).toEqual([first.point.id]);
  });
});

test.each([
  { autoPlay: true, isBackgroundTracking: true, isHeld: true },
  { autoPlay: true, isBackgroundTracking: false, isHeld: false },
  { autoPlay: false, isBackgroundTracking: true, isHeld: false },
])(
  'beginWalk holds the audio session only when it is needed: %j',
  async ({ autoPlay, isBackgroundTracking, isHeld }) => {
    await settings.updateSettings({ autoPlay });
    narration.beginWalk(trail, { isBackgroundTracking });
    expect(audio.heldMetadata !== null).toBe(isHeld);
  },
);

test('turning auto-play off during a walk releases the audio session', async () => {
  narration.beginWalk(trail, { isBackgroundTracking: true });
  await settings.updateSettings({ autoPlay: false });
  expect(audio.heldMetadata).toBeNull();
});

test('approaching a point preloads its clip once', async () => {
  narration.beginWalk(trail, { isBackgroundTracking: false });
  for (const eastM of [100, 150, 160]) narration.handleWalkerMoved(getTestPosition(eastM));
  await playFor(0);
  expect(audio.preloadedUris).toEqual(['2.en.mp3']);
});
