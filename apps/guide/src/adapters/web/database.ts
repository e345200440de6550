import { openDB, type IDBPDatabase } from 'idb';

/**
 * Returns a getter for an IndexedDB database with the given object stores. It opens the database on
 * first use, and again after the browser closes the connection, as Safari does in a suspended tab.
 */
export function createDatabaseGetter(name: string, storeNames: string[]): () => Promise<IDBPDatabase> {
  let connection: Promise<IDBPDatabase> | undefined;

  async function openDatabase(): Promise<IDBPDatabase> {
    try {
      return await openDB(name, 1, {
        upgrade: (database) => storeNames.forEach((storeName) => database.createObjectStore(storeName)),
        terminated: () => (connection = undefined),
      });
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  return () => (connection ??= openDatabase());
}
