import { LANGUAGES } from '@trails/content';
import type { FastifyInstance } from 'fastify';
import {
  createCachedResponse,
  HTML_CONTENT_TYPE,
  sendCachedResponse,
  type CachedResponse,
} from '../http/cached-response';
import { CACHE_IMMUTABLE } from '../http/caching';
import type { GetLiveSite, Site } from '../site/live-site';
import type { PageLanguages } from './layout';
import { renderRemovedPointPage, renderUnpublishedPage } from './notice-pages';
import { renderPointPage } from './point-page';
import { FONT_FILES } from './stylesheet';

/** Holds at most three pages for each point, and is released with its manifest. */
const pagesBySite = new WeakMap<Site, Map<string, Promise<CachedResponse>>>();

function getCachedPage(site: Site, key: string, renderHtml: () => string): Promise<CachedResponse> {
  const pages = pagesBySite.get(site) ?? new Map<string, Promise<CachedResponse>>();
  const page = pages.get(key) ?? createCachedResponse(HTML_CONTENT_TYPE, renderHtml());
  pages.set(key, page);
  pagesBySite.set(site, pages);
  return page;
}

/** Serves the script-free pages that printed signs link to. */
export function registerPointPageRoutes(
  server: FastifyInstance,
  { getLiveSite }: { getLiveSite: GetLiveSite },
): void {
  function registerPageRoute(url: string, languages: PageLanguages): void {
    server.get<{ Params: { pointId: string } }>(url, async ({ params: { pointId } }, reply) => {
      const site = await getLiveSite();
      if (!site) return reply.code(503).type(HTML_CONTENT_TYPE).send(renderUnpublishedPage());

      // A sign prints its address too, and a phone's keyboard can add capitals to it.
      const trailPoint = site.pointsById.get(pointId) ?? site.pointsById.get(pointId.toLowerCase());
      if (!trailPoint) {
        const notice = await getCachedPage(site, 'removed', () => renderRemovedPointPage(site.manifest));
        return sendCachedResponse(reply.code(404), notice);
      }
      const page = await getCachedPage(site, `${trailPoint.point.id}/${languages.join()}`, () =>
        renderPointPage(site.manifest.guide, trailPoint, languages),
      );
      return sendCachedResponse(reply, page);
    });
  }

  registerPageRoute('/p/:pointId', LANGUAGES);
  for (const language of LANGUAGES) registerPageRoute(`/p/:pointId/${language}`, [language]);

  for (const { url, woff2 } of FONT_FILES) {
    server.get(url, (_request, reply) =>
      reply.type('font/woff2').header('cache-control', CACHE_IMMUTABLE).send(woff2),
    );
  }
}
