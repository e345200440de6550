import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { createServer } from '@trails/server';
import { createMemoryUsageStore } from '../../dev/server/memory-usage-store';
import { dropOfflineRequests } from '../../dev/server/offline-requests';
import { buildWebApp } from '../../dev/server/web-build';
import { createAppDriver } from './browser-driver';

export { expect };

/** Each test gets the real server on its own port, and so its own browser storage. */
export const test = base.extend({
  /** `dev` has simulated location and tiles; `production` has only real adapters, and the service worker. */
  build: ['dev', { option: true }],
  /** Shared by all tests. A test that publishes overrides this with a directory of its own. */
  siteDirectory: async ({ build: _build }, use) => use(path.join(process.env.TEST_GUIDE_DIRECTORY, 'site')),
  usageStore: async ({ build: _build }, use) => use(createMemoryUsageStore()),

  webDirectory: [
    async ({ build }, use) =>
      use(process.env[`TEST_${build.toUpperCase()}_WEB_DIRECTORY`] ?? (await buildWebApp(build))),
    { timeout: 900_000 },
  ],

  server: async ({ siteDirectory, webDirectory, usageStore }, use) => {
    const server = await createServer({ siteDirectory, webDirectory, usageStore });
    dropOfflineRequests(server.server);
    const url = await server.listen({ port: 0, host: '127.0.0.1' });
    async function stop() {
      const closed = server.close();
      server.server.closeAllConnections();
      await closed;
    }
    await use({ url, stop });
    await stop();
  },

  baseURL: async ({ server }, use) => use(server.url),

  /** Drives the page. The test fails if the page throws. */
  app: async ({ page, context }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await context.addInitScript('window.isSimulatorScripted = true');
    await use(createAppDriver(page));
    expect(errors).toEqual([]);
  },
});
