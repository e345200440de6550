import type { Bounds, Localized, Position, TileSource } from '@trails/content';
import type { ComponentType, ReactElement } from 'react';

/** The width and height of every marker's graphic and touch target, in points. */
export const MARKER_SIZE = 44;
export const MAX_ZOOM = 19;

export interface MapCamera {
  centre: Position;
  /** A Web Mercator zoom level: the equator is 256 × 2^zoom points long. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface CameraLimits {
  /** The area that the camera's centre stays in. */
  bounds: Bounds;
  minZoom: number;
}

export interface MapLine {
  key: string;
  positions: Position[];
  color: string;
  width: number;
}

export interface MapMarker {
  key: string;
  /** Changes whenever `graphic` looks different, for a map that caches markers as bitmaps. */
  appearanceKey: string;
  position: Position;
  label: string;
  graphic: ReactElement;
  /** If false, the marker takes no keyboard or screen reader focus. */
  isOnScreen: boolean;
  onPress?: () => void;
}

export interface MapUserLocation {
  position: Position;
  /** The radius of the accuracy circle, or 0 if unknown. */
  accuracyM: number;
  accuracyColor: string;
  label: string;
  graphic: ReactElement;
}

/** What every kind of map draws and reports. */
export interface MapSurfaceProps {
  size: Size;
  limits: CameraLimits;
  /** The map moves to `camera` whenever its identity changes. */
  camera: MapCamera;
  isCameraAnimated: boolean;
  /** In drawing order, from the bottom. */
  lines: MapLine[];
  markers: MapMarker[];
  userLocation: MapUserLocation | null;
  onGestureStart: () => void;
  /** Reports where a gesture left the camera. */
  onCameraChange: (camera: MapCamera) => void;
}

export type TileMode = 'satellite' | 'street';

export interface TileMapProps extends MapSurfaceProps {
  mode: TileMode;
  /** The publisher's tile address for `mode`, which only the web map uses. */
  source: TileSource | undefined;
  onTilesLoad: () => void;
  onTilesError: () => void;
}

/** The provider of the Satellite and Street maps. */
export interface TileMap {
  /** False without an API key or a tile address. The component must not be mounted then. */
  isConfigured(source: TileSource | undefined): boolean;
  /** Returns the credit that the app must show. It is empty if the map draws its own. */
  getCredit(source: TileSource | undefined): Localized;
  loadComponent(): Promise<ComponentType<TileMapProps>>;
}
