import { Directory, File, Paths } from 'expo-file-system';

// Both are under the document directory, because the system can purge the cache directory.
export const getVerifiedDirectory = () => new Directory(Paths.document, 'assets');
export const getStagingDirectory = () => new Directory(Paths.document, 'staged-assets');

export function listDirectoryFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

export function deleteFileIfExists(file: File): void {
  if (file.exists) file.delete();
}
