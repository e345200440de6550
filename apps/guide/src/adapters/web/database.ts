import { openDB, type IDBPDatabase } from 'idb';

/**
 * Returns a getter for an IndexedDB database with the given object stores. It opens the database on
 * first use, and again after the browser closes the connection, as Safari does in a suspended tab.
 */
export function createDatabaseGetter(name: string, storeNames: string[]): () => Promise<IDBPDatabase> {
  let connection: Promise<IDBPDatabase> | undefined;

  async function openDatabase(): Promise<IDBPDatabase> {
    try {
      const database = await openDB(name, 1, {
        upgrade: (emptyDatabase) =>
          storeNames.forEach((storeName) => emptyDatabase.createObjectStore(storeName)),
        terminated: () => (connection = undefined),
        // Another tab is upgrading or deleting the database, and waits until this connection closes.
        blocking() {
          database.close();
          connection = undefined;
        },
      });
      return database;
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  return () => (connection ??= openDatabase());
}
