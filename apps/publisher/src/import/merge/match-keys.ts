import { LANGUAGES } from '@trails/content';
import type { ImportedPoint, PointValues } from '../point-values';
import { normalizeWords } from '../values/text';
import { hashCells, hashValue } from './hash-cells';
import type { SourceKind, TrailPoint } from './trail-point';

/** What can identify an imported point or a trail's point. */
export interface Identity {
  values: PointValues;
  /** Hashes of the ids by which the point is known. */
  idHashes: string[];
  /** Hashes of the cells that gave the point, as in its history. */
  cellHashes: Record<string, string>;
}

/** Returns keys for one kind of evidence. Two points that share a key may be the same place. */
export type KeyLister = (identity: Identity) => string[];

/** Five decimal places of a degree are about a metre. */
const POSITION_KEY_DECIMALS = 5;

export const listIdKeys: KeyLister = ({ idHashes }) => idHashes;

/** A marker named "Y Cei / The Quay" also matches either name alone. */
export const listTitleKeys: KeyLister = ({ values }) => {
  const titles = LANGUAGES.flatMap((language) => values[`title.${language}`] ?? []);
  const names = new Set(titles.flatMap((title) => [title, ...title.split(/ [/|] /)]));
  return [...names].map(normalizeWords).filter(Boolean);
};

export const listPositionKeys: KeyLister = ({ values: { position } }) =>
  position
    ? [[position.lat, position.lng].map((degrees) => degrees.toFixed(POSITION_KEY_DECIMALS)).join()]
    : [];

export const listNarrationKeys: KeyLister = ({ values }) =>
  LANGUAGES.flatMap((language) =>
    [values[`text.${language}`] ?? [], values[`audio.${language}`] ?? []].flat(),
  );

export const listPhotoKeys: KeyLister = ({ values }) =>
  (values.images ?? []).flatMap((image) => image.file || []);

export const listReferenceKeys: KeyLister = ({ cellHashes }) =>
  cellHashes.reference ? [cellHashes.reference] : [];

/** Finds a point by the name or position that was last imported, though both have since been edited. */
export const listLastCellKeys: KeyLister = ({ cellHashes }) =>
  ['title.cy', 'title.en', 'position'].flatMap((field) => cellHashes[field] ?? []);

export function combineKeys(listFirst: KeyLister, listSecond: KeyLister): KeyLister {
  return (identity) =>
    listFirst(identity).flatMap((key) => listSecond(identity).map((other) => `${key}\0${other}`));
}

/** A number in the ID column may be a row number, which changes when rows are reordered. */
export function isStableReference(reference: string | undefined): reference is string {
  return reference !== undefined && !/^\d+$/.test(reference);
}

export function identifyImportedPoint(imported: ImportedPoint): Identity {
  const idHashes = isStableReference(imported.reference) ? [hashValue(imported.reference)] : [];
  return { values: imported.values, idHashes, cellHashes: hashCells(imported) };
}

export function identifyTrailPoint(point: TrailPoint, kind: SourceKind): Identity {
  const { map, sheet } = point.history;
  const idHashes = [hashValue(point.id), map?.hashes.reference ?? [], sheet?.hashes.reference ?? []].flat();
  return { values: point.values, idHashes, cellHashes: point.history[kind]?.hashes ?? {} };
}
