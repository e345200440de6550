import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { glob } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP_DIRECTORY, ROOT_DIRECTORY } from '../../dev/server/paths';
import { runCommand, runExpo, STORE_SETTINGS } from './expo-command';

/** The Hermes compiler rejects syntax that phones cannot run. It has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

let temporaryDirectory;
beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'trails-bundles-'));
});
afterAll(() => rm(temporaryDirectory, { recursive: true }));

function exportBundle(platform) {
  const options = ['--output-dir', path.join(temporaryDirectory, platform), '--source-maps'];
  if (platform === 'web') return runCommand('npm', ['run', 'build', '--', ...options], APP_DIRECTORY);
  if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
  return runExpo(['export', '--platform', platform, ...options], APP_DIRECTORY, STORE_SETTINGS);
}

async function readOutputFiles(platform, pattern) {
  const files = await glob(pattern, { cwd: path.join(temporaryDirectory, platform), absolute: true });
  return Promise.all(files.map((file) => readFile(file, 'utf8')));
}

/** A source map either lists its sources, or is an index of other maps. */
function listMapSources({ sources, sections }) {
  return sources ?? sections.flatMap(({ map }) => listMapSources(map));
}

/** Returns the repository's own files that the source maps name, relative to its root. */
async function listSourceFiles(platform) {
  return (await readOutputFiles(platform, '**/*.map'))
    .flatMap((sourceMap) => listMapSources(JSON.parse(sourceMap)))
    .map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''))
    .filter((source) => !source.includes('node_modules/'));
}

describe.each([
  { platform: 'ios', ownAdapters: 'native', otherAdapters: 'web' },
  { platform: 'android', ownAdapters: 'native', otherAdapters: 'web' },
  { platform: 'web', ownAdapters: 'web', otherAdapters: 'native' },
])('the production bundle for $platform', ({ platform, ownAdapters, otherAdapters }) => {
  let sourceFiles;
  beforeAll(async () => {
    await exportBundle(platform);
    sourceFiles = await listSourceFiles(platform);
  });

  test('has the real adapters and the lazy screens', () => {
    expect(sourceFiles).toContain(`apps/guide/src/adapters/${ownAdapters}/location.ts`);
    expect(sourceFiles).toContain('apps/guide/src/features/walk/walk-screen.tsx');
  });

  test('has no development or test code', () => {
    expect(sourceFiles.filter((file) => /(^|\/)(dev|test|bench)\/|\.test\./.test(file))).toEqual([]);
  });

  test(`has no ${otherAdapters} adapter`, () => {
    const pattern = new RegExp(`/adapters/${otherAdapters}/|\\.${otherAdapters}\\.tsx?$`);
    expect(sourceFiles.filter((file) => pattern.test(file))).toEqual([]);
  });

  if (platform !== 'web') {
    test("is one file, which holds the server's address", async () => {
      const bundles = await readOutputFiles(platform, '**/*.{hbc,js}');
      expect(bundles.map((bundle) => bundle.includes(STORE_SETTINGS.EXPO_PUBLIC_SERVER_URL))).toEqual([true]);
    });
  }
});
