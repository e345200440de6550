import { existsSync, statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import type { ProgressListener } from '../cli/task-queue';
import { listVersions, readVersionManifests } from './history';
import { getStatePath, getVersionDirectory } from './layout';
import { runWithSiteLock } from './lock';
import { listVersionFiles } from './manifests';
import { getObjectPath } from './object-store';
import { removeDirectory } from './staging';
import { requireLiveManifest } from './validate-site';

const MS_PER_DAY = 86_400_000;
/** A running publish stores objects before any version references them. */
const OBJECT_GRACE_PERIOD_MS = MS_PER_DAY;

export interface PruneOptions {
  siteDirectory: string;
  /** How long a version is kept after the next one went live. */
  retentionDays: number;
  isDryRun?: boolean;
  onProgress?: ProgressListener;
}

export interface PruneResult {
  removedVersions: number[];
  freedBytes: number;
}

async function listExpiredVersions(siteDirectory: string, retentionDays: number): Promise<number[]> {
  const versions = await listVersions(siteDirectory);
  const cutoffTimeMs = Date.now() - retentionDays * MS_PER_DAY;
  return versions.flatMap(({ version }, index) => {
    const successor = versions[index + 1];
    return successor !== undefined && Date.parse(successor.publishedAt) < cutoffTimeMs ? [version] : [];
  });
}

/** Lists the objects that only `expiredVersions` use, and those that a killed publish left. */
async function listUnusedObjects(
  siteDirectory: string,
  expiredVersions: number[],
): Promise<{ path: string; bytes: number }[]> {
  const objectsDirectory = getStatePath(siteDirectory, 'objects');
  if (!existsSync(objectsDirectory)) return [];

  const expiredHashes = new Set<string>();
  const retainedHashes = new Set<string>();
  for await (const manifest of readVersionManifests(siteDirectory)) {
    const hashes = expiredVersions.includes(manifest.version) ? expiredHashes : retainedHashes;
    for (const { sha256 } of listVersionFiles(manifest)) hashes.add(sha256);
  }

  return (await readdir(objectsDirectory)).flatMap((name) => {
    const path = getObjectPath(siteDirectory, name);
    const stats = retainedHashes.has(name) ? undefined : statSync(path, { throwIfNoEntry: false });
    if (stats === undefined) return [];
    const isUnused = expiredHashes.has(name) || Date.now() - stats.mtimeMs > OBJECT_GRACE_PERIOD_MS;
    return isUnused ? [{ path, bytes: stats.size }] : [];
  });
}

/** Removes the versions that were superseded over `retentionDays` ago. The live version always stays. */
export async function pruneSite({
  siteDirectory,
  retentionDays,
  isDryRun = false,
  onProgress,
}: PruneOptions): Promise<PruneResult> {
  // Locking creates files, so first verify that this is a site.
  await requireLiveManifest(siteDirectory);
  return runWithSiteLock(siteDirectory, onProgress, async () => {
    const removedVersions = await listExpiredVersions(siteDirectory, retentionDays);
    const unusedObjects = await listUnusedObjects(siteDirectory, removedVersions);
    if (!isDryRun) {
      for (const version of removedVersions)
        await removeDirectory(siteDirectory, getVersionDirectory(siteDirectory, version));
      await Promise.all(unusedObjects.map((object) => rm(object.path, { force: true })));
    }
    return { removedVersions, freedBytes: unusedObjects.reduce((sum, object) => sum + object.bytes, 0) };
  });
}
