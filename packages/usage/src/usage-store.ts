import type { UsageBatch } from '@trails/content';

/** Replaces a trail or point id that is not kept. No published id has parentheses. */
export const OVERFLOW_ID = '(other)';

/** The collector's storage. Every method except `close` rejects while the storage is unavailable. */
export interface UsageStore {
  /** Resolves once the batch is committed. An event that was recorded before is not counted again. */
  recordBatch(batch: UsageBatch): Promise<void>;
  /** Deletes the secrets and hashes of every day before `day` (YYYY-MM-DD). Counts are kept. */
  deleteHashesBefore(day: string): Promise<void>;
  checkAvailability(): Promise<void>;
  close(): Promise<void>;
}
