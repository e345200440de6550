import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../../ports/tile-map';
import { useIsOnline } from '../../catalog/use-is-online';
import { useAssetUri } from '../../downloads/use-asset-uri';
import { projectBounds } from '../camera';
import type { MapImage } from '../map-content';
import { createCentredStyle } from './centred-style';

/** The image has a fixed layout size and is scaled by a transform, so that zooming never decodes it again. */
const LAYOUT_SIZE = 1024;

const Bitmap = memo(function Bitmap({ image }: { image: MapImage }) {
  const uri = useAssetUri(image.owner, image.path);
  // A failed image is requested again when the URI or the connection changes.
  const attemptKey = `${useIsOnline()} ${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (uri === undefined || failedAttemptKey === attemptKey) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="fill"
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
});

/** Draws a georeferenced image where `camera` sees it. */
export const ImageLayer = memo(function ImageLayer({
  image,
  camera,
}: {
  image: MapImage;
  camera: MapCamera;
}) {
  const { x, y, width, height } = projectBounds(image.bounds, camera);
  const transform = [
    { translateX: x },
    { translateY: y },
    { scaleX: width / LAYOUT_SIZE },
    { scaleY: height / LAYOUT_SIZE },
  ];
  return (
    <View aria-hidden testID="map-image" style={[styles.image, { transform }]}>
      <Bitmap image={image} />
    </View>
  );
});

const styles = StyleSheet.create({ image: { ...createCentredStyle(LAYOUT_SIZE), pointerEvents: 'none' } });
