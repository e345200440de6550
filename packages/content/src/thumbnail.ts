import type { AssetOwner } from './manifest';

/** Returns the path of an image's thumbnail, or `imagePath` if the manifest lists no thumbnail. */
export function getThumbnailPath(owner: AssetOwner, imagePath: string): string {
  return owner.imageInfo[imagePath]?.thumbnail ?? imagePath;
}
