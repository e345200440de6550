import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Polyline, PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import {
  MAX_ZOOM,
  type MapCamera,
  type MapLine,
  type MapMarker,
  type TileMapProps,
} from '../../ports/tile-map';
import { convertToLatLng, GoogleMarker } from './google-marker';

/** The dot is below the pins, because the top marker takes a tap. */
const DOT_Z_INDEX = 1;
const PIN_Z_INDEX = 2;

function convertToGoogleCamera({ centre, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(centre), zoom, heading: 0, pitch: 0 };
}

const Lines = memo(function Lines({ lines }: { lines: MapLine[] }) {
  return lines.map(({ key, positions, color, width }, index) => (
    <Polyline
      key={key}
      coordinates={positions.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={index}
    />
  ));
});

const Markers = memo(function Markers({ markers }: { markers: MapMarker[] }) {
  return markers.map(({ key, appearanceKey, position, label, graphic, onPress }) => (
    <GoogleMarker
      key={`${key}/${appearanceKey}`}
      position={position}
      label={label}
      graphic={graphic}
      zIndex={PIN_Z_INDEX}
      onPress={onPress}
    />
  ));
});

export function GoogleMap({ camera, isCameraAnimated, userLocation, ...props }: TileMapProps) {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => convertToGoogleCamera(camera));
  const shownCameraRef = useRef(camera);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || camera === shownCameraRef.current) return;
    shownCameraRef.current = camera;
    if (isCameraAnimated) mapRef.current?.animateCamera(convertToGoogleCamera(camera));
    else mapRef.current?.setCamera(convertToGoogleCamera(camera));
  }, [isReady, camera, isCameraAnimated]);

  async function reportCamera(): Promise<void> {
    // `getCamera` rejects if the map is unmounted before it answers.
    const googleCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (!googleCamera) return;
    const { center, zoom = camera.zoom } = googleCamera;
    shownCameraRef.current = { centre: { lat: center.latitude, lng: center.longitude }, zoom };
    props.onCameraChange(shownCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType={props.mode === 'satellite' ? 'satellite' : 'standard'}
      userInterfaceStyle="light"
      initialCamera={initialCamera}
      minZoomLevel={props.limits.minZoom}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={props.onTilesLoad}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onGestureStart()}
      onRegionChangeComplete={(_region, { isGesture }) => isGesture && reportCamera()}
      style={StyleSheet.absoluteFill}
    >
      <Lines lines={props.lines} />
      <Markers markers={props.markers} />
      {/* `showsUserLocation` would prompt for permission on iOS, so the dot is drawn from the app's fixes. */}
      {userLocation && (
        <>
          <Circle
            center={convertToLatLng(userLocation.position)}
            radius={userLocation.accuracyM}
            fillColor={userLocation.accuracyColor}
            strokeColor={userLocation.accuracyColor}
          />
          <GoogleMarker
            position={userLocation.position}
            label={userLocation.label}
            graphic={userLocation.graphic}
            zIndex={DOT_Z_INDEX}
          />
        </>
      )}
    </MapView>
  );
}
