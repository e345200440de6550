import { SEEK_STEP_SEC, type AudioListener, type AudioOutput, type AudioTrack } from '../../ports/audio';

const STATUS_EVENTS = ['loadedmetadata', 'canplay', 'playing', 'waiting', 'pause', 'timeupdate'] as const;

/** Plays every clip through one element, because Safari allows playback without a tap per element. */
export function createWebAudio(): AudioOutput {
  const element = document.body.appendChild(new Audio());
  const mediaSession = 'mediaSession' in navigator ? navigator.mediaSession : null;
  const playbackChannel = new BroadcastChannel('playback');
  let tracks: AudioTrack[] = [];
  let trackIndex = 0;
  let preloadedUri: string | null = null;
  let listener: AudioListener | null = null;

  function emitStatus(): void {
    if (element.ended) return;
    listener?.onStatus({
      trackIndex,
      isPlaying: !element.paused,
      isBuffering: !element.paused && element.readyState < HTMLMediaElement.HAVE_FUTURE_DATA,
      positionSec: element.currentTime,
      durationSec: Number.isFinite(element.duration) ? element.duration : 0,
    });
  }

  function play(): void {
    // A refusal leaves the element paused, and an unplayable source also fires `error`.
    element.play().catch(emitStatus);
  }

  function seekTo(positionSec: number): void {
    element.currentTime = Math.max(positionSec, 0);
  }

  function playTrack(index: number): void {
    selectTrack(index);
    play();
    emitStatus();
  }

  function selectTrack(index: number): void {
    const track = tracks[index];
    if (!track) return;
    trackIndex = index;
    if (track.uri !== preloadedUri || element.error) element.src = track.uri;
    preloadedUri = null;
    if (!mediaSession) return;
    const artwork = track.artworkUri === undefined ? [] : [{ src: track.artworkUri }];
    mediaSession.metadata = new MediaMetadata({ title: track.title, artist: track.albumTitle, artwork });
    mediaSession.setActionHandler('previoustrack', index > 0 ? () => playTrack(index - 1) : null);
    mediaSession.setActionHandler('nexttrack', index < tracks.length - 1 ? () => playTrack(index + 1) : null);
  }

  for (const eventName of STATUS_EVENTS) element.addEventListener(eventName, emitStatus);
  // Playback in one tab pauses every other tab.
  element.addEventListener('play', () => playbackChannel.postMessage('play'));
  playbackChannel.addEventListener('message', () => element.pause());
  element.addEventListener('error', () => listener?.onError());
  element.addEventListener('ended', () => {
    const hasNextTrack = trackIndex < tracks.length - 1;
    listener?.onTrackEnd(trackIndex);
    if (hasNextTrack) playTrack(trackIndex + 1);
  });
  mediaSession?.setActionHandler('seekbackward', () => seekTo(element.currentTime - SEEK_STEP_SEC));
  mediaSession?.setActionHandler('seekforward', () => seekTo(element.currentTime + SEEK_STEP_SEC));

  return {
    load(newTracks, startIndex, newListener) {
      tracks = newTracks;
      listener = newListener;
      selectTrack(startIndex);
    },
    preload(uri) {
      if (tracks.length > 0) return;
      preloadedUri = uri;
      element.src = uri;
    },
    unload() {
      preloadedUri = null;
      tracks = [];
      listener = null;
      element.removeAttribute('src');
      element.load();
      if (mediaSession) mediaSession.metadata = null;
    },
    play,
    pause: () => element.pause(),
    seekTo,
    setRate(rate) {
      element.defaultPlaybackRate = rate;
      element.playbackRate = rate;
    },
    unlock() {
      if (element.src === '') element.load();
    },
    // A browser has no audio session to hold.
    holdSession() {},
    releaseSession() {},
  };
}
