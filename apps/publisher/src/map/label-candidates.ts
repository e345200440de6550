import polylabel from 'polylabel';
import { clipRings, type Canvas } from './canvas';
import { joinLines } from './join-lines';
import { generateLineLayouts, generatePointLayouts, type LabelLayout } from './label-layouts';
import type { AreaFeature, FeatureAttributes, LineFeature, MapFeatures, PointFeature } from './map-data';
import {
  calculateLongestEdgeAngle,
  calculateSignedArea,
  formatPoint,
  sampleLine,
  type Point,
} from './plane-geometry';
import { isVisibleAtScale, LABEL_STYLES, type LabelStyle } from './style';
import { canDrawText } from './text';

/** In square canvas units. A smaller area is labelled only if its style has a symbol to point at it. */
const MIN_LABELLED_AREA = 900;
/** How far a slanted label can reach from the centre of its area, in canvas units. */
const AXIS_RADIUS = 80;

export interface LabelText {
  names: string[];
  style: LabelStyle;
}

export interface LabelCandidate extends LabelText {
  /** The feature's linear size in canvas units. Within one priority, larger features are labelled first. */
  size: number;
  /** The position of the style's symbol. */
  anchor?: Point;
  layouts: Iterable<LabelLayout>;
}

function getLabelText(
  feature: FeatureAttributes<keyof typeof LABEL_STYLES>,
  canvas: Canvas,
): LabelText | null {
  const style = LABEL_STYLES[feature.kind];
  if (!style || !isVisibleAtScale(style, canvas.metresPerUnit)) return null;
  const names = feature.names.filter((name) => canDrawText(name, style));
  return names.length > 0 ? { names, style } : null;
}

/** Yields horizontal layouts, then layouts parallel to the longest edge, which suit a dock or a narrow park. */
function* generateAreaLayouts(
  { names, style }: LabelText,
  anchor: Point,
  ring: Point[],
): Generator<LabelLayout> {
  yield* generatePointLayouts(names, style, anchor);
  if (style.symbol) return;
  const angle = calculateLongestEdgeAngle(ring);
  const axis = [-AXIS_RADIUS, AXIS_RADIUS].map((distance): Point => [
    anchor[0] + distance * Math.cos(angle),
    anchor[1] + distance * Math.sin(angle),
  ]);
  yield* generateLineLayouts(names, style, axis, { canBeBeside: false });
}

function listPointCandidates(point: PointFeature<Point>, canvas: Canvas): LabelCandidate[] {
  const [x, y] = point.vertex;
  const text = x > 0 && y > 0 && x < canvas.width && y < canvas.height && getLabelText(point, canvas);
  if (!text) return [];
  const layouts = generatePointLayouts(text.names, text.style, point.vertex);
  return [{ ...text, size: 0, anchor: point.vertex, layouts }];
}

function listAreaCandidates(area: AreaFeature<Point>, canvas: Canvas): LabelCandidate[] {
  const text = getLabelText(area, canvas);
  if (!text) return [];
  const rings = clipRings(area.rings, [0, 0, canvas.width, canvas.height]).sort(
    (first, second) => Math.abs(calculateSignedArea(second)) - Math.abs(calculateSignedArea(first)),
  );
  const visibleArea = Math.abs(calculateSignedArea(rings[0] ?? []));
  if (visibleArea <= (text.style.symbol ? 0 : MIN_LABELLED_AREA)) return [];
  const [x, y] = polylabel(rings);
  const layouts = generateAreaLayouts(text, [x, y], rings[0] ?? []);
  return [{ ...text, size: Math.sqrt(visibleArea), anchor: [x, y], layouts }];
}

/** OpenStreetMap splits a street wherever a tag changes, so lines with the same names are joined first. */
function listLineCandidates(lines: LineFeature<Point>[], canvas: Canvas): LabelCandidate[] {
  const groups = new Map<string, { text: LabelText; parts: Point[][] }>();
  for (const line of lines) {
    const text = getLabelText(line, canvas);
    if (!text) continue;
    const key = [line.kind, ...text.names].join('\n');
    const group = groups.get(key) ?? { text, parts: [] };
    group.parts.push(line.vertices);
    groups.set(key, group);
  }

  return [...groups.values()].flatMap(({ text, parts }) =>
    joinLines(parts, { getKey: formatPoint, canReverse: true }).map((line) => ({
      ...text,
      size: sampleLine(line, 1).length,
      layouts: generateLineLayouts(text.names, text.style, line, { canBeBeside: true }),
    })),
  );
}

/** Returns the named features that are labelled at the canvas's scale, most important first. */
export function listLabelCandidates(features: MapFeatures<Point>, canvas: Canvas): LabelCandidate[] {
  return [
    ...features.points.flatMap((point) => listPointCandidates(point, canvas)),
    ...features.areas.flatMap((area) => listAreaCandidates(area, canvas)),
    ...listLineCandidates(features.lines, canvas),
  ].sort((first, second) => first.style.priority - second.style.priority || second.size - first.size);
}
