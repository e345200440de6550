import { createServer, type RequestListener, type Server } from 'node:http';

/** The time allowed to receive a request. A response, such as a slow download, has no limit. */
const REQUEST_TIMEOUT_MS = 30_000;
/** Closes a connection that has stopped reading, which would hold its file open. */
const SOCKET_IDLE_TIMEOUT_MS = 5 * 60_000;
/** Longer than the 60 s that proxies commonly use, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 72_000;

export function createHttpServer(listener: RequestListener): Server {
  const options = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  return createServer(options, listener).setTimeout(SOCKET_IDLE_TIMEOUT_MS);
}
