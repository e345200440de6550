import { calculateExtent, isWithinBounds, type Bounds, type Position } from '@trails/content';
import { applyOffset } from '@trails/walk';
import { useCallback, useMemo, useState } from 'react';
import type { CameraLimits, MapCamera, Size } from '../../ports/tile-map';
import {
  constrainCamera,
  fitCamera,
  panCamera,
  projectToScreen,
  zoomCamera,
  type ScreenOffset,
} from './camera';
import type { MapContent } from './map-content';
import { UNCLUSTERED_ZOOM } from './use-markers';

const WORLD_LIMITS: CameraLimits = { bounds: { n: 85, s: -85, e: 180, w: -180 }, minZoom: 3 };
const MAX_OVERVIEW_ZOOM = 17;
const MIN_FOLLOW_ZOOM = 15.5;
/** Keeps a walker who is near the route on a map that has no image. */
const MIN_CONTENT_MARGIN_M = 100;
/** As fractions of the viewport's shorter side. */
const FOLLOW_TOLERANCE = 0.15;
const PAN_STEP = 0.4;

/** The space along each edge of the viewport that controls cover, in points. */
export type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

type FollowMode = 'off' | 'nearContent' | 'anywhere';

interface MapCameraOptions {
  content: MapContent;
  size: Size;
  padding: Padding;
  /** If true, the camera stays over the content. */
  isConfined: boolean;
  userPosition: Position | null;
  isInitiallyFollowing: boolean;
}

function getCorners({ n, s, e, w }: Bounds, marginM = 0): Position[] {
  return [
    applyOffset({ lat: n, lng: e }, { northM: marginM, eastM: marginM }),
    applyOffset({ lat: s, lng: w }, { northM: -marginM, eastM: -marginM }),
  ];
}

/** Returns the bounds of the pins and routes, and the bounds of those together with the images. */
function measureContent({ points, routes, baseImage, detailImages }: MapContent) {
  const positions = [...points, ...routes.flat()];
  const images = baseImage ? [baseImage, ...detailImages] : detailImages;
  const subjectBounds =
    positions.length > 0 ? calculateExtent(positions) : (baseImage ?? WORLD_LIMITS).bounds;
  const corners = [
    ...getCorners(subjectBounds, MIN_CONTENT_MARGIN_M),
    ...images.flatMap(({ bounds }) => getCorners(bounds)),
  ];
  return { subjectBounds, contentBounds: calculateExtent(corners) };
}

function fitWithPadding(bounds: Bounds, size: Size, padding: Padding, maxZoom: number): MapCamera {
  const { top, right, bottom, left } = padding;
  const innerSize = {
    width: Math.max(1, size.width - left - right),
    height: Math.max(1, size.height - top - bottom),
  };
  return panCamera(fitCamera(bounds, innerSize, maxZoom), { x: (right - left) / 2, y: (bottom - top) / 2 });
}

function centreOnUser(camera: MapCamera, centre: Position): MapCamera {
  return { centre, zoom: Math.max(camera.zoom, MIN_FOLLOW_ZOOM) };
}

/** Owns a map's camera. It shows all of the content until the user, or following the user, moves it. */
export function useMapCamera(options: MapCameraOptions) {
  const { content, size, padding, isConfined, userPosition } = options;
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [followMode, setFollowMode] = useState<FollowMode>(
    options.isInitiallyFollowing ? 'nearContent' : 'off',
  );
  const shorterSide = Math.min(size.width, size.height);

  const { subjectBounds, contentBounds } = useMemo(() => measureContent(content), [content]);
  const overviewCamera = useMemo(
    () => fitWithPadding(subjectBounds, size, padding, MAX_OVERVIEW_ZOOM),
    [subjectBounds, size, padding],
  );
  const limits = useMemo((): CameraLimits => {
    if (!isConfined) return WORLD_LIMITS;
    return {
      bounds: calculateExtent([overviewCamera.centre, ...getCorners(contentBounds)]),
      minZoom: Math.min(overviewCamera.zoom, fitCamera(contentBounds, size).zoom),
    };
  }, [isConfined, contentBounds, size, overviewCamera]);
  const camera = useMemo(
    () => constrainCamera(movedCamera ?? overviewCamera, limits),
    [movedCamera, overviewCamera, limits],
  );

  // The camera moves only when the user has left its centre, so most fixes change nothing but the dot.
  const followBounds = followMode === 'anywhere' ? limits.bounds : contentBounds;
  const isFollowing =
    followMode !== 'off' && userPosition !== null && isWithinBounds(userPosition, followBounds);
  if (isFollowing) {
    const { x, y } = projectToScreen(userPosition, camera);
    if (Math.hypot(x, y) > shorterSide * FOLLOW_TOLERANCE) setMovedCamera(centreOnUser(camera, userPosition));
  }

  const actions = useMemo(() => {
    function moveAwayFromUser(nextCamera: MapCamera): void {
      setFollowMode('off');
      setMovedCamera(nextCamera);
    }
    return {
      setCamera: (nextCamera: MapCamera) => setMovedCamera(nextCamera),
      zoomBy: (zoomChange: number) => setMovedCamera(zoomCamera(camera, zoomChange, limits)),
      /** Moves one step along `direction`, a unit vector. */
      panTowards: ({ x, y }: ScreenOffset) =>
        moveAwayFromUser(panCamera(camera, { x: x * shorterSide * PAN_STEP, y: y * shorterSide * PAN_STEP })),
      showAll: () => moveAwayFromUser(overviewCamera),
      startFollowing(position: Position) {
        setFollowMode('anywhere');
        setMovedCamera(centreOnUser(camera, position));
      },
      stopFollowing: () => setFollowMode('off'),
    };
  }, [camera, limits, overviewCamera, shorterSide]);

  /** Zooms in on the `positions` of a cluster, by at least one level. */
  const showCluster = useCallback(
    (positions: Position[]) => {
      const fitted = fitWithPadding(calculateExtent(positions), size, padding, UNCLUSTERED_ZOOM);
      setFollowMode('off');
      setMovedCamera((current) => ({
        ...fitted,
        zoom: Math.max(fitted.zoom, (current ?? overviewCamera).zoom + 1),
      }));
    },
    [size, padding, overviewCamera],
  );

  return { camera, limits, hasMoved: movedCamera !== null, isFollowing, actions, showCluster };
}

export type CameraActions = ReturnType<typeof useMapCamera>['actions'];
