/** expo-image-picker with its traps: it asks for no permission, and its cached copy keeps the EXIF position. */
import { fileSystem } from './expo-file-system';

export const PICKED_PHOTO_URI = 'file:///cache/picked.jpg';

function createInitialState() {
  return {
    isCancelled: false,
    errorCode: null as string | null,
    /** What Android kept when it recreated the activity: a result, or `{code, message}`. */
    pendingResult: null as object | null,
  };
}

export const imagePicker = {
  ...createInitialState(),
  reset: (): void => void Object.assign(imagePicker, createInitialState()),
};

export async function launchImageLibraryAsync() {
  const { errorCode, isCancelled } = imagePicker;
  if (errorCode) throw Object.assign(new Error(`The picker failed with ${errorCode}`), { code: errorCode });
  if (isCancelled) return { canceled: true, assets: null };
  fileSystem.files.set(PICKED_PHOTO_URI, Buffer.from('GPSLatitude=51.63'));
  return { canceled: false, assets: [{ uri: PICKED_PHOTO_URI }] };
}

export async function getPendingResultAsync() {
  const { pendingResult } = imagePicker;
  imagePicker.pendingResult = null;
  return pendingResult;
}
