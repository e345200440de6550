import type { Bounds, Position } from '@trails/content';
import { clipPolyline } from 'lineclip';
import type { BBox } from 'rbush';
import sharp from 'sharp';
import { drawCredit, drawScaleBar } from './annotations';
import { createCanvas, projectFeatures, type Canvas } from './canvas';
import { drawFeatures } from './draw-features';
import { createBox } from './labels/collision-index';
import { drawLabel, placeLabels } from './labels/labels';
import type { MapData } from './map-data';
import { sampleLine } from './plane-geometry';
import { COLORS } from './style';

/** The sizes of the route line and the pins that the app draws over the image, in canvas units. */
const ROUTE_WIDTH = 5;
const PIN_SIZE = 34;

export interface RenderMapOptions {
  /** With null, the map has only its ground and scale bar. */
  mapData: MapData | null;
  bounds: Bounds;
  /** Routes are not drawn. Labels keep clear of them. */
  routes: Position[][];
  /** Pins are not drawn. Labels keep clear of them. */
  pins?: Position[];
  /** Defaults to `mapData.credit`. */
  credit?: string;
}

function listOverlayBoxes({ routes, pins = [] }: RenderMapOptions, canvas: Canvas): BBox[] {
  const routeBoxes = routes
    .filter((route) => route.length > 1)
    .flatMap((route) => clipPolyline(route.map(canvas.project), [0, 0, canvas.width, canvas.height]))
    .flatMap((line) => sampleLine(line, ROUTE_WIDTH))
    .map((point) => createBox(point, ROUTE_WIDTH));
  return [...routeBoxes, ...pins.map((pin) => createBox(canvas.project(pin), PIN_SIZE))];
}

/** Renders a north-up palette PNG whose edges are exactly `bounds`. The same input gives the same bytes. */
export async function renderMap(options: RenderMapOptions): Promise<Buffer> {
  const { mapData, bounds } = options;
  const canvas = createCanvas(bounds);
  const features = projectFeatures(mapData ?? { areas: [], lines: [], points: [] }, canvas);
  const credit = options.credit || mapData?.credit;
  const annotations = [drawScaleBar(canvas), ...(credit ? [drawCredit(credit, canvas)] : [])];
  const obstacles = [...listOverlayBoxes(options, canvas), ...annotations.map(({ box }) => box)];

  const size = `width="${canvas.widthPx}" height="${canvas.heightPx}" viewBox="0 0 ${canvas.width} ${canvas.height}"`;
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} stroke-linejoin="round">`,
    `<rect width="100%" height="100%" fill="${COLORS.ground}"/>`,
    drawFeatures(features, canvas, mapData?.extent ?? bounds),
    ...placeLabels(features, canvas, obstacles).map(drawLabel),
    ...annotations.map((annotation) => annotation.svg),
    '</svg>',
  ].join('');

  // `unlimited` lifts the XML parser's limit of 10 MB, which the path data of a city exceeds.
  return sharp(Buffer.from(svg), { unlimited: true })
    .removeAlpha()
    .png({ palette: true, dither: 0, effort: 1 })
    .toBuffer();
}
