import { projectPosition } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { renderMap } from './render-map';

const bounds = { n: 51.63, s: 51.61, e: -3.93, w: -3.955 };

/** Returns the position at fractions of the map's width and height from its top left corner. */
const getPosition = ([x, y]) => ({ lat: 51.63 - 0.02 * y, lng: -3.955 + 0.025 * x });
const createLine = (kind, vertices, names = []) => ({
  kind,
  names,
  isBridge: false,
  widthM: 0,
  vertices: vertices.map(getPosition),
});
/** Anticlockwise, as the coastline of an island. */
const createSquare = (min, max) => [
  [min, min],
  [min, max],
  [max, max],
  [max, min],
  [min, min],
];

function renderFeatures(features) {
  const mapData = { areas: [], lines: [], points: [], extent: bounds, credit: null, ...features };
  return renderMap({ mapData, bounds, routes: [] });
}

async function decodeMap(png) {
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const getChannel = (x, y, channel) => data[(Math.floor(y) * width + Math.floor(x)) * 3 + channel];
  const isWaterPixel = (x, y) => getChannel(x, y, 2) > getChannel(x, y, 0) + 25;
  return {
    width,
    height,
    getChannel,
    isWaterPixel,
    isWaterAt: (x, y) => isWaterPixel(x * width, y * height),
  };
}

const listIndexes = (length) => [...Array(length).keys()];

test('a pond is centred within 2 px of its projected position', async () => {
  const centre = { lat: 51.62734, lng: -3.93517 };
  const ring = createSquare(-0.0002, 0.0002).map(([east, north]) => ({
    lat: centre.lat + north,
    lng: centre.lng + east,
  }));
  const map = await decodeMap(await renderFeatures({ areas: [{ kind: 'water', names: [], rings: [ring] }] }));

  const projected = projectPosition(centre, bounds);
  const [expectedX, expectedY] = [projected.x * map.width, projected.y * map.height];
  const columns = listIndexes(map.width).filter((x) => map.isWaterPixel(x, expectedY));
  const rows = listIndexes(map.height).filter((y) => map.isWaterPixel(expectedX, y));
  const getMidpoint = (indexes) => (indexes[0] + indexes.at(-1) + 1) / 2;
  expect(Math.hypot(getMidpoint(columns) - expectedX, getMidpoint(rows) - expectedY)).toBeLessThan(2);
});

describe('without map data', async () => {
  const map = await decodeMap(await renderMap({ mapData: null, bounds, routes: [] }));
  const widthM = calculateDistanceM(getPosition([0, 0.5]), getPosition([1, 0.5]));
  const heightM = calculateDistanceM(getPosition([0.5, 0]), getPosition([0.5, 1]));

  test('the image has the aspect ratio of the ground', () => {
    expect(map.width / map.height).toBeCloseTo(widthM / heightM, 2);
  });

  test('the scale bar is 200 m long', () => {
    const findDarkColumns = (y) => listIndexes(map.width).filter((x) => map.getChannel(x, y, 0) < 100);
    const isSolidRun = (columns) => columns[100] === columns[0] + 100;
    const columns = listIndexes(map.height).map(findDarkColumns).find(isSolidRun);
    const lengthPx = columns.filter((x, index) => x === columns[0] + index).length;
    expect(Math.abs((lengthPx * widthM) / map.width - 200)).toBeLessThan(4);
  });
});

test('the same input gives the same palette PNG', async () => {
  const features = {
    lines: [
      createLine(
        'street',
        [
          [0.1, 0.2],
          [0.9, 0.6],
        ],
        ['Heol y Dŵr'],
      ),
    ],
  };
  const [first, second] = await Promise.all([renderFeatures(features), renderFeatures(features)]);
  expect(first.equals(second)).toBe(true);
  expect(await sharp(first).metadata()).toMatchObject({ format: 'png', isPalette: true, height: 2048 });
});

test('markup in a name is drawn as text', async () => {
  const name = '"/><rect width="999" height="999" fill="blue"/>';
  const points = [{ kind: 'town', names: [name], vertex: getPosition([0.5, 0.5]) }];
  const map = await decodeMap(await renderFeatures({ points }));
  expect(map.isWaterAt(0.1, 0.1)).toBe(false);
});

test('a hole in a lake is land', async () => {
  const rings = [createSquare(0.2, 0.8), createSquare(0.4, 0.6)].map((ring) => ring.map(getPosition));
  const map = await decodeMap(await renderFeatures({ areas: [{ kind: 'water', names: [], rings }] }));
  expect([map.isWaterAt(0.3, 0.5), map.isWaterAt(0.5, 0.5)]).toEqual([true, false]);
});

test.each([
  {
    name: 'an eastward coastline in two ways',
    ways: [
      [
        [0.5, 0.5],
        [1.2, 0.5],
      ],
      [
        [-0.2, 0.5],
        [0.5, 0.5],
      ],
    ],
    sea: [0.9, 0.8],
    land: [0.5, 0.2],
  },
  {
    name: 'a westward coastline',
    ways: [
      [
        [1.2, 0.5],
        [-0.2, 0.5],
      ],
    ],
    sea: [0.5, 0.2],
    land: [0.9, 0.8],
  },
  {
    name: 'a coastline that ends inside the map',
    ways: [
      [
        [0.2, 0.5],
        [0.8, 0.5],
      ],
    ],
    sea: [0.95, 0.8],
    land: [0.95, 0.2],
  },
  {
    name: 'a strait',
    ways: [
      [
        [-0.2, 0.4],
        [1.2, 0.4],
      ],
      [
        [1.2, 0.6],
        [-0.2, 0.6],
      ],
    ],
    sea: [0.5, 0.5],
    land: [0.5, 0.8],
  },
  { name: 'an island', ways: [createSquare(0.4, 0.6)], sea: [0.1, 0.1], land: [0.5, 0.5] },
])('the sea is on the right of $name', async ({ ways, sea, land }) => {
  const map = await decodeMap(
    await renderFeatures({ lines: ways.map((way) => createLine('coastline', way)) }),
  );
  expect([map.isWaterAt(...sea), map.isWaterAt(...land)]).toEqual([true, false]);
});
