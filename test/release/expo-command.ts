import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/server/expo-cli';

export const STORE_SETTINGS = {
  APP_ID: 'org.example.guide',
  EXPO_PUBLIC_SERVER_URL: 'https://trails.example.org',
};

const BUILD_SETTING_PATTERN = /^(APP_|EAS_|EXPO_PUBLIC_|GOOGLE_MAPS_|NODE_ENV$)/;

/** Runs a program with `settings` as its only build settings, and resolves to its standard output. */
export async function runCommand(program: string, commandArguments: string[], cwd: string, settings = {}) {
  const inherited = Object.entries(EXPO_ENVIRONMENT).filter(([name]) => !BUILD_SETTING_PATTERN.test(name));
  const env = { ...Object.fromEntries(inherited), CI: '1', EXPO_NO_DOTENV: '1', ...settings };
  return (await promisify(execFile)(program, commandArguments, { cwd, env })).stdout;
}

export function runExpo(commandArguments: string[], projectDirectory: string, settings = {}) {
  return runCommand(process.execPath, [EXPO_CLI_PATH, ...commandArguments], projectDirectory, settings);
}
