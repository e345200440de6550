import type { ComponentType, Ref } from 'react';

export type CameraFacing = 'front' | 'back';

export interface CameraHandle {
  /** Resolves to the temporary URI of an upright, unmirrored photo. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  onReady(): void;
  /** Called if permission is denied or the camera cannot start. */
  onUnavailable(): void;
}

export type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export interface Camera {
  /** Asks for permission when it mounts, fills its parent, and holds the camera until it unmounts. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Rejects if the picked photo cannot be read. */
  pickPhoto(): Promise<PickResult>;
  /** Returns a photo that was picked while the system recreated the app, if any. */
  recoverPickedPhoto(): Promise<PickResult>;
  /** Deletes a temporary photo, which can hold an EXIF position. */
  discardPhoto(uri: string): void;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => void) | null;
}
