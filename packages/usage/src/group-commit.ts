import { setImmediate as waitForNextIteration } from 'node:timers/promises';

interface QueuedItem<Item> {
  item: Item;
  resolve(): void;
  reject(error: unknown): void;
}

/**
 * Returns a function that queues one item and resolves when `commitGroup` has committed it. Items that
 * arrive in one event loop iteration, or while `maxConcurrency` commits are running, share a commit. A failure
 * also rejects the queued items, so that an outage costs each caller one timeout at most.
 */
export function createGroupCommit<Item>(
  commitGroup: (items: Item[]) => Promise<void>,
  { maxGroupSize, maxConcurrency }: { maxGroupSize: number; maxConcurrency: number },
): (item: Item) => Promise<void> {
  const queue: QueuedItem<Item>[] = [];
  let workerCount = 0;

  async function drainQueue(): Promise<void> {
    workerCount++;
    await waitForNextIteration();
    while (queue.length > 0) {
      const group = queue.splice(0, maxGroupSize);
      try {
        await commitGroup(group.map(({ item }) => item));
        for (const { resolve } of group) resolve();
      } catch (error) {
        for (const { reject } of [...group, ...queue.splice(0)]) reject(error);
      }
    }
    workerCount--;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (workerCount < maxConcurrency) void drainQueue();
    });
}
