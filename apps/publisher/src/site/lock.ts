import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { hasErrorCode } from '../cli/system-error';
import type { ProgressListener } from '../cli/task-queue';
import { UserError } from '../cli/user-error';
import { getStatePath } from './layout';
import { discardStagedVersions } from './staging';

/** The lock of a killed process expires after this time. */
const STALE_LOCK_MS = 10_000;
const RETRY_INTERVAL_MS = 100;
const LOCK_TIMEOUT_MS = 60_000;

async function acquireLock(siteDirectory: string, lockfilePath: string): Promise<() => Promise<void>> {
  try {
    return await lock(siteDirectory, {
      lockfilePath,
      stale: STALE_LOCK_MS,
      retries: { retries: LOCK_TIMEOUT_MS / RETRY_INTERVAL_MS, factor: 1, minTimeout: RETRY_INTERVAL_MS },
    });
  } catch (error) {
    if (!hasErrorCode(error, 'ELOCKED')) throw error;
    throw new UserError(`Another command is changing ${siteDirectory}.`, {
      fix: 'Try again when it has finished.',
      cause: error,
    });
  }
}

/** Runs `operation` while no other process can add or remove a version. */
export async function runWithSiteLock<Result>(
  siteDirectory: string,
  onProgress: ProgressListener | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  const lockfilePath = getStatePath(siteDirectory, 'lock');
  await mkdir(path.dirname(lockfilePath), { recursive: true });
  if (existsSync(lockfilePath)) {
    onProgress?.({ stage: 'Waiting for another command to finish', completedCount: 0, totalCount: 0 });
  }
  const releaseLock = await acquireLock(siteDirectory, lockfilePath);
  try {
    await discardStagedVersions(siteDirectory);
    return await operation();
  } finally {
    await releaseLock();
  }
}
