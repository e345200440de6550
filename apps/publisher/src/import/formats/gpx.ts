import type { Feature, FeatureCollection, MultiLineString, Point, Position as Coordinates } from 'geojson';
import { UserError } from '../../cli/user-error';
import { readInputFile } from './input-file';
import { visitXmlElements } from './xml';

export interface GpxProperties {
  gpxType: 'trk' | 'rte' | 'wpt';
  name?: string;
  description?: string;
  /** Tracks only: each position's `<time>`, indexed like the geometry's coordinates. */
  coordinateProperties?: { times: (string | null)[][] };
}

export type GpxCollection = FeatureCollection<Point | MultiLineString, GpxProperties>;

function readCoordinates({ lat = '', lon = '' }: Record<string, string>): Coordinates {
  const coordinates = [Number(lon), Number(lat)];
  if (lat.trim() && lon.trim() && coordinates.every(Number.isFinite)) return coordinates;
  throw new UserError(`lat="${lat}" lon="${lon}" is not a position.`);
}

/**
 * Converts GPX to GeoJSON in one pass: a MultiLineString for each track or route, and a Point for each
 * waypoint. togeojson is not used because it skips invalid positions and Garmin's `rpt` elements.
 */
function parseGpx(bytes: Uint8Array, filePath: string): GpxCollection {
  const features: Feature<Point | MultiLineString, GpxProperties>[] = [];
  let properties: GpxProperties = { gpxType: 'trk' };
  let segments: Coordinates[][] = [];
  let times: (string | null)[][] = [];
  let time: string | null = null;

  function addFeature(geometry: Point | MultiLineString, initialProperties: GpxProperties): void {
    properties = initialProperties;
    features.push({ type: 'Feature', geometry, properties });
  }

  visitXmlElements(bytes, filePath, {
    formatName: 'GPX',
    markupElement: 'desc',
    onOpen(name, attributes, ancestors) {
      if (ancestors.length === 0 && name !== 'gpx') throw new Error(`the root element is <${name}>`);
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
    },
    onClose(name, text, ancestors) {
      const isFeatureChild = ancestors.at(-1) === properties.gpxType;
      if (name === 'time') time = text;
      else if (name === 'trkpt') times.at(-1)?.push(time);
      else if (name === 'name' && isFeatureChild) properties.name = text;
      else if (name === 'desc' && isFeatureChild) properties.description = text;
    },
  });
  return { type: 'FeatureCollection', features };
}

export async function readGpxFile(filePath: string): Promise<GpxCollection> {
  return parseGpx(await readInputFile(filePath), filePath);
}
