import * as L from 'leaflet';
import { memo, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import {
  MARKER_SIZE,
  MAX_ZOOM,
  type MapLine,
  type MapMarker,
  type MapUserLocation,
  type TileMapProps,
} from '../../ports/tile-map';
import { MarkerButton } from '../../ui/marker-button';

const DOT_Z_INDEX_OFFSET = 1000;

function useLayer(map: L.Map, layer: L.Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

interface TilesProps extends Pick<TileMapProps, 'onTilesLoad' | 'onTilesError'> {
  map: L.Map;
  url: string;
  maxNativeZoom: number;
}

export function Tiles({ map, url, maxNativeZoom, onTilesLoad, onTilesError }: TilesProps) {
  const reportBatch = useEffectEvent((hasFailed: boolean) => (hasFailed ? onTilesError() : onTilesLoad()));

  useEffect(() => {
    // A batch of tiles has failed if it has more errors than successes.
    let successBalance = 0;
    const layer = L.tileLayer(url, { maxZoom: MAX_ZOOM, maxNativeZoom })
      .on('loading', () => (successBalance = 0))
      .on('tileload', () => successBalance++)
      .on('tileerror', () => successBalance--)
      .on('load', () => reportBatch(successBalance < 0))
      .addTo(map);
    return () => void layer.remove();
  }, [map, url, maxNativeZoom]);
  return null;
}

export const Lines = memo(function Lines({ map, lines }: { map: L.Map; lines: MapLine[] }) {
  const group = useMemo(
    () =>
      L.layerGroup(
        lines.map(({ positions, color, width }) =>
          L.polyline(positions, { color, weight: width, interactive: false }),
        ),
      ),
    [lines],
  );
  useLayer(map, group);
  return null;
});

interface PortalMarkerProps {
  map: L.Map;
  position: L.LatLngLiteral;
  isUserDot?: boolean;
  children: ReactNode;
}

/** A Leaflet marker that shows React `children`. They supply its role, label and keyboard handling. */
function PortalMarker({ map, position, isUserDot = false, children }: PortalMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker(position, {
      icon: L.divIcon({ html: element, className: '', iconSize: [MARKER_SIZE, MARKER_SIZE] }),
      keyboard: false,
      interactive: !isUserDot,
      zIndexOffset: isUserDot ? DOT_Z_INDEX_OFFSET : 0,
    }),
  );
  useLayer(map, marker);
  useEffect(() => void marker.setLatLng(position), [marker, position]);
  return createPortal(children, element);
}

export const Markers = memo(function Markers({ map, markers }: { map: L.Map; markers: MapMarker[] }) {
  return markers.map(({ key, position, label, graphic, isOnScreen, onPress }) => (
    <PortalMarker key={key} map={map} position={position}>
      <MarkerButton label={label} graphic={graphic} isOnScreen={isOnScreen} onPress={onPress} />
    </PortalMarker>
  ));
});

export function UserDot({ map, location }: { map: L.Map; location: MapUserLocation }) {
  const { position, accuracyM, accuracyColor } = location;
  const [circle] = useState(() =>
    L.circle(position, {
      radius: accuracyM,
      stroke: false,
      fillColor: accuracyColor,
      fillOpacity: 1,
      interactive: false,
    }),
  );
  useLayer(map, circle);
  useEffect(() => void circle.setLatLng(position).setRadius(accuracyM), [circle, position, accuracyM]);
  return (
    <PortalMarker map={map} position={position} isUserDot>
      <div role="img" aria-label={location.label}>
        {location.graphic}
      </div>
    </PortalMarker>
  );
}
