import { hasPosition, type Language, type Position, type Trail } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';
import type { AudioOutput } from '../../ports/audio';
import { hasAudio } from './narration-item';
import { buildPlaylist, type AssetResolver } from './playlist';

/** A multiple of a point's radius that is larger than the Wide sensitivity's. */
const PRELOAD_RADIUS_FACTOR = 2;

/** Returns a function that opens the clip of a point that the walker is about to reach, so that it starts at once. */
export function createClipPreloader(trail: Trail, audio: AudioOutput, assets: AssetResolver) {
  const remainingPoints = new Set(trail.points.filter(hasAudio).filter(hasPosition));

  return async function preloadNearbyClip(position: Position, language: Language): Promise<void> {
    const point = [...remainingPoints].find(
      (candidate) => calculateDistanceM(position, candidate) <= candidate.radiusM * PRELOAD_RADIUS_FACTOR,
    );
    if (!point) return;
    remainingPoints.delete(point);
    const [track] = await buildPlaylist({ trail, point }, { language, assets, isOnline: true });
    if (track) audio.preload(track.uri);
  };
}
