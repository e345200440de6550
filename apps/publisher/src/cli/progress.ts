import type { ProgressListener } from './task-queue';

const TERMINAL_INTERVAL_MS = 100;
const LOG_INTERVAL_MS = 2000;

/** Runs `operation` and prints its progress to stderr: one updating line on a terminal, else periodic lines. */
export async function runWithProgress<Result>(
  operation: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const { stderr } = process;
  const intervalMs = stderr.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS;
  let lastPrintTime = performance.now();

  function clearLine(): void {
    if (!stderr.isTTY) return;
    stderr.cursorTo(0);
    stderr.clearLine(0);
  }

  try {
    return await operation(({ stage, completedCount, totalCount }) => {
      if (totalCount > 0 && performance.now() - lastPrintTime < intervalMs) return;
      lastPrintTime = performance.now();
      const line = totalCount > 0 ? `${stage}: ${completedCount} of ${totalCount}` : `${stage}…`;
      clearLine();
      stderr.write(stderr.isTTY ? line : `${line}\n`);
    });
  } finally {
    clearLine();
  }
}
