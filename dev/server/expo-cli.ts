import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { APP_DIRECTORY, DEV_DIRECTORY } from './paths';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo off the internet: no version checks, telemetry or DevTools download. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Expo reads `public/` only from inside a project, so the dev project gets a copy of the app's. */
export function copyPublicDirectory(): Promise<void> {
  return cp(path.join(APP_DIRECTORY, 'public'), path.join(DEV_DIRECTORY, 'public'), { recursive: true });
}
