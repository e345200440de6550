import path from 'node:path';
import { createSlug } from '../values/text';

const CONTENT_HASH_LENGTH = 8;
const CONTENT_HASH_PATTERN = new RegExp(`-[0-9a-f]{${CONTENT_HASH_LENGTH}}(?=\\.\\w+$)`);

/** Names a copied file after its content, so that an import never overwrites a photo or a recording. */
export function createMediaName(sourcePath: string, contentHash: string): string {
  const { name, ext } = path.parse(sourcePath);
  return `${createSlug(name, 'file')}-${contentHash.slice(0, CONTENT_HASH_LENGTH)}${ext.toLowerCase()}`;
}

export function removeContentHash(fileName: string): string {
  return fileName.replace(CONTENT_HASH_PATTERN, '');
}
