import type { FastifyInstance } from 'fastify';
import { sendCachedResponse } from '../http/cached-response';
import { CACHE_IMMUTABLE } from '../http/caching';
import { HttpError } from '../http/http-error';
import { findPublicFile } from '../http/public-file';
import { sendFile } from '../http/send-file';
import type { GetLiveSite } from './live-site';

export const MANIFEST_URL = '/manifest.json';

/** `no-transform` stops a proxy from recompressing an asset, which would fail the app's hash check. */
const ASSET_HEADERS = { 'cache-control': `${CACHE_IMMUTABLE}, no-transform` };

interface SiteRoutesOptions {
  siteDirectory: string;
  getLiveSite: GetLiveSite;
}

/** Serves the manifest and the versioned assets. */
export function registerSiteRoutes(
  server: FastifyInstance,
  { siteDirectory, getLiveSite }: SiteRoutesOptions,
): void {
  server.get(MANIFEST_URL, async (_request, reply) => {
    const site = await getLiveSite();
    if (!site) throw new HttpError(404, 'The site directory has no valid manifest.json');
    return sendCachedResponse(reply, site.manifestResponse);
  });

  server.route<{ Params: { version: string; '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/v:version(^\\d+$)/*',
    async handler({ params }, reply) {
      const file = findPublicFile(siteDirectory, `v${params.version}/${params['*']}`);
      if (!file) throw new HttpError(404, 'Asset not found');
      return sendFile(reply, file, ASSET_HEADERS);
    },
  });
}
