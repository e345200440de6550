import type { AudioPlaylistStatus, AudioStatus as PlayerStatus } from 'expo-audio';
import type { AudioListener } from '../../ports/audio';

/** A playlist does not say why its track changed. A change this near the end counts as playing to the end. */
const END_TOLERANCE_SEC = 2;
const START_TOLERANCE_SEC = 2;

/** Returns a handler that converts expo-audio's status events for one `load` into `listener` calls. */
export function createStatusHandler(
  startIndex: number,
  listener: AudioListener,
  onTrackChange: (trackIndex: number) => void,
) {
  let trackIndex = startIndex;
  let hasReachedStart = false;
  let hasEnded = false;
  let remainingSec = Infinity;

  return (status: PlayerStatus | AudioPlaylistStatus): void => {
    // Android's playlist sends `error` although its type does not declare it.
    if ('error' in status && status.error) return listener.onError();

    // Events cross the bridge late: the first can describe the replaced clip, or a playlist's track 0.
    const statusIndex = 'currentIndex' in status ? status.currentIndex : 0;
    hasReachedStart ||=
      statusIndex === startIndex && status.currentTime < START_TOLERANCE_SEC && !status.didJustFinish;
    if (!hasReachedStart || hasEnded) return;

    if (status.didJustFinish) {
      hasEnded = true;
      return listener.onTrackEnd(trackIndex);
    }
    if (statusIndex !== trackIndex) {
      if (statusIndex > trackIndex && remainingSec < END_TOLERANCE_SEC) listener.onTrackEnd(trackIndex);
      trackIndex = statusIndex;
      remainingSec = Infinity;
      onTrackChange(trackIndex);
    }
    if (status.duration > 0) remainingSec = status.duration - status.currentTime;
    listener.onStatus({
      trackIndex,
      isPlaying: status.playing,
      isBuffering: status.isBuffering,
      positionSec: status.currentTime,
      durationSec: Math.max(status.duration, 0),
    });
  };
}
