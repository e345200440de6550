import type { Position } from '@trails/content';
import { MARKER_SIZE, type MapCamera } from '../../ports/tile-map';
import { projectToScreen, unprojectFromScreen, type ScreenOffset } from './camera';

/** A displaced pin's candidate positions lie on concentric rings. */
const RINGS_PER_MARKER = 3;
const RING_SPACING = MARKER_SIZE / RINGS_PER_MARKER;

export type PlacedPin<Item> =
  | { type: 'single'; item: Item; position: Position; isDisplaced: boolean }
  | { type: 'cluster'; items: Item[]; position: Position };

interface PinGroup<Item> {
  /** The first item, which keeps its true position. */
  anchor: Item;
  others: Item[];
}

function getCellKey({ x, y }: ScreenOffset, columnShift = 0, rowShift = 0): string {
  return `${Math.floor(x / MARKER_SIZE) + columnShift},${Math.floor(y / MARKER_SIZE) + rowShift}`;
}

/** A spatial hash of markers that do not overlap, so that a cell holds at most one. */
class MarkerGrid<Value> {
  private readonly cells = new Map<string, { offset: ScreenOffset; value: Value }>();

  addMarker(offset: ScreenOffset, value: Value): void {
    this.cells.set(getCellKey(offset), { offset, value });
  }

  /** Returns the value of the nearest marker that a marker at `offset` would overlap. */
  findOverlap({ x, y }: ScreenOffset): Value | undefined {
    let nearest = { distance: MARKER_SIZE, value: undefined as Value | undefined };
    for (const columnShift of [-1, 0, 1]) {
      for (const rowShift of [-1, 0, 1]) {
        const marker = this.cells.get(getCellKey({ x, y }, columnShift, rowShift));
        if (!marker) continue;
        const distance = Math.max(Math.abs(marker.offset.x - x), Math.abs(marker.offset.y - y));
        if (distance < nearest.distance) nearest = { distance, value: marker.value };
      }
    }
    return nearest.value;
  }
}

/** Returns the nearest offset to `origin` where a marker overlaps none, from ring `firstRing` outwards. */
function findFreeOffset<Value>(grid: MarkerGrid<Value>, origin: ScreenOffset, firstRing: number) {
  for (let ring = firstRing; ; ring++) {
    const candidateCount = 8 * ring;
    for (let index = 0; index < candidateCount; index++) {
      const angle = (2 * Math.PI * index) / candidateCount;
      const radius = ring * RING_SPACING;
      const offset = { x: origin.x + radius * Math.cos(angle), y: origin.y + radius * Math.sin(angle) };
      if (grid.findOverlap(offset) === undefined) return { offset, ring };
    }
  }
}

/**
 * Places `items` so that no two touch targets overlap at `camera.zoom` or above. Overlapping pins move apart
 * if there are at most `maxSpreadCount` of them, and form a cluster otherwise. `priorityItem` does neither.
 */
export function layOutPins<Item extends Position>(
  items: Item[],
  camera: MapCamera,
  { maxSpreadCount, priorityItem }: { maxSpreadCount: number; priorityItem?: Item },
): PlacedPin<Item>[] {
  const grid = new MarkerGrid<PinGroup<Item>>();
  const groups: PinGroup<Item>[] = [];
  for (const item of new Set(priorityItem ? [priorityItem, ...items] : items)) {
    const offset = projectToScreen(item, camera);
    const overlappedGroup = grid.findOverlap(offset);
    if (overlappedGroup) {
      overlappedGroup.others.push(item);
    } else {
      const group = { anchor: item, others: [] };
      groups.push(group);
      grid.addMarker(offset, group);
    }
  }

  return groups.flatMap((group): PlacedPin<Item>[] => {
    const { anchor, others } = group;
    if (others.length >= maxSpreadCount && anchor !== priorityItem) {
      return [{ type: 'cluster', items: [anchor, ...others], position: anchor }];
    }
    // Each search resumes near the previous result, because the inner rings are full.
    let firstRing = 1;
    const displacedPins = others.map((item): PlacedPin<Item> => {
      const { offset, ring } = findFreeOffset(grid, projectToScreen(item, camera), firstRing);
      firstRing = Math.max(1, ring - RINGS_PER_MARKER);
      grid.addMarker(offset, group);
      return { type: 'single', item, position: unprojectFromScreen(offset, camera), isDisplaced: true };
    });
    return [{ type: 'single', item: anchor, position: anchor, isDisplaced: false }, ...displacedPins];
  });
}
