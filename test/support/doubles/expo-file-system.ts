/**
 * An in-memory expo-file-system with its traps: `write` truncates in place, `move` deletes its target first
 * and repoints its source, a missing path or parent throws, and `text` rejects invalid UTF-8, as on iOS.
 */
import { createHash } from 'node:crypto';

const CACHE_URI = 'file:///cache';

function createInitialState() {
  const documentUri = 'file:///container/documents';
  return {
    documentUri,
    /** File contents by URI. */
    files: new Map<string, Buffer>(),
    directoryUris: new Set([documentUri, CACHE_URI]),
    /** Null is what iOS reports when it cannot tell. */
    availableDiskSpace: 1e10 as number | null,
    isFull: false,
    /** The number of changes made so far. A move onto an existing file makes two. */
    changeCount: 0,
    /** The process is killed during the change that raises `changeCount` to this number. */
    killAtChange: Infinity,
    /** Once killed, asynchronous calls never settle and synchronous changes throw. */
    isKilled: false,
  };
}

export const fileSystem = {
  ...createInitialState(),
  reset: (): void => void Object.assign(fileSystem, createInitialState()),
  restartProcess: (): void => void Object.assign(fileSystem, { isKilled: false, killAtChange: Infinity }),
};

function applyChange(change: () => void, applyPartially?: () => void): void {
  if (!fileSystem.isKilled && ++fileSystem.changeCount >= fileSystem.killAtChange) {
    applyPartially?.();
    fileSystem.isKilled = true;
  }
  if (fileSystem.isKilled) throw new Error('The process was killed');
  change();
}

async function runAsync<Result>(operation: () => Result): Promise<Result> {
  await Promise.resolve();
  try {
    return operation();
  } finally {
    if (fileSystem.isKilled) await new Promise(() => undefined);
  }
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
    if (!this.uri.startsWith('file://')) throw new Error(`URI is not absolute: ${this.uri}`);
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  assertParentExists() {
    if (!this.parentDirectory.exists) throw new Error(`The parent of ${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  get exists() {
    return fileSystem.directoryUris.has(this.uri);
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ idempotent: true, intermediates });
    this.assertParentExists();
    applyChange(() => fileSystem.directoryUris.add(this.uri));
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const files = [...fileSystem.files.keys()].map((uri) => new File(uri));
    return files.filter((file) => file.parentDirectory.uri === this.uri);
  }
}

function readData(uri: string): Buffer {
  const data = fileSystem.files.get(uri);
  if (!data) throw new Error(`${uri} does not exist`);
  return data;
}

export class File extends Entry {
  get exists() {
    return fileSystem.files.has(this.uri);
  }

  get size() {
    return fileSystem.files.get(this.uri)?.length ?? 0;
  }

  text() {
    return runAsync(() => {
      const data = readData(this.uri);
      if (!Buffer.from(data.toString()).equals(data)) throw new Error(`${this.uri} is not valid UTF-8`);
      return data.toString();
    });
  }

  digest(algorithm: string) {
    return runAsync(() => createHash(algorithm).update(readData(this.uri)).digest('hex'));
  }

  open() {
    const data = readData(this.uri);
    return {
      readBytes: (length: number) => runAsync(() => Uint8Array.from(data.subarray(0, length))),
      close: () => undefined,
    };
  }

  write(content: string | Uint8Array) {
    return runAsync(() => {
      this.assertParentExists();
      const data = Buffer.from(content);
      const writeAll = () => fileSystem.files.set(this.uri, data);
      const writeHalf = () => fileSystem.files.set(this.uri, data.subarray(0, data.length / 2));
      applyChange(fileSystem.isFull ? writeHalf : writeAll, writeHalf);
      if (fileSystem.isFull) throw new Error('No space left on device');
    });
  }

  delete() {
    readData(this.uri);
    applyChange(() => fileSystem.files.delete(this.uri));
  }

  move(destination: File | Directory, { overwrite = false } = {}) {
    return runAsync(() => {
      const data = readData(this.uri);
      const target = destination instanceof Directory ? new File(destination, this.name) : destination;
      target.assertParentExists();
      if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
      if (target.exists) target.delete();
      applyChange(() => fileSystem.files.set(target.uri, data).delete(this.uri));
      this.uri = target.uri;
    });
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  get document() {
    return new Directory(fileSystem.documentUri);
  },
  get cache() {
    return new Directory(CACHE_URI);
  },
  get availableDiskSpace() {
    return fileSystem.isFull ? 0 : fileSystem.availableDiskSpace;
  },
};
