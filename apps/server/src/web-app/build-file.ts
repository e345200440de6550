import { negotiate } from '@fastify/accept-negotiator';
import send from '@fastify/send';
import { CACHE_IMMUTABLE, CACHE_REVALIDATE } from '../http/caching';
import { findPublicFile, type PublicFile } from '../http/public-file';

/** In order of preference. */
const PRECOMPRESSED_SIBLINGS = [
  { encoding: 'br', extension: '.br' },
  { encoding: 'gzip', extension: '.gz' },
];

/** True for the directories in which `expo export` names each file by its content hash. */
export function isHashedPath(relativePath: string): boolean {
  return relativePath.startsWith('_expo/static/') || relativePath.startsWith('assets/');
}

function getContentType(relativePath: string): string {
  const type = send.mime.getType(relativePath) ?? 'application/octet-stream';
  return send.isUtf8MimeType(type) ? `${type}; charset=utf-8` : type;
}

/** Finds a file of the web build, or its best precompressed sibling, with the headers to send it with. */
export function findBuildFile(
  webDirectory: string,
  relativePath: string,
  acceptEncoding = '',
): { file: PublicFile; headers: Record<string, string> } | undefined {
  const file = findPublicFile(webDirectory, relativePath);
  if (!file) return undefined;

  const headers = {
    'cache-control': isHashedPath(relativePath) ? CACHE_IMMUTABLE : CACHE_REVALIDATE,
    'content-type': getContentType(relativePath),
    vary: 'Accept-Encoding',
  };
  for (const { encoding, extension } of PRECOMPRESSED_SIBLINGS) {
    if (!negotiate(acceptEncoding, [encoding])) continue;
    const sibling = findPublicFile(webDirectory, relativePath + extension);
    if (sibling) return { file: sibling, headers: { ...headers, 'content-encoding': encoding } };
  }
  return { file, headers };
}
