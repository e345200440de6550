import { statSync } from 'node:fs';
import { extname } from 'node:path';
import { calculateExtent, type Position } from '@trails/content';
import { UserError } from '../../cli/user-error';
import { BYTES_PER_MB } from '../../source/limits';
import type { MapData, MapFeatures } from '../map-data';
import { readGeoJson } from './read-geojson';
import { readOsm } from './read-osm';

const OSM_FORMAT = { read: readOsm, maxSizeMb: 250 };
/** GeoJSON is parsed whole, so its limit is lower. */
const GEOJSON_FORMAT = { read: readGeoJson, maxSizeMb: 100 };

const FORMATS_BY_EXTENSION = new Map([
  ['.osm', OSM_FORMAT],
  ['.xml', OSM_FORMAT],
  ['.geojson', GEOJSON_FORMAT],
  ['.json', GEOJSON_FORMAT],
]);

function* iterateVertices({ areas, lines, points }: MapFeatures): Generator<Position> {
  for (const area of areas) yield* area.rings.flat();
  for (const line of lines) yield* line.vertices;
  for (const point of points) yield point.vertex;
}

/** Reads an OpenStreetMap XML or GeoJSON file. Throws a `UserError` if no map can be drawn from it. */
export async function readMapData(filePath: string): Promise<MapData> {
  const format = FORMATS_BY_EXTENSION.get(extname(filePath).toLowerCase());
  if (!format) {
    throw new UserError(
      `${filePath} is not an .osm or .geojson file. Export the area from openstreetmap.org, ` +
        'or convert a compressed extract with "osmium cat FILE -o map.osm".',
    );
  }

  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UserError(`The map data file ${filePath} does not exist.`);
  const sizeMb = Math.ceil(stats.size / BYTES_PER_MB);
  if (sizeMb > format.maxSizeMb) {
    throw new UserError(
      `${filePath} is ${sizeMb} MB, and the limit is ${format.maxSizeMb} MB. Export a smaller area.`,
    );
  }

  const parsed = await format.read(filePath);
  if (parsed.areas.length === 0 && parsed.lines.length === 0) {
    throw new UserError(
      `${filePath} has no streets, water, parks or buildings to draw. ` +
        'Shapes need OpenStreetMap tags, such as natural=water or building=yes.',
    );
  }
  return { ...parsed, extent: parsed.extent ?? calculateExtent(iterateVertices(parsed)) };
}
