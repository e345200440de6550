import { z } from 'zod/v3';
import { fixSchema, hasKnownAccuracy, type Fix } from './fix';
import { calculateDistanceM } from './geometry';

const FAR_DISTANCE_M = 250;
const MIN_VEHICLE_SPEED_MPS = 5;
/** Long enough that an outlier cannot make a walker look like a vehicle. */
const SPEED_INTERVAL_MS = 60_000;

/** An unbroken period far from the trail. */
export const absenceSchema = z.object({
  startMs: z.number(),
  /** The fix that speed is measured from. */
  referenceFix: fixSchema,
  hasUsedVehicle: z.boolean(),
});
export type Absence = z.output<typeof absenceSchema>;

/** Coarse fixes count, because the phone of a walker who forgot to end the walk is usually indoors. */
export function classifyProximity(fix: Fix, trailDistanceM: number): 'near' | 'far' | 'unknown' {
  if (!hasKnownAccuracy(fix) || !Number.isFinite(trailDistanceM)) return 'unknown';
  if (trailDistanceM <= FAR_DISTANCE_M) return 'near';
  return trailDistanceM - fix.acc > FAR_DISTANCE_M ? 'far' : 'unknown';
}

export function detectVehicle(absence: Absence, fix: Fix): Absence {
  const { startMs, referenceFix, hasUsedVehicle } = absence;
  const elapsedMs = fix.t - referenceFix.t;
  if (hasUsedVehicle || elapsedMs < SPEED_INTERVAL_MS || !hasKnownAccuracy(fix)) return absence;
  const minDistanceM = calculateDistanceM(referenceFix, fix) - referenceFix.acc - fix.acc;
  return {
    startMs,
    referenceFix: fix,
    hasUsedVehicle: minDistanceM / (elapsedMs / 1000) > MIN_VEHICLE_SPEED_MPS,
  };
}
