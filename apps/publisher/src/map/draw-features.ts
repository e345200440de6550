import type { Bounds } from '@trails/content';
import type { Canvas } from './canvas';
import type { AreaFeature, AreaKind, LineFeature, MapFeatures } from './map-data';
import { calculateSignedArea, formatLine, formatRings, type Point } from './plane-geometry';
import { buildSeaRings } from './sea';
import {
  AREA_STYLES,
  COLORS,
  isVisibleAtScale,
  LINE_STYLES,
  type LineStyle,
  type StrokedLineKind,
} from './style';

const WALKING_METRES_PER_UNIT = 2;
/** Below 1, so that a line stays visible on an overview and does not swamp a close view. */
const WIDTH_SCALING_EXPONENT = 0.55;
const MIN_LINE_WIDTH = 0.8;
const CASING_WIDTH = 0.65;
const TEXTURE_LINE_WIDTH = 0.9;
/** A thinner line and its casing would blend into the ground colour, so only the casing is drawn. */
const MIN_CASED_WIDTH = 1.45;
const MAX_BRIDGE_METRES_PER_UNIT = 12;
const ROUND_CAP = 'stroke-linecap="round"';

/** SVG for features that merge where they touch: every casing is drawn before any fill. */
interface Layer {
  casings: string;
  fills: string;
}

function drawStroke(pathData: string, color: string, width: number, attributes = ''): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

function combineLayers(layers: Layer[]): string {
  return [...layers.map((layer) => layer.casings), ...layers.map((layer) => layer.fills)].join('');
}

/** Defines an SVG pattern for each textured kind of area, with the kind as its id. */
function definePatterns(): string {
  const patterns = Object.entries(AREA_STYLES).map(([kind, { fill, texture }]) => {
    if (!texture) return '';
    const size = `width="${texture.size}" height="${texture.size}"`;
    const tile = `<rect ${size} fill="${fill}"/>${drawStroke(texture.pathData, texture.color, TEXTURE_LINE_WIDTH)}`;
    return `<pattern id="${kind}" ${size} patternUnits="userSpaceOnUse">${tile}</pattern>`;
  });
  return `<defs>${patterns.join('')}</defs>`;
}

/** Draws larger areas first, so that a garden shows within a wood as well as a wood within a park. */
function drawAreas(areas: AreaFeature<Point>[], kinds: AreaKind[], canvas: Canvas): Layer[] {
  return areas
    .filter(({ kind }) => kinds.includes(kind) && isVisibleAtScale(AREA_STYLES[kind], canvas.metresPerUnit))
    .map((area) => ({ ...area, size: Math.abs(calculateSignedArea(area.rings[0] ?? [])) }))
    .sort((first, second) => second.size - first.size)
    .map(({ kind, rings }) => {
      const { fill, outline, texture } = AREA_STYLES[kind];
      const paint = texture ? `url(#${kind})` : fill;
      const pathData = formatRings(rings);
      return {
        casings: outline ? drawStroke(pathData, outline, 2 * CASING_WIDTH) : '',
        fills: `<path d="${pathData}" fill="${paint}" fill-rule="evenodd"/>`,
      };
    });
}

function drawLineFill(pathData: string, style: LineStyle, width: number): string {
  const dashArray = style.dashes?.map((length) => length * width).join(' ');
  return drawStroke(pathData, style.color, width, dashArray ? `stroke-dasharray="${dashArray}"` : ROUND_CAP);
}

function drawGroundLine(pathData: string, style: LineStyle, width: number): Layer {
  if (!style.casing) return { casings: '', fills: drawLineFill(pathData, style, width) };
  if (width < MIN_CASED_WIDTH && !style.dashes) {
    return { casings: drawStroke(pathData, style.casing, width * CASING_WIDTH), fills: '' };
  }
  return {
    casings: drawStroke(pathData, style.casing, width + 2 * CASING_WIDTH, ROUND_CAP),
    fills: drawLineFill(pathData, style, width),
  };
}

function drawBridge(pathData: string, style: LineStyle, width: number): Layer {
  const deckWidth = style.dashes ? 2 * (width + CASING_WIDTH) : width;
  const deckColor = style.dashes && style.casing ? style.casing : COLORS.street;
  return {
    casings: drawStroke(pathData, COLORS.bridgeCasing, deckWidth + 2 * CASING_WIDTH),
    fills: drawStroke(pathData, deckColor, deckWidth) + drawLineFill(pathData, style, width),
  };
}

/** Draws the `lines` of one kind, as one path for each width. */
function drawLines(
  lines: LineFeature<Point>[],
  kind: StrokedLineKind,
  isBridge: boolean,
  canvas: Canvas,
): Layer[] {
  const style = LINE_STYLES[kind];
  if (!isVisibleAtScale(style, canvas.metresPerUnit)) return [];

  const scale = (WALKING_METRES_PER_UNIT / canvas.metresPerUnit) ** WIDTH_SCALING_EXPONENT;
  const showsBridges = canvas.metresPerUnit <= MAX_BRIDGE_METRES_PER_UNIT;
  const pathDataByWidth = new Map<number, string>();
  for (const line of lines) {
    if (line.kind !== kind || (line.isBridge && showsBridges) !== isBridge) continue;
    const width = Math.max(MIN_LINE_WIDTH, style.width * scale, line.widthM / canvas.metresPerUnit);
    pathDataByWidth.set(width, (pathDataByWidth.get(width) ?? '') + formatLine(line.vertices));
  }

  const drawPath = isBridge ? drawBridge : drawGroundLine;
  return [...pathDataByWidth].map(([width, pathData]) => drawPath(pathData, style, width));
}

/** Returns the SVG of all areas and lines. `extent` is the area that the data covers. */
export function drawFeatures(features: MapFeatures<Point>, canvas: Canvas, extent: Bounds): string {
  const { lines } = features;
  const coastlines = lines.filter((line) => line.kind === 'coastline').map((line) => line.vertices);
  const sea: AreaFeature<Point> = {
    kind: 'water',
    names: [],
    rings: buildSeaRings(coastlines, canvas, extent),
  };

  const drawAreaKinds = (...kinds: AreaKind[]) => drawAreas([sea, ...features.areas], kinds, canvas);
  const drawLineKinds = (...kinds: StrokedLineKind[]) =>
    kinds.flatMap((kind) => drawLines(lines, kind, false, canvas));
  const drawBridgeKinds = (...kinds: StrokedLineKind[]) =>
    kinds.flatMap((kind) => drawLines(lines, kind, true, canvas));

  const layersFromBottom = [
    drawAreaKinds('builtUp', 'industrial', 'site', 'park', 'heath', 'wood'),
    [...drawAreaKinds('water'), ...drawLineKinds('stream', 'river')],
    // The coastline is the high-water mark, so a beach is on its seaward side.
    drawAreaKinds('sand'),
    [...drawAreaKinds('pitch', 'square', 'deck'), ...drawLineKinds('pier')],
    drawAreaKinds('building', 'landmarkBuilding'),
    drawLineKinds('path'),
    drawLineKinds('lane', 'street', 'mainRoad'),
    drawLineKinds('minorRailway', 'railway'),
    drawBridgeKinds(
      'stream',
      'river',
      'pier',
      'path',
      'lane',
      'street',
      'mainRoad',
      'minorRailway',
      'railway',
    ),
  ];
  return definePatterns() + layersFromBottom.map(combineLayers).join('');
}
