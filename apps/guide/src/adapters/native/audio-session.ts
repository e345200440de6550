import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

/** Activates and deactivates the system's audio session, one change at a time. */
export function createAudioSession() {
  let isActive = false;
  let lastChange = Promise.resolve();

  async function applyChange(shouldBeActive: boolean): Promise<void> {
    if (shouldBeActive === isActive) return;
    // expo-audio ignores `play()` after a deactivation, even a failed one, until the next activation.
    isActive = false;
    if (shouldBeActive) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
    }
    await setIsAudioActiveAsync(shouldBeActive);
    isActive = shouldBeActive;
  }

  return {
    /** Never rejects: a refused activation shows as a clip that does not start, and the next call retries. */
    setActive(shouldBeActive: boolean): Promise<void> {
      lastChange = lastChange
        .then(() => applyChange(shouldBeActive))
        .catch((error: unknown) =>
          console.warn(`Could not set the audio session to ${shouldBeActive}`, error),
        );
      return lastChange;
    },
  };
}
