import { trailSchema, type Trail } from '@trails/content';
import type { WalkProgress, WalkUpdate } from '@trails/walk';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  appendToTrack,
  changeStatus,
  countDuration,
  createJourney,
  isTrackedBy,
  journeyRecordSchema,
  mergeProgress,
  summarizeJourney,
  type Journey,
  type JourneyRecord,
} from './journey';
import { createTrackChunks } from './track-chunks';
import type { WalkDependencies } from './walk-dependencies';

const SAVE_INTERVAL_MS = 5000;
export const TRACK_CHUNK_LENGTH = 32;

interface WalkState {
  /** The unfinished journey. */
  journey: Journey | null;
  /** The latest journey, once it has ended. */
  endedJourney: Journey | null;
  /** The copy of the trail that was made when the latest journey started. */
  trail: Trail | null;
  /** False while `journey` is paused, was interrupted by a kill, or is tracked by another browser tab. */
  isTracking: boolean;
}

/** The start of a trigger run is saved at once, because a headless runtime can end between two fixes. */
function shouldSave(saved: WalkProgress, { progress, events, keptFixes }: WalkUpdate): boolean {
  return (
    events.length > 0 ||
    keptFixes.length > 0 ||
    progress.triggers.runs.length !== saved.triggers.runs.length ||
    progress.lastFixMs - saved.lastFixMs >= SAVE_INTERVAL_MS
  );
}

/** Stores the latest journey in three parts: its record, its copy of the trail, and its track chunks. */
export function createJourneyStore({ documents, ports }: Pick<WalkDependencies, 'documents' | 'ports'>) {
  const ownerId = ports.device.createUuid();
  const state = createStore<WalkState>(() => ({
    journey: null,
    endedJourney: null,
    trail: null,
    isTracking: false,
  }));
  const recordDocument = documents.createDocument({
    key: 'journey',
    formatVersion: 1,
    schema: z.nullable(journeyRecordSchema),
    defaultValue: null,
  });
  const trailDocument = documents.createDocument({
    key: 'journey-trail',
    formatVersion: 1,
    schema: z.nullable(trailSchema),
    defaultValue: null,
  });
  const trackChunks = createTrackChunks(documents, ports.storage);
  let unsavedProgress: WalkProgress | null = null;

  function publishState(): void {
    const record = recordDocument.state.getState();
    const trail = trailDocument.state.getState();
    if (!record || record.trailId !== trail?.id) return state.setState(state.getInitialState());

    const previous = state.getState().journey ?? state.getState().endedJourney;
    const summary = summarizeJourney(record);
    const journey = shallow(summary, previous) ? previous : summary;
    const hasEnded = record.status === 'ended';
    state.setState({
      journey: hasEnded ? null : journey,
      endedJourney: hasEnded ? journey : null,
      trail,
      isTracking: isTrackedBy(record, ownerId),
    });
  }
  recordDocument.state.subscribe(publishState);
  trailDocument.state.subscribe(publishState);

  /** Applies `updater` to the record, after adding this process's unsaved progress and the time up to `timeMs`. */
  function updateRecord(
    updater: (record: JourneyRecord, timeMs: number) => JourneyRecord,
    timeMs = Date.now(),
  ): Promise<void> {
    const progress = unsavedProgress;
    unsavedProgress = null;
    return recordDocument.update((record) => {
      if (!record) return null;
      if (!isTrackedBy(record, ownerId)) return updater(record, timeMs);
      return updater(countDuration(mergeProgress(record, progress), timeMs), timeMs);
    });
  }

  /** The chunk is written before the record drops its fixes, so a kill between the writes loses nothing. */
  async function moveTailToChunk(): Promise<void> {
    const saved = recordDocument.state.getState();
    if (!saved || saved.trackTail.length < TRACK_CHUNK_LENGTH || !(await trackChunks.saveTail(saved))) return;
    await updateRecord((record) =>
      record.id === saved.id && record.trackChunkCount === saved.trackChunkCount
        ? {
            ...record,
            trackChunkCount: record.trackChunkCount + 1,
            trackTail: record.trackTail.slice(saved.trackTail.length),
          }
        : record,
    );
  }

  return {
    state,
    updateRecord,
    getRecord: recordDocument.state.getState,
    load: () => Promise.all([recordDocument.load(), trailDocument.load()]),

    /** Replaces the stored journey. The trail is written first, so that a stored record always has it. */
    async startJourney(trail: Trail): Promise<void> {
      const record = createJourney({ id: ports.device.createUuid(), trailId: trail.id, ownerId }, Date.now());
      await trailDocument.update(() => trail);
      unsavedProgress = null;
      await recordDocument.update(() => record);
      await trackChunks
        .deleteChunks(record.id)
        .catch((error) => console.warn('Failed to delete old track chunks', error));
    },

    /** Continues an active journey in this process, without a break in its track. */
    takeOwnership: () => updateRecord((record) => ({ ...record, ownerId })),

    setStatus: (status: Journey['status']) =>
      updateRecord((record, timeMs) => ({ ...changeStatus(record, status, timeMs), ownerId })),

    getProgress: (): WalkProgress | undefined => {
      const record = recordDocument.state.getState();
      return record ? mergeProgress(record, unsavedProgress).progress : undefined;
    },

    /** Saves an event or a kept fix at once, and other progress every `SAVE_INTERVAL_MS`. */
    async saveUpdate(update: WalkUpdate): Promise<void> {
      const saved = recordDocument.state.getState();
      unsavedProgress = update.progress;
      if (!saved || !shouldSave(saved.progress, update)) return;
      await updateRecord((record) =>
        isTrackedBy(record, ownerId) ? appendToTrack(record, update.keptFixes) : record,
      );
      await moveTailToChunk();
    },

    async readTrack() {
      const record = recordDocument.state.getState();
      return record ? trackChunks.readSegments(record) : [];
    },

    async eraseJourney(): Promise<void> {
      await recordDocument.remove();
      await trailDocument.remove();
      await trackChunks.deleteChunks(null);
    },
  };
}

export type JourneyStore = ReturnType<typeof createJourneyStore>;
