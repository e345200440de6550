import {
  hasPosition,
  type AssetOwner,
  type Bounds,
  type Guide,
  type Localized,
  type LocatedWaypoint,
  type Position,
  type Trail,
  type Waypoint,
} from '@trails/content';
import { getRoutePositions } from '@trails/walk';

/** A georeferenced image. */
export interface MapImage {
  owner: AssetOwner;
  path: string;
  bounds: Bounds;
  credit: Localized;
}

/** The parts of a map that do not change during a walk. */
export interface MapContent {
  points: LocatedWaypoint[];
  routes: Position[][];
  /** The offline map's image. */
  baseImage: MapImage | null;
  /** Images of a larger scale, which cover `baseImage` in a close view. */
  detailImages: MapImage[];
}

function getTrailImage(trail: Trail): MapImage | null {
  const { offlineMapImage: path, offlineMapBounds: bounds, offlineMapCredit: credit } = trail;
  return path !== null && bounds !== null ? { owner: trail, path, bounds, credit } : null;
}

function getOverviewImage(guide: Guide | null): MapImage | null {
  if (!guide?.overviewMap) return null;
  const { image: path, bounds, credit } = guide.overviewMap;
  return { owner: guide, path, bounds, credit };
}

export function createTrailContent(trail: Trail): MapContent {
  return {
    points: trail.points.filter(hasPosition),
    routes: [getRoutePositions(trail)],
    baseImage: getTrailImage(trail),
    detailImages: [],
  };
}

export function createOverviewContent(guide: Guide | null, trails: Trail[], points: Waypoint[]): MapContent {
  return {
    points: points.filter(hasPosition),
    routes: trails.map(getRoutePositions),
    baseImage: getOverviewImage(guide),
    detailImages: trails.flatMap((trail) => getTrailImage(trail) ?? []),
  };
}
