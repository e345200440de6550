import type { Feature, Geometry, GeometryCollection, Position as Coordinates } from 'geojson';
import { UserError } from '../../cli/user-error';
import { extractArchive } from './archive';
import type { GeoJsonContent } from './geojson';
import { readInputFile } from './input-file';
import { visitXmlElements } from './xml';

const MAX_KML_MB = 50;
const FEATURE_ELEMENTS = ['Placemark', 'NetworkLink', 'GroundOverlay'];

interface KmlFeature {
  /** One of FEATURE_ELEMENTS. */
  kmlType: string;
  /** The name, the description and each column of ExtendedData. */
  fields: Map<string, string>;
  geometries: Geometry[];
  /** The `<when>` values of its tracks. */
  times: string[];
}

/** Parses "lng,lat,altitude", or the "lng lat altitude" of a track. The altitude is optional and ignored. */
function parseTuple(tuple: string): Coordinates {
  const [lng = '', lat = ''] = tuple.split(/,|\s+/, 2);
  const coordinates = [Number(lng), Number(lat)];
  if (lng && lat && coordinates.every(Number.isFinite)) return coordinates;
  throw new UserError(`"${tuple.slice(0, 50)}" is not a position. KML needs longitude,latitude.`);
}

function parseTuples(text: string): Coordinates[] {
  // Google Earth accepts spaces around the commas of a tuple.
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ');
  return tuples.map(parseTuple);
}

/** Returns the geometry of a `<coordinates>` element, or undefined for the hole of a polygon or an overlay. */
function createGeometry(text: string, ancestors: readonly string[]): Geometry | undefined {
  const [grandparent, parent] = ancestors.slice(-2);
  if (grandparent === 'innerBoundaryIs') return undefined;
  if (grandparent === 'outerBoundaryIs') return { type: 'Polygon', coordinates: [parseTuples(text)] };
  if (parent === 'Point') return { type: 'MultiPoint', coordinates: parseTuples(text).slice(0, 1) };
  if (parent === 'LineString' || parent === 'LinearRing')
    return { type: 'LineString', coordinates: parseTuples(text) };
  return undefined;
}

function convertToGeoJson({
  kmlType,
  fields,
  geometries,
  times,
}: KmlFeature): Feature<GeometryCollection | null> {
  return {
    type: 'Feature',
    geometry: geometries.length > 0 ? { type: 'GeometryCollection', geometries } : null,
    properties: { ...Object.fromEntries(fields), kmlType, coordinateProperties: { times } },
  };
}

/** togeojson is not used because it skips invalid positions, and needs a DOM, which is slow for a long track. */
function parseKml(bytes: Uint8Array, filePath: string): GeoJsonContent['features'] {
  const features: KmlFeature[] = [];
  let trackCoordinates: Coordinates[] = [];
  let columnName = '';

  visitXmlElements(bytes, filePath, {
    formatName: 'KML',
    markupElement: 'description',
    onOpen(name, attributes) {
      if (FEATURE_ELEMENTS.includes(name))
        features.push({ kmlType: name, fields: new Map(), geometries: [], times: [] });
      else if (name === 'Data' || name === 'SimpleData') columnName = attributes.name ?? '';
      else if (name === 'Track') trackCoordinates = [];
    },
    onClose(name, text, ancestors) {
      const feature = features.at(-1);
      if (!feature || !ancestors.includes(feature.kmlType)) return;

      const parent = ancestors.at(-1);
      if (name === 'coordinates' && text) {
        const geometry = createGeometry(text, ancestors);
        if (geometry) feature.geometries.push(geometry);
      } else if (name === 'Track') {
        feature.geometries.push({ type: 'LineString', coordinates: trackCoordinates });
      } else if (parent === 'Track' && name === 'coord' && text) {
        trackCoordinates.push(parseTuple(text));
      } else if (parent === 'Track' && name === 'when') {
        feature.times.push(text);
      } else if (parent === feature.kmlType && (name === 'name' || name === 'description')) {
        feature.fields.set(name, text);
      } else if (name === 'SimpleData' || (parent === 'Data' && name === 'value')) {
        feature.fields.set(columnName, text);
      }
    },
  });
  return features.map(convertToGeoJson);
}

export async function readKmlFile(filePath: string): Promise<GeoJsonContent> {
  return { features: parseKml(await readInputFile(filePath, MAX_KML_MB), filePath) };
}

export async function readKmzFile(filePath: string): Promise<GeoJsonContent> {
  const archive = await readInputFile(filePath);
  const documents = Object.values(extractArchive(archive, filePath, /^(?!__MACOSX\/).*\.kml$/i, MAX_KML_MB));
  if (documents.length === 0)
    throw new UserError(`${filePath}: the archive holds no .kml file. Export it again.`);
  return { features: documents.flatMap((bytes) => parseKml(bytes, filePath)) };
}
