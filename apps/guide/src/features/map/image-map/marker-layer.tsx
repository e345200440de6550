import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_SIZE, type MapCamera, type MapMarker } from '../../../ports/tile-map';
import { MarkerButton } from '../../../ui/marker-button';
import { projectToScreen } from '../camera';
import { createCentredStyle } from './centred-style';

/** The markers are positioned again after a pan of this many points. */
const MAX_PAN_DRIFT = 300;

interface MarkerLayerProps {
  markers: MapMarker[];
  camera: MapCamera;
}

const PositionedMarkers = memo(function PositionedMarkers({ markers, camera }: MarkerLayerProps) {
  return markers.map(({ key, position, label, graphic, isOnScreen, onPress }) => {
    const { x, y } = projectToScreen(position, camera);
    return (
      <View key={key} style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}>
        <MarkerButton label={label} graphic={graphic} isOnScreen={isOnScreen} onPress={onPress} />
      </View>
    );
  });
});

/** Draws `markers`. A frame of a pan moves only their container. */
export const MarkerLayer = memo(function MarkerLayer({ markers, camera }: MarkerLayerProps) {
  const [layoutCamera, setLayoutCamera] = useState(camera);
  const { x, y } = projectToScreen(layoutCamera.centre, camera);
  if (camera.zoom !== layoutCamera.zoom || Math.hypot(x, y) > MAX_PAN_DRIFT) setLayoutCamera(camera);

  return (
    <View style={[styles.layer, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <PositionedMarkers markers={markers} camera={layoutCamera} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The layer always covers the viewport, so that no visible marker is outside its parent's touch area.
  layer: { position: 'absolute', inset: -MAX_PAN_DRIFT },
  marker: createCentredStyle(MARKER_SIZE),
});
