import { boundsSchema, DEFAULT_RADIUS_M, idSchema, LANGUAGES, MAX_ID_LENGTH, THEMES } from '@trails/content';
import type { Localized } from '@trails/content';
import * as z from 'zod';
import {
  MAX_IMAGES_PER_LIST,
  MAX_POINTS_PER_TRAIL,
  MAX_RADIUS_M,
  MAX_TRAIL_COUNT,
  MIN_RADIUS_M,
} from './limits';

// Each error message describes the expected value: `check` prints it as "Write MESSAGE."

/** Parses a missing key, and a key with no value, as `defaultValue`. */
function makeOptional<Schema extends z.ZodType, Default extends z.output<Schema> | null>(
  schema: Schema,
  defaultValue: Default,
) {
  return schema
    .nullish()
    .transform((value) => (value ?? defaultValue) as z.output<Schema> | Extract<Default, null>);
}

/** An empty item parses as null, so that the other items keep their index in the file. */
function createListSchema<Item extends z.ZodType>(itemSchema: Item, maxLength: number) {
  const listSchema = z
    .array(itemSchema.nullable(), 'a list, with "- " before each item')
    .max(maxLength, `at most ${maxLength} items`);
  return makeOptional(listSchema, []);
}

function createMappingSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.strictObject(shape, `{ ${Object.keys(shape).join(': …, ')}: … }`);
}

function createNumberSchema(min: number, max: number, description = `a number from ${min} to ${max}`) {
  return z
    .union([z.number(), z.string().trim().min(1, description).transform(Number)], description)
    .pipe(z.number(description).min(min, description).max(max, description));
}

const textSchema = z
  .union([z.string(), z.number()], 'text, in quotation marks')
  .transform((value) => String(value).trim());

const fileNameSchema = z.string('a file name').trim().min(1, 'a file name');

const sourceIdSchema = textSchema.refine(
  (id) => idSchema.safeParse(id).success,
  `up to ${MAX_ID_LENGTH} letters without accents, digits and hyphens, such as old-bridge`,
);

const translationsSchema = createMappingSchema({
  cy: textSchema.nullish(),
  en: textSchema.nullish(),
}).transform((translations) => {
  const localized: Localized = {};
  for (const language of LANGUAGES) {
    if (translations[language]) localized[language] = translations[language];
  }
  return localized;
});

const localizedTextSchema = makeOptional(translationsSchema, {});

const creditSchema = makeOptional(
  z.preprocess(
    (credit) => (typeof credit === 'object' ? credit : { cy: credit, en: credit }),
    translationsSchema,
  ),
  {},
);

const latitudeSchema = createNumberSchema(
  -90,
  90,
  'a latitude from -90 to 90, such as 51.6214, and check that latitude and longitude are not swapped',
);
const longitudeSchema = createNumberSchema(-180, 180, 'a longitude from -180 to 180, such as -3.9436');

const mapBoundsSchema = createMappingSchema({
  n: latitudeSchema,
  s: latitudeSchema,
  e: longitudeSchema,
  w: longitudeSchema,
}).refine((bounds) => boundsSchema.safeParse(bounds).success, 'n greater than s, and e greater than w');

const imageSchema = createMappingSchema({
  file: fileNameSchema,
  alt: localizedTextSchema,
  credit: creditSchema,
});

const TILE_URL_DESCRIPTION =
  "an address in quotation marks, such as 'https://tiles.example.org/{z}/{x}/{y}.png'";
const tileSourceSchema = createMappingSchema({
  url: z
    .string(TILE_URL_DESCRIPTION)
    .regex(/^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/, TILE_URL_DESCRIPTION),
  credit: creditSchema,
  maxZoom: makeOptional(createNumberSchema(1, 24).transform(Math.round), null),
});

const pointSchema = createMappingSchema({
  id: makeOptional(sourceIdSchema, null),
  sameAs: makeOptional(sourceIdSchema, null),
  title: localizedTextSchema,
  lat: makeOptional(latitudeSchema, null),
  lng: makeOptional(longitudeSchema, null),
  radiusM: makeOptional(
    createNumberSchema(MIN_RADIUS_M, MAX_RADIUS_M).transform(Math.round),
    DEFAULT_RADIUS_M,
  ),
  images: createListSchema(imageSchema, MAX_IMAGES_PER_LIST),
  audio: localizedTextSchema,
  directions: localizedTextSchema,
});

export const trailFileSchema = createMappingSchema({
  kind: makeOptional(z.enum(['walk', 'audioOnly'], 'walk or audioOnly'), 'walk'),
  theme: makeOptional(z.enum(THEMES, `one of ${THEMES.join(', ')}`), null),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  accessNotes: localizedTextSchema,
  cover: makeOptional(imageSchema, null),
  gallery: createListSchema(imageSchema, MAX_IMAGES_PER_LIST),
  route: makeOptional(fileNameSchema, null),
  map: makeOptional(
    createMappingSchema({ image: fileNameSchema, bounds: mapBoundsSchema, credit: creditSchema }),
    null,
  ),
  points: createListSchema(pointSchema, MAX_POINTS_PER_TRAIL),
});

const frameSchema = createMappingSchema({
  id: sourceIdSchema,
  name: localizedTextSchema,
  file: fileNameSchema,
});

export const guideFileSchema = createMappingSchema({
  name: localizedTextSchema,
  tagline: localizedTextSchema,
  about: localizedTextSchema,
  accessibilityStatement: localizedTextSchema,
  cover: makeOptional(imageSchema, null),
  trails: createListSchema(sourceIdSchema, MAX_TRAIL_COUNT),
  imageCredit: creditSchema,
  map: makeOptional(
    createMappingSchema({ data: makeOptional(fileNameSchema, null), credit: creditSchema }),
    null,
  ),
  overviewMap: trailFileSchema.shape.map,
  tiles: makeOptional(
    createMappingSchema({
      street: makeOptional(tileSourceSchema, null),
      satellite: makeOptional(tileSourceSchema, null),
    }),
    null,
  ),
  frames: createListSchema(frameSchema, MAX_IMAGES_PER_LIST),
  allowMissingTranslations: makeOptional(z.union([z.boolean(), z.stringbool()], 'true or false'), false),
});

export type GuideFile = z.output<typeof guideFileSchema>;
export type TrailFile = z.output<typeof trailFileSchema>;
export type PointEntry = z.output<typeof pointSchema>;
export type ImageEntry = z.output<typeof imageSchema>;
export type FrameEntry = z.output<typeof frameSchema>;
export type MapImageEntry = NonNullable<TrailFile['map']>;

/** Returns the point's id, or null if it has neither `id` nor `sameAs`. */
export function getPointId(slug: string, { id, sameAs }: PointEntry): string | null {
  return id ?? (sameAs === null ? null : `${slug}-${sameAs}`);
}
