import type { Language, Localized, Position } from '@trails/content';

export interface PointImage {
  /** Empty if a row describes a photo without naming it. */
  file: string;
  alt: Localized;
  credit: Localized;
}

export type TextField = `${'title' | 'text' | 'directions' | 'audio'}.${Language}`;

/** The fields of a point that an import can set. A blank cell gives no value. */
export interface PointValues extends Partial<Record<TextField, string>> {
  position?: Position;
  radiusM?: number;
  images?: PointImage[];
}

export type FieldName = keyof PointValues;

/** A place as one row or marker gives it. */
export interface ImportedPoint {
  /** Identifies the row or marker in messages. */
  location: string;
  /** The cell of the ID column. */
  reference?: string;
  values: PointValues;
}

/** Lists the fields that have a value. */
export function listFields(values: PointValues): FieldName[] {
  return (Object.keys(values) as FieldName[]).filter((field) => values[field] !== undefined);
}

export function getDisplayTitle(values: PointValues): string | undefined {
  return values['title.en'] ?? values['title.cy'];
}

const FIELD_LABELS: Record<FieldName, string> = {
  'title.cy': 'Welsh name',
  'title.en': 'English name',
  'text.cy': 'Welsh text',
  'text.en': 'English text',
  'directions.cy': 'Welsh directions',
  'directions.en': 'English directions',
  'audio.cy': 'Welsh recording',
  'audio.en': 'English recording',
  position: 'position',
  radiusM: 'radius',
  images: 'photos',
};

export function describeFields(fields: FieldName[]): string {
  return fields.map((field) => FIELD_LABELS[field]).join(', ');
}
