/** expo-task-manager with its trap: an event for a task that this process has not defined unregisters it. */
export const nativeTasks = {
  /** Task options by name. Registrations survive the process. */
  registrations: new Map(),
  executors: new Map(),

  /** Sends an event to each registered task, and resolves when its executor has finished. */
  async emitEvent(data, error = null) {
    for (const name of [...nativeTasks.registrations.keys()]) {
      const executor = nativeTasks.executors.get(name);
      if (executor) await executor({ data, error });
      else nativeTasks.registrations.delete(name);
    }
  },
};

export function defineTask(name, executor) {
  nativeTasks.executors.set(name, executor);
}
