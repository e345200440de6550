import { calculateDistanceM } from '@trails/walk';
import { formatDistance } from '../../cli/format';
import { MAX_POSITION_DISAGREEMENT_M } from '../columns/read-position';
import { describeFields, type ImportedPoint } from '../point-values';
import type { Messages } from '../problems';
import { applyValues } from './apply-values';
import { matchPoints } from './match-points';
import type { SourceKind, TrailPoint } from './trail-point';

/**
 * Returns the trail's points with the new ones inserted, each after the point that precedes it in
 * `listedPoints`. If `isReordered`, the listed points also take the order of the list among themselves.
 */
function orderPoints(
  trailPoints: TrailPoint[],
  listedPoints: TrailPoint[],
  isReordered: boolean,
): TrailPoint[] {
  const knownPoints = new Set(trailPoints);
  // A run is a known point followed by its new points. New points at the start of the list join the first run.
  const runs = new Map<TrailPoint, TrailPoint[]>();
  let run: TrailPoint[] = [];
  for (const point of listedPoints) {
    if (knownPoints.has(point)) {
      if (runs.size > 0) run = [];
      runs.set(point, run);
    }
    run.push(point);
  }
  if (runs.size === 0) return [...trailPoints, ...run];

  const runsInListOrder = runs.values();
  return trailPoints.flatMap((point) => {
    const ownRun = runs.get(point);
    if (!ownRun) return [point];
    return isReordered ? (runsInListOrder.next().value ?? []) : ownRun;
  });
}

/** True if the source lists its points in another order than at the last import. A sheet outranks a map file. */
function hasNewOrder(matchedPoints: TrailPoint[], kind: SourceKind): boolean {
  if (kind === 'map' && matchedPoints.some((point) => point.history.sheet)) return false;
  const lastIndexes = matchedPoints.flatMap((point) => point.history[kind]?.index ?? []);
  if (lastIndexes.length < matchedPoints.length) return kind === 'sheet';
  return lastIndexes.some((lastIndex, index) => lastIndex > (lastIndexes[index + 1] ?? Infinity));
}

function reportDistantMarker(
  { locations, values }: TrailPoint,
  row: ImportedPoint,
  messages: Messages,
): void {
  if (!locations.map || !values.position || !row.values.position) return;
  const distanceM = calculateDistanceM(values.position, row.values.position);
  if (distanceM <= MAX_POSITION_DISAGREEMENT_M) return;
  messages.notes.push(
    `${row.location}: its position is ${formatDistance(distanceM)} from that of ${locations.map}.`,
  );
}

/** Applies the points of one source to `trailPoints`, and returns those and the new points in order. */
export function mergePoints(
  trailPoints: TrailPoint[],
  importedPoints: ImportedPoint[],
  kind: SourceKind,
  messages: Messages,
): TrailPoint[] {
  const matches = matchPoints(importedPoints, trailPoints, kind);
  const isReordered = hasNewOrder(
    importedPoints.flatMap((imported) => matches.get(imported) ?? []),
    kind,
  );

  const listedPoints = importedPoints.map((imported, index) => {
    const point = matches.get(imported) ?? { id: '', values: {}, history: {}, locations: {} };
    if (kind === 'sheet') reportDistantMarker(point, imported, messages);
    const keptFields = applyValues(point, imported, kind, index);
    if (kind === 'sheet' && keptFields.length > 0) {
      messages.notes.push(
        `${imported.location}: the trail keeps its own ${describeFields(keptFields)}, edited after this row was imported.`,
      );
    }
    return point;
  });
  return orderPoints(trailPoints, listedPoints, isReordered);
}
