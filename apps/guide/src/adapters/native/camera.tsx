import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps, PickResult } from '../../ports/camera';

const PHOTO_QUALITY = 0.9;

function CameraPreview({ ref, facing, onReady, onUnavailable }: CameraPreviewProps) {
  const cameraView = useRef<CameraView>(null);
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    CameraPermissions.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsGranted(true) : onUnavailable()),
      onUnavailable,
    );
  }, [onUnavailable]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraView.current) throw new Error('takePhoto was called before the camera mounted');
      return (await cameraView.current.takePictureAsync({ quality: PHOTO_QUALITY })).uri;
    },
  }));

  if (!isGranted) return null;
  return (
    <CameraView
      ref={cameraView}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

function convertPickerResult(result: ImagePickerResult | null): PickResult {
  const uri = result?.assets?.[0]?.uri;
  return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
}

/** True if a photo was picked but could not be read or copied, such as one in iCloud while offline. */
function isPhotoReadError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_FAILED_TO_');
}

/** The system picker needs no permission, so it fails to open only where the device forbids photo access. */
async function pickPhoto(): Promise<PickResult> {
  try {
    return convertPickerResult(
      await launchImageLibraryAsync({ mediaTypes: 'images', quality: PHOTO_QUALITY }),
    );
  } catch (error) {
    if (isPhotoReadError(error)) throw error;
    return { status: 'denied' };
  }
}

export function createNativeCamera(): Camera {
  return {
    Preview: CameraPreview,
    pickPhoto,
    async recoverPickedPhoto() {
      const result = await getPendingResultAsync();
      return convertPickerResult(result && 'assets' in result ? result : null);
    },
    discardPhoto(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    openSettings: () => void Linking.openSettings(),
  };
}
