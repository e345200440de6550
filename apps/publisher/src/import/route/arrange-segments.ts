import type { Position } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';

/** A line that is part of the route. */
export interface Segment {
  /** Identifies the line in messages, such as `line 2 "Towpath"`. */
  label: string;
  isRecording: boolean;
  positions: Position[];
  start: Position;
  end: Position;
}

export interface Gap {
  from: Segment;
  to: Segment;
  distanceM: number;
}

export function findGaps(segments: Segment[]): Gap[] {
  return segments.flatMap((from, index) => {
    const to = segments[index + 1];
    return to ? [{ from, to, distanceM: calculateDistanceM(from.end, to.start) }] : [];
  });
}

function sumGapsM(segments: Segment[]): number {
  return findGaps(segments).reduce((sumM, gap) => sumM + gap.distanceM, 0);
}

function reverseSegment(segment: Segment): Segment {
  return { ...segment, positions: segment.positions.toReversed(), start: segment.end, end: segment.start };
}

/** Builds a chain from `first` by repeatedly attaching the nearest of `others` to either end. */
function chainNearestSegments(first: Segment, others: Segment[]): Segment[] {
  const chain = [first];
  const remaining = new Set(others);
  let { start, end } = first;
  while (remaining.size > 0) {
    const attachments = [...remaining].flatMap((segment) => [
      { segment, isAppended: true, isReversed: false, gapM: calculateDistanceM(end, segment.start) },
      { segment, isAppended: true, isReversed: true, gapM: calculateDistanceM(end, segment.end) },
      { segment, isAppended: false, isReversed: false, gapM: calculateDistanceM(start, segment.end) },
      { segment, isAppended: false, isReversed: true, gapM: calculateDistanceM(start, segment.start) },
    ]);
    const nearest = attachments.reduce((best, next) => (next.gapM < best.gapM ? next : best));
    const segment = nearest.isReversed ? reverseSegment(nearest.segment) : nearest.segment;
    remaining.delete(nearest.segment);
    if (nearest.isAppended) {
      chain.push(segment);
      end = segment.end;
    } else {
      chain.unshift(segment);
      start = segment.start;
    }
  }
  return chain;
}

/** The file's order stands unless another saves this much, so that a circular route keeps its start. */
const MIN_REARRANGEMENT_SAVING_M = 30;

/** Orders and orients drawn segments end to end, since a GIS exports them in any order. */
export function arrangeSegments(segments: Segment[]): Segment[] {
  const [first, ...others] = segments;
  if (!first || segments.some((segment) => segment.isRecording)) return segments;
  const chain = chainNearestSegments(first, others);
  return sumGapsM(segments) - sumGapsM(chain) >= MIN_REARRANGEMENT_SAVING_M ? chain : segments;
}
