import type { Position } from '@trails/content';
import { z } from 'zod/v3';

export const MAX_ACCURACY_M = 50;

/** One location reading. */
export interface Fix extends Position {
  /** The time of the reading, in epoch milliseconds. */
  t: number;
  /** The horizontal accuracy radius in metres, or NaN if unknown. */
  acc: number;
}

/** A stored fix. Only fixes with a known accuracy are stored. */
export const fixSchema = z.object({ lat: z.number(), lng: z.number(), t: z.number(), acc: z.number() });

/** Platforms report an unknown accuracy as null, 0 or -1. */
export function hasKnownAccuracy({ acc }: Fix): boolean {
  return Number.isFinite(acc) && acc > 0;
}

/** True if `fix` can trigger a point or extend the track. */
export function isAccurateFix(fix: Fix): boolean {
  return hasKnownAccuracy(fix) && fix.acc <= MAX_ACCURACY_M;
}

export function isValidFix({ lat, lng, t }: Fix): boolean {
  return [lat, lng, t].every(Number.isFinite) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}
