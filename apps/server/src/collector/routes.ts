import type { UsageBatch } from '@trails/content';
import type { UsageStore } from '@trails/usage';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { HttpError } from '../http/http-error';
import type { GetLiveSite } from '../site/live-site';
import { createContentIdLimiter } from './content-ids';
import { createRateLimiter } from './rate-limit';
import { getAcceptedDays } from './retention';
import { parseEnvelope, validateEvents } from './validate-batch';

export const MAX_BODY_BYTES = 1024 * 1024;
const OUTAGE_RETRY_AFTER_SEC = 30;

interface CollectorRoutesOptions {
  usageStore: UsageStore;
  getLiveSite: GetLiveSite;
  eventsPerMinute: number;
}

export function registerCollectorRoutes(
  server: FastifyInstance,
  { usageStore, getLiveSite, eventsPerMinute }: CollectorRoutesOptions,
): void {
  const chargeEvents = createRateLimiter(eventsPerMinute);
  const limitContentIds = createContentIdLimiter();

  async function commitBatch(reply: FastifyReply, { distinct_id, events }: UsageBatch): Promise<void> {
    const site = await getLiveSite();
    try {
      await usageStore.recordBatch({ distinct_id, events: limitContentIds(events, site) });
    } catch (error) {
      reply.log.error({ err: error }, 'Failed to commit a usage batch');
      reply.header('retry-after', OUTAGE_RETRY_AFTER_SEC);
      throw new HttpError(503, 'The database is unavailable; send the batch again later');
    }
  }

  server.post('/events', {
    bodyLimit: MAX_BODY_BYTES,
    // The first event is charged before the body is read, so that malformed requests are limited too.
    onRequest: (_request, reply) => chargeEvents(reply, 1),
    async handler(request, reply) {
      const envelope = parseEnvelope(request.body);
      // Without the cap, a batch larger than the limit would be refused on every retry.
      const chargedCount = Math.min(envelope.events.length, eventsPerMinute);
      if (chargedCount > 1) await chargeEvents(reply, chargedCount - 1);

      const { events, rejections } = validateEvents(envelope.events, getAcceptedDays(Date.now()));
      if (events.length > 0) await commitBatch(reply, { distinct_id: envelope.distinct_id, events });
      return { accepted: events.length, rejected: rejections };
    },
  });
}
