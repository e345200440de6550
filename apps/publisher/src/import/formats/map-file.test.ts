import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import {
  createGpx,
  createImportFixture,
  createWaypoint,
  previewFiles,
  previewValues,
} from '../../../../../test/support/import-files';
import { readGpxFile } from './gpx';

const createKml = (body) => `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
const createPlacemark = (body) =>
  `<Placemark><name>Quay</name>${body}<Point><coordinates>-3.94,51.62,0</coordinates></Point></Placemark>`;
const QUAY_POSITION = { lat: 51.62, lng: -3.94 };

describe('GPX', () => {
  test('reads waypoints as places', async () => {
    const values = await previewValues(
      { 'walk.GPX': createGpx(createWaypoint('Tŷ &amp; Cei', 51.62)) },
      { defaultLanguage: 'cy' },
    );
    expect(values).toEqual([{ 'title.cy': 'Tŷ & Cei', position: QUAY_POSITION }]);
  });

  test("follows the path in Garmin's route extension", async () => {
    const gpx = createGpx(`<rte><rtept lat="51.62" lon="-3.94"><extensions><gpxx:RoutePointExtension>
      <gpxx:rpt lat="51.621" lon="-3.941"/><gpxx:rpt lat="51.622" lon="-3.941"/>
      </gpxx:RoutePointExtension></extensions></rtept><rtept lat="51.623" lon="-3.94"/></rte>`);
    const { route } = await previewFiles({ 'walk.gpx': gpx });
    expect(route.map(({ lat }) => lat)).toEqual([51.62, 51.621, 51.622, 51.623]);
  });

  test('gives each track point its own time', async () => {
    const [filePath] = createImportFixture().writeInputs({
      'walk.gpx':
        createGpx(`<metadata><time>2020-01-01T00:00:00Z</time></metadata><trk><trkseg><trkpt lat="1" lon="2"/>
        <trkpt lat="1" lon="2"><time>2024-05-01T10:00:00Z</time></trkpt></trkseg></trk>`),
    });
    const { features } = await readGpxFile(filePath);
    expect(features[0].properties.coordinateProperties.times).toEqual([[null, '2024-05-01T10:00:00Z']]);
  });
});

describe('KML', () => {
  test('reads every layer of a KMZ', async () => {
    const line =
      '<Placemark><LineString><coordinates>-3.94, 51.62, 0 -3.94, 51.63, 0</coordinates></LineString></Placemark>';
    const kml = createKml(`<Folder>${line}</Folder><Folder>${createPlacemark('')}</Folder>`);
    const kmz = zipSync({ 'doc.kml': strToU8(kml), 'images/icon-1.png': new Uint8Array(8) });
    expect(await previewFiles({ 'map.kmz': kmz })).toMatchObject({
      route: [QUAY_POSITION, { lat: 51.63, lng: -3.94 }],
      points: [{ values: { 'title.en': 'Quay', position: QUAY_POSITION } }],
    });
  });

  test('reads a recorded track, skipping the empty positions that KML allows', async () => {
    const coordinates = ['-3.94 51.62 10', '', '-3.94 51.621 12'].map(
      (text) => `<gx:coord>${text}</gx:coord>`,
    );
    const kml = createKml(`<Placemark><gx:Track>${coordinates.join('')}</gx:Track></Placemark>`);
    expect((await previewFiles({ 'walk.kml': kml })).route).toEqual([
      QUAY_POSITION,
      { lat: 51.621, lng: -3.94 },
    ]);
  });

  test('does not name a place after the folder that follows it', async () => {
    const kml = createKml(`${createPlacemark('')}<Folder><name>Drafts</name></Folder>`);
    expect(await previewValues({ 'map.kml': kml })).toEqual([
      { 'title.en': 'Quay', position: QUAY_POSITION },
    ]);
  });

  test('keeps the text of a description whose HTML is not escaped', async () => {
    const kml = createKml(createPlacemark('<description>Coal and <b>copper</b> ships.</description>'));
    expect(await previewValues({ 'map.kml': kml })).toMatchObject([{ 'text.en': 'Coal and copper ships.' }]);
  });

  test('converts an HTML description to Markdown', async () => {
    const description =
      '<description><![CDATA[<img src="https://example.org/a.jpg"/><br><br>Coal &amp; <b>copper</b>.<br>Ships.]]></description>';
    const [values] = await previewValues({ 'map.kml': createKml(createPlacemark(description)) });
    expect(values['text.en']).toBe('Coal & **copper**.\n\nShips.');
  });

  test("reads a My Maps layer's columns, and not their copy in the description", async () => {
    const placemark =
      createPlacemark(`<description><![CDATA[Enw: Y Cei<br>Testun: Glo.<br>Copr.]]></description>
      <ExtendedData><Data name="Enw"><value>Y Cei</value></Data><Data name="Testun"><value>Glo.\nCopr.</value></Data></ExtendedData>`);
    expect(await previewValues({ 'map.kml': createKml(placemark) })).toEqual([
      { 'title.cy': 'Y Cei', 'title.en': 'Quay', 'text.cy': 'Glo.\nCopr.', position: QUAY_POSITION },
    ]);
  });
});

describe('GeoJSON', () => {
  const createFeature = (coordinates, properties, crsName) =>
    JSON.stringify({
      type: 'Feature',
      crs: { properties: { name: crsName } },
      properties,
      geometry: { type: 'Point', coordinates },
    });

  test.each([{ name: 'Quay', 'name:cy': 'Y Cei' }, { title: { cy: 'Y Cei', en: 'Quay' } }])(
    'reads the names in %j',
    async (properties) => {
      expect(await previewValues({ 'places.geojson': createFeature([-3.94, 51.62], properties) })).toEqual([
        { 'title.cy': 'Y Cei', 'title.en': 'Quay', position: QUAY_POSITION },
      ]);
    },
  );

  test('converts National Grid coordinates', async () => {
    const [values] = await previewValues({
      'places.geojson': createFeature([651410, 313177], null, 'urn:ogc:def:crs:EPSG::27700'),
    });
    expect(values.position).toEqual({ lat: expect.closeTo(52.658, 3), lng: expect.closeTo(1.716, 3) });
  });

  test('refuses another coordinate system', async () => {
    await expect(
      previewFiles({ 'places.geojson': createFeature([1, 2], null, 'EPSG:3857') }),
    ).rejects.toThrow('EPSG:3857');
  });
});

test.each([
  [
    'bad-position.gpx',
    createGpx('<wpt lat="" lon="-3.94"/>'),
    'line 3: lat="" lon="-3.94" is not a position',
  ],
  ['truncated.gpx', createGpx('<trk>').slice(0, -6), 'not valid GPX'],
  ['web-page.gpx', '<html></html>', 'the root element is <html>'],
  ['entity.gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', 'not valid GPX'],
  ['nested.gpx', createGpx('<a>'.repeat(200)), 'nested over 100 deep'],
  ['empty-track.gpx', createGpx('<trk><trkseg/></trk>'), 'no route and no places'],
  [
    'link.kml',
    createKml('<NetworkLink><Link><href>https://example.org</href></Link></NetworkLink>'),
    'network link',
  ],
  [
    'address.kml',
    createKml('<Placemark><name>Quay</name><address>Strand</address></Placemark>'),
    '"Quay" has no position',
  ],
  ['nested.kml', createKml('<Placemark>'.repeat(200)), 'nested over 100 deep'],
  ['town.osm', '<osm/>', 'this is map data'],
  [
    'tags.kml',
    createKml(createPlacemark(`<description>${'&lt;b>'.repeat(301)}</description>`)),
    '300 HTML tags',
  ],
  [
    'bad-position.kml',
    createKml(
      '<Placemark><LineString><coordinates>-3.94,51.62 -3.94;51.63</coordinates></LineString></Placemark>',
    ),
    'line 1: "-3.94;51.63" is not a position',
  ],
  ['truncated.kml', '<kml><Document>', 'not valid KML'],
  ['large.kmz', zipSync({ 'doc.kml': new Uint8Array(50_000_001) }, { level: 1 }), 'over the limit of 50 MB'],
  ['photos.kmz', zipSync({ 'photo.jpg': new Uint8Array(8) }), 'no .kml file'],
  ['other.json', '{"name": "Quay"}', 'not valid GeoJSON'],
  ['places.xls', 'content', 'Save a spreadsheet as XLSX or CSV'],
])('refuses %s with its cause', async (fileName, content, expectedMessage) => {
  await expect(previewFiles({ [fileName]: content })).rejects.toThrow(expectedMessage);
});
