import { existsSync } from 'node:fs';
import path from 'node:path';
import { createPostgresUsageStore } from '@trails/usage';
import { createServer } from './create-server';
import { parseSettings, SettingsError, type Settings } from './settings';
import { drainServer, waitForShutdownSignal } from './shutdown';

async function runServer(settings: Settings): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const usageStore = createPostgresUsageStore(settings.DATABASE_URL);
  const server = await createServer({
    siteDirectory: settings.SITE_DIR,
    webDirectory: settings.WEB_DIR,
    usageStore,
    eventsPerMinute: settings.EVENTS_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    appLinks: {
      iosAppId: settings.IOS_APP_ID,
      androidAppId: settings.ANDROID_APP_ID,
      androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    },
    logger: { level: settings.LOG_LEVEL },
  });

  if (!existsSync(path.join(settings.SITE_DIR, 'manifest.json'))) {
    server.log.warn({ directory: settings.SITE_DIR }, 'SITE_DIR has no manifest.json; publish a guide to it');
  }
  if (!existsSync(path.join(settings.WEB_DIR, 'index.html'))) {
    server.log.warn({ directory: settings.WEB_DIR }, 'WEB_DIR has no index.html; run `npm run build`');
  }

  await server.listen({ port: settings.PORT, host: settings.HOST }).catch((cause: Error) => {
    throw new SettingsError(`HOST and PORT must be a free local address: ${cause.message}`, { cause });
  });

  server.log.info({ signal: await shutdownSignal }, 'Shutting down');
  await drainServer(server);
  await usageStore.close();
}

try {
  await runServer(parseSettings(process.env));
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(`The server cannot start:\n${error.message}`);
  process.exit(1);
}
