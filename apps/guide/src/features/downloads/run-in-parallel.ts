/**
 * Runs `task` on `items` in order, with up to `workerCount` at a time. A worker stops at its first error,
 * so one bad item does not block the others and an outage causes at most `workerCount` failures.
 * Rejects with the first error, after every worker has stopped.
 */
export async function runInParallel<Item>(
  items: Item[],
  workerCount: number,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    try {
      for (const item of sharedIterator) await task(item);
    } catch (error) {
      errors.push(error);
    }
  }

  await Promise.all(Array.from({ length: workerCount }, runWorker));
  if (errors.length > 0) throw errors[0];
}
