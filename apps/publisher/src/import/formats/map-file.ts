import path from 'node:path';
import type { GeoJsonProperties, Geometry, Position as Coordinates } from 'geojson';
import { UserError } from '../../cli/user-error';
import { addErrorLocation } from '../problems';
import { convertNationalGrid, createPosition } from '../values/position';
import type { GeoJsonContent } from './geojson';
import type { SourceContent, SourceLine } from './source-content';

// Each reader is loaded on demand, so that a command starts without the libraries of the other formats.
const READERS_BY_EXTENSION: Record<string, (filePath: string) => Promise<GeoJsonContent>> = {
  '.gpx': async (filePath) => (await import('./gpx')).readGpxFile(filePath),
  '.kml': async (filePath) => (await import('./kml')).readKmlFile(filePath),
  '.kmz': async (filePath) => (await import('./kml')).readKmzFile(filePath),
  '.geojson': async (filePath) => (await import('./geojson')).readGeoJsonFile(filePath),
  '.json': async (filePath) => (await import('./geojson')).readGeoJsonFile(filePath),
};

export const MAP_FILE_EXTENSIONS = Object.keys(READERS_BY_EXTENSION);

/** Why a KML feature is not imported, by its element name. */
const UNSUPPORTED_KML_NOTES = new Map([
  [
    'NetworkLink',
    'a network link to a map online, not the map itself. Export it again with "Keep data up to date" unticked.',
  ],
  ['GroundOverlay', 'an image overlay, which is not imported.'],
]);

interface GeometryPart {
  type: 'markers' | 'line' | 'outline';
  path: Coordinates[];
}

function splitGeometry(geometry: Geometry): GeometryPart[] {
  switch (geometry.type) {
    case 'Point':
      return [{ type: 'markers', path: [geometry.coordinates] }];
    case 'MultiPoint':
      return [{ type: 'markers', path: geometry.coordinates }];
    case 'LineString':
      return [{ type: 'line', path: geometry.coordinates }];
    case 'MultiLineString':
      return geometry.coordinates.map((path) => ({ type: 'line', path }));
    case 'Polygon':
      return [{ type: 'outline', path: geometry.coordinates[0] ?? [] }];
    case 'MultiPolygon':
      return geometry.coordinates.map(([outerRing = []]) => ({ type: 'outline', path: outerRing }));
    case 'GeometryCollection':
      return geometry.geometries.flatMap(splitGeometry);
  }
}

function isCellValue(value: unknown): value is string | number {
  return typeof value === 'string' || typeof value === 'number';
}

/** Converts properties to cells by heading. `{title: {cy: 'Cei'}}` gives the heading `title cy`. */
function flattenProperties(properties: GeoJsonProperties): Map<string, string> {
  const cells = new Map<string, string>();
  for (const [key, value] of Object.entries(properties ?? {})) {
    if (isCellValue(value)) cells.set(key, String(value));
    else if (Array.isArray(value)) cells.set(key, value.filter(isCellValue).join('\n'));
    // togeojson, which geojson.io uses to convert KML, wraps an HTML description in an object.
    else if (value?.['@type'] === 'html') cells.set(key, String(value.value));
    else {
      for (const [nestedKey, nestedValue] of Object.entries(value ?? {})) {
        if (isCellValue(nestedValue)) cells.set(`${key} ${nestedKey}`, String(nestedValue));
      }
    }
  }
  return cells;
}

function getLineKind(properties: GeoJsonProperties): SourceLine['kind'] {
  if (properties?.gpxType === 'rte') return 'plan';
  const times: unknown = properties?.coordinateProperties?.times;
  return Array.isArray(times) && times.flat().some(Boolean) ? 'recording' : 'drawing';
}

/** Reads the lines and markers of a GPX, KML, KMZ or GeoJSON file. */
export async function readMapFile(filePath: string): Promise<SourceContent> {
  const readFeatures = READERS_BY_EXTENSION[path.extname(filePath).toLowerCase()];
  if (!readFeatures) throw new UserError(`${filePath}: a route must be a GPX, KML, KMZ or GeoJSON file.`);
  const { features, isNationalGrid } = await readFeatures(filePath);
  const convertCoordinates = ([x = NaN, y = NaN]: Coordinates) =>
    isNationalGrid ? convertNationalGrid(x, y) : createPosition(y, x);

  const content: SourceContent = { filePath, kind: 'map', lines: [], records: [], notes: [] };
  for (const [index, { geometry, properties }] of features.entries()) {
    const cellsByHeading = flattenProperties(properties);
    const name =
      (cellsByHeading.get('name') ?? cellsByHeading.get('Name'))?.replace(/\p{Cc}/gu, ' ').trim() ||
      undefined;
    const location = `${filePath}, ${name ? `"${name}"` : `item ${index + 1}`}`;
    const unsupportedNote = UNSUPPORTED_KML_NOTES.get(properties?.kmlType);
    if (unsupportedNote) {
      content.notes.push(`${location}: ${unsupportedNote}`);
      continue;
    }

    const record = { location, headings: [...cellsByHeading.keys()], cells: [...cellsByHeading.values()] };
    const lineKind = getLineKind(properties);
    if (!geometry) content.records.push(record);
    for (const part of geometry ? splitGeometry(geometry) : []) {
      const positions = addErrorLocation(location, () => part.path.map(convertCoordinates));
      if (part.type === 'markers') {
        for (const position of positions) content.records.push({ ...record, position });
      } else if (positions.length > 0) {
        const kind = part.type === 'outline' ? 'outline' : lineKind;
        content.lines.push({ filePath, name, kind, positions });
      }
    }
  }
  return content;
}
