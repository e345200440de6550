import type { Storage } from '../../../apps/guide/src/ports/storage';

export interface MemoryStorage extends Storage {
  values: Map<string, string>;
  /** Runs before each write or removal. A test assigns a function that throws to make the write fail. */
  beforeWrite(key: string): void | Promise<void>;
  /** Returns the storage as another browser tab sees it. */
  openTab(): MemoryStorage;
}

type Subscription = { tab: MemoryStorage; listener: (key: string) => void };

function createTab(values: Map<string, string>, subscriptions: Set<Subscription>): MemoryStorage {
  function notifyOtherTabs(key: string): void {
    for (const subscription of [...subscriptions]) if (subscription.tab !== tab) subscription.listener(key);
  }

  const tab: MemoryStorage = {
    values,
    beforeWrite: () => undefined,
    openTab: () => createTab(values, subscriptions),
    read: async (key) => values.get(key),
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),

    async update(key, updater) {
      if (!/^[A-Za-z0-9_.-]+$/.test(key)) throw new Error(`Invalid storage key "${key}"`);
      await tab.beforeWrite(key);
      values.set(key, updater(values.get(key)));
      notifyOtherTabs(key);
    },

    async remove(key) {
      await tab.beforeWrite(key);
      values.delete(key);
      notifyOtherTabs(key);
    },

    subscribe(listener) {
      const subscription = { tab, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
  return tab;
}

/** Pass the `values` of an earlier storage to simulate a restart. */
export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  return createTab(values, new Set());
}
