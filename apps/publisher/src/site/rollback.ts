import path from 'node:path';
import type { ProgressListener } from '../cli/task-queue';
import { UserError } from '../cli/user-error';
import { listVersions } from './history';
import { getVersionDirectory } from './layout';
import { runWithSiteLock } from './lock';
import { hashContent, readManifest, type SiteManifest } from './manifests';
import { calculateNextVersion, commitVersion } from './staging';
import { findDamagedFile, requireLiveManifest } from './validate-site';

const LIST_VERSIONS_FIX = 'List the versions with "trails versions".';

export interface RollbackOptions {
  siteDirectory: string;
  /** The version to restore. Defaults to the one before the live content. */
  version?: number;
  onProgress?: ProgressListener;
}

export interface RollbackResult {
  /** The version that is now live. */
  version: number;
  restoredVersion: number;
  isChanged: boolean;
}

/** Searches from where the live content was first published, so that a second rollback goes further back. */
async function findPreviousVersion(siteDirectory: string, live: SiteManifest): Promise<number> {
  const liveContentSha256 = hashContent(live);
  const previous = (await listVersions(siteDirectory)).findLast(
    ({ version, contentSha256 }) =>
      version < (live.restoredFrom ?? live.version) && contentSha256 !== liveContentSha256,
  );
  if (previous === undefined)
    throw new UserError('There is no earlier version to go back to.', { fix: LIST_VERSIONS_FIX });
  return previous.version;
}

async function restoreVersion(
  siteDirectory: string,
  requestedVersion: number | undefined,
): Promise<RollbackResult> {
  const live = await requireLiveManifest(siteDirectory);
  const restoredVersion = requestedVersion ?? (await findPreviousVersion(siteDirectory, live));
  const sourceDirectory = getVersionDirectory(siteDirectory, restoredVersion);
  const source = await readManifest(sourceDirectory);
  if (source === null)
    throw new UserError(`The site has no version ${restoredVersion}.`, { fix: LIST_VERSIONS_FIX });
  if (hashContent(source) === hashContent(live))
    return { version: live.version, restoredVersion, isChanged: false };

  const damagedFile = findDamagedFile(siteDirectory, source);
  if (damagedFile !== undefined) {
    throw new UserError(
      `Version ${restoredVersion} cannot be restored: ${damagedFile.path} is missing or damaged.`,
      {
        fix: 'Choose another version.',
      },
    );
  }

  const version = await calculateNextVersion(siteDirectory, live.version, Date.now());
  const restoredFrom = source.restoredFrom ?? restoredVersion;
  const manifest = { ...source, version, publishedAt: new Date().toISOString(), restoredFrom };
  await commitVersion(siteDirectory, manifest, (file) => path.join(sourceDirectory, file.path));
  return { version, restoredVersion, isChanged: true };
}

/** Publishes earlier content as a new version, because apps only update to a higher one. */
export async function rollBackSite({
  siteDirectory,
  version,
  onProgress,
}: RollbackOptions): Promise<RollbackResult> {
  // Locking creates files, so first verify that this is a site.
  await requireLiveManifest(siteDirectory);
  return runWithSiteLock(siteDirectory, onProgress, () => restoreVersion(siteDirectory, version));
}
