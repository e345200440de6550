import { Mutex } from 'async-mutex';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../../ports/storage';

/** An unreadable value stays under its key, and the document continues under the key with this prefix. */
const REPLACEMENT_KEY_PREFIX = 'replacement.';

const envelopeSchema = z.object({ formatVersion: z.number().int(), data: z.unknown() });

export interface DocumentOptions<Value> {
  key: string;
  /** A stored value with a higher version is unreadable. */
  formatVersion: number;
  /** Must accept the data of every version up to `formatVersion`. */
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
  defaultValue: Value;
}

export interface StoredDocument<Value> {
  state: StoreApi<Value>;
  /** Reads the stored value into `state`. Never rejects. */
  load(): Promise<void>;
  /**
   * Applies `updater` to `state` synchronously, then saves. If another tab has changed the stored value,
   * `updater` runs again on that value, so it must be pure. Never rejects: a failed save calls
   * `onSaveError` and is retried with the next update.
   */
  update(updater: (value: Value) => Value): Promise<void>;
  /** Resets `state` to the default and deletes the stored value, even an unreadable one. Never rejects. */
  remove(): Promise<void>;
  hasUnsavedChanges(): boolean;
  /** True if the stored value could not be read and no other has been saved since. */
  isUnreadable(): boolean;
}

interface DocumentsDependencies {
  storage: Storage;
  onSaveError(error: unknown): void;
}

class UnreadableValueError extends Error {}

function parseValue<Value>(text: string | undefined, options: DocumentOptions<Value>): Value {
  if (text === undefined) return options.defaultValue;
  try {
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion > options.formatVersion) throw new Error(`Unsupported formatVersion ${formatVersion}`);
    return options.schema.parse(data);
  } catch (cause) {
    throw new UnreadableValueError(`The stored value of "${options.key}" is unreadable`, { cause });
  }
}

/**
 * Runs `operation` on `key`, and again on its replacement if the value is unreadable.
 * Returns the keys that it ran on, the readable one first.
 */
async function runOnReadableKey(key: string, operation: (key: string) => Promise<void>): Promise<string[]> {
  try {
    await operation(key);
    return [key];
  } catch (error) {
    if (!(error instanceof UnreadableValueError)) throw error;
    return [...(await runOnReadableKey(REPLACEMENT_KEY_PREFIX + key, operation)), key];
  }
}

function createDocument<Value>(
  { storage, onSaveError }: DocumentsDependencies,
  options: DocumentOptions<Value>,
): StoredDocument<Value> {
  const state = createStore<Value>(() => options.defaultValue);
  const mutex = new Mutex();
  /** `state` is always `storedText` with these updaters applied. */
  const unsavedUpdaters: ((value: Value) => Value)[] = [];
  let storedText: string | undefined;
  let isUnreadable = false;

  function rebaseState(text: string | undefined): void {
    if (text === storedText) return;
    const storedValue = parseValue(text, options);
    storedText = text;
    state.setState(
      unsavedUpdaters.reduce((value, updater) => updater(value), storedValue),
      true,
    );
  }

  async function readValue(key: string): Promise<void> {
    rebaseState(await storage.read(key));
  }

  async function writeValue(key: string): Promise<void> {
    if (unsavedUpdaters.length === 0) return;
    let newText = '';
    let savedUpdaterCount = 0;
    await storage.update(key, (currentText) => {
      rebaseState(currentText);
      savedUpdaterCount = unsavedUpdaters.length;
      newText = JSON.stringify({ formatVersion: options.formatVersion, data: state.getState() });
      return newText;
    });
    storedText = newText;
    isUnreadable = false;
    unsavedUpdaters.splice(0, savedUpdaterCount);
  }

  async function deleteValue(): Promise<void> {
    for (const key of await runOnReadableKey(options.key, readValue)) await storage.remove(key);
    storedText = undefined;
    isUnreadable = false;
  }

  function applyUpdater(updater: (value: Value) => Value): void {
    const value = updater(state.getState());
    unsavedUpdaters.push(updater);
    state.setState(value, true);
  }

  function load(): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        const [readableKey] = await runOnReadableKey(options.key, readValue);
        isUnreadable = readableKey !== options.key && storedText === undefined;
      } catch {
        isUnreadable = true;
      }
    });
  }

  async function update(updater: (value: Value) => Value): Promise<void> {
    applyUpdater(updater);
    await mutex.runExclusive(() => runOnReadableKey(options.key, writeValue)).catch(onSaveError);
  }

  function remove(): Promise<void> {
    const resetValue = () => options.defaultValue;
    applyUpdater(resetValue);
    return mutex
      .runExclusive(async () => {
        // An update that was made after this call takes precedence, and has its own write queued.
        if (state.getState() !== options.defaultValue) return;
        await deleteValue();
        unsavedUpdaters.splice(0, unsavedUpdaters.indexOf(resetValue) + 1);
      })
      .catch(onSaveError);
  }

  storage.subscribe((key) => {
    if (key.replaceAll(REPLACEMENT_KEY_PREFIX, '') === options.key) void load();
  });

  return {
    state,
    load,
    update,
    remove,
    hasUnsavedChanges: () => unsavedUpdaters.length > 0,
    isUnreadable: () => isUnreadable,
  };
}

/** Creates validated, versioned JSON documents on top of `storage`. */
export function createDocuments(dependencies: DocumentsDependencies) {
  return {
    createDocument: <Value>(options: DocumentOptions<Value>) => createDocument(dependencies, options),
  };
}

export type Documents = ReturnType<typeof createDocuments>;
