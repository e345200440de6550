import { createAudioPlayer, createAudioPlaylist, type AudioPlayer, type AudioPlaylist } from 'expo-audio';
import { SEEK_STEP_SEC, type AudioMetadata, type AudioOutput } from '../../ports/audio';
import { createAudioSession } from './audio-session';
import { createStatusHandler } from './audio-status';

const STATUS_INTERVAL_MS = 250;

const PLAYER_CONTROLS = {
  showSeekBackward: true,
  showSeekForward: true,
  seekBackwardIntervalSeconds: SEEK_STEP_SEC,
  seekForwardIntervalSeconds: SEEK_STEP_SEC,
};
const PLAYLIST_CONTROLS = { showPreviousTrack: true, showNextTrack: true };

/**
 * Plays one track through a long-lived player, and several through a playlist, which advances natively and
 * has next and previous on the lock screen. Only one of the two is loaded at a time.
 */
export function createNativeAudio(): AudioOutput {
  const session = createAudioSession();
  let player: AudioPlayer | null = null;
  let playlist: AudioPlaylist | null = null;
  let lockScreenOwner: AudioPlayer | AudioPlaylist | null = null;
  let statusSubscription: { remove(): void } | null = null;
  let heldMetadata: AudioMetadata | null = null;
  let isPlayRequested = false;

  /** Creates the player on first use, so that a headless launch creates none. */
  function getPlayer(): AudioPlayer {
    player ??= createAudioPlayer(null, { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS });
    return player;
  }

  /** Activating again would rebuild Android's media service, which is refused in the background. */
  function showOnLockScreen({ title, albumTitle, artworkUri }: AudioMetadata): void {
    const metadata = { title, artist: albumTitle, artworkUrl: artworkUri };
    const owner = playlist ?? getPlayer();
    if (owner === lockScreenOwner) owner.updateLockScreenMetadata(metadata);
    else owner.setActiveForLockScreen(true, metadata, playlist ? PLAYLIST_CONTROLS : PLAYER_CONTROLS);
    lockScreenOwner = owner;
  }

  function pause(): void {
    isPlayRequested = false;
    (playlist ?? player)?.pause();
  }

  function stopTracks(): void {
    statusSubscription?.remove();
    statusSubscription = null;
    pause();
    if (!playlist) return;
    playlist.clearLockScreenControls();
    playlist.destroy();
    playlist.release();
    playlist = null;
    lockScreenOwner = null;
  }

  function updateIdleSession(): void {
    if (statusSubscription) return;
    if (heldMetadata) {
      showOnLockScreen(heldMetadata);
    } else {
      lockScreenOwner?.clearLockScreenControls();
      lockScreenOwner = null;
    }
    void session.setActive(heldMetadata !== null);
  }

  return {
    load(tracks, startIndex, listener) {
      const startTrack = tracks[startIndex];
      if (!startTrack) throw new RangeError(`startIndex ${startIndex} is outside ${tracks.length} tracks`);
      stopTracks();
      const handleStatus = createStatusHandler(startIndex, listener, (trackIndex) =>
        showOnLockScreen(tracks[trackIndex] ?? startTrack),
      );
      if (tracks.length === 1) {
        statusSubscription = getPlayer().addListener('playbackStatusUpdate', handleStatus);
        getPlayer().replace({ uri: startTrack.uri });
      } else {
        const sources = tracks.map(({ uri }) => ({ uri }));
        playlist = createAudioPlaylist({ sources, updateInterval: STATUS_INTERVAL_MS });
        statusSubscription = playlist.addListener('playlistStatusUpdate', handleStatus);
        playlist.skipTo(startIndex);
      }
      showOnLockScreen(startTrack);
    },
    // The lock screen's play button would start a clip that was put in the player early.
    preload() {},
    unload() {
      stopTracks();
      // Without a source, the lock screen's play button cannot restart a clip that nothing observes.
      player?.replace(null);
      updateIdleSession();
    },
    play() {
      isPlayRequested = true;
      void session.setActive(true).then(() => {
        if (isPlayRequested) (playlist ?? player)?.play();
      });
    },
    pause,
    seekTo(positionSec) {
      // iOS seeks with unlimited tolerance unless both tolerances are given.
      void (playlist ? playlist.seekTo(positionSec) : player?.seekTo(positionSec, 0, 0));
    },
    setRate(rate) {
      if (playlist) playlist.playbackRate = rate;
      else player?.setPlaybackRate(rate);
    },
    // Phones allow playback without a tap.
    unlock() {},
    holdSession(metadata) {
      heldMetadata = metadata;
      updateIdleSession();
    },
    releaseSession() {
      heldMetadata = null;
      updateIdleSession();
    },
  };
}
