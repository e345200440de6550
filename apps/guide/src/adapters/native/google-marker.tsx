import type { Position } from '@trails/content';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type LatLng } from 'react-native-maps';
import { MARKER_SIZE } from '../../ports/tile-map';

/** The time that a marker's text and icon get to draw after its layout. */
const DRAW_DELAY_MS = 500;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_STYLE = { width: MARKER_SIZE, height: MARKER_SIZE };

interface GoogleMarkerProps {
  position: Position;
  label: string;
  graphic: ReactElement;
  zIndex: number;
  onPress?: () => void;
}

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

/**
 * Google Maps copies a marker's view to a bitmap on every frame while it tracks changes. This marker stops
 * tracking once it is drawn, so it needs a new `key` whenever `graphic` looks different.
 */
export const GoogleMarker = memo(function GoogleMarker({
  position,
  label,
  graphic,
  zIndex,
  onPress,
}: GoogleMarkerProps) {
  const [hasLayout, setHasLayout] = useState(false);
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    if (!hasLayout) return;
    const timeoutId = setTimeout(() => setIsDrawn(true), DRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasLayout]);

  return (
    <Marker
      coordinate={convertToLatLng(position)}
      anchor={CENTRE_ANCHOR}
      // react-native-maps does not pass `accessibilityLabel` to Google's marker, only `title`.
      title={label}
      zIndex={zIndex}
      tracksViewChanges={!isDrawn}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)} style={MARKER_STYLE}>
        {graphic}
      </View>
    </Marker>
  );
});
