import type { UsageStore } from '@trails/usage';
import Fastify, { type FastifyInstance, type FastifyLoggerOptions, type FastifyServerOptions } from 'fastify';
import { registerAppLinkRoutes, type AppLinks } from './app-links';
import { DEFAULT_EVENTS_PER_MINUTE } from './collector/rate-limit';
import { scheduleHashCleanup } from './collector/retention';
import { registerCollectorRoutes } from './collector/routes';
import { registerHealthRoutes } from './health';
import { createHttpServer } from './http/http-server';
import { handleError, RequestLogController, serializeRequest } from './http/logging';
import { registerSecurityHeaders } from './http/security-headers';
import { registerPointPageRoutes } from './pages/routes';
import { createLiveSiteGetter, type GetLiveSite } from './site/live-site';
import { createRevalidationListener } from './site/revalidate-manifest';
import { registerSiteRoutes } from './site/routes';
import { registerWebAppRoutes } from './web-app/routes';

export interface ServerOptions {
  /** The output of `trails publish`. It need not exist yet. */
  siteDirectory: string;
  /** The output of `expo export`. Without it, no web app is served. */
  webDirectory?: string;
  /** The caller closes it after closing the server. */
  usageStore: UsageStore;
  /** The limit for each client address. */
  eventsPerMinute?: number;
  /** The proxies whose X-Forwarded-For header is trusted. Defaults to those on the same host. */
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** The phone apps that may open this host's links. */
  appLinks?: AppLinks;
  /** Defaults to no logging. */
  logger?: boolean | Pick<FastifyLoggerOptions, 'level' | 'stream'>;
}

/** Returns a server that is not yet ready or listening, so the caller can add routes. */
export async function createServer({
  siteDirectory,
  webDirectory,
  usageStore,
  eventsPerMinute = DEFAULT_EVENTS_PER_MINUTE,
  trustProxy = 'loopback',
  appLinks = {},
  logger = false,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    trustProxy,
    logger: logger && { ...(logger === true ? {} : logger), serializers: { req: serializeRequest } },
    logController: new RequestLogController(),
    serverFactory: (handleRequest) =>
      createHttpServer(createRevalidationListener(() => getLiveSite(), handleRequest)),
    // The schemas copy only known keys. The default would refuse a whole batch for one event's `__proto__`.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
    routerOptions: { ignoreTrailingSlash: true },
  });
  const getLiveSite: GetLiveSite = createLiveSiteGetter(siteDirectory, server.log);

  server.setErrorHandler(handleError);
  await registerSecurityHeaders(server);
  registerHealthRoutes(server, { getLiveSite, usageStore });
  registerSiteRoutes(server, { getLiveSite, siteDirectory });
  registerPointPageRoutes(server, { getLiveSite });
  registerCollectorRoutes(server, { getLiveSite, usageStore, eventsPerMinute });
  registerAppLinkRoutes(server, appLinks);
  if (webDirectory !== undefined) registerWebAppRoutes(server, { getLiveSite, webDirectory });
  scheduleHashCleanup(server, usageStore);
  return server;
}
