import { useEffect, useImperativeHandle } from 'react';

export function createSimulatedCamera() {
  const camera = {
    isCameraDenied: false,
    pickResult: { status: 'picked', uri: 'file:///cache/picked.jpg' },
    discardedUris: [],
    settingsOpenCount: 0,
    Preview({ ref, onReady, onUnavailable }) {
      useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/selfie.jpg' }));
      useEffect(() => (camera.isCameraDenied ? onUnavailable() : onReady()), [onReady, onUnavailable]);
      return null;
    },
    pickPhoto: async () => camera.pickResult,
    recoverPickedPhoto: async () => ({ status: 'cancelled' }),
    discardPhoto: (uri) => void camera.discardedUris.push(uri),
    openSettings: () => void (camera.settingsOpenCount += 1),
  };
  return camera;
}

export function createMemoryPostcardImages() {
  const images = {
    filePaths: new Set(),
    sharedPaths: [],
    Canvas({ ref, onStatusChange }) {
      useImperativeHandle(ref, () => ({ captureJpeg: async () => 'file:///cache/capture.jpg' }));
      useEffect(() => onStatusChange('ready'), [onStatusChange]);
      return null;
    },
    saveImage: async (_temporaryUri, filePath) => void images.filePaths.add(filePath),
    resolveImageUri: async (filePath) => `file:///documents/${filePath}`,
    deleteImage: async (filePath) => void images.filePaths.delete(filePath),
    shareImage: async (filePath) => void images.sharedPaths.push(filePath),
  };
  return images;
}
