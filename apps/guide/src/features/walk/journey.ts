import {
  addManualVisit,
  createWalkProgress,
  fixSchema,
  interruptWalk,
  walkProgressSchema,
  type Fix,
  type WalkProgress,
} from '@trails/walk';
import { z } from 'zod/v3';

/** A longer time without any update is a walk that was left open, and adds nothing to its duration. */
const MAX_COUNTED_INTERVAL_MS = 3 * 3_600_000;

/** A kept fix. `segmentIndex` increases after each pause. */
export const trackFixSchema = fixSchema.extend({ segmentIndex: z.number().int() });
export type TrackFix = z.output<typeof trackFixSchema>;

export const journeyRecordSchema = z.object({
  id: z.string(),
  trailId: z.string(),
  startedAt: z.string(),
  endedAt: z.nullable(z.string()),
  status: z.enum(['active', 'paused', 'ended']),
  isAutoPaused: z.boolean(),
  /** Identifies the process or browser tab that tracks an active journey. */
  ownerId: z.string(),
  /** The active time up to `updatedAtMs`. */
  durationMs: z.number(),
  updatedAtMs: z.number(),
  progress: walkProgressSchema,
  segmentIndex: z.number().int(),
  /** The track is this many stored chunks, followed by `trackTail`. */
  trackChunkCount: z.number().int(),
  trackTail: z.array(trackFixSchema),
});
export type JourneyRecord = z.output<typeof journeyRecordSchema>;

/** What the screens need of a journey. */
export interface Journey extends Pick<
  JourneyRecord,
  'id' | 'trailId' | 'status' | 'isAutoPaused' | 'durationMs'
> {
  distanceM: number;
  visitedPointIds: string[];
  isOffRoute: boolean;
}

export function summarizeJourney({
  id,
  trailId,
  status,
  isAutoPaused,
  durationMs,
  progress,
}: JourneyRecord): Journey {
  return {
    id,
    trailId,
    status,
    isAutoPaused,
    durationMs,
    distanceM: progress.recorder.distanceM,
    visitedPointIds: progress.triggers.visitedPointIds,
    isOffRoute: progress.route.status === 'offRoute',
  };
}

export function createJourney(
  ids: Pick<JourneyRecord, 'id' | 'trailId' | 'ownerId'>,
  timeMs: number,
): JourneyRecord {
  return {
    ...ids,
    startedAt: new Date(timeMs).toISOString(),
    endedAt: null,
    status: 'active',
    isAutoPaused: false,
    durationMs: 0,
    updatedAtMs: timeMs,
    progress: createWalkProgress(timeMs),
    segmentIndex: 0,
    trackChunkCount: 0,
    trackTail: [],
  };
}

export function isTrackedBy(record: JourneyRecord, ownerId: string): boolean {
  return record.status === 'active' && record.ownerId === ownerId;
}

/** Counts the active time up to `timeMs`. An earlier `timeMs` removes time that was already counted. */
export function countDuration(record: JourneyRecord, timeMs: number): JourneyRecord {
  const intervalMs = timeMs - record.updatedAtMs;
  const countedMs = intervalMs > MAX_COUNTED_INTERVAL_MS ? 0 : intervalMs;
  return { ...record, durationMs: Math.max(0, record.durationMs + countedMs), updatedAtMs: timeMs };
}

/** Replaces the record's progress, keeping the visits that another browser tab has marked by hand. */
export function mergeProgress(record: JourneyRecord, progress: WalkProgress | null): JourneyRecord {
  if (!progress) return record;
  return { ...record, progress: record.progress.triggers.visitedPointIds.reduce(addManualVisit, progress) };
}

export function appendToTrack(record: JourneyRecord, keptFixes: Fix[]): JourneyRecord {
  const { segmentIndex, trackTail } = record;
  return { ...record, trackTail: [...trackTail, ...keptFixes.map((fix) => ({ ...fix, segmentIndex }))] };
}

/** Changes the status and completes the current segment of the track. An ended journey stays ended. */
export function changeStatus(
  record: JourneyRecord,
  status: JourneyRecord['status'],
  timeMs: number,
): JourneyRecord {
  if (record.status === 'ended') return record;
  const { progress, keptFixes } = interruptWalk(record.progress, timeMs);
  return {
    ...appendToTrack(record, keptFixes),
    progress,
    status,
    isAutoPaused: false,
    endedAt: status === 'ended' ? new Date(timeMs).toISOString() : null,
    updatedAtMs: timeMs,
    segmentIndex: record.segmentIndex + 1,
  };
}
