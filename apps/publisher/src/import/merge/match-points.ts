import { DEFAULT_RADIUS_M, LANGUAGES } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';
import { MAX_POSITION_DISAGREEMENT_M } from '../columns/read-position';
import type { ImportedPoint } from '../point-values';
import { normalizeWords } from '../values/text';
import { hashValue } from './hash-cells';
import {
  combineKeys,
  identifyImportedPoint,
  identifyTrailPoint,
  isStableReference,
  listIdKeys,
  listLastCellKeys,
  listNarrationKeys,
  listPhotoKeys,
  listPositionKeys,
  listReferenceKeys,
  listTitleKeys,
  type Identity,
  type KeyLister,
} from './match-keys';
import type { SourceKind, TrailPoint } from './trail-point';

function calculateSeparationM(
  { values: first }: ImportedPoint,
  { values: second }: TrailPoint,
): number | undefined {
  return first.position && second.position && calculateDistanceM(first.position, second.position);
}

/** False if the two are different places although they share a key, such as two plaques called "Plaque". */
function canBeSamePoint(imported: ImportedPoint, point: TrailPoint, kind: SourceKind): boolean {
  const isDistant = (calculateSeparationM(imported, point) ?? 0) > MAX_POSITION_DISAGREEMENT_M;
  const lastReferenceHash = point.history[kind]?.hashes.reference;
  if (isDistant && lastReferenceHash && isStableReference(imported.reference)) {
    if (imported.reference !== point.id && hashValue(imported.reference) !== lastReferenceHash) return false;
  }

  // Two sheets of one import can complete each other, but neither can move or rename the other's point.
  if (!point.locations[kind]) return true;
  if (isDistant) return false;
  return LANGUAGES.every((language) => {
    const [first, second] = [imported.values[`title.${language}`], point.values[`title.${language}`]];
    return !first || !second || normalizeWords(first) === normalizeWords(second);
  });
}

function groupByKeys<Item>(identities: Map<Item, Identity>, listKeys: KeyLister): Map<string, Set<Item>> {
  const groups = new Map<string, Set<Item>>();
  for (const [item, identity] of identities) {
    for (const key of listKeys(identity)) groups.set(key, (groups.get(key) ?? new Set<Item>()).add(item));
  }
  return groups;
}

/** Pairs each imported point with the trail's point for the same place, trying the strongest evidence first. */
export function matchPoints(
  importedPoints: ImportedPoint[],
  trailPoints: TrailPoint[],
  kind: SourceKind,
): Map<ImportedPoint, TrailPoint> {
  const matches = new Map<ImportedPoint, TrailPoint>();
  if (trailPoints.length === 0) return matches;
  const unmatchedImports = new Map(
    importedPoints.map((imported) => [imported, identifyImportedPoint(imported)]),
  );
  const unmatchedPoints = new Map(trailPoints.map((point) => [point, identifyTrailPoint(point, kind)]));

  function addMatch(imported: ImportedPoint, point: TrailPoint): void {
    if (
      !unmatchedImports.has(imported) ||
      !unmatchedPoints.has(point) ||
      !canBeSamePoint(imported, point, kind)
    )
      return;
    matches.set(imported, point);
    unmatchedImports.delete(imported);
    unmatchedPoints.delete(point);
  }

  /** Calls `matchGroup` with the unmatched points of both sides that share each key. */
  function matchByKeys(
    listKeys: KeyLister,
    matchGroup: (imports: ImportedPoint[], points: TrailPoint[]) => void,
  ): void {
    if (unmatchedImports.size === 0 || unmatchedPoints.size === 0) return;
    const pointsByKey = groupByKeys(unmatchedPoints, listKeys);
    for (const [key, imports] of groupByKeys(unmatchedImports, listKeys)) {
      matchGroup([...imports], [...(pointsByKey.get(key) ?? [])]);
    }
  }

  function matchInOrder(imports: ImportedPoint[], points: TrailPoint[]): void {
    imports.forEach((imported, index) => points[index] && addMatch(imported, points[index]));
  }

  function matchIfUnique(imports: ImportedPoint[], points: TrailPoint[]): void {
    if (imports.length === 1 && points.length === 1) matchInOrder(imports, points);
  }

  function matchNearest(imports: ImportedPoint[], points: TrailPoint[], maxDistanceM = Infinity): void {
    const pairs = imports.flatMap((imported) =>
      points
        .map((point) => ({
          imported,
          point,
          distanceM: calculateSeparationM(imported, point) ?? Number.MAX_VALUE,
        }))
        .filter(({ distanceM }) => distanceM <= maxDistanceM),
    );
    pairs.sort((first, second) => first.distanceM - second.distanceM);
    for (const { imported, point } of pairs) addMatch(imported, point);
  }

  matchByKeys(listIdKeys, matchInOrder);
  matchByKeys(combineKeys(listTitleKeys, listPositionKeys), matchInOrder);
  matchByKeys(combineKeys(listTitleKeys, listNarrationKeys), matchIfUnique);
  matchByKeys(listTitleKeys, matchNearest);
  matchByKeys(listPositionKeys, matchInOrder);
  matchByKeys(listLastCellKeys, matchIfUnique);
  matchByKeys(listNarrationKeys, matchIfUnique);

  // Weak evidence counts only in a revision of an earlier file. In a file of other places it would overwrite points.
  const isRevision = matches.size >= unmatchedImports.size;
  if (isRevision) {
    matchByKeys(listPhotoKeys, matchIfUnique);
    matchNearest([...unmatchedImports.keys()], [...unmatchedPoints.keys()], DEFAULT_RADIUS_M);
    matchByKeys(listReferenceKeys, matchIfUnique);
  }
  return matches;
}
