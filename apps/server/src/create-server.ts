import type { UsageStore } from '@trails/usage';
import Fastify, { type FastifyInstance, type FastifyLoggerOptions, type FastifyServerOptions } from 'fastify';
import { registerAppLinkRoutes, type AppLinks } from './app-links';
import { DEFAULT_EVENTS_PER_MINUTE } from './collector/rate-limit';
import { scheduleHashCleanup } from './collector/retention';
import { registerCollectorRoutes } from './collector/routes';
import { registerHealthRoutes } from './health';
import { handleError, RequestLogController, serializeRequest } from './http/logging';
import { registerSecurityHeaders } from './http/security-headers';
import { registerPointPageRoutes } from './pages/routes';
import { createLiveSiteGetter } from './site/live-site';
import { registerSiteRoutes } from './site/routes';
import { registerWebAppRoutes } from './web-app/routes';

/** The time allowed to receive a request. A response, such as a slow download, has no limit. */
const REQUEST_TIMEOUT_MS = 30_000;
/** Closes a connection that has stopped reading, which would hold its file open. */
const SOCKET_IDLE_TIMEOUT_MS = 5 * 60_000;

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
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    routerOptions: { ignoreTrailingSlash: true },
  });
  const getLiveSite = createLiveSiteGetter(siteDirectory, server.log);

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
