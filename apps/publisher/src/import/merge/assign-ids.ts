import { idSchema, MAX_ID_LENGTH } from '@trails/content';
import { getDisplayTitle } from '../point-values';
import { createSlug } from '../values/text';
import { isStableReference } from './match-keys';
import type { TrailPoint } from './trail-point';

/** Leaves room for a numeric suffix. */
const MAX_BASE_ID_LENGTH = MAX_ID_LENGTH - 6;

function getPreferredId({ reference, values }: TrailPoint, fallbackId: string): string {
  if (isStableReference(reference) && idSchema.safeParse(reference).success) return reference;
  return createSlug(getDisplayTitle(values) ?? '', fallbackId);
}

/** Gives each new point an id that is unique in the guide. Case is ignored, because ids name files. */
export function assignPointIds(points: TrailPoint[], slug: string, otherTrailsIds: string[]): void {
  const foreignIds = new Set(otherTrailsIds.map((id) => id.toLowerCase()));
  const usedIds = new Set([...foreignIds, ...points.map((point) => point.id.toLowerCase())]);
  for (const [index, point] of points.entries()) {
    if (point.id) continue;
    const preferredId = getPreferredId(point, `${slug}-${index + 1}`);
    const prefix = foreignIds.has(preferredId.toLowerCase()) ? `${slug}-` : '';
    const baseId = (prefix + preferredId).slice(0, MAX_BASE_ID_LENGTH);
    point.id = baseId;
    for (let suffix = 2; usedIds.has(point.id.toLowerCase()); suffix += 1) point.id = `${baseId}-${suffix}`;
    usedIds.add(point.id.toLowerCase());
  }
}
