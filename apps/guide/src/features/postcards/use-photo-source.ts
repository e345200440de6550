import { useCallback, useEffect, useState } from 'react';
import type { CameraFacing, PickResult } from '../../ports/camera';
import { useServices } from '../services';
import { useTask } from '../toasts/use-task';

/** The editor's photo, and the state of the camera and photo library that it comes from. */
export function usePhotoSource() {
  const { camera } = useServices().ports;
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [facing, setFacing] = useState<CameraFacing>('front');
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const picking = useTask('postcards.loadFailed');

  const handlePickResult = useCallback((result: PickResult) => {
    setIsLibraryDenied(result.status === 'denied');
    if (result.status === 'picked') setPhotoUri(result.uri);
  }, []);

  useEffect(() => {
    camera.recoverPickedPhoto().then(handlePickResult, console.warn);
  }, [camera, handlePickResult]);

  useEffect(() => {
    if (photoUri !== null) return () => camera.discardPhoto(photoUri);
  }, [camera, photoUri]);

  return {
    photoUri,
    facing,
    cameraStatus,
    isLibraryDenied,
    setPhotoUri,
    handleCameraReady: useCallback(() => setCameraStatus('ready'), []),
    handleCameraUnavailable: useCallback(() => setCameraStatus('unavailable'), []),
    flipCamera: () => setFacing(facing === 'front' ? 'back' : 'front'),
    pickPhoto: () => picking.runTask(() => camera.pickPhoto().then(handlePickResult)),
    restartCamera() {
      setPhotoUri(null);
      setCameraStatus('starting');
    },
  };
}

export type PhotoSource = ReturnType<typeof usePhotoSource>;
