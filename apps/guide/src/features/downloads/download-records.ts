import { guideSchema, trailSchema } from '@trails/content';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '../../ports/storage';
import type { Documents, StoredDocument } from '../storage/documents';

const KEY_PREFIX = 'download.';

const FAILURE_REASONS = ['no-space', 'connection', 'server', 'corrupt-file'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

const recordSchema = z.object({
  /** The last package whose files were all verified. It stays until its replacement's are. */
  installed: z.nullable(z.object({ trail: trailSchema, guide: guideSchema })),
  /** An unfinished download or update. It always targets the latest manifest. */
  request: z.nullable(
    z.object({
      queueIndex: z.number().int(),
      /** The bytes that were already stored when the request was made. Progress excludes them. */
      reusedBytes: z.number(),
      failureReason: z.nullable(z.enum(FAILURE_REASONS)),
    }),
  ),
});

export type DownloadRecord = z.output<typeof recordSchema>;

const EMPTY_RECORD: DownloadRecord = { installed: null, request: null };

/** Stores one document per trail, so that an unreadable one affects no other, and deleting needs no free space. */
export function createDownloadRecords(storage: Storage, documents: Documents) {
  /** The records that are not empty, by trail id. */
  const state = createStore<ReadonlyMap<string, DownloadRecord>>(() => new Map());
  const documentsByTrailId = new Map<string, StoredDocument<DownloadRecord>>();

  function publishRecord(trailId: string, record: DownloadRecord): void {
    const records = new Map(state.getState());
    if (record.installed || record.request) records.set(trailId, record);
    else records.delete(trailId);
    state.setState(records, true);
  }

  function getDocument(trailId: string): StoredDocument<DownloadRecord> {
    let document = documentsByTrailId.get(trailId);
    if (!document) {
      const key = KEY_PREFIX + trailId;
      document = documents.createDocument({
        key,
        formatVersion: 1,
        schema: recordSchema,
        defaultValue: EMPTY_RECORD,
      });
      document.state.subscribe((record) => publishRecord(trailId, record));
      documentsByTrailId.set(trailId, document);
    }
    return document;
  }

  const loadKey = (key: string) => getDocument(key.slice(KEY_PREFIX.length)).load();
  const listDocuments = () => [...documentsByTrailId.values()];

  storage.subscribe((key) => {
    if (key.startsWith(KEY_PREFIX)) void loadKey(key);
  });

  return {
    state,
    getRecord: (trailId: string) => state.getState().get(trailId) ?? EMPTY_RECORD,
    listInstalledPackages: () => [...state.getState().values()].flatMap(({ installed }) => installed ?? []),

    /** Waits for the writes in progress, then reads every record. */
    async load(): Promise<void> {
      const openKeys = [...documentsByTrailId.keys()].map((trailId) => KEY_PREFIX + trailId);
      const keys = new Set([...openKeys, ...(await storage.listKeys(KEY_PREFIX))]);
      await Promise.all([...keys].map(loadKey));
    },

    /** Returns the ids of the trails with a request that has not failed, oldest request first. */
    listQueuedTrailIds(): string[] {
      return [...state.getState()]
        .flatMap(([trailId, { request }]) =>
          request && !request.failureReason ? { trailId, ...request } : [],
        )
        .sort((first, second) => first.queueIndex - second.queueIndex)
        .map(({ trailId }) => trailId);
    },

    getNextQueueIndex: () =>
      1 + Math.max(0, ...[...state.getState().values()].map(({ request }) => request?.queueIndex ?? 0)),

    updateRecord: (trailId: string, updater: (record: DownloadRecord) => DownloadRecord) =>
      getDocument(trailId).update(updater),

    removeRecord: (trailId: string) => getDocument(trailId).remove(),

    removeRequest(trailId: string): Promise<void> {
      const document = getDocument(trailId);
      const isInstalled = document.state.getState().installed !== null;
      return isInstalled ? document.update((record) => ({ ...record, request: null })) : document.remove();
    },

    async removeAllRecords(): Promise<void> {
      await Promise.all(listDocuments().map((document) => document.remove()));
    },

    hasUnreadableRecord: () => listDocuments().some((document) => document.isUnreadable()),
    hasUnsavedChanges: () => listDocuments().some((document) => document.hasUnsavedChanges()),
  };
}

export type DownloadRecords = ReturnType<typeof createDownloadRecords>;
