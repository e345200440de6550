import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const PREFLIGHT_MAX_AGE_SEC = 86_400;

export const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'Accept-Ranges, Content-Length, Content-Range, ETag, Retry-After',
};

/** Allows no script. The web app sets its own policy. */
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
  server.addHook('onSend', (request, reply, _payload, done) => {
    // On a 304 the client keeps the headers of its stored response.
    if (reply.statusCode === 304) return done();
    if (!reply.hasHeader('content-security-policy')) reply.header('content-security-policy', CONTENT_POLICY);
    // Otherwise a CDN could cache an error, such as the 404 of an asset that is still being copied.
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });

  await server.register(cors, {
    origin: CORS_HEADERS['access-control-allow-origin'],
    methods: 'GET, HEAD, POST',
    allowedHeaders: 'Cache-Control, Content-Type, If-None-Match, If-Range, Range',
    exposedHeaders: CORS_HEADERS['access-control-expose-headers'],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
}
