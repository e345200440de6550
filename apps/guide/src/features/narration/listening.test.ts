import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createNarrationHarness } from '../../../../../test/support/narration-harness';
import { buildTrail } from '../../../../../test/support/trail-factory';

const listItems = (trail) => trail.points.map((point) => ({ trail, point }));
const walkItems = listItems(buildTrail());
const homeItems = listItems(buildTrail({ id: 'home', kind: 'audioOnly' }));
let audio, narration, settings, visits, storage, playFor;

async function playItem(item, seconds = 10) {
  narration.togglePlayback(item);
  await playFor(seconds);
}

beforeEach(async () => {
  vi.useFakeTimers();
  ({ audio, narration, settings, visits, storage, playFor } = await createNarrationHarness());
});
afterEach(() => vi.useRealTimers());

test('a language chip restarts the clip from 0 in that language', async () => {
  await playItem(walkItems[0]);
  narration.setItemLanguage(walkItems[0], 'cy');
  await playFor(0);
  expect([audio.getPlayingUri(), audio.positionSec]).toEqual(['1.cy.mp3', 0]);
});

test('on a walk, a language chip applies to one point only', async () => {
  narration.setItemLanguage(walkItems[0], 'cy');
  await playItem(walkItems[1]);
  expect(audio.getPlayingUri()).toBe('2.en.mp3');
});

test('at home, a language chip applies to the following points', async () => {
  narration.setItemLanguage(homeItems[0], 'cy');
  await playItem(homeItems[0]);
  audio.finishTrack();
  expect(audio.getPlayingUri()).toBe('2.cy.mp3');
});

test("switching the app's language leaves a paused clip paused", async () => {
  await playItem(walkItems[0]);
  narration.togglePlayback(walkItems[0]);
  await settings.updateSettings({ language: 'cy' });
  await playFor(1);
  expect(audio).toMatchObject({ isPlaying: false, tracks: [{ uri: '1.cy.mp3' }] });
});

test('a missing recording falls back to the other language', async () => {
  await playItem({ ...walkItems[0], point: { ...walkItems[0].point, audio: { cy: '1.cy.mp3' } } });
  expect(audio.getPlayingUri()).toBe('1.cy.mp3');
});

test('the speed carries over to the next clip', async () => {
  narration.setRate(1.25);
  audio.rate = 1;
  await playItem(walkItems[0]);
  expect(audio.rate).toBe(1.25);
});

test('a seek before the start stops at 0', async () => {
  await playItem(walkItems[0]);
  narration.seekItem(walkItems[0], -5);
  expect(audio.positionSec).toBe(0);
});

test('listening to the end at home is an audio visit of that point', async () => {
  await playItem(homeItems[0]);
  audio.finishTrack();
  expect(visits.state.getState().visits).toMatchObject([{ pointId: 'home-1', method: 'audio' }]);
});

test("listening to a walk's point is not a visit", async () => {
  await playItem(walkItems[0]);
  audio.finishTrack();
  expect(visits.state.getState().visits).toEqual([]);
});

test('the at-home point and position survive a restart', async () => {
  await playItem(homeItems[1], 17);
  await vi.advanceTimersByTimeAsync(0);
  ({ audio, narration, playFor } = await createNarrationHarness({ storage }));
  await playItem(homeItems[1], 0);
  expect([audio.getPlayingUri(), audio.positionSec]).toEqual(['2.en.mp3', 17]);
});

test('offline, the at-home trail tries a missing clip instead of skipping it', async () => {
  const harness = await createNarrationHarness({ isAssetStored: (_owner, path) => path !== '2.en.mp3' });
  ({ audio, narration, playFor } = harness);
  harness.network.setOnline(false);
  await playItem(homeItems[0]);
  expect(audio.tracks).toHaveLength(1);
  audio.finishTrack();
  await playFor(0);
  expect(audio.getPlayingUri()).toBe('2.en.mp3');
});

test('starting a walk stops the at-home trail, which would hold back every arrival', async () => {
  await playItem(homeItems[0]);
  narration.beginWalk(walkItems[0].trail, { isBackgroundTracking: false });
  expect(audio.tracks).toEqual([]);
});

test('an open sheet follows an at-home trail to its next point', async () => {
  narration.openSheet(homeItems[0]);
  await playItem(homeItems[0]);
  audio.finishTrack();
  expect(narration.state.getState().sheetItem).toEqual(homeItems[1]);
});

test('a clip continues when the app switches to the language that it is already in', async () => {
  narration.setItemLanguage(walkItems[0], 'cy');
  await playItem(walkItems[0], 10);
  await settings.updateSettings({ language: 'cy' });
  await playFor(0);
  expect([audio.getPlayingUri(), audio.positionSec]).toEqual(['1.cy.mp3', 10]);
});

test('after a restart, a change of language plays the bookmarked point from 0', async () => {
  await playItem(homeItems[1], 10);
  await playFor(0);
  ({ audio, narration, settings, playFor } = await createNarrationHarness({ storage }));
  await settings.updateSettings({ language: 'cy' });
  await playItem(homeItems[1], 0);
  expect([audio.getPlayingUri(), audio.positionSec]).toEqual(['2.cy.mp3', 0]);
});

test('a language chip on another at-home point leaves the bookmark where it is', async () => {
  await playItem(homeItems[2]);
  narration.skipClip();
  narration.setItemLanguage(homeItems[0], 'cy');
  expect(narration.history.state.getState().bookmarks.home.pointId).toBe(homeItems[2].point.id);
});

test('an arrival waits for the current at-home clip, not for the whole trail', async () => {
  await playItem(homeItems[0]);
  await narration.handleArrivals([walkItems[2]], { canPlay: true });
  audio.finishTrack();
  await playFor(1);
  expect(narration.playback.getState()).toMatchObject({ item: walkItems[2], status: 'playing' });
});
