/** A position on the canvas, in canvas units. The y axis points down. */
export type Point = [x: number, y: number];

/** Returns the area of `ring`: positive if it runs clockwise on the canvas, negative otherwise. */
export function calculateSignedArea(ring: Point[]): number {
  const doubledArea = ring.reduce((sum, point, index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length] ?? point;
    return sum + point[0] * nextY - nextX * point[1];
  }, 0);
  return doubledArea / 2;
}

/** Returns the direction of the longest edge of `ring`, in radians. */
export function calculateLongestEdgeAngle(ring: Point[]): number {
  let longestEdge: Point = [0, 0];
  ring.forEach((point, index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length] ?? point;
    const edge: Point = [nextX - point[0], nextY - point[1]];
    if (Math.hypot(...edge) > Math.hypot(...longestEdge)) longestEdge = edge;
  });
  return Math.atan2(longestEdge[1], longestEdge[0]);
}

/** Continues the first and last segments of `line` by `distance`. */
export function extendLine(line: Point[], distance: number): Point[] {
  function getPointBeyond([end = [0, 0], neighbour = end]: Point[]): Point {
    const angle = Math.atan2(end[1] - neighbour[1], end[0] - neighbour[0]);
    return [end[0] + distance * Math.cos(angle), end[1] + distance * Math.sin(angle)];
  }
  return [getPointBeyond(line), ...line, getPointBeyond(line.toReversed())];
}

/** Returns points along `line` at intervals of `spacing`, from its first vertex. */
export function sampleLine(line: Point[], spacing: number): Point[] {
  const samples: Point[] = [];
  let nextDistance = 0;
  line.forEach((end, index) => {
    const start = line[index - 1] ?? end;
    const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
    const length = Math.hypot(deltaX, deltaY);
    for (; nextDistance < length; nextDistance += spacing) {
      const fraction = nextDistance / length;
      samples.push([start[0] + deltaX * fraction, start[1] + deltaY * fraction]);
    }
    nextDistance -= length;
  });
  return samples;
}

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Formats `line` as SVG path data. */
export function formatLine(line: Point[]): string {
  return `M${line.map(formatPoint).join(' ')}`;
}

/** Formats `rings` as SVG path data. */
export function formatRings(rings: Point[][]): string {
  return rings.map((ring) => `${formatLine(ring)}Z`).join('');
}
