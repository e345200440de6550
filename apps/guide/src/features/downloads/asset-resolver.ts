import type { AssetOwner } from '@trails/content';
import { findTrailPackage, getAssetFile, isTrail } from './asset-files';
import type { DownloadContext } from './download-context';

export function createAssetResolver({ ports, catalog, inventory }: DownloadContext) {
  /** Prefers the latest version's URL for the same bytes, because a publisher can delete old versions. */
  function getServerUrl(owner: AssetOwner, path: string): string {
    const { manifest } = catalog.state.getState();
    const latestOwner = isTrail(owner) ? findTrailPackage(manifest, owner.id)?.trail : manifest?.guide;
    const sha256 = owner.assets[path]?.sha256;
    const isUnchanged = sha256 !== undefined && latestOwner?.assets[path]?.sha256 === sha256;
    return ports.content.getAssetUrl(isUnchanged ? latestOwner : owner, path);
  }

  function isAssetStored(owner: AssetOwner, path: string): boolean {
    return inventory.isStored(getAssetFile(owner, path));
  }

  async function findLocalUri(owner: AssetOwner, path: string): Promise<string | undefined> {
    if (!isAssetStored(owner, path)) return undefined;
    const uri = await ports.files.getFileUri(getAssetFile(owner, path).fileName);
    // The file was evicted, and others may have been.
    if (uri === undefined) await inventory.reload();
    return uri;
  }

  /** Resolves to the URI of the verified local file, else to the server's URL. Never rejects. */
  async function resolveAssetUri(owner: AssetOwner, path: string): Promise<string> {
    return (await findLocalUri(owner, path).catch(() => undefined)) ?? getServerUrl(owner, path);
  }

  return { getServerUrl, isAssetStored, resolveAssetUri };
}
