/**
 * Turns accurate fixes into the kept track, in four steps: drop outliers, smooth, take a sample every
 * 5 m or 5 s, and keep the samples at which the walker really turned. The route is not an input, so a
 * detour is measured as well as the trail is.
 */
import { z } from 'zod/v3';
import { fixSchema, type Fix } from '../fix';
import { calculateDistanceM } from '../geometry';
import { findCorner, refineCorner } from './corner';
import { isJump, isSpike } from './outlier';
import { createSmoother, smootherSchema, smoothFix, type Smoother } from './smoother';

const SAMPLE_DISTANCE_M = 5;
const SAMPLE_INTERVAL_MS = 5000;
/** Bounds the cost of a fix and the size of the stored state. */
const MAX_SAMPLE_COUNT = 64;

// Fitted to simulated walks. `npm run bench -- walk-accuracy` measures the effect of a change.
const MIN_TOLERANCE_M = 1.5;
const TOLERANCE_PER_ACCURACY = 1.6;
const TOLERANCE_PER_NOISE = 7.5;
const DRIFT_PER_TOLERANCE = 1.6;
const DRIFT_PER_ACCURACY = 1.2;

/** The straight part of the track that is being walked. */
const legSchema = z.object({
  /** The last kept fix. */
  start: fixSchema,
  samples: z.array(fixSchema),
  smoother: smootherSchema,
});
type Leg = z.output<typeof legSchema>;

export const trackRecorderSchema = z.object({
  /** The sum of the distances between kept fixes, except across a pause. */
  distanceM: z.number(),
  /** The last fix that was not an outlier. */
  previousFix: z.nullable(fixSchema),
  /** The newest fix. The outlier test needs its successor. */
  pendingFix: z.nullable(fixSchema),
  leg: z.nullable(legSchema),
});
export type TrackRecorder = z.output<typeof trackRecorderSchema>;

export interface TrackUpdate {
  recorder: TrackRecorder;
  /** The fixes to append to the track. */
  keptFixes: Fix[];
}

export function createTrackRecorder(distanceM = 0): TrackRecorder {
  return { distanceM, previousFix: null, pendingFix: null, leg: null };
}

/** Returns the deviation from a straight line that position error alone can cause. */
function getToleranceM({ output, noiseM }: Smoother): number {
  return MIN_TOLERANCE_M + Math.min(TOLERANCE_PER_ACCURACY * output.acc, TOLERANCE_PER_NOISE * noiseM);
}

/** Returns the distance that the position of a stationary walker can drift. */
function getMaxDriftM(smoother: Smoother): number {
  return DRIFT_PER_TOLERANCE * getToleranceM(smoother) + DRIFT_PER_ACCURACY * smoother.output.acc;
}

/** Appends `sample`. At the limit, removes the sample whose neighbours are closest together. */
function appendSample({ start, samples }: Leg, sample: Fix): Fix[] {
  if (samples.length < MAX_SAMPLE_COUNT) return [...samples, sample];
  const gapsM = samples.map((_, index) =>
    calculateDistanceM(samples[index - 1] ?? start, samples[index + 1] ?? sample),
  );
  const removedIndex = gapsM.indexOf(Math.min(...gapsM));
  return [...samples.filter((_, index) => index !== removedIndex), sample];
}

/** Returns the leg that follows a corner at least `minDistanceM` behind the walker, or `leg` if there is none. */
function splitAtCorner(leg: Leg, minDistanceM: number): Leg {
  const { start, samples, smoother } = leg;
  const corner = findCorner(start, samples, smoother.output, getToleranceM(smoother));
  if (!corner || calculateDistanceM(corner, smoother.output) < minDistanceM) return leg;
  return {
    start: refineCorner(start, samples, smoother.output, corner),
    samples: samples.filter(({ t }) => t > corner.t),
    smoother,
  };
}

function extendLeg({ start, samples, smoother }: Leg, fix: Fix): Leg {
  const leg = { start, samples, smoother: smoothFix(smoother, fix) };
  const sample = leg.smoother.output;
  const lastSample = samples.at(-1) ?? start;
  const isSampleDue =
    sample.t - lastSample.t >= SAMPLE_INTERVAL_MS ||
    calculateDistanceM(lastSample, sample) >= SAMPLE_DISTANCE_M;
  if (!isSampleDue) return leg;
  const currentLeg = splitAtCorner(leg, getMaxDriftM(leg.smoother));
  return { ...currentLeg, samples: appendSample(currentLeg, sample) };
}

/** Makes `leg` the current leg, and keeps its start if that is new. */
function setLeg({ recorder, keptFixes }: TrackUpdate, leg: Leg): TrackUpdate {
  if (leg.start === recorder.leg?.start) return { recorder: { ...recorder, leg }, keptFixes };
  const distanceM = recorder.distanceM + calculateDistanceM(recorder.leg?.start ?? leg.start, leg.start);
  return { recorder: { ...recorder, leg, distanceM }, keptFixes: [...keptFixes, leg.start] };
}

function acceptFix(recorder: TrackRecorder, fix: Fix): TrackUpdate {
  const leg = recorder.leg
    ? extendLeg(recorder.leg, fix)
    : { start: fix, samples: [], smoother: createSmoother(fix) };
  return setLeg({ recorder: { ...recorder, previousFix: fix }, keptFixes: [] }, leg);
}

/** `fix` must be accurate and newer than every fix recorded before it. */
export function recordFix(previousRecorder: TrackRecorder, fix: Fix): TrackUpdate {
  const { previousFix, pendingFix } = previousRecorder;
  const recorder = { ...previousRecorder, pendingFix: fix };
  if (!pendingFix) return { recorder, keptFixes: [] };
  if (!previousFix && isJump(pendingFix, fix)) {
    // Either of the first two fixes can be the outlier, so the track does not start at the first.
    return { recorder: { ...recorder, previousFix: pendingFix }, keptFixes: [] };
  }
  const isOutlier = previousFix && (isJump(previousFix, pendingFix) || isSpike(previousFix, pendingFix, fix));
  return isOutlier ? { recorder, keptFixes: [] } : acceptFix(recorder, pendingFix);
}

/** Ends the track at the latest position. The distance from there to the next recorded fix is not counted. */
export function flushTrack(recorder: TrackRecorder): TrackUpdate {
  const { previousFix, pendingFix } = recorder;
  let update: TrackUpdate = { recorder, keptFixes: [] };
  if (pendingFix && !(previousFix && isJump(previousFix, pendingFix)))
    update = acceptFix(recorder, pendingFix);

  if (update.recorder.leg) {
    const { smoother } = update.recorder.leg;
    const maxDriftM = getMaxDriftM(smoother);
    const lastLeg = update.recorder.leg;
    const hasMoved = (position: Fix) => calculateDistanceM(lastLeg.start, position) > maxDriftM;
    if (hasMoved(smoother.output) || lastLeg.samples.some(hasMoved)) {
      update = setLeg(update, splitAtCorner(lastLeg, 0));
      update = setLeg(update, { start: smoother.output, samples: [], smoother });
    }
  }
  return { recorder: createTrackRecorder(update.recorder.distanceM), keptFixes: update.keptFixes };
}
