import { isDeepStrictEqual } from 'node:util';
import type { Bounds } from '@trails/content';
import { clipPolyline } from 'lineclip';
import type { Canvas } from './canvas';
import { joinLines } from './join-lines';
import { calculateSignedArea, formatPoint, type Point } from './plane-geometry';

/** A coastline that crosses the canvas. `entry` and `exit` are the angles of its ends from the centre. */
interface Shore {
  vertices: Point[];
  entry: number;
  exit: number;
}

const FULL_TURN = 2 * Math.PI;

function getCorners({ width, height }: Canvas): Point[] {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

/** Returns the angle of a point from the centre of `canvas`. It increases clockwise. */
function calculateAngle([x, y]: Point, canvas: Canvas): number {
  return Math.atan2(y - canvas.height / 2, x - canvas.width / 2);
}

function calculateClockwiseTurn(fromAngle: number, toAngle: number): number {
  return (toAngle - fromAngle + FULL_TURN) % FULL_TURN;
}

/** A coastline ends inside the canvas where the data ends. Returns its continuation to the canvas's edge. */
function extendToEdge([x, y]: Point, canvas: Canvas, extent: Bounds): Point {
  if (x <= 0 || y <= 0 || x >= canvas.width || y >= canvas.height) return [x, y];
  const [left, top] = canvas.project({ lat: extent.n, lng: extent.w });
  const [right, bottom] = canvas.project({ lat: extent.s, lng: extent.e });
  const minDistance = Math.min(x - left, right - x, y - top, bottom - y);
  if (minDistance === x - left) return [0, y];
  if (minDistance === right - x) return [canvas.width, y];
  return minDistance === y - top ? [x, 0] : [x, canvas.height];
}

function createShore(chain: Point[], canvas: Canvas, extent: Bounds): Shore {
  const start = extendToEdge(chain[0] ?? [0, 0], canvas, extent);
  const end = extendToEdge(chain.at(-1) ?? start, canvas, extent);
  return {
    vertices: [start, ...chain, end],
    entry: calculateAngle(start, canvas),
    exit: calculateAngle(end, canvas),
  };
}

/** Closes `shores` into rings by following the canvas's edge clockwise from each exit to the next entry. */
function closeShores(shores: Shore[], canvas: Canvas): Point[][] {
  const rings: Point[][] = [];
  const unusedShores = new Set(shores);
  for (let shore of unusedShores) {
    const parts: Point[][] = [];
    while (unusedShores.delete(shore)) {
      const { exit } = shore;
      const getShoreTurn = ({ entry }: Shore) => calculateClockwiseTurn(exit, entry);
      const getCornerTurn = (corner: Point) => calculateClockwiseTurn(exit, calculateAngle(corner, canvas));
      const next = shores.reduce((best, other) => (getShoreTurn(other) < getShoreTurn(best) ? other : best));
      const corners = getCorners(canvas)
        .filter((corner) => getCornerTurn(corner) < getShoreTurn(next))
        .sort((first, second) => getCornerTurn(first) - getCornerTurn(second));
      parts.push(shore.vertices, corners);
      shore = next;
    }
    rings.push(parts.flat());
  }
  return rings;
}

/**
 * Returns the rings of the sea, to be filled by the even-odd rule. OpenStreetMap has no sea polygon, only
 * `coastlines` with the land on their left. `extent` is the area that the data covers.
 */
export function buildSeaRings(coastlines: Point[][], canvas: Canvas, extent: Bounds): Point[][] {
  const visibleParts = coastlines.flatMap((line) => clipPolyline(line, [0, 0, canvas.width, canvas.height]));
  const closedChains: Point[][] = [];
  const shores: Shore[] = [];
  for (const chain of joinLines(visibleParts, { getKey: formatPoint, canReverse: false })) {
    if (isDeepStrictEqual(chain[0], chain.at(-1))) closedChains.push(chain);
    else shores.push(createShore(chain, canvas, extent));
  }

  const hasOnlyIslands = shores.length === 0 && closedChains.some((ring) => calculateSignedArea(ring) < 0);
  return [...(hasOnlyIslands ? [getCorners(canvas)] : closeShores(shores, canvas)), ...closedChains];
}
