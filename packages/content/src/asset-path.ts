/** Identifies the directory that asset paths are relative to: a trail's, or without `slug` the guide's. */
export interface AssetScope {
  contentVersion: number;
  slug?: string;
}

/** True if `path` is relative and cannot resolve outside its directory, as a URL or as a file path. */
export function isSafeAssetPath(path: string): boolean {
  if (/[\\:\p{Cc}]/u.test(path)) return false;
  return path.split('/').every((segment) => segment !== '' && segment !== '.' && segment !== '..');
}

/** Returns the scope's directory, relative to the site root. */
export function getAssetDirectory({ contentVersion, slug }: AssetScope): string {
  return slug === undefined ? `v${contentVersion}/guide` : `v${contentVersion}/trails/${slug}`;
}

/** Returns an asset's URL. `serverUrl` has no trailing slash; an empty one gives a root-relative URL. */
export function getAssetUrl(serverUrl: string, scope: AssetScope, path: string): string {
  return `${serverUrl}/${getAssetDirectory(scope)}/${path.split('/').map(encodeURIComponent).join('/')}`;
}
