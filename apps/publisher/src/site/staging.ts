import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename, rm, rmdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { hasErrorCode } from '../cli/system-error';
import { getStatePath, getVersionDirectory, MANIFEST_FILE_NAME } from './layout';
import { listVersionFiles, listVersionNumbers, readManifest } from './manifests';
import type { SiteManifest, VersionFile } from './manifests';

// Every function here requires the site lock.

/** Renames `directory` before deleting it, so that a kill never leaves part of it under its own name. */
export async function removeDirectory(siteDirectory: string, directory: string): Promise<void> {
  const trashDirectory = getStatePath(siteDirectory, 'trash');
  await mkdir(trashDirectory, { recursive: true });
  if (existsSync(directory)) await rename(directory, path.join(trashDirectory, randomUUID()));
  await rm(trashDirectory, { recursive: true, force: true });
}

/** Removes what a killed process staged, including a version directory that never went live. */
export async function discardStagedVersions(siteDirectory: string): Promise<void> {
  const stagingRoot = getStatePath(siteDirectory, 'staging');
  if (!existsSync(stagingRoot)) return;
  for (const name of await readdir(stagingRoot)) {
    const stagingDirectory = path.join(stagingRoot, name);
    const pendingManifest = await readManifest(stagingDirectory);
    if (pendingManifest !== null) {
      await removeDirectory(siteDirectory, getVersionDirectory(siteDirectory, pendingManifest.version));
    }
    await removeDirectory(siteDirectory, stagingDirectory);
  }
}

/** Returns `timeMs`, or the next free number if the site already has a version that high. */
export async function calculateNextVersion(
  siteDirectory: string,
  liveVersion: number,
  timeMs: number,
): Promise<number> {
  const latestVersion = (await listVersionNumbers(siteDirectory)).at(-1) ?? 0;
  return Math.max(timeMs, liveVersion + 1, latestVersion + 1);
}

async function linkFile(sourcePath: string, targetPath: string): Promise<void> {
  try {
    await link(sourcePath, targetPath);
  } catch (error) {
    // FAT and some network file systems have no hard links, and NTFS allows 1,023 per file.
    if (!hasErrorCode(error, 'EPERM', 'ENOTSUP', 'ENOSYS', 'EMLINK')) throw error;
    await copyFile(sourcePath, targetPath);
  }
}

/**
 * Creates the manifest's version directory and makes it live. Both steps are atomic renames, so the live
 * manifest only ever names a complete directory.
 */
export async function commitVersion(
  siteDirectory: string,
  manifest: SiteManifest,
  getSourcePath: (file: VersionFile) => string,
): Promise<void> {
  const stagingDirectory = path.join(getStatePath(siteDirectory, 'staging'), randomUUID());
  const stagedVersionDirectory = getVersionDirectory(stagingDirectory, manifest.version);
  const files = listVersionFiles(manifest);

  const subdirectories = new Set(['.', ...files.map((file) => path.dirname(file.path))]);
  for (const subdirectory of subdirectories) {
    await mkdir(path.join(stagedVersionDirectory, subdirectory), { recursive: true });
  }
  await Promise.all(
    files.map((file) => linkFile(getSourcePath(file), path.join(stagedVersionDirectory, file.path))),
  );

  const json = JSON.stringify(manifest);
  const pendingManifestPath = path.join(stagingDirectory, MANIFEST_FILE_NAME);
  await writeFileAtomic(path.join(stagedVersionDirectory, MANIFEST_FILE_NAME), json);
  await writeFileAtomic(pendingManifestPath, json);

  await rename(stagedVersionDirectory, getVersionDirectory(siteDirectory, manifest.version));
  await rename(pendingManifestPath, path.join(siteDirectory, MANIFEST_FILE_NAME));
  await rmdir(stagingDirectory);
}
