import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { formatError, UserError } from '@trails/publisher';
import { parseDevOptions, publishPreview, startDevServer } from './dev-server';
import { copyPublicDirectory, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';
import { DEV_DIRECTORY } from './paths';

const MIN_NODE_VERSION = '22.13.0';

function findLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address = interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address === undefined) throw new UserError('--lan found no IPv4 network interface.');
  return address;
}

try {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new UserError(
      `Live reload needs Node ${MIN_NODE_VERSION} or later, not ${process.versions.node}.`,
      {
        fix: 'Upgrade Node, or use `npm run dev`.',
      },
    );
  }
  const options = parseDevOptions();
  const port = await startDevServer({ siteDirectory: await publishPreview(options) }, options.isLan);
  const serverUrl = `http://${options.isLan ? findLanAddress() : '127.0.0.1'}:${port}`;
  await copyPublicDirectory();

  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', options.isLan ? '--lan' : '--localhost'],
    {
      cwd: DEV_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
      stdio: 'inherit',
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => metro.kill());
} catch (error) {
  console.error(formatError(error));
  process.exit(1);
}
