import type { Position } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';
import { joinLines } from '../join-lines';

/** Returns the distance from the end of `first` to the start of `second`. */
function calculateGapM(first: Position[], second: Position[]): number {
  const [end, start] = [first.at(-1), second[0]];
  return end && start ? calculateDistanceM(end, start) : Infinity;
}

/**
 * Joins the member ways of a multipolygon into rings. An extract omits the members outside its area, so
 * the open chains that remain, such as the two banks of a river, are connected by their nearest ends.
 */
export function assembleRings(ways: Position[][]): Position[][] {
  const chains = joinLines(ways, { getKey: ({ lat, lng }) => `${lat},${lng}`, canReverse: true });
  const rings = chains.filter((chain) => calculateGapM(chain, chain) === 0);
  const openChains = new Set(chains.filter((chain) => calculateGapM(chain, chain) > 0));

  /** Removes and returns the open chain nearest to the end of `ring`, unless the start of `ring` is nearer. */
  function takeNearestChain(ring: Position[]): Position[] | null {
    let nearest = null;
    let nearestGapM = calculateGapM(ring, ring);
    for (const chain of openChains) {
      for (const oriented of [chain, chain.toReversed()]) {
        const gapM = calculateGapM(ring, oriented);
        if (gapM >= nearestGapM) continue;
        nearest = { chain, oriented };
        nearestGapM = gapM;
      }
    }
    if (nearest) openChains.delete(nearest.chain);
    return nearest?.oriented ?? null;
  }

  for (let ring of openChains) {
    openChains.delete(ring);
    for (let next = takeNearestChain(ring); next; next = takeNearestChain(ring)) ring = ring.concat(next);
    rings.push(ring);
  }
  return rings;
}
