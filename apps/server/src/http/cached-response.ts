import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { CACHE_REVALIDATE, formatEtag, matchesEtag } from './caching';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

/** The first request waits for compression, and the maximum quality takes seconds on a large manifest. */
const BROTLI_QUALITY = 5;
const compressWithBrotli = promisify(zlib.brotliCompress);
const compressWithGzip = promisify(zlib.gzip);

interface Representation {
  body: Buffer;
  etag: string;
}

/** A text response that is held in memory in each content encoding. */
export interface CachedResponse {
  contentType: string;
  representations: Record<'br' | 'gzip' | 'identity', Representation>;
}

export async function createCachedResponse(
  contentType: string,
  content: string | Buffer,
): Promise<CachedResponse> {
  const identity = Buffer.from(content);
  const [br, gzip] = await Promise.all([
    compressWithBrotli(identity, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    compressWithGzip(identity),
  ]);
  const addEtag = (body: Buffer) => ({ body, etag: formatEtag(createHash('sha256').update(body)) });
  return {
    contentType,
    representations: { br: addEtag(br), gzip: addEtag(gzip), identity: addEtag(identity) },
  };
}

/** Sends the best encoding that the client accepts, or 304 if the client has it. */
export function sendCachedResponse(reply: FastifyReply, response: CachedResponse): FastifyReply {
  const { headers } = reply.request;
  const encoding = negotiate(headers['accept-encoding'] ?? '', ['br', 'gzip']);
  const { body, etag } = response.representations[encoding ?? 'identity'];

  reply.headers({ etag, 'cache-control': CACHE_REVALIDATE, vary: 'Accept-Encoding' });
  if (reply.statusCode === 200 && matchesEtag(headers['if-none-match'], etag)) return reply.code(304).send();

  if (encoding) reply.header('content-encoding', encoding);
  return reply.type(response.contentType).send(body);
}
