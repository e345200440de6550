import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../../ports/tile-map';
import { RetryingImage } from '../../../ui/retrying-image';
import { useIsOnline } from '../../catalog/use-is-online';
import { useAssetUri } from '../../downloads/use-asset-uri';
import { projectBounds } from '../camera';
import type { MapImage } from '../map-content';
import { createCentredStyle } from './centred-style';

/** The image has a fixed layout size and is scaled by a transform, so that zooming never decodes it again. */
const LAYOUT_SIZE = 1024;

const Bitmap = memo(function Bitmap({ image }: { image: MapImage }) {
  const uri = useAssetUri(image.owner, image.path);
  return <RetryingImage uri={uri} contentFit="fill" isOnline={useIsOnline()} />;
});

interface ImageLayerProps {
  image: MapImage;
  camera: MapCamera;
  /** Fades a magnified overview, so that it does not compete with the detail image above it. */
  isFaded: boolean;
}

/** Draws a georeferenced image where `camera` sees it. */
export const ImageLayer = memo(function ImageLayer({ image, camera, isFaded }: ImageLayerProps) {
  const { x, y, width, height } = projectBounds(image.bounds, camera);
  const transform = [
    { translateX: x },
    { translateY: y },
    { scaleX: width / LAYOUT_SIZE },
    { scaleY: height / LAYOUT_SIZE },
  ];
  return (
    <View aria-hidden testID="map-image" style={[styles.image, isFaded && styles.faded, { transform }]}>
      <Bitmap image={image} />
    </View>
  );
});

const styles = StyleSheet.create({
  image: { ...createCentredStyle(LAYOUT_SIZE), pointerEvents: 'none' },
  faded: { opacity: 0.25 },
});
