import { hasTranslation, type SourcePoint, type SourceTrail } from '../source/model';

function inheritFields(point: SourcePoint, original: SourcePoint): SourcePoint {
  // Transcript and audio are inherited together, so that they always match.
  const { transcript, audio } = hasTranslation(point.transcript) ? point : original;
  return {
    ...point,
    title: hasTranslation(point.title) ? point.title : original.title,
    images: point.images.length > 0 ? point.images : original.images,
    transcript,
    audio,
  };
}

/** Fills each point that has `sameAs` with the fields that it does not set itself. */
export function expandSameAs(trails: SourceTrail[]): SourceTrail[] {
  const pointsById = new Map(trails.flatMap((trail) => trail.points).map((point) => [point.id, point]));
  return trails.map((trail) => ({
    ...trail,
    points: trail.points.map((point) => {
      const original = point.sameAs === null ? undefined : pointsById.get(point.sameAs);
      return original === undefined ? point : inheritFields(point, original);
    }),
  }));
}
