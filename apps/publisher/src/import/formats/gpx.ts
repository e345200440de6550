import type { Feature, FeatureCollection, MultiLineString, Point, Position as Coordinates } from 'geojson';
import { SaxesParser } from 'saxes';
import { UserError } from '../../cli/user-error';
import { decodeUtf8, MAX_ELEMENT_DEPTH, readInputFile } from './input-file';

export interface GpxProperties {
  gpxType: 'trk' | 'rte' | 'wpt';
  name?: string;
  description?: string;
  /** Tracks only: each position's `<time>`, indexed like the geometry's coordinates. */
  coordinateProperties?: { times: (string | null)[][] };
}

export type GpxCollection = FeatureCollection<Point | MultiLineString, GpxProperties>;

/**
 * Converts GPX to GeoJSON in one pass: a MultiLineString for each track or route, and a Point for each
 * waypoint. togeojson is not used because it skips invalid positions and Garmin's `rpt` elements.
 */
function parseGpx(xml: string, filePath: string): GpxCollection {
  const parser = new SaxesParser();
  const features: Feature<Point | MultiLineString, GpxProperties>[] = [];
  const openElements: string[] = [];
  let properties: GpxProperties = { gpxType: 'trk' };
  let segments: Coordinates[][] = [];
  let times: (string | null)[][] = [];
  let time: string | null = null;
  let text = '';

  function readCoordinates({ lat = '', lon = '' }: Record<string, string>): Coordinates {
    const coordinates = [Number(lon), Number(lat)];
    if (lat.trim() && lon.trim() && coordinates.every(Number.isFinite)) return coordinates;
    throw new UserError(`${filePath}, line ${parser.line}: lat="${lat}" lon="${lon}" is not a position.`);
  }

  function addFeature(geometry: Point | MultiLineString, initialProperties: GpxProperties): void {
    properties = initialProperties;
    features.push({ type: 'Feature', geometry, properties });
  }

  parser.on('opentag', ({ name: qualifiedName, attributes }) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (openElements.length === 0 && name !== 'gpx') parser.fail(`the root element is <${name}>`);
    if (openElements.push(name) > MAX_ELEMENT_DEPTH) parser.fail(`nested over ${MAX_ELEMENT_DEPTH} deep`);
    text = '';
    switch (name) {
      case 'wpt':
        addFeature({ type: 'Point', coordinates: readCoordinates(attributes) }, { gpxType: name });
        break;
      case 'rte':
        segments = [[]];
        addFeature({ type: 'MultiLineString', coordinates: segments }, { gpxType: name });
        break;
      case 'trk':
        segments = [];
        times = [];
        addFeature(
          { type: 'MultiLineString', coordinates: segments },
          { gpxType: name, coordinateProperties: { times } },
        );
        break;
      case 'trkseg':
        segments.push([]);
        times.push([]);
        break;
      case 'trkpt':
      case 'rtept':
      case 'rpt':
        segments.at(-1)?.push(readCoordinates(attributes));
        time = null;
    }
  });
  parser.on('closetag', () => {
    const name = openElements.pop();
    const isFeatureChild = openElements.at(-1) === properties.gpxType;
    if (name === 'time') time = text.trim();
    else if (name === 'trkpt') times.at(-1)?.push(time);
    else if (name === 'name' && isFeatureChild) properties.name = text.trim();
    else if (name === 'desc' && isFeatureChild) properties.description = text.trim();
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('error', (error) => {
    throw new UserError(`${filePath}: not valid GPX (${error.message}). Export it again.`);
  });

  parser.write(xml.trimStart()).close();
  return { type: 'FeatureCollection', features };
}

export async function readGpxFile(filePath: string): Promise<GpxCollection> {
  return parseGpx(decodeUtf8(await readInputFile(filePath), filePath), filePath);
}
