import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

export function createSimulatedDevice(preferences = {}) {
  return {
    createUuid: () => randomUUID(),
    readPreferences: async () => ({
      languageCodes: ['en'],
      highContrast: false,
      reduceMotion: false,
      ...preferences,
    }),
  };
}

export function createSimulatedLifecycle(isInitiallyVisible = true) {
  const isVisible = createStore(() => isInitiallyVisible);
  return {
    isVisible: isVisible.getState,
    subscribe: isVisible.subscribe,
    setVisible: (value: boolean) => isVisible.setState(value),
  };
}

/** Records the batches that it settles. */
export function createMemoryUsageCollector() {
  const collector = {
    batches: [],
    isAvailable: true,
    getEvents: () => collector.batches.flatMap((batch) => batch.events),
    async sendBatch(batch) {
      if (!collector.isAvailable) return 'retry';
      collector.batches.push(batch);
      return 'settled';
    },
  };
  return collector;
}
