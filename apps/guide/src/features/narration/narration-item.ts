import { selectTranslation, type Trail, type Waypoint } from '@trails/content';

/** A point with the copy of its trail that its assets belong to. */
export interface NarrationItem {
  trail: Trail;
  point: Waypoint;
}

export function hasAudio(point: Waypoint): boolean {
  return selectTranslation(point.audio, 'cy') !== undefined;
}

export function isSameItem(first: NarrationItem | null, second: NarrationItem | null): boolean {
  return first !== null && first.point.id === second?.point.id && first.trail.id === second.trail.id;
}

export function findItem(trails: Trail[], pointId: string): NarrationItem | undefined {
  for (const trail of trails) {
    const point = trail.points.find(({ id }) => id === pointId);
    if (point) return { trail, point };
  }
  return undefined;
}

export function getPointIndex({ trail, point }: NarrationItem): number {
  return trail.points.findIndex(({ id }) => id === point.id);
}
