import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServer, type ServerOptions } from '@trails/server';
import { onTestFinished } from 'vitest';
import { createMemoryUsageStore } from '../../dev/server/memory-usage-store';

/** Returns a small manifest, which the caller may modify. */
export function createManifestJson() {
  const createPoint = (id: string, order: number, title: { cy: string; en: string }) => ({
    id,
    order,
    title,
    lat: 51.63,
    lng: -3.93,
    images: ['plate.jpg'],
    audio: { cy: `${id}-cy.mp3`, en: `${id}-en.mp3` },
    transcript: { cy: 'Croeso i’r **tŷ**.', en: 'Welcome to the **house**.' },
    durationSec: { cy: 65, en: 58 },
  });
  const imageInfo = {
    'plate.jpg': {
      thumbnail: 'plate-small.jpg',
      alt: { cy: 'Simnai dal', en: 'A tall chimney' },
      credit: { cy: 'Archif y ddinas', en: 'City archive' },
    },
  };
  return {
    version: 3,
    publishedAt: '2027-01-01T00:00:00Z',
    guide: {
      name: { cy: 'Llwybrau’r Cwm', en: 'Valley Trails' },
      tagline: { cy: 'Cerdded a gwrando', en: 'Walk and listen' },
      coverImage: 'plate.jpg',
      imageInfo,
    },
    trails: [
      {
        id: 'river',
        slug: 'riverside',
        kind: 'walk',
        title: { cy: 'Glan yr Afon', en: 'Riverside' },
        imageInfo,
        points: [
          createPoint('weir', 1, { cy: 'Y gored', en: 'The weir' }),
          createPoint('bridge', 2, { cy: 'Y bont', en: 'The bridge' }),
        ],
      },
    ],
  };
}

/** Creates a directory that holds `files`, keyed by relative path, until the current test finishes. */
export async function createDirectoryFixture(files: Record<string, string | Buffer>): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'trails-server-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  for (const [relativePath, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
  return directory;
}

/** Replaces the manifest by an atomic rename, as `trails publish` does. */
export async function replaceManifest(siteDirectory: string, manifest: unknown): Promise<void> {
  const temporaryPath = path.join(siteDirectory, '.manifest.tmp');
  await writeFile(temporaryPath, JSON.stringify(manifest));
  await rename(temporaryPath, path.join(siteDirectory, 'manifest.json'));
}

interface ServerFixtureOptions extends Partial<ServerOptions> {
  /** Null leaves the site unpublished. */
  manifest?: unknown;
  siteFiles?: Record<string, string | Buffer>;
}

/** Creates a server for `inject`, with an in-memory usage store, until the current test finishes. */
export async function createServerFixture({
  manifest = createManifestJson(),
  siteFiles = {},
  ...serverOptions
}: ServerFixtureOptions = {}) {
  const siteDirectory = await createDirectoryFixture(siteFiles);
  if (manifest !== null) await replaceManifest(siteDirectory, manifest);
  const usageStore = createMemoryUsageStore();
  const server = await createServer({ siteDirectory, usageStore, ...serverOptions });
  onTestFinished(() => server.close());
  return { server, siteDirectory, usageStore };
}
