/// <reference lib="webworker" />
import { cacheNames, clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, getCacheKeyForURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const SHELL_URL = '/index.html';
/** Point pages, the usage collector, health checks, and any path that names a file. */
const SERVER_PATH_PATTERNS = [/^\/(p|events|healthz|readyz)([/?]|$)/, /^[^?]*\./];
const HASHED_PATH_PATTERN = /^\/(_expo\/static|assets)\//;
const PICTURE_PATH_PATTERN = /^\/v\d+\/.+\.(jpe?g|png|webp|svg)$/i;

const ARCHIVE_CACHE_PREFIX = 'previous-release-';
const ARCHIVE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_CACHED_PICTURES = 150;

/**
 * Copies the previous release's files out of the precache before activation deletes them, so that a page
 * that is still open can load its lazy chunks.
 */
async function archivePreviousRelease(): Promise<void> {
  const precache = await caches.open(cacheNames.precache);
  const archive = await caches.open(ARCHIVE_CACHE_PREFIX + Date.now());
  for (const request of await precache.keys()) {
    const isOutdated =
      HASHED_PATH_PATTERN.test(new URL(request.url).pathname) && !getCacheKeyForURL(request.url);
    const response = isOutdated && (await precache.match(request));
    if (response) await archive.put(request, response);
  }
}

async function deleteExpiredArchives(): Promise<void> {
  const archiveNames = (await caches.keys()).filter((name) => name.startsWith(ARCHIVE_CACHE_PREFIX));
  for (const name of archiveNames) {
    const ageMs = Date.now() - Number(name.slice(ARCHIVE_CACHE_PREFIX.length));
    if (ageMs > ARCHIVE_MAX_AGE_MS) await caches.delete(name);
  }
}

/**
 * The server writes the guide's name and tile origins into the shell, so it changes without a release.
 * Another release's shell is ignored, because its scripts are not precached.
 */
async function refreshShell(): Promise<void> {
  const response = await fetch('/', { redirect: 'error' });
  const html = await response.clone().text();
  const scriptUrls = [...html.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, url = '']) => url);
  const isSameRelease = scriptUrls.length > 0 && scriptUrls.every(getCacheKeyForURL);
  const cacheKey = getCacheKeyForURL(SHELL_URL);
  if (response.ok && isSameRelease && cacheKey)
    await (await caches.open(cacheNames.precache)).put(cacheKey, response);
}

precacheAndRoute(self.__WB_MANIFEST, { directoryIndex: '' });

const respondWithShell = createHandlerBoundToURL(SHELL_URL);
registerRoute(
  new NavigationRoute(
    (options) => {
      // The refresh fails whenever the device is offline.
      options.event.waitUntil(refreshShell().catch(() => undefined));
      return respondWithShell(options);
    },
    { denylist: SERVER_PATH_PATTERNS },
  ),
);

registerRoute(
  ({ sameOrigin, url }) => sameOrigin && HASHED_PATH_PATTERN.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

// Keeps the pictures of trails that were only browsed. A download requests `no-store` and stores its own.
registerRoute(
  ({ sameOrigin, url, request }) =>
    sameOrigin && request.cache !== 'no-store' && PICTURE_PATH_PATTERN.test(url.pathname),
  new CacheFirst({
    cacheName: 'pictures',
    plugins: [new ExpirationPlugin({ maxEntries: MAX_CACHED_PICTURES, purgeOnQuotaError: true })],
  }),
);

// A new release activates at once but reloads nothing: a page switches to it the next time it loads.
self.addEventListener('install', (event) => {
  event.waitUntil(Promise.all([archivePreviousRelease(), deleteExpiredArchives(), self.skipWaiting()]));
});
clientsClaim();
