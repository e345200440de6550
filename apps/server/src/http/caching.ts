import type { Hash } from 'node:crypto';

export const CACHE_IMMUTABLE = 'public, max-age=31536000, immutable';
export const CACHE_REVALIDATE = 'no-cache';

/** Returns a strong ETag. It depends only on the hashed content, so every server gives the same one. */
export function formatEtag(contentHash: Hash): string {
  return `"${contentHash.digest('hex').slice(0, 32)}"`;
}

/** Matches an If-None-Match or If-Match header. It ignores `W/`, which a compressing proxy adds. */
export function matchesEtag(header: string | undefined, etag: string): boolean {
  return header !== undefined && (header === '*' || header.includes(etag));
}
