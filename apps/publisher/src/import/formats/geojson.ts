import type { Feature, Geometry } from 'geojson';
import * as z from 'zod';
import { UserError } from '../../cli/user-error';
import { createGeometrySchema } from '../../source/geojson-geometry';
import { decodeUtf8, getErrorMessage, readInputFile } from './input-file';

const geometrySchema = createGeometrySchema(z.array(z.number()).min(2));

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: geometrySchema.nullable().default(null),
  properties: z.record(z.string(), z.unknown()).nullable().default(null),
});

const documentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema) }),
  featureSchema,
  geometrySchema,
]);

const crsSchema = z.object({ crs: z.object({ properties: z.object({ name: z.string() }) }) });

export interface GeoJsonContent {
  features: Feature<Geometry | null>[];
  /** True if coordinates are National Grid metres (EPSG:27700), as a council's GIS exports them. */
  isNationalGrid?: boolean;
}

function parseJson(text: string, filePath: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UserError(`${filePath}: not valid JSON (${getErrorMessage(error)}). Export it again.`);
  }
}

export async function readGeoJsonFile(filePath: string): Promise<GeoJsonContent> {
  const json = parseJson(decodeUtf8(await readInputFile(filePath), filePath), filePath);
  const { data: document, error } = documentSchema.safeParse(json);
  if (error) {
    const memberPath = error.issues[0]?.path.join('.') || 'type';
    throw new UserError(
      `${filePath}: not valid GeoJSON ("${memberPath}" is missing or invalid). Export it again.`,
    );
  }

  const crsName = crsSchema.safeParse(json).data?.crs.properties.name ?? 'CRS84';
  if (!/(CRS84|4326|4258|27700)$/.test(crsName)) {
    throw new UserError(`${filePath}: the coordinate system is ${crsName}. Export it as WGS 84 (EPSG:4326).`);
  }
  const isNationalGrid = crsName.endsWith('27700');

  if (document.type === 'FeatureCollection') return { features: document.features, isNationalGrid };
  if (document.type === 'Feature') return { features: [document], isNationalGrid };
  return { features: [{ type: 'Feature', geometry: document, properties: null }], isNationalGrid };
}
