import { selectText, type Trail } from '@trails/content';
import type { AudioOutput } from '../../ports/audio';
import type { SettingsStore } from '../settings/settings-store';

/** Holds the audio session only while clips must start in the background, as it pauses the walker's own music. */
export function createWalkAudioSession(audio: AudioOutput, settings: SettingsStore) {
  let backgroundTrail: Trail | null = null;

  function updateSession(): void {
    if (!backgroundTrail || !settings.state.getState().autoPlay) return audio.releaseSession();
    const { formatMessage, language } = settings.getTranslator();
    audio.holdSession({
      title: formatMessage('narration.waitingTitle'),
      albumTitle: selectText(backgroundTrail.title, language),
    });
  }

  settings.state.subscribe(() => {
    if (backgroundTrail) updateSession();
  });

  return {
    /** `trail` is the walk that is tracked in the background, or null if none is. */
    setBackgroundTrail(trail: Trail | null): void {
      backgroundTrail = trail;
      updateSession();
    },
  };
}
