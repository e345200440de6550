import { isDeepStrictEqual } from 'node:util';
import { getOtherLanguage, LANGUAGES } from '@trails/content';
import { listFields, type FieldName, type ImportedPoint, type PointImage } from '../point-values';
import { removeContentHash } from '../trail/media-name';
import { normalizeWords } from '../values/text';
import { hashCells } from './hash-cells';
import type { SourceKind, TrailPoint } from './trail-point';

/** Fills whatever `images` leaves blank from the current image of the same name. */
function mergeImages(images: PointImage[], currentImages: PointImage[]): PointImage[] {
  const mergeImage = (image: PointImage, current: PointImage | undefined): PointImage => ({
    file: image.file || (current?.file ?? ''),
    alt: { ...current?.alt, ...image.alt },
    credit: { ...current?.credit, ...image.credit },
  });
  const unnamedImage = images.find((image) => !image.file);
  if (unnamedImage)
    return currentImages.map((current, index) => (index === 0 ? mergeImage(unnamedImage, current) : current));
  return images.map((image) => {
    const name = removeContentHash(image.file);
    return mergeImage(
      image,
      currentImages.find((current) => removeContentHash(current.file) === name),
    );
  });
}

/** A marker's name is often a label such as "WPT 003", so it replaces only what a map file gave before. */
function canReplaceField(point: TrailPoint, field: FieldName, kind: SourceKind): boolean {
  if (kind === 'sheet' || field === 'position') return true;
  return point.history.map?.hashes[field] !== undefined && point.history.sheet?.hashes[field] === undefined;
}

/** Removes a new title that is only a marker's name in the other language, so that `check` reports the gap. */
export function removeUntranslatedTitle({ values, storedValues, history: { map, sheet } }: TrailPoint): void {
  for (const language of LANGUAGES) {
    const [field, otherField] = [`title.${language}`, `title.${getOtherLanguage(language)}`] as const;
    const isMarkerName = map?.hashes[field] && !map.hashes[otherField] && !sheet?.hashes[field];
    if (!isMarkerName || storedValues?.[field]) continue;
    if (normalizeWords(values[field] ?? '') === normalizeWords(values[otherField] ?? ''))
      values[field] = undefined;
  }
}

/**
 * Applies to `point` each value of `imported` that has changed since the last import, or that `point` lacks.
 * `index` is the point's index in its source. Returns the fields in which `point` keeps a value other than the imported one.
 */
export function applyValues(
  point: TrailPoint,
  imported: ImportedPoint,
  kind: SourceKind,
  index: number,
): FieldName[] {
  const lastHashes = point.history[kind]?.hashes;
  const hashes = hashCells(imported);
  const keptFields: FieldName[] = [];
  const values = { ...imported.values };
  if (values.images) values.images = mergeImages(values.images, point.values.images ?? []);
  if (values.images?.length === 0) delete values.images;

  for (const field of listFields(values)) {
    const hasChanged = hashes[field] !== lastHashes?.[field];
    if (point.values[field] === undefined || (hasChanged && canReplaceField(point, field, kind))) {
      Object.assign(point.values, { [field]: values[field] });
    } else if (!isDeepStrictEqual(point.values[field], values[field])) {
      keptFields.push(field);
    }
  }

  point.reference = imported.reference ?? point.reference;
  point.history[kind] = { index, hashes: { ...lastHashes, ...hashes } };
  point.locations[kind] = imported.location;
  return keptFields;
}
