import { getAssetUrl, getThumbnailPath, type AssetOwner } from '@trails/content';

export function getThumbnailUrl(owner: AssetOwner, imagePath: string): string {
  return getAssetUrl('', owner, getThumbnailPath(owner, imagePath));
}
