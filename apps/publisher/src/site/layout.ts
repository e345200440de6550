import path from 'node:path';

export const MANIFEST_FILE_NAME = 'manifest.json';
/** The server never serves a name that starts with a dot. */
export const STATE_DIRECTORY_NAME = '.publisher';

export function getVersionDirectory(siteDirectory: string, version: number): string {
  return path.join(siteDirectory, `v${version}`);
}

/** Returns the version that a directory name such as `v12` denotes, or null for any other name. */
export function parseVersionName(name: string): number | null {
  return /^v(0|[1-9]\d{0,14})$/.test(name) ? Number(name.slice(1)) : null;
}

export function getStatePath(
  siteDirectory: string,
  name: 'objects' | 'staging' | 'trash' | 'lock' | 'cache.json',
): string {
  return path.join(siteDirectory, STATE_DIRECTORY_NAME, name);
}
