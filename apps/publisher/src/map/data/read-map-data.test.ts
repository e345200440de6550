import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { findUncoveredPositions } from '../map-data';
import { readMapData } from './read-map-data';

const directory = mkdtempSync(join(tmpdir(), 'map-data-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readText(fileName, text) {
  writeFileSync(join(directory, fileName), text);
  return readMapData(join(directory, fileName));
}

describe('OpenStreetMap XML', () => {
  const nodes = [
    '<node id="1" lat="51.0" lon="-4.0"/>',
    '<node id="2" lat="51.0" lon="-3.9"/>',
    '<node id="3" lat="51.001" lon="-3.9"/>',
    '<node id="4" lat="51.001" lon="-4.0"/>',
  ].join('');
  const formatTags = (tags) =>
    Object.entries(tags)
      .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
      .join('');
  const formatWay = (id, nodeIds, tags = {}) =>
    `<way id="${id}">${nodeIds.map((nodeId) => `<nd ref="${nodeId}"/>`).join('')}${formatTags(tags)}</way>`;
  const formatLake = (wayIds) =>
    `<relation id="1">${wayIds.map((id) => `<member type="way" ref="${id}" role="outer"/>`).join('')}
    ${formatTags({ type: 'multipolygon', natural: 'water' })}</relation>`;
  const readElements = (...elements) => readText('map.osm', `<osm>${elements.join('')}</osm>`);
  const street = formatWay(1, [1, 2, 3], { highway: 'residential' });

  test('resolves a way that precedes its nodes', async () => {
    const { lines } = await readElements(street, nodes);
    expect(lines).toMatchObject([{ kind: 'street', vertices: { length: 3 } }]);
  });

  test('reads a way with inline geometry', async () => {
    const { lines } = await readElements(
      '<way id="1"><nd ref="1" lat="51" lon="-4"/><nd ref="2" lat="52" lon="-3"/><tag k="highway" v="path"/></way>',
    );
    expect(lines[0].vertices).toEqual([
      { lat: 51, lng: -4 },
      { lat: 52, lng: -3 },
    ]);
  });

  test('splits a way at a missing node', async () => {
    const { lines } = await readElements(nodes, formatWay(1, [1, 2, 99, 3, 4], { highway: 'path' }));
    expect(lines.map((line) => line.vertices.length)).toEqual([2, 2]);
  });

  test('joins the ways of a multipolygon in either direction', async () => {
    const { areas } = await readElements(
      nodes,
      formatWay(1, [1, 2, 3]),
      formatWay(2, [1, 4, 3]),
      formatLake([1, 2]),
    );
    expect(areas).toMatchObject([{ kind: 'water', rings: [{ length: 5 }] }]);
  });

  test('connects the two banks of a river whose other members are missing', async () => {
    const { areas } = await readElements(
      nodes,
      formatWay(1, [1, 2]),
      formatWay(2, [4, 3]),
      formatLake([1, 8, 2, 9]),
    );
    expect(areas[0].rings.map((ring) => ring.map(({ lng }) => lng))).toEqual([[-4, -3.9, -3.9, -4]]);
  });

  test('a closed footway is a loop and not an area', async () => {
    const mapData = await readElements(nodes, formatWay(1, [1, 2, 3, 1], { highway: 'footway' }));
    expect(mapData).toMatchObject({ areas: [], lines: [{ kind: 'path' }] });
  });

  test.each([
    [{ name: 'Water Street', 'name:cy': 'Heol y Dŵr' }, ['Heol y Dŵr', 'Water Street']],
    [{ name: 'Heol y Dŵr', 'name:en': 'Water Street' }, ['Heol y Dŵr', 'Water Street']],
    [{ name: 'Water Street / Heol y Dŵr', 'name:cy': 'Heol y Dŵr' }, ['Heol y Dŵr', 'Water Street']],
    [{ name: 'Heol y Dŵr', 'name:cy': 'Heol y Dŵr' }, ['Heol y Dŵr']],
  ])('lists the Welsh name first for %j', async (tags, expectedNames) => {
    const { lines } = await readElements(nodes, formatWay(1, [1, 2], { highway: 'residential', ...tags }));
    expect(lines[0].names).toEqual(expectedNames);
  });

  test('credits OpenStreetMap', async () => {
    expect((await readElements(nodes, street)).credit).toBe('© OpenStreetMap');
  });

  test('a position outside the declared bounds is uncovered, although a way reaches it', async () => {
    const bounds = '<bounds minlat="51" maxlat="51.001" minlon="-4" maxlon="-3.95"/>';
    const covered = { lat: 51.0005, lng: -3.97 };
    const uncovered = { lat: 51.0005, lng: -3.92 };
    const mapData = await readElements(bounds, nodes, street);
    expect(findUncoveredPositions(mapData, [covered, uncovered])).toEqual([uncovered]);
  });
});

describe('GeoJSON', () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [-4, 51, 12.5],
      [-3.9, 51.1, 13],
    ],
  };
  const formatCollection = (geometry, ...propertiesList) =>
    JSON.stringify({ features: propertiesList.map((properties) => ({ properties, geometry })) });

  test.each([null, { nodes: [1, 2] }, { highway: null }])(
    'a line with properties %j is a street',
    async (properties) => {
      const { lines } = await readText('map.geojson', formatCollection(line, properties));
      expect(lines).toMatchObject([{ kind: 'street' }]);
    },
  );

  test('omits fences and tunnels', async () => {
    const text = formatCollection(
      line,
      { barrier: 'fence' },
      { railway: 'rail', tunnel: 'yes' },
      { waterway: 'canal' },
    );
    expect((await readText('map.geojson', text)).lines).toMatchObject([{ kind: 'river' }]);
  });

  test('accepts a byte order mark and an upper-case extension', async () => {
    expect((await readText('MAP.GEOJSON', `\uFEFF${formatCollection(line, {})}`)).lines).toHaveLength(1);
  });

  test('refuses National Grid coordinates', async () => {
    const text = formatCollection({ type: 'Point', coordinates: [265000, 193000] }, {});
    await expect(readText('map.geojson', text)).rejects.toThrow(/feature 1.*WGS 84/);
  });
});

test.each([
  ['wales.osm.pbf', '', /not an \.osm or \.geojson file/],
  ['truncated.osm', '<osm><node id="1"', /not complete OpenStreetMap XML/],
  ['empty.osm', '<osm/>', /no streets, water, parks or buildings/],
  ['truncated.geojson', '{"features": [', /not a GeoJSON FeatureCollection/],
  ['other.json', '{"elements": []}', /no list of features/],
])('refuses %s with a UserError that names the cause', async (fileName, text, expectedMessage) => {
  await expect(readText(fileName, text)).rejects.toMatchObject({
    name: 'UserError',
    message: expect.stringMatching(expectedMessage),
  });
});

test('refuses a missing file', async () => {
  await expect(readMapData(join(directory, 'missing.osm'))).rejects.toThrow(/does not exist/);
});

test('refuses a file over the size limit', async () => {
  const filePath = join(directory, 'large.geojson');
  writeFileSync(filePath, '');
  truncateSync(filePath, 101_000_000);
  await expect(readMapData(filePath)).rejects.toThrow('101 MB, and the limit is 100 MB');
});
