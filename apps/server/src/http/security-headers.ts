import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const PREFLIGHT_MAX_AGE_SEC = 86_400;

/** Allows no script. The web app replaces it with its own policy. */
const CONTENT_POLICY =
  "default-src 'self' data:; script-src 'none'; style-src 'unsafe-inline'; object-src 'none'; frame-ancestors 'self'";

/** Adds security and CORS headers to every response. Nothing is private to an origin: there are no cookies. */
export async function registerSecurityHeaders(server: FastifyInstance): Promise<void> {
  // Built once here, because @fastify/helmet rebuilds the middleware for every request.
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Tile servers require a Referer. The origin alone does not reveal the trail.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  server.addHook('onRequest', (request, reply, done) => {
    // A route that sends a cacheable response replaces `no-store`, so a CDN never keeps an error.
    reply.headers({ 'content-security-policy': CONTENT_POLICY, 'cache-control': 'no-store' });
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });

  await server.register(cors, {
    origin: '*',
    methods: 'GET, HEAD, POST',
    allowedHeaders: 'Content-Type, If-None-Match, If-Range, Range',
    exposedHeaders: 'Accept-Ranges, Content-Length, Content-Range, ETag, Retry-After',
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
}
