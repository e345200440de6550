import { readFile } from 'node:fs/promises';
import type { Position } from '@trails/content';
import * as z from 'zod';
import { UserError } from '../../cli/user-error';
import { createGeometrySchema } from '../../source/geojson-geometry';
import { OPENSTREETMAP_CREDIT, type MapFeatures, type ParsedMapData } from '../map-data';
import { classifyArea, classifyLine, classifyPoint, type Tags } from './classify-tags';

/** A line with none of these properties is untagged, and is drawn as a street. */
const LINE_TAG_KEYS = [
  '@id',
  'aerialway',
  'aeroway',
  'amenity',
  'barrier',
  'boundary',
  'building',
  'highway',
  'historic',
  'landuse',
  'leisure',
  'man_made',
  'natural',
  'power',
  'railway',
  'route',
  'waterway',
];

const positionSchema = z
  .tuple([z.number(), z.number()], z.unknown())
  .refine(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90, {
    error: 'not a longitude and latitude. Export the data in WGS 84 (EPSG:4326)',
  })
  .transform(([lng, lat]): Position => ({ lat, lng }));
const geometrySchema = createGeometrySchema(positionSchema);
const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: geometrySchema.nullable(),
});
const collectionSchema = z.object({ features: z.array(z.unknown()), copyright: z.string().catch('') });

function convertToTags(properties: Record<string, unknown>): Tags {
  const tags: Tags = {};
  for (const [key, value] of Object.entries(properties)) {
    // GIS programs write null or an empty string for a tag that a feature lacks.
    if (value !== null && value !== '' && value !== false) tags[key] = String(value);
  }
  return tags;
}

function addPoints(features: MapFeatures, tags: Tags, vertices: Position[]): void {
  const point = classifyPoint(tags);
  if (point) for (const vertex of vertices) features.points.push({ ...point, vertex });
}

function addLines(features: MapFeatures, tags: Tags, lines: Position[][]): void {
  const isTagged = LINE_TAG_KEYS.some((key) => key in tags);
  const line = classifyLine(isTagged ? tags : { ...tags, highway: 'road' });
  if (!line) return;
  for (const vertices of lines) if (vertices.length > 1) features.lines.push({ ...line, vertices });
}

function addPolygon(features: MapFeatures, tags: Tags, rings: Position[][]): void {
  // Overpass Turbo exports an island's closed coastline as a polygon.
  if (tags.natural === 'coastline') addLines(features, tags, rings);
  const area = classifyArea(tags);
  if (area) features.areas.push({ ...area, rings });
}

function addGeometry(features: MapFeatures, tags: Tags, geometry: z.output<typeof geometrySchema>): void {
  switch (geometry.type) {
    case 'Point':
      return addPoints(features, tags, [geometry.coordinates]);
    case 'MultiPoint':
      return addPoints(features, tags, geometry.coordinates);
    case 'LineString':
      return addLines(features, tags, [geometry.coordinates]);
    case 'MultiLineString':
      return addLines(features, tags, geometry.coordinates);
    case 'Polygon':
      return addPolygon(features, tags, geometry.coordinates);
    case 'MultiPolygon':
      return addPolygon(features, tags, geometry.coordinates.flat());
    case 'GeometryCollection':
      return geometry.geometries.forEach((member) => addGeometry(features, tags, member));
  }
}

async function readCollection(filePath: string): Promise<z.output<typeof collectionSchema>> {
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return collectionSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof SyntaxError ? error.message : 'it has no list of features';
    throw new UserError(`${filePath} is not a GeoJSON FeatureCollection: ${cause}.`);
  }
}

/** Reads a FeatureCollection whose properties are OpenStreetMap tags. */
export async function readGeoJson(filePath: string): Promise<ParsedMapData> {
  const collection = await readCollection(filePath);
  const features: MapFeatures = { areas: [], lines: [], points: [] };

  collection.features.forEach((value, index) => {
    const { data: feature, error } = featureSchema.safeParse(value);
    if (error) {
      const [issue] = error.issues;
      throw new UserError(`${filePath}, feature ${index + 1}, ${issue?.path.join('.')}: ${issue?.message}.`);
    }
    if (feature.geometry) addGeometry(features, convertToTags(feature.properties ?? {}), feature.geometry);
  });

  const credit = /openstreetmap/i.test(collection.copyright) ? OPENSTREETMAP_CREDIT : null;
  return { ...features, extent: null, credit };
}
