import { jest } from '@jest/globals';
import { createNativeAlerts } from '../../apps/guide/src/adapters/native/alerts';
import { createNativeLocation } from '../../apps/guide/src/adapters/native/location';
import { createServices } from '../../apps/guide/src/shell/create-services';
import { nativeLocation } from './doubles/expo-location';
import { nativeTasks } from './doubles/expo-task-manager';
import { createSimulatedLifecycle } from './stand-ins/platform';
import { createMemoryStorage } from './stand-ins/storage';
import { createTestPorts } from './test-ports';
import { buildTrail, getTestPosition } from './trail-factory';

/** Returns one expo-location object for each age, all at the same position. */
export function createLocations(eastM, agesSec, accuracy = 10) {
  const { lat, lng } = getTestPosition(eastM);
  return agesSec.map((ageSec) => ({
    coords: { latitude: lat, longitude: lng, accuracy },
    timestamp: Date.now() - ageSec * 1000,
  }));
}

/**
 * Starts a process with the real location and alert adapters, and returns before its stores have loaded.
 * Requires fake timers and the doubles of expo-location, expo-task-manager and expo-notifications.
 */
export function launchPhone({ isVisible = true, storage = createMemoryStorage() } = {}) {
  nativeTasks.executors.clear();
  nativeLocation.watches.clear();
  nativeLocation.isAppVisible = isVisible;
  const lifecycle = createSimulatedLifecycle(isVisible);
  const services = createServices({
    ...createTestPorts(),
    storage,
    lifecycle,
    alerts: createNativeAlerts(),
    location: createNativeLocation(),
  });

  return {
    ...services,
    getJourneyPointIds: () => services.walk.state.getState().journey.visitedPointIds,
    relaunch: (options) => launchPhone({ ...options, storage: createMemoryStorage(new Map(storage.values)) }),
    async setVisible(value) {
      nativeLocation.isAppVisible = value;
      lifecycle.setVisible(value);
      await jest.advanceTimersByTimeAsync(0);
    },
    async standAt(eastM, durationSec) {
      for (let second = 0; second < durationSec; second += 1) {
        await nativeLocation.emitLocations(createLocations(eastM, [0]));
        await jest.advanceTimersByTimeAsync(1000);
      }
    },
  };
}

/** Starts a walk with background tracking. */
export async function launchPhoneWalk() {
  const phone = launchPhone();
  await phone.ready;
  await phone.walk.enableBackgroundTracking();
  await phone.walk.startWalk(buildTrail());
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}
