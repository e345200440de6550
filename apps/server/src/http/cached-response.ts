import { createHash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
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

type ContentEncoding = 'br' | 'gzip' | 'identity';

interface Representation {
  encoding: ContentEncoding;
  body: Buffer;
  cacheHeaders: Record<'etag' | 'cache-control' | 'vary', string>;
}

/** A text response that is held in memory in each content encoding. */
export interface CachedResponse {
  contentType: string;
  representations: Record<ContentEncoding, Representation>;
}

function createRepresentation(encoding: ContentEncoding, body: Buffer): Representation {
  const etag = formatEtag(createHash('sha256').update(body));
  return {
    encoding,
    body,
    cacheHeaders: { etag, 'cache-control': CACHE_REVALIDATE, vary: 'Accept-Encoding' },
  };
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
  return {
    contentType,
    representations: {
      br: createRepresentation('br', br),
      gzip: createRepresentation('gzip', gzip),
      identity: createRepresentation('identity', identity),
    },
  };
}

/** Returns the representation in the best encoding that the client accepts. */
export function selectRepresentation(
  { representations }: CachedResponse,
  headers: IncomingHttpHeaders,
): Representation {
  return representations[negotiate(headers['accept-encoding'] ?? '', ['br', 'gzip']) ?? 'identity'];
}

/** Sends `response`, or 304 if the client has it. */
export function sendCachedResponse(reply: FastifyReply, response: CachedResponse): FastifyReply {
  const { headers } = reply.request;
  const { encoding, body, cacheHeaders } = selectRepresentation(response, headers);

  reply.headers(cacheHeaders);
  if (reply.statusCode === 200 && matchesEtag(headers['if-none-match'], cacheHeaders.etag)) {
    return reply.code(304).send();
  }
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply.type(response.contentType).send(body);
}
