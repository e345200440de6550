import { EventEmitter } from 'node:events';

/** The native side of expo-audio, for tests to inspect and set. */
export const nativeAudio = { playables: [], mode: null, isEnabled: true, isFocusRefused: false };

export function resetNativeAudio() {
  Object.assign(nativeAudio, { playables: [], mode: null, isEnabled: true, isFocusRefused: false });
}

class Playable {
  events = new EventEmitter();
  playing = false;
  currentTime = 0;
  isReleased = false;
  lockScreen = null;
  lockScreenActivationCount = 0;

  /** Like the library, returns silently when audio focus is refused or the session is disabled. */
  play() {
    this.playing = nativeAudio.isEnabled && !nativeAudio.isFocusRefused;
  }
  pause() {
    this.playing = false;
  }
  async seekTo(seconds) {
    this.currentTime = seconds;
  }
  addListener(_eventName, listener) {
    this.events.on('status', listener);
    return { remove: () => this.events.off('status', listener) };
  }
  setActiveForLockScreen(_isActive, metadata, options) {
    for (const playable of nativeAudio.playables) playable.lockScreen = null;
    this.lockScreen = { metadata, options };
    this.lockScreenActivationCount += 1;
  }
  updateLockScreenMetadata(metadata) {
    if (this.lockScreen) this.lockScreen.metadata = metadata;
  }
  clearLockScreenControls() {
    this.lockScreen = null;
  }
  release() {
    this.isReleased = true;
  }
  emitStatus(overrides = {}) {
    const { playing, currentTime } = this;
    this.events.emit('status', {
      playing,
      currentTime,
      duration: 40,
      isBuffering: false,
      didJustFinish: false,
      ...overrides,
    });
  }
}

class Player extends Playable {
  source = null;
  /** Like the library, keeps playing if it was. */
  replace(source) {
    Object.assign(this, { source, currentTime: 0 });
  }
  setPlaybackRate() {}
}

class Playlist extends Playable {
  currentIndex = 0;
  skipTo(index) {
    Object.assign(this, { currentIndex: index, currentTime: 0 });
  }
  /** Like the library, unregisters without stopping. */
  destroy() {}
  emitStatus(overrides = {}) {
    super.emitStatus({ currentIndex: this.currentIndex, ...overrides });
  }
}

function registerPlayable(playable) {
  nativeAudio.playables.push(playable);
  return playable;
}

export const createAudioPlayer = (_source, options) =>
  registerPlayable(Object.assign(new Player(), { options }));
export const createAudioPlaylist = (options) => registerPlayable(Object.assign(new Playlist(), { options }));

export async function setAudioModeAsync(mode) {
  nativeAudio.mode = mode;
}

export async function setIsAudioActiveAsync(isActive) {
  nativeAudio.isEnabled = isActive;
  if (!isActive) for (const playable of nativeAudio.playables) playable.pause();
}
