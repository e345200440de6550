import { getThumbnailPath, selectText, type AssetOwner, type Language, type Waypoint } from '@trails/content';
import type { AudioTrack } from '../../ports/audio';
import { getPointIndex, hasAudio, type NarrationItem } from './narration-item';

export interface AssetResolver {
  resolveAssetUri(owner: AssetOwner, path: string): Promise<string>;
  isAssetStored(owner: AssetOwner, path: string): boolean;
}

export interface PlaylistEntry extends AudioTrack {
  point: Waypoint;
}

interface PlaylistOptions {
  language: Language;
  assets: AssetResolver;
  isOnline: boolean;
}

/**
 * Selects the item alone on a walk, or an at-home trail's clips. Offline, the list ends before the next
 * clip that is not stored, because iOS would skip that clip without reporting an error.
 */
function selectPoints(item: NarrationItem, { language, assets, isOnline }: PlaylistOptions): Waypoint[] {
  const { trail } = item;
  if (trail.kind === 'walk') return [item.point];
  const startIndex = getPointIndex(item);
  const isMissing = (point: Waypoint) =>
    hasAudio(point) && !assets.isAssetStored(trail, selectText(point.audio, language));
  const endIndex = isOnline
    ? -1
    : trail.points.findIndex((point, index) => index > startIndex && isMissing(point));
  return (endIndex === -1 ? trail.points : trail.points.slice(0, endIndex)).filter(hasAudio);
}

/** Returns the tracks to load in order to play `item`. */
export function buildPlaylist(item: NarrationItem, options: PlaylistOptions): Promise<PlaylistEntry[]> {
  const { trail } = item;
  const { language, assets } = options;
  return Promise.all(
    selectPoints(item, options).map(async (point) => {
      const [image] = point.images;
      const [uri, artworkUri] = await Promise.all([
        assets.resolveAssetUri(trail, selectText(point.audio, language)),
        image && assets.resolveAssetUri(trail, getThumbnailPath(trail, image)),
      ]);
      const title = selectText(point.title, language);
      return { point, uri, artworkUri, title, albumTitle: selectText(trail.title, language) };
    }),
  );
}
