import { StyleSheet, View } from 'react-native';
import { MARKER_SIZE, type MapCamera, type MapUserLocation } from '../../../ports/tile-map';
import { getMetresPerPoint, projectToScreen } from '../camera';
import { createCentredStyle } from './centred-style';

/** The accuracy circle has a fixed layout size and is scaled by a transform. */
const CIRCLE_SIZE = 256;

/** Draws the user's dot and its accuracy circle at their true position, on the screen or off it. */
export function UserLocationLayer({ location, camera }: { location: MapUserLocation; camera: MapCamera }) {
  const { x, y } = projectToScreen(location.position, camera);
  const translation = [{ translateX: x }, { translateY: y }];
  const scale = (2 * location.accuracyM) / getMetresPerPoint(camera) / CIRCLE_SIZE;
  return (
    <>
      <View
        testID="map-accuracy-circle"
        style={[
          styles.circle,
          { backgroundColor: location.accuracyColor, transform: [...translation, { scale }] },
        ]}
      />
      <View
        accessible
        role="img"
        aria-label={location.label}
        style={[styles.dot, { transform: translation }]}
      >
        {location.graphic}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  circle: { ...createCentredStyle(CIRCLE_SIZE), borderRadius: CIRCLE_SIZE / 2, pointerEvents: 'none' },
  dot: { ...createCentredStyle(MARKER_SIZE), pointerEvents: 'none' },
});
