import type { FastifyInstance } from 'fastify';

/** How long requests in flight get to finish. The app resumes a download that is cut. */
const DRAIN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Resolves on the first SIGINT or SIGTERM and ignores later ones: a signal to the process group arrives
 * twice, because npm also forwards it.
 */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Stops accepting connections, and closes each open one when its request finishes or times out. */
export async function drainServer(server: FastifyInstance): Promise<void> {
  const idleTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await server.close();
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
