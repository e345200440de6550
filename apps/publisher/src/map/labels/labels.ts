import type { BBox } from 'rbush';
import type { Canvas } from '../canvas';
import type { MapFeatures } from '../map-data';
import { formatPoint, type Point } from '../plane-geometry';
import { COLORS } from '../style';
import { CollisionIndex } from './collision-index';
import type { LabelLayout } from './label-layouts';
import type { LabelText } from './label-text';
import { listLineCandidates } from './line-name-candidates';
import { listAreaCandidates, listPointCandidates } from './place-name-candidates';
import { drawGlyphs } from './text';

/** The least distance between two labels with the same name, in canvas units. */
const MIN_REPEAT_DISTANCE = 380;

/** SVG path data, relative to the symbol's centre. */
const SYMBOL_PATHS = {
  circle: 'm-2.6 0a2.6 2.6 0 1 0 5.2 0a2.6 2.6 0 1 0-5.2 0z',
  square: 'm-3.5-3.5h7v7h-7z',
  triangle: 'm0-4.5l4.5 8h-9z',
};

export interface PlacedLabel extends LabelText, LabelLayout {
  anchor?: Point;
}

/** Places as many labels as fit without overlapping each other or `obstacles`. */
export function placeLabels(features: MapFeatures<Point>, canvas: Canvas, obstacles: BBox[]): PlacedLabel[] {
  const collisionIndex = new CollisionIndex(canvas);
  collisionIndex.addBoxes(obstacles);
  const labels: PlacedLabel[] = [];

  function isRepeated(names: string[], [x, y]: Point): boolean {
    return labels.some(
      ({ names: otherNames, centre }) =>
        Math.hypot(centre[0] - x, centre[1] - y) < MIN_REPEAT_DISTANCE &&
        otherNames.some((name) => names.includes(name)),
    );
  }

  const candidates = [
    ...features.points.flatMap((point) => listPointCandidates(point, canvas)),
    ...features.areas.flatMap((area) => listAreaCandidates(area, canvas)),
    ...listLineCandidates(features.lines, canvas, (point) => collisionIndex.isOccupied(point)),
  ].sort((first, second) => first.style.priority - second.style.priority || second.size - first.size);

  for (const { names, style, size, anchor, layouts } of candidates) {
    for (const layout of layouts) {
      if (!layout.boxes.every((box) => collisionIndex.isFree(box)) || isRepeated(names, layout.centre))
        continue;
      collisionIndex.addBoxes(layout.boxes);
      labels.push({ names, style, anchor, ...layout });
      if (size < 2 * MIN_REPEAT_DISTANCE) break;
    }
  }
  return labels;
}

export function drawLabel({ glyphs, style, anchor }: PlacedLabel): string {
  const text = drawGlyphs(glyphs, style);
  if (!style.symbol || !anchor) return text;
  const pathData = `M${formatPoint(anchor)}${SYMBOL_PATHS[style.symbol]}`;
  return `${text}<path d="${pathData}" fill="${style.color}" stroke="${COLORS.halo}" stroke-width="2" paint-order="stroke"/>`;
}
