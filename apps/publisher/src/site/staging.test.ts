import { execFile } from 'node:child_process';
import { existsSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test, vi } from 'vitest';
import { createContentFixture } from '../../../../test/support/content-fixture';
import {
  expectCompleteSite,
  listVersionDirectories,
  readLiveManifest,
} from '../../../../test/support/published-site';
import { publishGuide } from '../publish/publish-guide';
import { getStatePath } from './layout';
import { runWithSiteLock } from './lock';
import { readManifest } from './manifests';
import { getObjectPath } from './object-store';
import { commitVersion } from './staging';

const MAIN_PATH = path.join(import.meta.dirname, '../main.ts');
const KILL_MODULE_URL = new URL('../../../../test/support/kill-at-file-operation.mjs', import.meta.url).href;

async function publishUntilKilled({ contentDirectory, siteDirectory }, functionName, callNumber) {
  const args = [
    '--import',
    'tsx',
    '--import',
    KILL_MODULE_URL,
    MAIN_PATH,
    'publish',
    contentDirectory,
    '--to',
    siteDirectory,
  ];
  const env = { ...process.env, KILL_FUNCTION: functionName, KILL_CALL_NUMBER: String(callNumber) };
  await expect(promisify(execFile)(process.execPath, args, { env })).rejects.toMatchObject({
    signal: 'SIGKILL',
  });
}

function expireLock(siteDirectory) {
  const lockPath = getStatePath(siteDirectory, 'lock');
  if (existsSync(lockPath)) utimesSync(lockPath, 0, 0);
}

test.each([
  ['while linking files', 'link', 3],
  ['before the version directory is renamed', 'rename', 1],
  ['before the manifest is renamed', 'rename', 2],
])(
  'a kill %s leaves the old version live and nothing that outlasts the next publish',
  async (_moment, functionName, callNumber) => {
    const fixture = await createContentFixture();
    const first = await publishGuide(fixture);
    fixture.editTrail((trail) => (trail.title.en = 'Edited'));

    await publishUntilKilled(fixture, functionName, callNumber);
    expect(readLiveManifest(fixture.siteDirectory).version).toBe(first.version);
    expectCompleteSite(fixture.siteDirectory);

    expireLock(fixture.siteDirectory);
    const second = await publishGuide(fixture);
    expect(listVersionDirectories(fixture.siteDirectory)).toEqual([first.version, second.version]);
    expectCompleteSite(fixture.siteDirectory);
  },
);

test('concurrent publishes of the same content create one version', async () => {
  const fixture = await createContentFixture();
  await Promise.all([publishGuide(fixture), publishGuide(fixture), publishGuide(fixture)]);
  expect(listVersionDirectories(fixture.siteDirectory)).toHaveLength(1);
  expectCompleteSite(fixture.siteDirectory);
});

test('a publish does not replace a version from a command that started after it', async () => {
  const fixture = await createContentFixture();
  const { siteDirectory } = fixture;
  await publishGuide(fixture);
  fixture.editTrail((trail) => (trail.title.en = 'Edited'));

  let earlierPublish;
  await runWithSiteLock(siteDirectory, undefined, async () => {
    const stages = [];
    earlierPublish = publishGuide({ ...fixture, onProgress: ({ stage }) => stages.push(stage) });
    await vi.waitFor(() => expect(stages).toContain('Waiting for another command to finish'), 30_000);
    const laterManifest = { ...(await readManifest(siteDirectory)), version: Date.now() };
    await commitVersion(siteDirectory, laterManifest, (file) => getObjectPath(siteDirectory, file.sha256));
  });
  await expect(earlierPublish).rejects.toThrow('went live while this one was being prepared');
});
