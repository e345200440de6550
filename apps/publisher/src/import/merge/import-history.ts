import * as z from 'zod';

const sourceHistorySchema = z.object({
  /** The point's index in the source. */
  index: z.int(),
  /** By field name, and `reference` for the ID column. */
  hashes: z.record(z.string(), z.string()),
});

const pointHistorySchema = z.object({
  map: z.optional(sourceHistorySchema),
  sheet: z.optional(sourceHistorySchema),
});

/**
 * The content of `last-import.json`: a hash of each value as map files and sheets last gave it. It tells a
 * changed cell, which is applied, from an edit in the content directory, which is kept.
 */
export const importHistorySchema = z.object({
  formatVersion: z.literal(1),
  routeHash: z.optional(z.string()),
  points: z.array(pointHistorySchema.extend({ id: z.string() })),
});

export type ImportHistory = z.output<typeof importHistorySchema>;
export type PointHistory = z.output<typeof pointHistorySchema>;
