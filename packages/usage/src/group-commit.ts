interface QueuedItem<Item> {
  item: Item;
  resolve(): void;
  reject(error: unknown): void;
}

/**
 * Returns a function that queues one item and resolves when `commitGroup` has committed it. One commit
 * runs at a time, and the items that arrive meanwhile share the next. A failure also rejects the queued
 * items, so that an outage costs each caller one timeout at most.
 */
export function createGroupCommit<Item>(
  commitGroup: (items: Item[]) => Promise<void>,
  maxGroupSize: number,
): (item: Item) => Promise<void> {
  const queue: QueuedItem<Item>[] = [];
  let isCommitting = false;

  async function drainQueue(): Promise<void> {
    isCommitting = true;
    while (queue.length > 0) {
      const group = queue.splice(0, maxGroupSize);
      try {
        await commitGroup(group.map(({ item }) => item));
        for (const { resolve } of group) resolve();
      } catch (error) {
        for (const { reject } of [...group, ...queue.splice(0)]) reject(error);
      }
    }
    isCommitting = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isCommitting) void drainQueue();
    });
}
