import RBush, { type BBox } from 'rbush';
import type { Canvas } from '../canvas';
import type { Point } from '../plane-geometry';

const EDGE_MARGIN = 6;

export function createBox([x, y]: Point, width: number, height = width): BBox {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

/** Tracks the parts of the canvas that a label must not cover. */
export class CollisionIndex {
  private readonly tree = new RBush<BBox>();

  constructor(private readonly canvas: Canvas) {}

  addBoxes(boxes: BBox[]): void {
    for (const box of boxes) this.tree.insert(box);
  }

  isOccupied(point: Point): boolean {
    return this.tree.collides(createBox(point, 1));
  }

  /** True if `box` is on the canvas and overlaps nothing that was added. */
  isFree(box: BBox): boolean {
    const { width, height } = this.canvas;
    const edgeDistance = Math.min(box.minX, box.minY, width - box.maxX, height - box.maxY);
    return edgeDistance >= EDGE_MARGIN && !this.tree.collides(box);
  }
}
