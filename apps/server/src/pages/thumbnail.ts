import { getAssetUrl, type AssetOwner } from '@trails/content';

/** Returns the URL of an image's thumbnail, or of the image if the manifest lists no thumbnail. */
export function getThumbnailUrl(owner: AssetOwner, imagePath: string): string {
  return getAssetUrl('', owner, owner.imageInfo[imagePath]?.thumbnail ?? imagePath);
}
