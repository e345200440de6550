import { isDeepStrictEqual } from 'node:util';
import type { SourceContent } from '../formats/source-content';
import { listFields, type FieldName, type PointValues } from '../point-values';
import type { PointHistory } from './import-history';

export type SourceKind = SourceContent['kind'];

/** A point of the trail while sources are merged into it. */
export interface TrailPoint {
  /** Empty for a new point, until `assignPointIds` runs. */
  id: string;
  values: PointValues;
  /** The values in the content directory. A new point has none. */
  storedValues?: PointValues;
  /** The point's index in the `points` list of trail.yaml. A new point has none. */
  storedIndex?: number;
  history: PointHistory;
  /** The cell of the ID column in this import. */
  reference?: string;
  /** The last row or marker of each source kind that gave this point in this import. */
  locations: Partial<Record<SourceKind, string>>;
}

/** Returns where this import gave `point`, or undefined if it did not. */
export function getImportLocation(point: TrailPoint): string | undefined {
  return point.locations.sheet ?? point.locations.map;
}

export function listChangedFields({ values, storedValues }: TrailPoint): FieldName[] {
  return listFields(values).filter((field) => !isDeepStrictEqual(values[field], storedValues?.[field]));
}
