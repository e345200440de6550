import { memo } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../ports/tile-map';
import { Touchable } from './touchable';

type MarkerButtonProps = Pick<MapMarker, 'label' | 'graphic' | 'isOnScreen' | 'onPress'>;

/** A map marker as an accessible control, or without `onPress` as a labelled image. */
export const MarkerButton = memo(function MarkerButton({
  label,
  graphic,
  isOnScreen,
  onPress,
}: MarkerButtonProps) {
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label}>
        {graphic}
      </View>
    );
  }
  return (
    <Touchable
      testID="map-marker"
      aria-label={label}
      aria-hidden={!isOnScreen}
      tabIndex={isOnScreen ? 0 : -1}
      onPress={onPress}
    >
      {graphic}
    </Touchable>
  );
});
