import { z } from 'zod/v3';
import type { Storage } from '../../ports/storage';
import type { Documents, StoredDocument } from '../storage/documents';
import { trackFixSchema, type JourneyRecord, type TrackFix } from './journey';

const KEY_PREFIX = 'journey-track.';

/** Stores the older part of a track in chunks that are written once. */
export function createTrackChunks(documents: Documents, storage: Storage) {
  const chunksByKey = new Map<string, StoredDocument<TrackFix[]>>();

  function getChunk(journeyId: string, chunkIndex: number): StoredDocument<TrackFix[]> {
    const key = `${KEY_PREFIX}${journeyId}.${chunkIndex}`;
    const chunk =
      chunksByKey.get(key) ??
      documents.createDocument<TrackFix[]>({
        key,
        formatVersion: 1,
        schema: z.array(trackFixSchema),
        defaultValue: [],
      });
    chunksByKey.set(key, chunk);
    return chunk;
  }

  return {
    /** Writes `trackTail` as the next chunk. Returns false if the write failed. */
    async saveTail({ id, trackChunkCount, trackTail }: JourneyRecord): Promise<boolean> {
      const chunk = getChunk(id, trackChunkCount);
      await chunk.update(() => trackTail);
      return !chunk.hasUnsavedChanges();
    },

    /** Returns the whole track, split at its pauses. */
    async readSegments({ id, trackChunkCount, trackTail }: JourneyRecord): Promise<TrackFix[][]> {
      const chunks = Array.from({ length: trackChunkCount }, (_, chunkIndex) => getChunk(id, chunkIndex));
      await Promise.all(chunks.map((chunk) => chunk.load()));
      const fixes = [...chunks.flatMap((chunk) => chunk.state.getState()), ...trackTail];
      const segmentIndexes = [...new Set(fixes.map((fix) => fix.segmentIndex))];
      return segmentIndexes.map((segmentIndex) => fixes.filter((fix) => fix.segmentIndex === segmentIndex));
    },

    /** Deletes the chunks of every journey except `retainedJourneyId`. */
    async deleteChunks(retainedJourneyId: string | null): Promise<void> {
      for (const key of await storage.listKeys(KEY_PREFIX)) {
        if (retainedJourneyId !== null && key.startsWith(`${KEY_PREFIX}${retainedJourneyId}.`)) continue;
        await storage.remove(key);
        chunksByKey.delete(key);
      }
    },
  };
}
