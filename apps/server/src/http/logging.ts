import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { HttpError } from './http-error';

/**
 * Logs one line per request. The line has the route pattern and never the URL or the client's address,
 * because a point's URL and the exact time would locate a person.
 */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    _error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const level = reply.statusCode < 400 ? 'debug' : 'info';
    request.log[level](
      { req: request, res: reply, responseTimeMs: Math.round(reply.elapsedTime) },
      'Request completed',
    );
  }
}

/** Replaces Fastify's request serializer, which logs the URL and the client's address. */
export function serializeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Logs server errors, and hides the message of an unexpected one, which can contain file paths. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): never {
  // A file stream can fail after its caching header is set.
  reply.removeHeader('cache-control');
  if (error instanceof HttpError || (error.statusCode ?? 500) < 500) throw error;
  request.log.error({ err: error }, 'Request failed');
  throw new HttpError(500, 'Unexpected error; see the server log');
}
