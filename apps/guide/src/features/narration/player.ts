import { selectTranslation, type Language } from '@trails/content';
import { createStore } from 'zustand/vanilla';
import type { AudioOutput, AudioStatus } from '../../ports/audio';
import type { Network } from '../../ports/network';
import type { NarrationItem } from './narration-item';
import { buildPlaylist, type AssetResolver, type PlaylistEntry } from './playlist';

/** A loaded clip that has not advanced after this long was refused by the system. */
export const START_TIMEOUT_MS = 5000;
/** A clip that is still waiting for data after this long has failed. */
export const BUFFER_TIMEOUT_MS = 20_000;

/** `blocked` means that the system refused to start the clip. */
export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'blocked' | 'ended' | 'failed';

export interface Playback {
  item: NarrationItem | null;
  status: PlaybackStatus;
  positionSec: number;
  durationSec: number;
}

interface StartOptions {
  language: Language;
  rate: number;
  startSec: number;
}

interface PlayerDependencies {
  audio: AudioOutput;
  network: Pick<Network, 'isOnline'>;
  assets: AssetResolver;
  /** Called when a clip plays to its end. */
  onClipEnd(item: NarrationItem): void;
  /** If true when a clip ends, the rest of the playlist does not play. */
  shouldEndPlaylist(): boolean;
  /** Called when the status becomes `ended` or `failed`. Returns true if it started another clip. */
  onIdle(): boolean;
}

const NO_PLAYBACK: Playback = { item: null, status: 'ended', positionSec: 0, durationSec: 0 };

export function isIdle(status: PlaybackStatus): boolean {
  return status === 'ended' || status === 'failed';
}

export function isSounding(status: PlaybackStatus): boolean {
  return status === 'loading' || status === 'playing';
}

/** Tracks the one clip that the audio output holds. A clip counts as playing only once it advances. */
export function createPlayer({
  audio,
  network,
  assets,
  onClipEnd,
  shouldEndPlaylist,
  onIdle,
}: PlayerDependencies) {
  const state = createStore<Playback>(() => NO_PLAYBACK);
  /** Rises with each start and stop, which invalidates the callbacks of earlier ones. */
  let generation = 0;
  let pendingSeekSec: number | null = null;
  let isTrackLoaded = false;
  let isBuffering = false;
  let loadingSinceMs = 0;
  let stallTimer: ReturnType<typeof setInterval> | undefined;

  function setStatus(status: PlaybackStatus, changes: Partial<Playback> = {}): void {
    clearInterval(stallTimer);
    if (status === 'loading') {
      loadingSinceMs = Date.now();
      stallTimer = setInterval(checkForStall, 1000);
    }
    state.setState({ ...changes, status });
  }

  function finishPlayback(status: 'ended' | 'failed'): void {
    generation += 1;
    setStatus(status, status === 'ended' ? { positionSec: state.getState().durationSec } : {});
    if (!onIdle()) audio.unload();
  }

  /** Callers also run this on events, because Android suspends timers in the background. */
  function checkForStall(): void {
    if (state.getState().status !== 'loading') return;
    const elapsedMs = Date.now() - loadingSinceMs;
    if (isTrackLoaded && !isBuffering && elapsedMs >= START_TIMEOUT_MS) setStatus('blocked');
    else if (elapsedMs >= BUFFER_TIMEOUT_MS) finishPlayback('failed');
  }

  function handleStatus(item: NarrationItem, update: AudioStatus): void {
    if (item.point.id !== state.getState().item?.point.id) {
      const status = isSounding(state.getState().status) ? 'loading' : 'paused';
      setStatus(status, { item, positionSec: 0, durationSec: update.durationSec });
    }
    isBuffering = update.isBuffering;
    isTrackLoaded = update.durationSec > 0 || update.positionSec > 0;
    if (!isTrackLoaded) return;
    if (update.durationSec > 0) state.setState({ durationSec: update.durationSec });
    if (pendingSeekSec !== null) return seekTo(pendingSeekSec);

    const { status, positionSec } = state.getState();
    if (update.isPlaying && !isBuffering && update.positionSec > positionSec) setStatus('playing');
    else if (status === 'playing' && isBuffering) setStatus('loading');
    else if (status === 'playing' && !update.isPlaying) setStatus('paused');
    state.setState({ positionSec: update.positionSec });
  }

  function loadPlaylist({ trail, point }: NarrationItem, entries: PlaylistEntry[], rate: number): void {
    const ownGeneration = generation;
    const getItem = (index: number) => ({ trail, point: entries[index]?.point ?? point });
    const startIndex = entries.findIndex((entry) => entry.point.id === point.id);
    audio.load(entries, startIndex, {
      onStatus(update) {
        if (generation === ownGeneration) handleStatus(getItem(update.trackIndex), update);
      },
      onTrackEnd(trackIndex) {
        if (generation !== ownGeneration) return;
        onClipEnd(getItem(trackIndex));
        if (trackIndex === entries.length - 1 || shouldEndPlaylist()) finishPlayback('ended');
      },
      onError() {
        if (generation === ownGeneration) finishPlayback('failed');
      },
    });
    audio.setRate(rate);
    if (state.getState().status === 'loading') audio.play();
  }

  async function startPlayback(
    item: NarrationItem,
    { language, rate, startSec }: StartOptions,
  ): Promise<void> {
    const ownGeneration = ++generation;
    audio.pause();
    audio.unlock();
    isTrackLoaded = false;
    pendingSeekSec = startSec > 0 ? startSec : null;
    const durationSec = selectTranslation(item.point.durationSec, language)?.value ?? 0;
    setStatus('loading', { item, positionSec: startSec, durationSec });
    try {
      const entries = await buildPlaylist(item, { language, assets, isOnline: network.isOnline() });
      if (generation === ownGeneration) loadPlaylist(item, entries, rate);
    } catch (error) {
      console.warn(`Could not load the audio of point ${item.point.id}`, error);
      if (generation === ownGeneration) finishPlayback('failed');
    }
  }

  /** Defers the seek until the track has loaded, because iOS rejects an earlier one. */
  function seekTo(targetSec: number): void {
    const positionSec = Math.min(Math.max(targetSec, 0), state.getState().durationSec || Infinity);
    pendingSeekSec = isTrackLoaded ? null : positionSec;
    state.setState({ positionSec });
    if (isTrackLoaded) audio.seekTo(positionSec);
  }

  return {
    state,
    startPlayback,
    seekTo,
    checkForStall,
    resumePlayback() {
      setStatus('loading');
      audio.play();
    },
    pausePlayback() {
      setStatus('paused');
      audio.pause();
    },
    stopPlayback() {
      generation += 1;
      setStatus('ended', NO_PLAYBACK);
      audio.unload();
    },
  };
}
