import type { AreaKind, LineKind, PointKind } from './map-data';

/** Increment when the same input renders a different image, so that cached maps are drawn again. */
export const MAP_STYLE_VERSION = 3;

export const COLORS = {
  ground: '#F1EAD9',
  halo: '#FBF7EC',
  ink: '#1F2A32',
  mutedInk: '#46525C',
  water: '#BBD7DE',
  shore: '#98BFCA',
  waterInk: '#28586A',
  parkInk: '#38592F',
  landmarkInk: '#5E4630',
  street: '#FFFFFF',
  casing: '#BCAE92',
  bridgeCasing: '#6F777C',
  path: '#8E8168',
  railway: '#A0A5A7',
};

export interface AreaStyle {
  fill: string;
  outline?: string;
  /** A repeated mark. `pathData` draws one square tile of `size` canvas units. */
  texture?: { size: number; color: string; pathData: string };
  /** The feature is omitted from maps of a smaller scale. */
  maxMetresPerUnit?: number;
}

/** A trunk and a round crown, relative to the foot of the trunk. */
const TREE_PATH = 'v-3a2.6 2.6 0 1 1 0-5.2a2.6 2.6 0 1 1 0 5.2';

export const AREA_STYLES: Record<AreaKind, AreaStyle> = {
  builtUp: { fill: '#EAE1CC' },
  industrial: { fill: '#E4DED2' },
  site: { fill: '#E8DABD' },
  park: { fill: '#D5E2BC' },
  heath: { fill: '#DFE3C3' },
  wood: {
    fill: '#C5D8AE',
    texture: { size: 36, color: '#ABC394', pathData: `M9 13${TREE_PATH}M27 31${TREE_PATH}` },
  },
  pitch: { fill: '#C9DCB3', outline: '#B5CB9D', maxMetresPerUnit: 8 },
  sand: {
    fill: '#F3E5BC',
    texture: { size: 20, color: '#DBC78E', pathData: 'M3 4h1M13 2h1M8 10h1M17 12h1M2 16h1M11 18h1' },
  },
  water: { fill: COLORS.water, outline: COLORS.shore },
  square: { fill: '#FAF7EF', maxMetresPerUnit: 8 },
  deck: { fill: COLORS.ground, outline: COLORS.casing },
  building: { fill: '#DDD1B8', outline: '#CFC1A4', maxMetresPerUnit: 8 },
  landmarkBuilding: { fill: '#CDB592', outline: '#B39A75', maxMetresPerUnit: 12 },
};

export interface LineStyle {
  color: string;
  /** The width at walking scale, in canvas units. */
  width: number;
  casing?: string;
  /** Dash and gap lengths, as multiples of the width. */
  dashes?: number[];
  maxMetresPerUnit?: number;
}

export type StrokedLineKind = Exclude<LineKind, 'coastline'>;

export const LINE_STYLES: Record<StrokedLineKind, LineStyle> = {
  stream: { color: COLORS.shore, width: 1.6, maxMetresPerUnit: 12 },
  river: { color: COLORS.water, width: 7, casing: COLORS.shore },
  pier: { color: COLORS.ground, width: 3.5, casing: COLORS.shore },
  path: { color: COLORS.path, width: 1.35, dashes: [3, 2], maxMetresPerUnit: 10 },
  lane: { color: COLORS.street, width: 2.4, casing: COLORS.casing, maxMetresPerUnit: 8 },
  street: { color: COLORS.street, width: 4.2, casing: COLORS.casing },
  mainRoad: { color: '#FFF6D8', width: 7.5, casing: '#BFA56E' },
  minorRailway: { color: '#B9BCBB', width: 0.5, maxMetresPerUnit: 5 },
  railway: { color: COLORS.halo, width: 0.7, casing: COLORS.railway, dashes: [8, 8] },
};

export type FontName = 'sans' | 'sansBold' | 'sansItalic' | 'serif';

export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
  haloColor?: string;
  letterSpacing?: number;
}

export interface LabelStyle extends TextStyle {
  /** Labels with a lower value are placed first. */
  priority: number;
  symbol?: 'circle' | 'square' | 'triangle';
  maxMetresPerUnit?: number;
}

const WATER_TEXT: TextStyle = {
  font: 'sansItalic',
  size: 12,
  color: COLORS.waterInk,
  haloColor: '#D3E5E8',
  letterSpacing: 0.4,
};
const PARK_LABEL: LabelStyle = {
  font: 'sansItalic',
  size: 12,
  color: COLORS.parkInk,
  haloColor: '#E6EDD3',
  priority: 6,
};
const STREET_TEXT: TextStyle = { font: 'sans', size: 11, color: COLORS.ink };
const LANDMARK_LABEL: LabelStyle = {
  font: 'sansBold',
  size: 11,
  color: COLORS.landmarkInk,
  priority: 8,
  maxMetresPerUnit: 8,
};

/** The label priority of a street or path that the route follows. */
export const FOLLOWED_LINE_PRIORITY = 3;

/** Kinds that are absent have no label. */
export const LABEL_STYLES: Partial<Record<AreaKind | LineKind | PointKind, LabelStyle>> = {
  town: { font: 'serif', size: 18, color: COLORS.ink, priority: 0 },
  bay: { ...WATER_TEXT, size: 17, letterSpacing: 1.2, haloColor: COLORS.water, priority: 1 },
  station: { ...LANDMARK_LABEL, color: COLORS.ink, symbol: 'square', priority: 2, maxMetresPerUnit: 12 },
  district: { font: 'serif', size: 14, color: COLORS.mutedInk, priority: 3 },
  river: { ...WATER_TEXT, priority: 4 },
  water: { ...WATER_TEXT, priority: 5 },
  mainRoad: { ...STREET_TEXT, priority: 5, maxMetresPerUnit: 16 },
  peak: { ...LANDMARK_LABEL, symbol: 'triangle', priority: 6, maxMetresPerUnit: Infinity },
  park: PARK_LABEL,
  wood: PARK_LABEL,
  heath: PARK_LABEL,
  sand: { ...PARK_LABEL, color: COLORS.landmarkInk, haloColor: COLORS.halo },
  street: { ...STREET_TEXT, priority: 7, maxMetresPerUnit: 10 },
  landmark: { ...LANDMARK_LABEL, symbol: 'circle' },
  landmarkBuilding: { ...LANDMARK_LABEL, symbol: 'circle' },
  site: LANDMARK_LABEL,
  square: { ...STREET_TEXT, priority: 9, maxMetresPerUnit: 5 },
  stream: { ...WATER_TEXT, size: 11, priority: 9, maxMetresPerUnit: 8 },
  pier: { ...STREET_TEXT, priority: 9, maxMetresPerUnit: 8 },
  lane: { ...STREET_TEXT, priority: 10, maxMetresPerUnit: 5 },
  path: { ...STREET_TEXT, color: COLORS.mutedInk, priority: 10, maxMetresPerUnit: 8 },
};

export function isVisibleAtScale(style: { maxMetresPerUnit?: number }, metresPerUnit: number): boolean {
  return metresPerUnit <= (style.maxMetresPerUnit ?? Infinity);
}
