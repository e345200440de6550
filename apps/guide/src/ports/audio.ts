export const SEEK_STEP_SEC = 15;

/** What the lock screen shows. */
export interface AudioMetadata {
  title: string;
  albumTitle: string;
  artworkUri?: string;
}

export interface AudioTrack extends AudioMetadata {
  uri: string;
}

export interface AudioStatus {
  trackIndex: number;
  isPlaying: boolean;
  isBuffering: boolean;
  positionSec: number;
  /** 0 until the track has loaded. */
  durationSec: number;
}

export interface AudioListener {
  /** Also reports what the system does: a call, unplugged headphones, or a lock-screen button. */
  onStatus(status: AudioStatus): void;
  /** Called once when a track plays to its end. The next track, if there is one, starts by itself. */
  onTrackEnd(trackIndex: number): void;
  onError(): void;
}

/** The app's one audio output. */
export interface AudioOutput {
  /** Replaces the loaded tracks and their listener, without playing. */
  load(tracks: AudioTrack[], startIndex: number, listener: AudioListener): void;
  /** Hints that `uri` is loaded next. It has no effect while tracks are loaded. */
  preload(uri: string): void;
  /** Stops, and returns the audio focus to other apps unless the session is held. */
  unload(): void;
  /** Asks to play. The system can refuse without an error, so only a status proves that playback started. */
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setRate(rate: number): void;
  /** Call during a tap, so that a browser allows later playback without one. */
  unlock(): void;
  /** Keeps the audio session between clips, so that one can start in the background. Call while visible. */
  holdSession(metadata: AudioMetadata): void;
  releaseSession(): void;
}
