/**
 * expo-camera with its traps: it faces back by default, cannot capture before `onCameraReady`, mirrors a
 * photo under `mirror` and leaves it rotated under `skipProcessing`. A photo's content is a JSON description.
 */
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { fileSystem } from './expo-file-system';

export const cameraPermission = { isGranted: true };

export const Camera = {
  requestCameraPermissionsAsync: async () => ({ granted: cameraPermission.isGranted }),
};

/** A test fires `cameraReady` or `mountError` on the `camera-view` element. */
export function CameraView({ ref, facing = 'back', mirror = false, onCameraReady, onMountError }) {
  const isReady = useRef(false);

  useImperativeHandle(ref, () => ({
    async takePictureAsync({ skipProcessing = false } = {}) {
      if (!isReady.current) throw new Error('takePictureAsync was called before onCameraReady');
      const uri = 'file:///cache/photo.jpg';
      const photo = { facing, isMirrored: mirror, isUpright: !skipProcessing };
      fileSystem.files.set(uri, Buffer.from(JSON.stringify(photo)));
      return { uri };
    },
  }));

  function handleCameraReady() {
    isReady.current = true;
    onCameraReady();
  }
  return <View testID="camera-view" onCameraReady={handleCameraReady} onMountError={onMountError} />;
}
