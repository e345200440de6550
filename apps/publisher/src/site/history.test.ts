import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  createContentFixture,
  createImage,
  createTemporaryDirectory,
} from '../../../../test/support/content-fixture';
import {
  expectCompleteSite,
  listVersionDirectories,
  readLiveManifest,
} from '../../../../test/support/published-site';
import { publishGuide } from '../publish/publish-guide';
import { getStatePath, getVersionDirectory } from './layout';
import { pruneSite } from './prune';
import { rollBackSite } from './rollback';

const COLOURS = ['red', 'green', 'blue'];
const MS_PER_DAY = 86_400_000;

afterEach(() => vi.useRealTimers());

/** Publishes one version for each age. Each has the next of COLOURS as its title and picture. */
async function publishVersions(...agesInDays) {
  const fixture = await createContentFixture();
  const versions = [];
  for (const [index, ageInDays] of agesInDays.entries()) {
    fixture.editTrail((trail) => (trail.title.en = COLOURS[index]));
    fixture.writeFile('trails/river/images/bridge.jpg', await createImage(COLOURS[index]).jpeg().toBuffer());
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - ageInDays * MS_PER_DAY });
    versions.push((await publishGuide(fixture)).version);
    vi.useRealTimers();
  }
  return { siteDirectory: fixture.siteDirectory, versions };
}

function readLiveTitle(siteDirectory) {
  return readLiveManifest(siteDirectory).trails[0].title.en;
}

describe('rollBackSite', () => {
  test('publishes the previous content as a higher version', async () => {
    const { siteDirectory, versions } = await publishVersions(2, 1);
    const { version } = await rollBackSite({ siteDirectory });
    expect(version).toBeGreaterThan(versions[1]);
    expect(readLiveTitle(siteDirectory)).toBe('red');
    expectCompleteSite(siteDirectory);
  });

  test('goes further back when repeated', async () => {
    const { siteDirectory } = await publishVersions(3, 2, 1);
    await rollBackSite({ siteDirectory });
    await rollBackSite({ siteDirectory });
    expect(readLiveTitle(siteDirectory)).toBe('red');
  });

  test('restores a named version', async () => {
    const { siteDirectory, versions } = await publishVersions(3, 2, 1);
    await rollBackSite({ siteDirectory, version: versions[0] });
    expect(readLiveTitle(siteDirectory)).toBe('red');
  });

  test('refuses when there is no earlier version', async () => {
    await expect(rollBackSite(await publishVersions(1))).rejects.toThrow('no earlier version');
  });

  test('refuses a version that has lost a file', async () => {
    const { siteDirectory, versions } = await publishVersions(2, 1);
    rmSync(path.join(getVersionDirectory(siteDirectory, versions[0]), 'guide/map.png'));
    await expect(rollBackSite({ siteDirectory })).rejects.toThrow('guide/map.png is missing');
  });
});

describe('pruneSite', () => {
  test('counts the days from when a version was superseded, not published', async () => {
    const { siteDirectory, versions } = await publishVersions(100, 31, 29);
    await pruneSite({ siteDirectory, retentionDays: 30 });
    expect(listVersionDirectories(siteDirectory)).toEqual(versions.slice(1));
  });

  test('keeps the live version at any age', async () => {
    const { siteDirectory } = await publishVersions(400, 300);
    await pruneSite({ siteDirectory, retentionDays: 30 });
    expectCompleteSite(siteDirectory);
  });

  test('deletes the picture and thumbnail that only the removed version used', async () => {
    const { siteDirectory } = await publishVersions(400, 300);
    const countObjects = () => readdirSync(getStatePath(siteDirectory, 'objects')).length;
    const initialCount = countObjects();
    await pruneSite({ siteDirectory, retentionDays: 30 });
    expect(countObjects()).toBe(initialCount - 2);
  });

  test('removes nothing in a dry run', async () => {
    const { siteDirectory, versions } = await publishVersions(400, 300);
    const { removedVersions } = await pruneSite({ siteDirectory, retentionDays: 30, isDryRun: true });
    expect(removedVersions).toEqual([versions[0]]);
    expect(listVersionDirectories(siteDirectory)).toEqual(versions);
  });

  test('leaves untouched a directory that is not a site', async () => {
    const siteDirectory = createTemporaryDirectory();
    await expect(pruneSite({ siteDirectory, retentionDays: 30 })).rejects.toThrow('No guide is published');
    expect(readdirSync(siteDirectory)).toEqual([]);
  });
});
