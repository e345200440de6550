import polylabel from 'polylabel';
import { clipRings, type Canvas } from '../canvas';
import type { AreaFeature, PointFeature } from '../map-data';
import { calculateLongestEdgeAngle, calculateSignedArea, type Point } from '../plane-geometry';
import { generateLineLayouts, generatePointLayouts, type LabelLayout } from './label-layouts';
import { getLabelText, type LabelCandidate, type LabelText } from './label-text';

/** In square canvas units. A smaller area is labelled only if its style has a symbol to point at it. */
const MIN_LABELLED_AREA = 900;
/** How far a slanted label can reach from the centre of its area, in canvas units. */
const AXIS_RADIUS = 80;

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

export function listPointCandidates(point: PointFeature<Point>, canvas: Canvas): LabelCandidate[] {
  const [x, y] = point.vertex;
  const text = x > 0 && y > 0 && x < canvas.width && y < canvas.height && getLabelText(point, canvas);
  if (!text) return [];
  const layouts = generatePointLayouts(text.names, text.style, point.vertex);
  return [{ ...text, size: 0, anchor: point.vertex, layouts }];
}

export function listAreaCandidates(area: AreaFeature<Point>, canvas: Canvas): LabelCandidate[] {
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
