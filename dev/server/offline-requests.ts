import type { Server } from 'node:http';
import { OFFLINE_COOKIE } from './offline-cookie';

const CONTENT_PATH_PATTERN = /^\/(manifest\.json|events|v\d+\/)/;

/** Implements the simulator's "Go offline". The app's own files stay reachable, as they are on a phone. */
export function dropOfflineRequests(server: Server): void {
  server.prependListener('request', (request) => {
    const isOffline = request.headers.cookie?.includes(OFFLINE_COOKIE);
    if (isOffline && CONTENT_PATH_PATTERN.test(request.url ?? '')) request.socket.destroy();
  });
}
