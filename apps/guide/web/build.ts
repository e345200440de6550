import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { compressFiles } from './compress-files';
import { writeServiceWorker } from './write-service-worker';

const PROJECT_DIRECTORY = path.dirname(__dirname);
const STYLESHEET_LINK_PATTERN = /<link rel="stylesheet"[^>]*>/g;

function exportWebApp(outputDirectory: string, hasSourceMaps: boolean): void {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  if (hasSourceMaps) exportArguments.push('--source-maps');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    // `.env` holds the phone builds' server address, and the web app uses its own origin.
    env: {
      ...process.env,
      APP_WEB_ONLY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'inherit',
  });
}

/** Expo links Leaflet's stylesheet in the head, where it would delay the first paint by a round trip. */
async function moveStylesheetsToBody(outputDirectory: string): Promise<void> {
  const filePath = path.join(outputDirectory, 'index.html');
  const html = await readFile(filePath, 'utf8');
  const links = html.match(STYLESHEET_LINK_PATTERN)?.join('') ?? '';
  await writeFile(filePath, html.replace(STYLESHEET_LINK_PATTERN, '').replace('</body>', `${links}</body>`));
}

async function buildWebApp(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'output-dir': { type: 'string', default: path.join(PROJECT_DIRECTORY, 'dist') },
      'source-maps': { type: 'boolean', default: false },
    },
  });
  // npm runs a workspace's script in that workspace, and sets INIT_CWD to the caller's directory.
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? '', values['output-dir']);

  exportWebApp(outputDirectory, values['source-maps']);
  await moveStylesheetsToBody(outputDirectory);
  await writeServiceWorker(outputDirectory);
  await compressFiles(outputDirectory);
  console.log(`Built the web app in ${outputDirectory}`);
}

buildWebApp().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
