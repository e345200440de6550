import type { Position } from '@trails/content';

export const MAX_ACCURACY_M = 50;

/** One location reading. */
export interface Fix extends Position {
  /** The time of the reading, in epoch milliseconds. */
  t: number;
  /** The horizontal accuracy radius in metres, or NaN if unknown. */
  acc: number;
}

/** True if `fix` can trigger a point or extend the track. Platforms report 0 or -1 for unknown accuracy. */
export function isAccurateFix({ acc }: Fix): boolean {
  return Number.isFinite(acc) && acc > 0 && acc <= MAX_ACCURACY_M;
}
