import { projectPosition, type Bounds, type Position } from '@trails/content';
import { clipPolygon, clipPolyline, type BoundingBox } from 'lineclip';
import { measureBounds } from './bounds';
import type { MapFeatures } from './map-data';
import type { Point } from './plane-geometry';

const LONG_SIDE_PX = 2048;
/** Styles are in canvas units. One unit is about one point on a phone at walking zoom. */
const PIXELS_PER_UNIT = 2.5;
/** Features are clipped this far outside the canvas, so that no stroke ends within sight. */
const CLIP_MARGIN = 40;

/** The drawing surface of one map. Its origin is the top left corner. */
export interface Canvas {
  widthPx: number;
  heightPx: number;
  width: number;
  height: number;
  metresPerUnit: number;
  project: (position: Position) => Point;
}

export function createCanvas(bounds: Bounds): Canvas {
  const { widthM, heightM } = measureBounds(bounds);
  const metresPerPixel = Math.max(widthM, heightM) / LONG_SIDE_PX;
  const widthPx = Math.max(1, Math.round(widthM / metresPerPixel));
  const heightPx = Math.max(1, Math.round(heightM / metresPerPixel));
  const width = widthPx / PIXELS_PER_UNIT;
  const height = heightPx / PIXELS_PER_UNIT;

  function project(position: Position): Point {
    const { x, y } = projectPosition(position, bounds);
    return [x * width, y * height];
  }
  return { widthPx, heightPx, width, height, metresPerUnit: metresPerPixel * PIXELS_PER_UNIT, project };
}

export function clipRings(rings: Point[][], box: BoundingBox): Point[][] {
  const isPolygon = (ring: Point[]) => ring.length > 2;
  return rings
    .filter(isPolygon)
    .map((ring) => clipPolygon(ring, box))
    .filter(isPolygon);
}

/** Projects `features` onto `canvas`, without the areas and lines that are outside it. */
export function projectFeatures(features: MapFeatures, canvas: Canvas): MapFeatures<Point> {
  const { width, height, project } = canvas;
  const box: BoundingBox = [-CLIP_MARGIN, -CLIP_MARGIN, width + CLIP_MARGIN, height + CLIP_MARGIN];
  return {
    areas: features.areas.flatMap((area) => {
      const projectedRings = area.rings.map((ring) => ring.map(project));
      const rings = clipRings(projectedRings, box);
      return rings.length > 0 ? [{ ...area, rings }] : [];
    }),
    lines: features.lines.flatMap((line) =>
      clipPolyline(line.vertices.map(project), box).map((vertices) => ({ ...line, vertices })),
    ),
    points: features.points.map((point) => ({ ...point, vertex: project(point.vertex) })),
  };
}
