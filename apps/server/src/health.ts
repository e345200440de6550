import type { UsageStore } from '@trails/usage';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './http/http-error';
import type { GetLiveSite } from './site/live-site';

interface HealthRoutesOptions {
  getLiveSite: GetLiveSite;
  usageStore: UsageStore;
}

/** The database has a check of its own, so that its outage never takes a server out of a load balancer. */
export function registerHealthRoutes(
  server: FastifyInstance,
  { getLiveSite, usageStore }: HealthRoutesOptions,
): void {
  server.get('/healthz', () => ({ status: 'ok' }));

  server.get('/readyz', async () => {
    const site = await getLiveSite();
    if (!site) throw new HttpError(503, 'The site directory has no valid manifest.json');
    return { status: 'ok', contentVersion: site.manifest.version };
  });

  server.get('/readyz/database', async (request) => {
    try {
      await usageStore.checkAvailability();
    } catch (error) {
      request.log.warn({ err: error }, 'The database health check failed');
      throw new HttpError(503, 'The database is unavailable');
    }
    return { status: 'ok' };
  });
}
