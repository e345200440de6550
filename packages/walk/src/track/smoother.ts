import { z } from 'zod/v3';
import { fixSchema, type Fix } from '../fix';
import { calculateDistanceM, interpolatePosition } from '../geometry';

const NOISE_INTERVAL_MS = 5000;
const NOISE_SAMPLE_LIMIT = 24;
const MAX_RESIDUAL_PER_ACCURACY = 2;
const TIME_CONSTANT_SEC_PER_NOISE_M = 0.8;

/** An exponential moving average of position, whose time constant follows the measured noise. */
export const smootherSchema = z.object({
  output: fixSchema,
  /** The typical distance of a fix from the line through the fixes 5 s before and after it. */
  noiseM: z.number(),
  noiseSampleCount: z.number().int(),
  /** The last two fixes that were at least `NOISE_INTERVAL_MS` apart, newest first. */
  noiseFixes: z.array(fixSchema),
});
export type Smoother = z.output<typeof smootherSchema>;

export function createSmoother(fix: Fix): Smoother {
  return { output: fix, noiseM: 0, noiseSampleCount: 0, noiseFixes: [fix] };
}

function measureNoise(smoother: Smoother, fix: Fix): Smoother {
  const [middle = fix, oldest] = smoother.noiseFixes;
  if (fix.t - middle.t < NOISE_INTERVAL_MS) return smoother;
  const noiseFixes = [fix, middle];
  if (!oldest) return { ...smoother, noiseFixes };

  const expected = interpolatePosition(oldest, fix, (middle.t - oldest.t) / (fix.t - oldest.t));
  const residualM = Math.min(calculateDistanceM(middle, expected), MAX_RESIDUAL_PER_ACCURACY * middle.acc);
  const noiseSampleCount = Math.min(smoother.noiseSampleCount + 1, NOISE_SAMPLE_LIMIT);
  // The mean of square roots gives little weight to the large residuals at real corners and stops.
  const meanRoot =
    (Math.sqrt(smoother.noiseM) * (noiseSampleCount - 1) + Math.sqrt(residualM)) / noiseSampleCount;
  return { output: smoother.output, noiseM: meanRoot ** 2, noiseSampleCount, noiseFixes };
}

/** Adds `fix` to the average. Noise-free fixes pass through unchanged. */
export function smoothFix(smoother: Smoother, fix: Fix): Smoother {
  const measured = measureNoise(smoother, fix);
  const previous = smoother.output;
  const elapsedSec = (fix.t - previous.t) / 1000;
  const gain = 1 - Math.exp(-elapsedSec / (TIME_CONSTANT_SEC_PER_NOISE_M * measured.noiseM));
  const { lat, lng } = interpolatePosition(previous, fix, gain);
  return { ...measured, output: { lat, lng, t: fix.t, acc: previous.acc + gain * (fix.acc - previous.acc) } };
}
