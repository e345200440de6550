import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { selectRepresentation } from '../http/cached-response';
import { matchesEtag } from '../http/caching';
import { CORS_HEADERS } from '../http/security-headers';
import type { GetLiveSite, Site } from './live-site';
import { MANIFEST_URL } from './routes';

/** Returns false, having sent nothing, unless the client has the live manifest. */
function trySendNotModified({ headers }: IncomingMessage, response: ServerResponse, site: Site): boolean {
  const { cacheHeaders } = selectRepresentation(site.manifestResponse, headers);
  if (!matchesEtag(headers['if-none-match'], cacheHeaders.etag)) return false;
  response.writeHead(304, Object.assign({}, cacheHeaders, CORS_HEADERS)).end();
  return true;
}

/**
 * Returns a listener that answers a revalidation of an unchanged manifest, which every app launch sends, at
 * about half the cost of a Fastify route. Such a response runs no hooks and is not logged. Every other request
 * goes to `handleRequest`.
 */
export function createRevalidationListener(
  getLiveSite: GetLiveSite,
  handleRequest: RequestListener,
): RequestListener {
  return (request, response) => {
    if (request.method !== 'GET' || request.url !== MANIFEST_URL) return handleRequest(request, response);
    getLiveSite().then(
      (site) => {
        if (!site || !trySendNotModified(request, response, site)) handleRequest(request, response);
      },
      // The route reads the manifest again, and logs the error.
      () => handleRequest(request, response),
    );
  };
}
