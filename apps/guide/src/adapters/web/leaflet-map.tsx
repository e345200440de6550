import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_ZOOM, type TileMapProps } from '../../ports/tile-map';
import { useTheme } from '../../ui/theme';
import { Lines, Markers, Tiles, UserDot } from './leaflet-layers';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' } as const;

export function LeafletMap({ camera, isCameraAnimated, size, source, userLocation, ...props }: TileMapProps) {
  const { reduceMotion } = useTheme();
  const [map, setMap] = useState<L.Map | null>(null);
  const [options] = useState<L.MapOptions>({
    center: camera.centre,
    zoom: camera.zoom,
    minZoom: props.limits.minZoom,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    // The app has its own controls, keys and credit.
    zoomControl: false,
    keyboard: false,
    attributionControl: false,
    // Leaflet ignores `setView` during a zoom animation, which would lose a quick second press of a button.
    zoomAnimation: false,
    fadeAnimation: !reduceMotion,
    inertia: !reduceMotion,
  });
  const shownCameraRef = useRef(camera);
  /** Leaflet's move events do not say what caused them. */
  const moveCauseRef = useRef<'app' | 'gesture' | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const leafletMap = L.map(container, options);
      setMap(leafletMap);
      return () => void leafletMap.remove();
    },
    [options],
  );

  const handleMoveStart = useEffectEvent(() => {
    if (moveCauseRef.current === 'app') return;
    moveCauseRef.current = 'gesture';
    props.onGestureStart();
  });

  const handleMoveEnd = useEffectEvent(() => {
    if (!map || moveCauseRef.current !== 'gesture') return;
    moveCauseRef.current = null;
    const { lat, lng } = map.getCenter();
    shownCameraRef.current = { centre: { lat, lng }, zoom: map.getZoom() };
    props.onCameraChange(shownCameraRef.current);
  });

  useEffect(() => {
    const listeners = { movestart: () => handleMoveStart(), moveend: () => handleMoveEnd() };
    map?.on(listeners);
    return () => void map?.off(listeners);
  }, [map]);

  useEffect(() => void map?.invalidateSize(), [map, size]);

  useEffect(() => {
    if (!map || camera === shownCameraRef.current) return;
    shownCameraRef.current = camera;
    moveCauseRef.current = 'app';
    map.setView(camera.centre, camera.zoom, { animate: isCameraAnimated });
    moveCauseRef.current = null;
  }, [map, camera, isCameraAnimated]);

  return (
    <>
      <div ref={attachMap} style={CONTAINER_STYLE} />
      {map && (
        <>
          {source && (
            <Tiles
              map={map}
              url={source.url}
              maxNativeZoom={source.maxZoom}
              onTilesLoad={props.onTilesLoad}
              onTilesError={props.onTilesError}
            />
          )}
          <Lines map={map} lines={props.lines} />
          <Markers map={map} markers={props.markers} />
          {userLocation && <UserDot map={map} location={userLocation} />}
        </>
      )}
    </>
  );
}
