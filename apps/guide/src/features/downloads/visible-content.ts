import type { Guide, Manifest, Trail } from '@trails/content';
import { shallow } from 'zustand/vanilla/shallow';
import { listOwnerFiles, type TrailPackage } from './asset-files';

/** The content that screens show. A downloaded copy takes the place of the manifest's until it is updated. */
export interface VisibleContent {
  trails: Trail[];
  guide: Guide | null;
}

/** Returns `previous` if it is shallowly equal to `next`, so that unchanged content keeps its identity. */
function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

function selectTrails(manifest: Manifest | null, packages: TrailPackage[], previousTrails: Trail[]): Trail[] {
  const latestTrails = manifest?.trails ?? [];
  const downloadedTrails = packages.map(({ trail }) => trail);
  const findTrail = (trails: Trail[], trailId: string) => trails.find(({ id }) => id === trailId);

  const publishedTrails = latestTrails.map((latest) => {
    const downloaded = findTrail(downloadedTrails, latest.id);
    if (!downloaded) return latest;
    // Access notes can warn of a closure, so the newest ones show without an update.
    if (shallow(downloaded.accessNotes, latest.accessNotes)) return downloaded;
    return reuseIfEqual(findTrail(previousTrails, latest.id), {
      ...downloaded,
      accessNotes: latest.accessNotes,
    });
  });
  const withdrawnTrails = downloadedTrails.filter((trail) => !findTrail(latestTrails, trail.id));
  return [...publishedTrails, ...withdrawnTrails];
}

/** Returns the latest guide, with a downloaded guide's pictures if no download holds the latest ones. */
function selectGuide(manifest: Manifest | null, packages: TrailPackage[]): Guide | null {
  const [downloaded] = packages
    .map(({ guide }) => guide)
    .sort((first, second) => second.contentVersion - first.contentVersion);
  const latest = manifest?.guide;
  if (!latest || !downloaded) return latest ?? downloaded ?? null;

  const downloadedNames = new Set(listOwnerFiles(downloaded).map((file) => file.fileName));
  if (listOwnerFiles(latest).every((file) => downloadedNames.has(file.fileName))) return latest;

  const { contentVersion, coverImage, overviewMap, frames, assets, imageInfo } = downloaded;
  return { ...latest, contentVersion, coverImage, overviewMap, frames, assets, imageInfo };
}

export function selectVisibleContent(
  manifest: Manifest | null,
  installedPackages: TrailPackage[],
  previous: VisibleContent,
): VisibleContent {
  return {
    trails: reuseIfEqual(previous.trails, selectTrails(manifest, installedPackages, previous.trails)),
    guide: reuseIfEqual(previous.guide, selectGuide(manifest, installedPackages)),
  };
}
