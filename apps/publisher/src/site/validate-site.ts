import { existsSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { UserError } from '../cli/user-error';
import { isWithinDirectory } from '../source/content-reader';
import { TRAILS_DIRECTORY } from '../source/layout';
import { resolveRealPath } from '../source/write-content-file';
import { getVersionDirectory, MANIFEST_FILE_NAME, parseVersionName, STATE_DIRECTORY_NAME } from './layout';
import { listVersionFiles, readManifest, type SiteManifest, type VersionFile } from './manifests';
import { hasFileSize } from './object-store';

const OTHER_DIRECTORY_FIX = 'Give --to a new or empty folder beside the content folder.';
const SYSTEM_FILE_NAMES = ['lost+found', 'Thumbs.db', 'desktop.ini'];

async function isSiteEntry(siteDirectory: string, name: string): Promise<boolean> {
  if (name.startsWith('.') || SYSTEM_FILE_NAMES.includes(name)) return true;
  if (name === MANIFEST_FILE_NAME) return (await readManifest(siteDirectory)) !== null;
  return parseVersionName(name) !== null && (await readManifest(path.join(siteDirectory, name))) !== null;
}

/** Throws unless publishing to `siteDirectory` leaves the content and all unrelated files intact. */
export async function validatePublishTarget(siteDirectory: string, contentDirectory: string): Promise<void> {
  const sitePath = resolveRealPath(path.resolve(siteDirectory));
  const contentPath = resolveRealPath(path.resolve(contentDirectory));
  if (
    isWithinDirectory(contentPath, sitePath) ||
    isWithinDirectory(sitePath, path.join(contentPath, TRAILS_DIRECTORY))
  ) {
    throw new UserError(`Publishing to ${sitePath} would mix the site with your content.`, {
      fix: OTHER_DIRECTORY_FIX,
    });
  }
  if (!existsSync(sitePath) || existsSync(path.join(sitePath, STATE_DIRECTORY_NAME))) return;
  if (!statSync(sitePath).isDirectory())
    throw new UserError(`${sitePath} is a file.`, { fix: OTHER_DIRECTORY_FIX });

  for (const name of await readdir(sitePath)) {
    if (await isSiteEntry(sitePath, name)) continue;
    throw new UserError(`${sitePath} holds other files, such as ${name}.`, { fix: OTHER_DIRECTORY_FIX });
  }
}

/** Returns the live manifest. Throws if `siteDirectory` has none. */
export async function requireLiveManifest(siteDirectory: string): Promise<SiteManifest> {
  const manifest = await readManifest(siteDirectory);
  if (manifest !== null) return manifest;
  throw new UserError(`No guide is published in ${path.resolve(siteDirectory)}.`, {
    fix: 'Name the folder that you gave to "trails publish --to".',
  });
}

/** Returns the first file of the manifest's version that is missing or has the wrong size. */
export function findDamagedFile(siteDirectory: string, manifest: SiteManifest): VersionFile | undefined {
  const versionDirectory = getVersionDirectory(siteDirectory, manifest.version);
  return listVersionFiles(manifest).find(
    (file) => !hasFileSize(path.join(versionDirectory, file.path), file.bytes),
  );
}
