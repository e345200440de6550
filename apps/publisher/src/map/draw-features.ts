import type { Bounds } from '@trails/content';
import type { Canvas } from './canvas';
import type { AreaFeature, AreaKind, LineFeature, MapFeatures } from './map-data';
import { calculateSignedArea, formatLine, formatRings, type Point } from './plane-geometry';
import { buildSeaRings } from './sea';
import { AREA_STYLES, COLORS, isVisibleAtScale, LINE_STYLES, type StrokedLineKind } from './style';

const WALKING_METRES_PER_UNIT = 2;
/** Below 1, so that a line stays visible on an overview and does not swamp a close view. */
const WIDTH_SCALING_EXPONENT = 0.55;
const MIN_LINE_WIDTH = 0.8;
const CASING_WIDTH = 0.65;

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

/** Draws larger areas first, so that a garden shows within a wood as well as a wood within a park. */
function drawAreas(areas: AreaFeature<Point>[], kinds: AreaKind[], canvas: Canvas): Layer[] {
  return areas
    .filter(({ kind }) => kinds.includes(kind) && isVisibleAtScale(AREA_STYLES[kind], canvas.metresPerUnit))
    .map((area) => ({ ...area, size: Math.abs(calculateSignedArea(area.rings[0] ?? [])) }))
    .sort((first, second) => second.size - first.size)
    .map(({ kind, rings }) => {
      const { fill, outline } = AREA_STYLES[kind];
      const pathData = formatRings(rings);
      return {
        casings: outline ? drawStroke(pathData, outline, 2 * CASING_WIDTH) : '',
        fills: `<path d="${pathData}" fill="${fill}" fill-rule="evenodd"/>`,
      };
    });
}

/** Draws the `lines` of one kind as one path for each width. */
function drawLines(
  lines: LineFeature<Point>[],
  kind: StrokedLineKind,
  isBridge: boolean,
  canvas: Canvas,
): Layer[] {
  const style = LINE_STYLES[kind];
  if (!isVisibleAtScale(style, canvas.metresPerUnit)) return [];

  const scale = (WALKING_METRES_PER_UNIT / canvas.metresPerUnit) ** WIDTH_SCALING_EXPONENT;
  const pathDataByWidth = new Map<number, string>();
  for (const line of lines) {
    if (line.kind !== kind || line.isBridge !== isBridge) continue;
    const width = Math.max(MIN_LINE_WIDTH, style.width * scale, line.widthM / canvas.metresPerUnit);
    pathDataByWidth.set(width, (pathDataByWidth.get(width) ?? '') + formatLine(line.vertices));
  }

  return [...pathDataByWidth].map(([width, pathData]) => {
    const roundCap = 'stroke-linecap="round"';
    const dashArray = style.dashes?.map((length) => length * width).join(' ');
    const fills = drawStroke(
      pathData,
      style.color,
      width,
      dashArray ? `stroke-dasharray="${dashArray}"` : roundCap,
    );
    const casedWidth = width + 2 * CASING_WIDTH * Math.min(1, Math.sqrt(scale));
    if (!isBridge)
      return { fills, casings: style.casing ? drawStroke(pathData, style.casing, casedWidth, roundCap) : '' };

    const deckWidth = style.dashes ? casedWidth + width : width;
    const parapets = drawStroke(pathData, COLORS.bridgeCasing, deckWidth + 2 * CASING_WIDTH);
    const deck = drawStroke(pathData, COLORS.street, deckWidth);
    const track = style.dashes && style.casing ? drawStroke(pathData, style.casing, casedWidth) : '';
    return { casings: parapets, fills: deck + track + fills };
  });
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
    drawLineKinds('tram', 'railway'),
    drawBridgeKinds('stream', 'river', 'pier', 'path', 'lane', 'street', 'mainRoad', 'tram', 'railway'),
  ];
  return layersFromBottom.map(combineLayers).join('');
}
