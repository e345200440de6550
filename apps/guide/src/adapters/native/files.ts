import { File, FileMode, Paths } from 'expo-file-system';
import { LEADING_BYTE_COUNT, type Files } from '../../ports/files';
import {
  deleteFileIfExists,
  getStagingDirectory,
  getVerifiedDirectory,
  listDirectoryFiles,
} from './asset-directories';

async function readLeadingBytes(file: File): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return await handle.readBytes(LEADING_BYTE_COUNT);
  } finally {
    handle.close();
  }
}

export function createNativeFiles(): Files {
  const directory = getVerifiedDirectory();

  return {
    listFiles: async () => new Map(listDirectoryFiles(directory).map((file) => [file.name, file.size])),

    async getFileUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : undefined;
    },

    deleteFile: async (fileName) => deleteFileIfExists(new File(directory, fileName)),

    async openStagedFile(fileName) {
      const file = new File(getStagingDirectory(), fileName);
      if (!file.exists) return undefined;
      return {
        bytes: file.size,
        sha256: await file.digest('SHA-256'),
        leadingBytes: await readLeadingBytes(file),
        async commit() {
          directory.create({ idempotent: true });
          await file.move(new File(directory, fileName), { overwrite: true });
        },
      };
    },

    // Despite its type, `availableDiskSpace` can be null on iOS.
    getFreeBytes: async () => Paths.availableDiskSpace ?? null,

    // The document directory is never evicted, and no other process writes to it.
    requestPersistence: () => undefined,
    subscribe: () => () => undefined,
  };
}
