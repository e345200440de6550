import { isWithinBounds, type Bounds, type Position } from '@trails/content';

export type AreaKind =
  | 'builtUp'
  | 'industrial'
  | 'park'
  | 'heath'
  | 'wood'
  | 'pitch'
  | 'sand'
  | 'water'
  | 'square'
  | 'deck'
  | 'building'
  | 'landmarkBuilding'
  | 'site';

export type LineKind =
  | 'coastline'
  | 'river'
  | 'stream'
  | 'pier'
  | 'path'
  | 'lane'
  | 'street'
  | 'mainRoad'
  | 'minorRailway'
  | 'railway';

export type PointKind = 'town' | 'district' | 'bay' | 'station' | 'peak' | 'landmark';

export interface FeatureAttributes<Kind> {
  kind: Kind;
  /** The feature's distinct names, Welsh first. */
  names: string[];
}

export interface LineAttributes extends FeatureAttributes<LineKind> {
  isBridge: boolean;
  /** The tagged width of a waterway, or 0. */
  widthM: number;
}

/** `rings` holds outer rings and holes alike: they are filled by the even-odd rule. */
export type AreaFeature<Vertex = Position> = FeatureAttributes<AreaKind> & { rings: Vertex[][] };
export type LineFeature<Vertex = Position> = LineAttributes & { vertices: Vertex[] };
export type PointFeature<Vertex = Position> = FeatureAttributes<PointKind> & { vertex: Vertex };

export interface MapFeatures<Vertex = Position> {
  areas: AreaFeature<Vertex>[];
  lines: LineFeature<Vertex>[];
  points: PointFeature<Vertex>[];
}

/** The drawable features of a map data file. */
export interface MapData extends MapFeatures {
  /** The area that the file covers. */
  extent: Bounds;
  /** The credit that the file's source requires, if the file identifies its source. */
  credit: string | null;
}

/** The result of parsing one file format. `extent` is null if the file does not declare it. */
export type ParsedMapData = Omit<MapData, 'extent'> & { extent: Bounds | null };

export const OPENSTREETMAP_CREDIT = '© OpenStreetMap';

/** Returns the `positions` that are outside the area that `mapData` covers. */
export function findUncoveredPositions<Item extends Position>(
  { extent }: MapData,
  positions: Item[],
): Item[] {
  return positions.filter((position) => !isWithinBounds(position, extent));
}
