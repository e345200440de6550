import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../../ports/wake-lock';

const TAG = 'walk';

export function createNativeWakeLock(): WakeLock {
  return {
    async acquire() {
      // Android sets the window's flag only for the first tag, so a recreated activity would not get it.
      await deactivateKeepAwake(TAG);
      await activateKeepAwakeAsync(TAG);
    },
    release: () => deactivateKeepAwake(TAG),
  };
}
