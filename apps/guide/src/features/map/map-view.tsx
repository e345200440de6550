import { selectText, type Position } from '@trails/content';
import type { Fix } from '@trails/walk';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguageSelection } from '../../i18n/language-context';
import type { MapSurfaceProps } from '../../ports/tile-map';
import { useTheme } from '../../ui/theme';
import { useServices } from '../services';
import { FollowButton } from './follow-button';
import { ImageMap } from './image-map/image-map';
import type { MapContent } from './map-content';
import { getMapPadding, MapControls } from './map-controls';
import { MapCredit } from './map-credit';
import { DownloadNotice, TileFailureNotice } from './map-notice';
import { MAP_COLORS } from './map-theme';
import { MapViewport } from './map-viewport';
import { selectImages } from './select-images';
import { TileSurface } from './tile-surface';
import { useLayoutSize } from './use-layout-size';
import { useMapCamera } from './use-map-camera';
import { useMapMode } from './use-map-mode';
import { useMarkers, type MarkerOptions } from './use-markers';
import { useMapLines, useUserLocation } from './use-overlays';

const MIN_MAP_HEIGHT = 160;

export interface MapViewProps extends Omit<MarkerOptions, 'onClusterPress' | 'isPreview'> {
  content: MapContent;
  fix?: Fix | null;
  /** If true, the map follows `fix` whenever it is on the map, until the user moves the map. */
  isInitiallyFollowing?: boolean;
  /** The segments of a walked track. */
  track?: Position[][];
  /** A preview is always the offline map, with no gestures or controls. */
  isPreview?: boolean;
}

/** A map in the user's chosen mode, with its controls, notices and credit. It fills its parent. */
export function MapView({
  content,
  fix = null,
  isInitiallyFollowing = false,
  track,
  isPreview = false,
  ...markerOptions
}: MapViewProps) {
  const { tileMap } = useServices().ports;
  const { language } = useLanguageSelection();
  const { reduceMotion } = useTheme();
  const { mode: chosenMode, tileSource } = useMapMode();
  const mode = isPreview ? 'offline' : chosenMode;
  const [hasTileFailure, setHasTileFailure] = useState(false);
  const { size, isMeasured, onLayout } = useLayoutSize();

  const { camera, limits, hasMoved, isFollowing, actions, showCluster } = useMapCamera({
    content,
    size,
    padding: getMapPadding(size, !isPreview),
    isConfined: mode === 'offline',
    userPosition: isMeasured ? fix : null,
    isInitiallyFollowing,
  });
  const { markers, leaderLines } = useMarkers(content.points, camera, size, {
    ...markerOptions,
    onClusterPress: showCluster,
    isPreview,
  });
  const surfaceProps: MapSurfaceProps = {
    size,
    camera,
    limits,
    isCameraAnimated: hasMoved && !reduceMotion,
    lines: useMapLines(content.routes, track, leaderLines),
    markers,
    userLocation: useUserLocation(fix),
    onGestureStart: actions.stopFollowing,
    onCameraChange: actions.setCamera,
  };

  const images = selectImages(content, camera);
  const [bottomImage] = images;
  const credit = selectText(
    mode === 'offline' ? images.at(-1)?.credit : tileMap.getCredit(tileSource),
    language,
  );

  return (
    <View style={styles.container}>
      {mode === 'offline' && !isPreview && bottomImage && <DownloadNotice image={bottomImage} />}
      {hasTileFailure && <TileFailureNotice hasOfflineMap={images.length > 0} />}
      <View testID="map" onLayout={onLayout} style={styles.map}>
        <MapViewport
          backgroundColor={mode === 'offline' ? MAP_COLORS.paper : MAP_COLORS.missingTiles}
          actions={isPreview ? undefined : actions}
        >
          {mode === 'offline' ? (
            <ImageMap {...surfaceProps} images={images} isInteractive={!isPreview} />
          ) : (
            <TileSurface
              key={mode}
              {...surfaceProps}
              mode={mode}
              source={tileSource}
              onFailureChange={setHasTileFailure}
            />
          )}
        </MapViewport>
        {!isPreview && <MapControls size={size} credit={credit} actions={actions} />}
        {!isPreview && fix && (
          <FollowButton
            userPosition={fix}
            bounds={limits.bounds}
            isFollowing={isFollowing}
            actions={actions}
          />
        )}
      </View>
      <MapCredit credit={credit} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
});
