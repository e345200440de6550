import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import lockfile from 'proper-lockfile';
import { glob } from 'tinyglobby';
import { copyPublicDirectory, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';
import { APP_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';

export type WebBuildVariant = 'dev' | 'production';

const SOURCE_PATTERNS = ['package-lock.json', 'apps/guide/**', 'packages/{content,walk}/**'];
const IGNORED_PATTERNS = [
  '**/{node_modules,dist,android,ios}/**',
  '**/*.{test.*,tsbuildinfo}',
  'dev/public/**',
];
/** An older build can still be in use by a running server, so it is kept this long. */
const BUILD_RETENTION_MS = 60 * 60_000;

const runFile = promisify(execFile);

async function hashSources(variant: WebBuildVariant): Promise<string> {
  const patterns = variant === 'dev' ? [...SOURCE_PATTERNS, 'dev/**'] : SOURCE_PATTERNS;
  const files = await glob(patterns, { cwd: ROOT_DIRECTORY, ignore: IGNORED_PATTERNS });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(path.join(ROOT_DIRECTORY, file)));
  return hash.digest('hex').slice(0, 16);
}

async function exportWebApp(variant: WebBuildVariant, outputDirectory: string): Promise<void> {
  const env = {
    ...EXPO_ENVIRONMENT,
    APP_WEB_ONLY: '1',
    EXPO_NO_DOTENV: '1',
    NODE_ENV: 'production' as const,
  };
  if (variant === 'production') {
    await runFile('npm', ['run', 'build', '--', '--output-dir', outputDirectory], {
      cwd: APP_DIRECTORY,
      env,
    });
  } else {
    await copyPublicDirectory();
    const exportArguments = [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory];
    await runFile(process.execPath, exportArguments, { cwd: DEV_DIRECTORY, env });
  }
}

async function removeOldBuilds(buildsDirectory: string): Promise<void> {
  for (const name of await readdir(buildsDirectory)) {
    const directory = path.join(buildsDirectory, name);
    if (Date.now() - (await stat(directory)).mtimeMs > BUILD_RETENTION_MS)
      await rm(directory, { recursive: true });
  }
}

/** Returns the directory of a web build of the current sources, and builds it if there is none. */
export async function buildWebApp(variant: WebBuildVariant): Promise<string> {
  const buildsDirectory = path.join(variant === 'dev' ? DEV_DIRECTORY : APP_DIRECTORY, '.cache/web');
  await mkdir(buildsDirectory, { recursive: true });
  const releaseLock = await lockfile.lock(buildsDirectory, {
    retries: { forever: true, factor: 1 },
    stale: 30_000,
  });
  try {
    const buildDirectory = path.join(buildsDirectory, await hashSources(variant));
    if (!existsSync(buildDirectory)) {
      console.error(`Building the ${variant} web app…`);
      await removeOldBuilds(buildsDirectory);
      await exportWebApp(variant, `${buildDirectory}-partial`);
      await rename(`${buildDirectory}-partial`, buildDirectory);
    }
    return buildDirectory;
  } finally {
    await releaseLock();
  }
}
