import { vi } from 'vitest';
import { createServices } from '../../apps/guide/src/shell/create-services';
import { createSimulatedLocation } from '../../dev/stand-ins/location';
import { createMemoryStorage } from './stand-ins/storage';
import { createTestPorts } from './test-ports';
import { buildTrail, getTestPosition } from './trail-factory';

/** Launches the app's stores over stand-ins, with location granted. Requires fake timers. */
export async function launchApp({
  storage = createMemoryStorage(),
  permission = 'background',
  trails = [buildTrail()],
} = {}) {
  const ports = {
    ...createTestPorts({ trails }),
    storage,
    location: createSimulatedLocation({ permission }),
  };
  const services = createServices(ports);
  await services.ready;
  await vi.advanceTimersByTimeAsync(0);

  /** Advances the clock by one second, emits a fix and lets it be saved. */
  async function emitFix(eastM, northM = 0, acc = 10) {
    await vi.advanceTimersByTimeAsync(1000);
    await ports.location.emitFix({ ...getTestPosition(eastM, northM), t: Date.now(), acc });
    await vi.advanceTimersByTimeAsync(0);
  }

  return {
    ...services,
    emitFix,
    getJourney: () => services.walk.state.getState().journey,
    getVisitedIds: () => services.visits.state.getState().visits.map(({ pointId }) => pointId),
    getSheetPointId: () => services.narration.state.getState().sheetItem?.point.id,
    /** Launches a new process on a copy of the storage, as after a kill. */
    relaunch: () => launchApp({ storage: createMemoryStorage(new Map(storage.values)), permission }),
    async standAt(eastM, { northM = 0, acc = 10, durationSec = 4 } = {}) {
      for (let second = 0; second < durationSec; second += 1) await emitFix(eastM, northM, acc);
    },
    async endWalk() {
      await services.walk.endWalk();
      return services.walk.state.getState().endedJourney;
    },
  };
}

export async function launchWalk({ settings = {}, trail = buildTrail(), ...options } = {}) {
  const app = await launchApp(options);
  await app.settings.updateSettings(settings);
  await app.walk.startWalk(trail);
  await vi.advanceTimersByTimeAsync(0);
  return app;
}
