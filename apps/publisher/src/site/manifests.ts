import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getAssetDirectory, parseManifest, type AssetInfo, type ManifestJson } from '@trails/content';
import * as z from 'zod';
import { hasErrorCode } from '../cli/system-error';
import { calculateSha256 } from '../media/hash';
import { parseJson } from '../source/parse-json';
import { MANIFEST_FILE_NAME, parseVersionName } from './layout';

/** The part of a manifest that does not depend on when it was published. */
export type ManifestContent = Pick<ManifestJson, 'guide' | 'trails'>;

export interface SiteManifest extends ManifestJson {
  /** After a rollback, the version that first published this content. */
  restoredFrom?: number;
}

export interface VersionFile extends AssetInfo {
  /** Relative to the version's directory. */
  path: string;
}

const envelopeSchema = z.object({
  version: z.int(),
  publishedAt: z.iso.datetime({ offset: true }),
  trails: z.array(z.unknown()),
});

/** Returns the parsed JSON file, or undefined if it is absent or malformed. */
export async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    return parseJson(await readFile(filePath, 'utf8'));
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT', 'ENOTDIR', 'EISDIR')) return undefined;
    throw error;
  }
}

/** Reads the manifest of a site or version directory. Returns null if there is no valid one. */
export async function readManifest(directory: string): Promise<SiteManifest | null> {
  const json = await readJsonFile(path.join(directory, MANIFEST_FILE_NAME));
  return envelopeSchema.safeParse(json).success ? (json as SiteManifest) : null;
}

/** Returns the numbers of the site's version directories, ascending. */
export async function listVersionNumbers(siteDirectory: string): Promise<number[]> {
  const names = await readdir(siteDirectory);
  return names.flatMap((name) => parseVersionName(name) ?? []).sort((first, second) => first - second);
}

export function listVersionFiles({ guide, trails }: ManifestContent): VersionFile[] {
  const { manifest } = parseManifest({ version: 0, guide, trails });
  return [manifest.guide, ...manifest.trails].flatMap((owner) => {
    const directory = path.posix.relative('v0', getAssetDirectory(owner));
    return Object.entries(owner.assets).map(([assetPath, info]) => ({
      path: `${directory}/${assetPath}`,
      ...info,
    }));
  });
}

/** Equal for two manifests that differ only in their version and date. */
export function hashContent({ guide, trails }: ManifestContent): string {
  return calculateSha256(JSON.stringify([guide, trails]));
}
