import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createContentFixture, createTemporaryDirectory } from '../../../test/support/content-fixture';
import { readLiveManifest } from '../../../test/support/published-site';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');

/** Runs with an empty PATH, so that a dependency on a system program fails. */
function runTrails(...args) {
  const mainPath = path.join(import.meta.dirname, 'main.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', mainPath, ...args], {
    encoding: 'utf8',
    env: { ...process.env, PATH: '' },
  });
}

test('a relative path resolves from where the user ran npm', () => {
  const cwd = createTemporaryDirectory();
  spawnSync('npm', ['--prefix', REPOSITORY_DIRECTORY, 'run', 'trails', '--', 'init', 'my guide'], { cwd });
  expect(existsSync(path.join(cwd, 'my guide/guide.yaml'))).toBe(true);
});

test('publish --json prints only JSON on stdout, even with warnings', async () => {
  const fixture = await createContentFixture();
  fixture.editTrail((trail) => delete trail.summary);
  const { status, stdout } = runTrails(
    'publish',
    fixture.contentDirectory,
    '--to',
    fixture.siteDirectory,
    '--json',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    version: readLiveManifest(fixture.siteDirectory).version,
    problems: [{ severity: 'warning' }],
  });
});

test('check exits with 1 for an error', async () => {
  const fixture = await createContentFixture();
  fixture.removeFile('trails/river/route.gpx');
  expect(runTrails('check', fixture.contentDirectory)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('1 error and 0 warnings'),
  });
});

test('check --strict exits with 1 for a warning', async () => {
  const fixture = await createContentFixture();
  fixture.editTrail((trail) => delete trail.summary);
  expect(runTrails('check', fixture.contentDirectory, '--strict')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('0 errors and 1 warning'),
  });
});

test('a user error is one line on stderr, with no stack trace', () => {
  expect(runTrails('check', path.join(createTemporaryDirectory(), 'absent'))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: There is no folder .*\n$/),
  });
});
