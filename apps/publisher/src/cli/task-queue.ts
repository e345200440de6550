import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

/** Bounds memory: each concurrent task can hold one decoded image. */
const MAX_CONCURRENCY = 4;

export interface Progress {
  stage: string;
  completedCount: number;
  /** The number of tasks queued so far. Zero for a stage with no countable tasks. */
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

export interface TaskQueue {
  run<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** Creates a queue that limits concurrency and reports progress. After a task fails, it starts no more. */
export function createTaskQueue(
  stage: string,
  onProgress: ProgressListener | undefined,
  concurrency = Math.min(availableParallelism(), MAX_CONCURRENCY),
): TaskQueue {
  const limit = pLimit(concurrency);
  const abortController = new AbortController();
  let completedCount = 0;
  let totalCount = 0;

  return {
    run(task) {
      totalCount += 1;
      return limit(async () => {
        abortController.signal.throwIfAborted();
        try {
          const result = await task();
          completedCount += 1;
          onProgress?.({ stage, completedCount, totalCount });
          return result;
        } catch (error) {
          abortController.abort(error);
          throw error;
        }
      });
    },
  };
}
