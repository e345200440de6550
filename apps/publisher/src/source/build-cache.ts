import { calculateSha256 } from '../media/hash';

/** Memoizes JSON values by key. `publish` persists it between runs; `check` starts with an empty one. */
export class BuildCache {
  private readonly requestsByKey = new Map<string, Promise<unknown>>();
  /** The entries that this run read or computed. Only these are persisted, so the cache does not grow. */
  readonly usedEntries: Record<string, unknown> = {};

  constructor(private readonly storedEntries: Record<string, unknown> = {}) {}

  /** `keyParts` must include every input of `compute`. A stored value that fails `isValid` is recomputed. */
  getOrCompute<Value>(
    keyParts: unknown[],
    compute: () => Promise<Value>,
    isValid: (value: Value) => boolean = () => true,
  ): Promise<Value> {
    const key = calculateSha256(JSON.stringify(keyParts));
    const resolveValue = async () => {
      const storedValue = this.storedEntries[key] as Value | undefined;
      const value = storedValue !== undefined && isValid(storedValue) ? storedValue : await compute();
      this.usedEntries[key] = value;
      return value;
    };
    if (!this.requestsByKey.has(key)) this.requestsByKey.set(key, resolveValue());
    return this.requestsByKey.get(key) as Promise<Value>;
  }
}
