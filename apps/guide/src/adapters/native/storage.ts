import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import type { Storage } from '../../ports/storage';

const SLOT_NAME_PATTERN = /^(.+)\.[ab]$/;
const HEADER_PATTERN = /^(\d+) (\d+)\n/;
const MISSING_SEQUENCE_NUMBER = -1;
const CORRUPT_SEQUENCE_NUMBER = 0;

/** One of a key's two files. Its content is `SEQUENCE_NUMBER VALUE_LENGTH\nVALUE`. */
interface Slot {
  file: File;
  sequenceNumber: number;
  value: string | undefined;
}

async function readSlot(file: File): Promise<Slot> {
  if (!file.exists) return { file, sequenceNumber: MISSING_SEQUENCE_NUMBER, value: undefined };
  const text = await file.text();
  const [header = '', sequenceNumber, valueLength] = HEADER_PATTERN.exec(text) ?? [];
  const value = text.slice(header.length);
  const isComplete = value.length === Number(valueLength);
  return { file, sequenceNumber: isComplete ? Number(sequenceNumber) : CORRUPT_SEQUENCE_NUMBER, value };
}

/**
 * expo-file-system has no atomic replace: `write` overwrites in place, and `move` deletes its target first.
 * Each key therefore alternates between two files, and a write replaces only the older one.
 */
export function createNativeStorage(): Storage {
  const directory = new Directory(Paths.document, 'storage');
  const mutex = new Mutex();

  async function readSlots(key: string): Promise<{ newer: Slot; older: Slot }> {
    const [first, second] = await Promise.all([
      readSlot(new File(directory, `${key}.a`)),
      readSlot(new File(directory, `${key}.b`)),
    ]);
    return first.sequenceNumber > second.sequenceNumber
      ? { newer: first, older: second }
      : { newer: second, older: first };
  }

  return {
    read: (key) => mutex.runExclusive(async () => (await readSlots(key)).newer.value),

    update: (key, updater) =>
      mutex.runExclusive(async () => {
        const { newer, older } = await readSlots(key);
        const value = updater(newer.value);
        if (value === newer.value) return;

        const sequenceNumber = Math.max(newer.sequenceNumber, CORRUPT_SEQUENCE_NUMBER) + 1;
        directory.create({ idempotent: true });
        // A slot is never written in place: on iOS, `text()` throws if a file ends inside a UTF-8 sequence.
        const temporaryFile = new File(directory, 'write.tmp');
        await temporaryFile.write(`${sequenceNumber} ${value.length}\n${value}`);
        await temporaryFile.move(older.file, { overwrite: true });
      }),

    remove: (key) =>
      mutex.runExclusive(async () => {
        const { newer, older } = await readSlots(key);
        // The older slot is deleted first, so that a kill cannot restore its value.
        for (const { file } of [older, newer]) if (file.exists) file.delete();
      }),

    listKeys: (prefix) =>
      mutex.runExclusive(() => {
        const entries = directory.exists ? directory.list() : [];
        const keys = entries.flatMap((entry) => SLOT_NAME_PATTERN.exec(entry.name)?.[1] ?? []);
        return [...new Set(keys)].filter((key) => key.startsWith(prefix));
      }),

    // The app runs in one process, so there is no other writer.
    subscribe: () => () => undefined,
  };
}
