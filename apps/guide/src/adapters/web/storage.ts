import type { Storage } from '../../ports/storage';
import { createDatabaseGetter } from './database';

const DATABASE_NAME = 'documents';
const STORE_NAME = 'values';

export function createWebStorage(): Storage {
  const getDatabase = createDatabaseGetter(DATABASE_NAME, [STORE_NAME]);
  const channel = new BroadcastChannel(DATABASE_NAME);

  return {
    read: async (key) => (await getDatabase()).get(STORE_NAME, key),

    async update(key, updater) {
      const transaction = (await getDatabase()).transaction(STORE_NAME, 'readwrite');
      const write = transaction.store
        .get(key)
        .then((current) => transaction.store.put(updater(current), key));
      await Promise.all([write, transaction.done]);
      channel.postMessage(key);
    },

    async remove(key) {
      await (await getDatabase()).delete(STORE_NAME, key);
      channel.postMessage(key);
    },

    async listKeys(prefix) {
      const keys = await (await getDatabase()).getAllKeys(STORE_NAME);
      return keys.map(String).filter((key) => key.startsWith(prefix));
    },

    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string>) => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
