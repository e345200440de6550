import { beforeEach, expect, jest, test } from '@jest/globals';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { nativeAudio, resetNativeAudio } from '../../../../../test/support/doubles/expo-audio';
import { createNativeAudio } from './audio';

jest.mock('expo-audio', () => jest.requireActual('../../../../../test/support/doubles/expo-audio'));

const tracks = [1, 2, 3].map((order) => ({
  uri: `file:///${order}.mp3`,
  title: `Bridge ${order}`,
  albumTitle: 'Riverside',
  artworkUri: `file:///${order}.jpg`,
}));
const walkMetadata = { title: 'Walking', albumTitle: 'Riverside' };
let audio, listener;

/** Loads and plays, and returns the native object that owns the lock screen. */
async function playTracks(list, startIndex = 0) {
  listener = { onStatus: jest.fn(), onTrackEnd: jest.fn(), onError: jest.fn() };
  audio.load(list, startIndex, listener);
  audio.play();
  await flushPromises();
  return nativeAudio.playables.find((playable) => playable.lockScreen);
}

beforeEach(() => {
  resetNativeAudio();
  audio = createNativeAudio();
});

test('a headless launch creates no player', () => {
  audio.releaseSession();
  expect(nativeAudio.playables).toEqual([]);
});

test('sets the audio mode that a locked screen needs', async () => {
  await playTracks([tracks[0]]);
  expect(nativeAudio.mode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('a clip shows its title, picture and 15-second steps on the lock screen', async () => {
  expect((await playTracks([tracks[0]])).lockScreen).toMatchObject({
    metadata: { title: 'Bridge 1', artworkUrl: 'file:///1.jpg' },
    options: {
      showSeekForward: true,
      seekForwardIntervalSeconds: 15,
      showSeekBackward: true,
      seekBackwardIntervalSeconds: 15,
    },
  });
});

test('a held session activates the lock screen once for the whole walk', async () => {
  audio.holdSession(walkMetadata);
  await playTracks([tracks[0]]);
  audio.unload();
  expect((await playTracks([tracks[1]])).lockScreenActivationCount).toBe(1);
});

test.each([true, false])('between clips, the session is active only if held: %s', async (isHeld) => {
  if (isHeld) audio.holdSession(walkMetadata);
  await playTracks([tracks[0]]);
  audio.unload();
  await flushPromises();
  expect(nativeAudio.isEnabled).toBe(isHeld);
});

test('plays again after the session was deactivated', async () => {
  await playTracks([tracks[0]]);
  audio.unload();
  expect((await playTracks([tracks[1]])).playing).toBe(true);
});

test('ending a walk lets the current clip finish', async () => {
  audio.holdSession(walkMetadata);
  const player = await playTracks([tracks[0]]);
  audio.releaseSession();
  await flushPromises();
  expect(player.playing).toBe(true);
});

test('refused audio focus reports a clip that has neither started nor ended', async () => {
  nativeAudio.isFocusRefused = true;
  (await playTracks([tracks[0]])).emitStatus();
  expect(listener.onStatus).toHaveBeenLastCalledWith(
    expect.objectContaining({ isPlaying: false, positionSec: 0 }),
  );
  expect(listener.onTrackEnd).not.toHaveBeenCalled();
});

test('ignores late events of the replaced clip', async () => {
  await playTracks([tracks[0]]);
  const player = await playTracks([tracks[1]]);
  player.emitStatus({ currentTime: 39.8 });
  player.emitStatus({ currentTime: 40, didJustFinish: true });
  expect([listener.onStatus.mock.calls, listener.onTrackEnd.mock.calls]).toEqual([[], []]);
});

test('reports a repeated didJustFinish once', async () => {
  const player = await playTracks([tracks[0]]);
  player.emitStatus();
  player.emitStatus({ didJustFinish: true });
  player.emitStatus({ didJustFinish: true });
  expect(listener.onTrackEnd.mock.calls).toEqual([[0]]);
});

test('the player and the playlist never sound together', async () => {
  for (const list of [[tracks[0]], tracks, [tracks[1]]]) {
    const playable = await playTracks(list);
    expect(nativeAudio.playables.filter(({ playing }) => playing)).toEqual([playable]);
  }
});

test("a playlist's lock screen has next and previous, and follows the track", async () => {
  const playlist = await playTracks(tracks, 1);
  playlist.emitStatus();
  playlist.skipTo(2);
  playlist.emitStatus();
  expect(playlist.lockScreen).toMatchObject({
    metadata: { title: 'Bridge 3' },
    options: { showNextTrack: true, showPreviousTrack: true },
  });
});

test.each([
  [39.8, [[0]]],
  [12, []],
])('a track change at %f of 40 s reports the track ends %j', async (currentTime, expectedCalls) => {
  const playlist = await playTracks(tracks);
  playlist.emitStatus();
  playlist.emitStatus({ currentTime });
  playlist.skipTo(1);
  playlist.emitStatus();
  expect(listener.onTrackEnd.mock.calls).toEqual(expectedCalls);
});

test("reports the untyped error of Android's playlist", async () => {
  (await playTracks(tracks)).emitStatus({ error: { message: 'Source error', code: 2005 } });
  expect(listener.onError).toHaveBeenCalledTimes(1);
});
