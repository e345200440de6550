import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getAssetDirectory, type AssetOwner, type Manifest } from '@trails/content';

/** Cover pictures as data URLs. */
export interface Covers {
  guide?: string;
  byTrailId: Map<string, string | undefined>;
}

async function readCover(siteDirectory: string, owner: AssetOwner): Promise<string | undefined> {
  const thumbnail = owner.coverImage && owner.imageInfo[owner.coverImage]?.thumbnail;
  if (!thumbnail) return undefined;
  const filePath = path.join(siteDirectory, getAssetDirectory(owner), thumbnail);
  if (!existsSync(filePath)) return undefined;
  const format = path.extname(thumbnail).slice(1).replace('jpg', 'jpeg');
  return `data:image/${format};base64,${await readFile(filePath, 'base64')}`;
}

export async function readCovers(siteDirectory: string, manifest: Manifest | undefined): Promise<Covers> {
  const byTrailId: Covers['byTrailId'] = new Map();
  for (const trail of manifest?.trails ?? []) byTrailId.set(trail.id, await readCover(siteDirectory, trail));
  return { guide: manifest && (await readCover(siteDirectory, manifest.guide)), byTrailId };
}
