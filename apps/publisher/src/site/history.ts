import { getVersionDirectory } from './layout';
import { hashContent, listVersionNumbers, readManifest, type SiteManifest } from './manifests';
import { requireLiveManifest } from './validate-site';

export interface VersionSummary {
  version: number;
  publishedAt: string;
  restoredFrom: number | null;
  isLive: boolean;
  trailCount: number;
  contentSha256: string;
}

/** Yields one manifest at a time, oldest first, so that memory does not grow with the number of versions. */
export async function* readVersionManifests(siteDirectory: string): AsyncGenerator<SiteManifest> {
  for (const version of await listVersionNumbers(siteDirectory)) {
    const manifest = await readManifest(getVersionDirectory(siteDirectory, version));
    if (manifest?.version === version) yield manifest;
  }
}

/** Returns the live version and the earlier ones that the site still has, oldest first. */
export async function listVersions(siteDirectory: string): Promise<VersionSummary[]> {
  const live = await requireLiveManifest(siteDirectory);
  const summaries: VersionSummary[] = [];
  for await (const manifest of readVersionManifests(siteDirectory)) {
    const { version, publishedAt, restoredFrom = null, trails } = manifest;
    if (version > live.version) break;
    const contentSha256 = hashContent(manifest);
    summaries.push({
      version,
      publishedAt,
      restoredFrom,
      isLive: version === live.version,
      trailCount: trails.length,
      contentSha256,
    });
  }
  return summaries;
}
