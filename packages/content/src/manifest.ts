import { z } from 'zod/v3';
import { isSafeAssetPath } from './asset-path';
import { applyDefault, createLocalizedSchema, idSchema } from './schema-helpers';

export const DEFAULT_RADIUS_M = 30;
export const THEMES = ['industrial', 'victorian', 'natural', 'sculptural'] as const;
export type Theme = (typeof THEMES)[number];

const assetPathSchema = z.string().refine(isSafeAssetPath, 'must be a relative path without ".."');
const latitudeSchema = z.number().gte(-90).lte(90);
const longitudeSchema = z.number().gte(-180).lte(180);
const localizedTextSchema = createLocalizedSchema(z.string());

export const boundsSchema = z
  .object({ n: latitudeSchema, s: latitudeSchema, e: longitudeSchema, w: longitudeSchema })
  .refine(({ n, s, e, w }) => n > s && e > w, 'n must exceed s, and e must exceed w');

const assetInfoSchema = z.object({
  bytes: z.number().int().gte(0),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const imageInfoSchema = z.object({
  thumbnail: applyDefault(assetPathSchema, null),
  alt: localizedTextSchema,
  credit: localizedTextSchema,
});

/** Fields that a trail and the guide both have. Both records are keyed by asset path. */
const assetIndexShape = {
  assets: applyDefault(z.record(assetPathSchema, assetInfoSchema), {}),
  imageInfo: applyDefault(z.record(assetPathSchema, imageInfoSchema), {}),
};

const waypointSchema = z.object({
  id: idSchema,
  trailId: idSchema.nullish(),
  order: z.number().int(),
  title: localizedTextSchema,
  lat: applyDefault(latitudeSchema, null),
  lng: applyDefault(longitudeSchema, null),
  radiusM: applyDefault(z.number().gt(0), DEFAULT_RADIUS_M),
  images: applyDefault(z.array(assetPathSchema), []),
  audio: createLocalizedSchema(assetPathSchema),
  transcript: localizedTextSchema,
  durationSec: createLocalizedSchema(z.number().gte(0)),
  /** Directions from this point to the next. */
  directions: localizedTextSchema,
  /** The id of the walk's point that this at-home point retells. */
  sameAs: applyDefault(idSchema, null),
});

const manifestTrailSchema = z.object({
  id: idSchema,
  slug: idSchema,
  kind: z.enum(['walk', 'audioOnly']),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  theme: applyDefault(z.enum(THEMES), null).catch(null),
  accessNotes: localizedTextSchema,
  coverImage: applyDefault(assetPathSchema, null),
  gallery: applyDefault(z.array(assetPathSchema), []),
  lengthKm: applyDefault(z.number().gte(0), 0),
  route: applyDefault(z.array(z.tuple([latitudeSchema, longitudeSchema])), []),
  offlineMapImage: applyDefault(assetPathSchema, null),
  offlineMapBounds: applyDefault(boundsSchema, null),
  offlineMapCredit: localizedTextSchema,
  points: z.array(waypointSchema),
  ...assetIndexShape,
});

/** A manifest's trail with that manifest's version. Its output parses again unchanged, so it can be stored. */
export const trailSchema = manifestTrailSchema
  .extend({ contentVersion: z.number().int() })
  .transform((trail) => ({
    ...trail,
    points: trail.points
      .map((point) => ({ ...point, trailId: trail.id }))
      .sort((first, second) => first.order - second.order),
  }));

const frameSchema = z.object({ id: idSchema, name: localizedTextSchema, overlayImage: assetPathSchema });

const tileSourceSchema = z.object({
  /** An XYZ template, such as `https://tiles.example.org/{z}/{x}/{y}.png`. */
  url: z.string().regex(/^https?:\/\//),
  credit: localizedTextSchema,
  maxZoom: applyDefault(z.number().int(), 19),
});

const manifestGuideSchema = z.object({
  name: localizedTextSchema,
  tagline: localizedTextSchema,
  about: localizedTextSchema,
  accessibilityStatement: localizedTextSchema,
  coverImage: applyDefault(assetPathSchema, null),
  overviewMap: applyDefault(
    z.object({ image: assetPathSchema, bounds: boundsSchema, credit: localizedTextSchema }),
    null,
  ),
  frames: applyDefault(z.array(frameSchema), []),
  tiles: applyDefault(
    z.object({ street: z.optional(tileSourceSchema), satellite: z.optional(tileSourceSchema) }),
    {},
  ),
  ...assetIndexShape,
});

/** A manifest's `guide` object with that manifest's version. Its output can be stored like a trail's. */
export const guideSchema = manifestGuideSchema.extend({ contentVersion: z.number().int() });

export type Trail = z.output<typeof trailSchema>;
export type Waypoint = Trail['points'][number];
export type Guide = z.output<typeof guideSchema>;
export type Frame = z.output<typeof frameSchema>;
export type TileSource = z.output<typeof tileSourceSchema>;
export type AssetInfo = z.output<typeof assetInfoSchema>;
export type ImageInfo = z.output<typeof imageInfoSchema>;

/** The object that an asset path is relative to. */
export type AssetOwner = Trail | Guide;

/** A validated manifest with every default applied. */
export interface Manifest {
  version: number;
  publishedAt: string | null;
  guide: Guide;
  trails: Trail[];
}

/** `manifest.json` as serialized. */
export interface ManifestJson {
  version: number;
  publishedAt: string;
  guide?: z.input<typeof manifestGuideSchema>;
  trails: z.input<typeof manifestTrailSchema>[];
}
