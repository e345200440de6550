import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { Feature, Geometry } from 'geojson';
import { SaxesParser } from 'saxes';
import { UserError } from '../../cli/user-error';
import type { GeoJsonContent } from './geojson';
import { decodeUtf8, extractArchive, getErrorMessage, MAX_ELEMENT_DEPTH, readInputFile } from './input-file';

/** Lower than MAX_INPUT_MB because KML is parsed into a DOM. */
const MAX_KML_MB = 20;

/** togeojson searches each element's descendants, which takes quadratic time if they nest without bound. */
function assertDepthWithinLimit(xml: string): void {
  const parser = new SaxesParser();
  let depth = 0;
  parser.on('opentag', () => {
    depth += 1;
    if (depth > MAX_ELEMENT_DEPTH) parser.fail(`nested over ${MAX_ELEMENT_DEPTH} deep`);
  });
  parser.on('closetag', () => (depth -= 1));
  parser.write(xml).close();
}

function parseKml(bytes: Uint8Array, filePath: string): Feature<Geometry | null>[] {
  const xml = decodeUtf8(bytes, filePath).trimStart();
  try {
    assertDepthWithinLimit(xml);
    const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
    // Google Earth accepts "lng, lat". togeojson would read the space as the start of another position.
    for (const element of document.getElementsByTagName('coordinates')) {
      element.textContent = (element.textContent ?? '').replace(/,\s+/g, ',');
    }
    return kml(document).features;
  } catch (error) {
    throw new UserError(`${filePath}: not valid KML (${getErrorMessage(error)}). Export it again.`);
  }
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
