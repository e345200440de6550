import { existsSync } from 'node:fs';
import path from 'node:path';
import { createPostgresUsageStore } from '@trails/usage';
import closeWithGrace from 'close-with-grace';
import { createServer } from './create-server';
import { parseSettings, SettingsError, type Settings } from './settings';

/** How long requests in flight get to finish at shutdown. The app resumes a download that is cut. */
const DRAIN_TIMEOUT_MS = 8_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(settings: Settings): Promise<void> {
  const usageStore = createPostgresUsageStore(settings.DATABASE_URL);
  const server = await createServer({
    siteDirectory: settings.SITE_DIR,
    webDirectory: settings.WEB_DIR,
    usageStore,
    eventsPerMinute: settings.EVENTS_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    logger: { level: settings.LOG_LEVEL },
  });

  if (!existsSync(path.join(settings.SITE_DIR, 'manifest.json'))) {
    server.log.warn({ directory: settings.SITE_DIR }, 'SITE_DIR has no manifest.json; publish a guide to it');
  }
  if (!existsSync(path.join(settings.WEB_DIR, 'index.html'))) {
    server.log.warn({ directory: settings.WEB_DIR }, 'WEB_DIR has no index.html; run `npm run build`');
  }

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'Shutting down after an error');
    else server.log.info({ signal }, 'Shutting down');
    setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await server.close();
    await usageStore.close();
  });

  await server.listen({ port: settings.PORT, host: settings.HOST });
}

try {
  await startServer(parseSettings(process.env));
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(`The server cannot start:\n${error.message}`);
  process.exitCode = 1;
}
