import { getAssetUrl } from '@trails/content';
import { HttpStatusError, type Content } from '../../ports/content';

const HTTP_NOT_MODIFIED = 304;

/** `serverUrl` has no trailing slash. An empty one means the page's own origin. */
export function createHttpContent(serverUrl: string): Content {
  return {
    getAssetUrl: (scope, path) => getAssetUrl(serverUrl, scope, path),

    async fetchManifest(etag, signal) {
      const url = `${serverUrl}/manifest.json`;
      // Expo's `fetch` ignores `cache`, and without Cache-Control iOS could answer from its own cache.
      const headers = { 'Cache-Control': 'no-cache', ...(etag !== null && { 'If-None-Match': etag }) };
      const response = await fetch(url, { headers, signal, cache: 'no-store' });
      if (response.status === HTTP_NOT_MODIFIED) return null;
      if (!response.ok) throw new HttpStatusError(url, response.status);
      return { json: await response.json(), etag: response.headers.get('ETag') };
    },

    async fetchAssetHeaders(url, signal) {
      const { ok, status, headers } = await fetch(url, { method: 'HEAD', signal, cache: 'no-store' });
      if (!ok) throw new HttpStatusError(url, status);
      const contentLength = headers.has('Content-Encoding') ? 0 : Number(headers.get('Content-Length'));
      return { bytes: contentLength > 0 ? contentLength : null, contentType: headers.get('Content-Type') };
    },
  };
}
