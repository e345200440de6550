/** An audio output that a test advances by hand. Like a phone's, it reports nothing when `play` is refused. */
export function createSimulatedAudio() {
  let listener = null;

  const audio = {
    tracks: [],
    preloadedUris: [],
    trackIndex: 0,
    positionSec: 0,
    durationSec: 40,
    rate: 1,
    isPlaying: false,
    isPlayRefused: false,
    heldMetadata: null,

    load(tracks, startIndex, newListener) {
      Object.assign(audio, { tracks, trackIndex: startIndex, positionSec: 0, isPlaying: false });
      listener = newListener;
    },
    preload: (uri) => void audio.preloadedUris.push(uri),
    unload: () => audio.load([], 0, null),
    play: () => void (audio.isPlaying = !audio.isPlayRefused),
    pause: () => void (audio.isPlaying = false),
    seekTo: (positionSec) => void (audio.positionSec = positionSec),
    setRate: (rate) => void (audio.rate = rate),
    unlock() {},
    holdSession: (metadata) => void (audio.heldMetadata = metadata),
    releaseSession: () => void (audio.heldMetadata = null),

    getPlayingUri: () => (audio.isPlaying ? audio.tracks[audio.trackIndex]?.uri : undefined),

    /** Advances the position if playing, and reports the status. */
    advancePlayback(seconds, { isBuffering = false } = {}) {
      if (audio.isPlaying) audio.positionSec += seconds;
      const { trackIndex, isPlaying, positionSec, durationSec } = audio;
      listener?.onStatus({ trackIndex, isPlaying, isBuffering, positionSec, durationSec });
    },
    /** Pauses as a call or unplugged headphones do. */
    interruptPlayback() {
      audio.pause();
      audio.advancePlayback(0);
    },
    finishTrack() {
      const hasNextTrack = audio.trackIndex < audio.tracks.length - 1;
      audio.isPlaying = hasNextTrack;
      listener.onTrackEnd(audio.trackIndex);
      if (!hasNextTrack) return;
      Object.assign(audio, { trackIndex: audio.trackIndex + 1, positionSec: 0 });
      audio.advancePlayback(0);
    },
    failTrack: () => listener.onError(),
  };
  return audio;
}
