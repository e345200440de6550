import type { FastifyReply } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { HttpError } from '../http/http-error';

/** Lets 100 phones behind one address each send a full batch in the same minute. */
export const DEFAULT_EVENTS_PER_MINUTE = 10_000;

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, since one client controls a whole prefix. */
function getClientKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Returns a function that charges events to a request's client, and throws a 429 above the limit. */
export function createRateLimiter(
  eventsPerMinute: number,
): (reply: FastifyReply, eventCount: number) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: eventsPerMinute, duration: 60 });

  return async (reply, eventCount) => {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(
      getClientKey(reply.request.ip),
      eventCount,
    );
    if (consumedPoints <= eventsPerMinute) return;
    reply.header('retry-after', Math.ceil(msBeforeNext / 1000));
    throw new HttpError(429, `The limit is ${eventsPerMinute} events per minute for each address`);
  };
}
