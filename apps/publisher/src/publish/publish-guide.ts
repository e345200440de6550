import { mkdir } from 'node:fs/promises';
import { parseManifest } from '@trails/content';
import { checkGuide } from '../check/check-guide';
import type { ProgressListener } from '../cli/task-queue';
import { UserError } from '../cli/user-error';
import { readBuildCache, writeBuildCache } from '../site/cache-file';
import { getStatePath } from '../site/layout';
import { runWithSiteLock } from '../site/lock';
import { hashContent, readManifest } from '../site/manifests';
import type { ManifestContent } from '../site/manifests';
import { getObjectPath } from '../site/object-store';
import { calculateNextVersion, commitVersion } from '../site/staging';
import { findDamagedFile, validatePublishTarget } from '../site/validate-site';
import { countErrors, type Problem } from '../source/problem';
import { AssetBuilder } from './asset-builder';
import { buildManifestContent } from './build-manifest';
import { ContentError } from './content-error';

export interface PublishOptions {
  contentDirectory: string;
  siteDirectory: string;
  /** Replaces the map data that guide.yaml names. */
  mapFile?: string;
  onProgress?: ProgressListener;
}

export interface PublishResult {
  /** The version that is now live. */
  version: number;
  /** False if the live version already had this content. */
  isChanged: boolean;
  trailCount: number;
  pointCount: number;
  /** True if a walk's map was rendered with no map data. */
  hasBlankMaps: boolean;
  /** Warnings only. */
  problems: Problem[];
}

/** Makes `content` live unless it already is. Requires the site lock. */
async function releaseContent(
  siteDirectory: string,
  content: ManifestContent,
  startTimeMs: number,
): Promise<Pick<PublishResult, 'version' | 'isChanged'>> {
  const live = await readManifest(siteDirectory);
  if (live !== null && hashContent(live) === hashContent(content) && !findDamagedFile(siteDirectory, live)) {
    return { version: live.version, isChanged: false };
  }
  // A version is its command's start time, so one in this range was published from newer content than ours.
  if (live !== null && live.version > startTimeMs && live.version <= Date.now()) {
    throw new UserError(
      `Version ${live.version} went live while this one was being prepared, and was kept.`,
      {
        fix: 'Publish again to replace it.',
      },
    );
  }

  const version = await calculateNextVersion(siteDirectory, live?.version ?? 0, startTimeMs);
  const manifest = { version, publishedAt: new Date().toISOString(), ...content };
  const { problems } = parseManifest(manifest);
  if (problems.length > 0) throw new Error(`The built manifest is invalid: ${problems.join('; ')}`);
  await commitVersion(siteDirectory, manifest, (file) => getObjectPath(siteDirectory, file.sha256));
  return { version, isChanged: true };
}

/** Checks and builds the content, then makes it live atomically. Throws a ContentError if it has errors. */
export async function publishGuide({
  contentDirectory,
  siteDirectory,
  mapFile,
  onProgress,
}: PublishOptions): Promise<PublishResult> {
  const startTimeMs = Date.now();
  await validatePublishTarget(siteDirectory, contentDirectory);
  const cache = await readBuildCache(siteDirectory);
  const { guide, problems } = await checkGuide({ contentDirectory, mapFile, onProgress }, cache);
  if (countErrors(problems) > 0) throw new ContentError(problems);

  await mkdir(getStatePath(siteDirectory, 'objects'), { recursive: true });
  const content = await buildManifestContent(guide, new AssetBuilder(siteDirectory, cache, onProgress));
  await writeBuildCache(siteDirectory, cache);
  const release = await runWithSiteLock(siteDirectory, onProgress, () =>
    releaseContent(siteDirectory, content, startTimeMs),
  );
  return {
    ...release,
    trailCount: guide.trails.length,
    pointCount: guide.trails.flatMap((trail) => trail.points).length,
    hasBlankMaps:
      guide.mapData === null &&
      guide.trails.some((trail) => trail.kind === 'walk' && trail.mapImage === null),
    problems,
  };
}
