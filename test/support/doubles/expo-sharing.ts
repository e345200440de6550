/** expo-sharing, which takes only the `file://` URI of an existing file. */
import { fileSystem } from './expo-file-system';

export const shareSheet = { lastRequest: null as object | null };

export async function shareAsync(uri: string, options: object) {
  if (!fileSystem.files.has(uri)) throw new Error(`${uri} is not a readable file URI`);
  shareSheet.lastRequest = { uri, ...options };
}
