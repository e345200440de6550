import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** The state of the one native map. */
export const nativeMap = { isReady: false, camera: null, commands: [] };

export function resetNativeMap() {
  Object.assign(nativeMap, { isReady: false, camera: null, commands: [] });
}

/** A command that arrives before the native map is ready is dropped. */
function runCommand(name, camera) {
  if (!nativeMap.isReady) return;
  nativeMap.camera = camera;
  nativeMap.commands.push(name);
}

/** Like the real map, it has no event for failed tiles, and `onMapReady` says nothing about them. */
export default function MapView({ ref, onMapReady, ...props }) {
  useImperativeHandle(ref, () => ({
    getCamera: async () => nativeMap.camera ?? props.initialCamera,
    setCamera: (camera) => runCommand('setCamera', camera),
    animateCamera: (camera) => runCommand('animateCamera', camera),
  }));

  function handleMapReady() {
    nativeMap.isReady = true;
    onMapReady();
  }
  return <View testID="google-map" onMapReady={handleMapReady} {...props} />;
}

/** Only `title` reaches the native marker as a name. */
export function Marker({ title, ...props }) {
  return <View {...props} accessible role="button" aria-label={title} />;
}

export const Polyline = (props) => <View testID="google-polyline" {...props} />;
export const Circle = (props) => <View testID="google-circle" {...props} />;
