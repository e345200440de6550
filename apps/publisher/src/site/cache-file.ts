import writeFileAtomic from 'write-file-atomic';
import * as z from 'zod';
import { BuildCache } from '../source/build-cache';
import { getStatePath } from './layout';
import { readJsonFile } from './manifests';

/** Increment when an encoder, an inspector or the route reader gives a different result for the same input. */
const FORMAT_VERSION = 2;

const cacheFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  entries: z.record(z.string(), z.unknown()),
});

/** A cache file that is absent, damaged or of another format version gives an empty cache. */
export async function readBuildCache(siteDirectory: string): Promise<BuildCache> {
  const json = await readJsonFile(getStatePath(siteDirectory, 'cache.json'));
  return new BuildCache(cacheFileSchema.safeParse(json).data?.entries);
}

export function writeBuildCache(siteDirectory: string, cache: BuildCache): Promise<void> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, entries: cache.usedEntries });
  return writeFileAtomic(getStatePath(siteDirectory, 'cache.json'), json);
}
