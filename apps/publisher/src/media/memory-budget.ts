import { Semaphore } from 'async-mutex';

/**
 * Shared by all concurrent image operations, so that the process stays under 500 MB. The `trails` script
 * also limits V8's young generation, and sets MALLOC_ARENA_MAX because glibc retains each thread's freed memory.
 */
const BUDGET_MB = 160;
const ENCODER_MEMORY_MB = 15;
/** A progressive JPEG is decoded whole, at two bytes for each of three channels. */
const DECODER_BYTES_PER_PIXEL = 6;

const semaphore = new Semaphore(BUDGET_MB);

export function estimateImageMemoryMb({ width, height }: { width: number; height: number }): number {
  return ENCODER_MEMORY_MB + Math.ceil((width * height * DECODER_BYTES_PER_PIXEL) / 1e6);
}

/** Waits until `memoryMb` of the budget is free. An operation that exceeds the whole budget runs alone. */
export function runWithinMemoryBudget<Result>(
  memoryMb: number,
  operation: () => Promise<Result>,
): Promise<Result> {
  return semaphore.runExclusive(operation, Math.min(memoryMb, BUDGET_MB));
}
