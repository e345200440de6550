import type { Fix } from '../fix';
import { calculateDistanceM, calculateOffset, calculateSegmentDistanceM, ZERO_OFFSET } from '../geometry';

const BASE_LIMIT_M = 18;
const LIMIT_PER_ACCURACY = 0.8;
const MAX_WALKING_SPEED_MPS = 3;
/** A displacement that lasts this long is accepted as real movement. */
const MAX_JUMP_DURATION_SEC = 10;

const getLimitM = (fix: Fix) => BASE_LIMIT_M + LIMIT_PER_ACCURACY * fix.acc;

/** True if `fix` follows `previous` too quickly for the distance between them. */
export function isJump(previous: Fix, fix: Fix): boolean {
  const elapsedSec = (fix.t - previous.t) / 1000;
  return (
    elapsedSec < MAX_JUMP_DURATION_SEC &&
    calculateDistanceM(previous, fix) > getLimitM(fix) + MAX_WALKING_SPEED_MPS * elapsedSec
  );
}

/** Between neighbours further apart in time than this, a walker can really turn a corner or turn back. */
const MAX_SPIKE_DURATION_MS = 48_000;

/** True if `fix` lies far from the segment that joins its two neighbours. */
export function isSpike(previous: Fix, fix: Fix, next: Fix): boolean {
  if (next.t - previous.t > MAX_SPIKE_DURATION_MS) return false;
  const deviationM = calculateSegmentDistanceM(
    ZERO_OFFSET,
    calculateOffset(fix, previous),
    calculateOffset(fix, next),
  );
  return deviationM > getLimitM(fix);
}
