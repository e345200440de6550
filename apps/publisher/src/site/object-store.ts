import { statSync } from 'node:fs';
import path from 'node:path';
import type { AssetInfo } from '@trails/content';
import writeFileAtomic from 'write-file-atomic';
import { calculateSha256 } from '../media/hash';
import { getStatePath } from './layout';

// The store holds each published file once, named by its hash. Version directories hard-link to it.

export function getObjectPath(siteDirectory: string, sha256: string): string {
  return path.join(getStatePath(siteDirectory, 'objects'), sha256);
}

export function hasFileSize(filePath: string, byteCount: number): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.size === byteCount;
}

export function hasObject(siteDirectory: string, { sha256, bytes }: AssetInfo): boolean {
  return hasFileSize(getObjectPath(siteDirectory, sha256), bytes);
}

/** Needs no lock: the write is atomic, and concurrent writers of one name write identical bytes. */
export async function storeObject(siteDirectory: string, data: Buffer): Promise<AssetInfo> {
  const info = { bytes: data.length, sha256: calculateSha256(data) };
  if (!hasObject(siteDirectory, info)) await writeFileAtomic(getObjectPath(siteDirectory, info.sha256), data);
  return info;
}
