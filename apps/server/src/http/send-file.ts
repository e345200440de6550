import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { IncomingHttpHeaders } from 'node:http';
import send from '@fastify/send';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { formatEtag, matchesEtag } from './caching';
import { HttpError } from './http-error';
import { getFileRevision, type PublicFile } from './public-file';

const etagsByRevision = new LRUCache<string, string, PublicFile>({
  max: 20_000,
  async fetchMethod(_revision, _staleEtag, { context: file }) {
    const contentHash = createHash('sha256');
    for await (const chunk of createReadStream(file.realPath)) contentHash.update(chunk);
    return formatEtag(contentHash);
  },
});

/**
 * Evaluates If-Match and If-Range against `etag`, and removes them from `headers`. `@fastify/send` can
 * compare them only with its own weak ETag, which download managers refuse to resume with.
 */
function consumeEtagPreconditions(headers: IncomingHttpHeaders, etag: string): void {
  if (headers['if-match'] !== undefined) {
    if (!matchesEtag(headers['if-match'], etag)) throw new HttpError(412, 'If-Match differs from the ETag');
    delete headers['if-match'];
    delete headers['if-unmodified-since'];
  }
  if (headers['if-range'] === etag) delete headers['if-range'];
}

/** Streams `file` with a strong ETag, and answers HEAD, conditional and Range requests. */
export async function sendFile(
  reply: FastifyReply,
  file: PublicFile,
  responseHeaders: Record<string, string>,
): Promise<FastifyReply> {
  const request = reply.request.raw;
  const etag = await etagsByRevision.forceFetch(getFileRevision(file.stats), { context: file });

  consumeEtagPreconditions(request.headers, etag);
  if (matchesEtag(request.headers['if-none-match'], etag)) {
    return reply.code(304).headers(responseHeaders).header('etag', etag).send();
  }

  // `findPublicFile` has refused dot-names below the root; the root's own path may have them.
  const result = await send(request, encodeURI(file.realPath), {
    etag: false,
    cacheControl: false,
    dotfiles: 'allow',
  });
  if (result.type === 'error') throw result.metadata.error;
  reply.code(result.statusCode).headers(result.headers).headers(responseHeaders).header('etag', etag);
  return reply.send(result.stream);
}
