import type { AreaKind, FeatureAttributes, LineAttributes, LineKind, PointKind } from '../map-data';

/** OpenStreetMap tags. */
export type Tags = Partial<Record<string, string>>;

/** Assigns `kind` if the tag `key` has one of `values`, or without `values` any value but "no". */
type Rule<Kind> = [kind: Kind, key: string, values?: string[]];

const LANDMARK_TAGS: [key: string, values?: string[]][] = [
  ['historic'],
  ['tourism', ['museum', 'gallery', 'attraction', 'viewpoint', 'zoo']],
  [
    'amenity',
    ['place_of_worship', 'townhall', 'theatre', 'library', 'marketplace', 'hospital', 'bus_station'],
  ],
  ['leisure', ['stadium']],
  ['man_made', ['lighthouse']],
];

const AREA_RULES: Rule<AreaKind>[] = [
  ['building', 'building'],
  ['water', 'natural', ['water']],
  ['water', 'waterway', ['riverbank', 'dock']],
  ['water', 'landuse', ['reservoir', 'basin', 'pond']],
  ['sand', 'natural', ['beach', 'sand', 'shingle', 'mud', 'dune']],
  ['wood', 'natural', ['wood']],
  ['wood', 'landuse', ['forest']],
  ['heath', 'natural', ['scrub', 'heath', 'grassland', 'wetland']],
  ['heath', 'landuse', ['meadow', 'allotments', 'orchard']],
  ['pitch', 'leisure', ['pitch', 'playground']],
  ['park', 'leisure', ['park', 'garden', 'nature_reserve', 'common', 'golf_course', 'recreation_ground']],
  ['park', 'landuse', ['grass', 'recreation_ground', 'village_green', 'cemetery']],
  ['park', 'amenity', ['grave_yard']],
  ['square', 'highway', ['pedestrian', 'footway']],
  ['square', 'place', ['square']],
  ['deck', 'man_made', ['pier', 'breakwater', 'bridge']],
  ['industrial', 'landuse', ['industrial', 'railway', 'port', 'quarry']],
  ['builtUp', 'landuse', ['residential', 'commercial', 'retail']],
  ...LANDMARK_TAGS.map((tag): Rule<AreaKind> => ['site', ...tag]),
];

const LINE_RULES: Rule<LineKind>[] = [
  ['coastline', 'natural', ['coastline']],
  ['mainRoad', 'highway', ['motorway', 'trunk', 'primary', 'secondary']],
  ['street', 'highway', ['motorway_link', 'trunk_link', 'primary_link', 'secondary_link', 'tertiary_link']],
  ['street', 'highway', ['tertiary', 'unclassified', 'residential', 'living_street', 'pedestrian', 'road']],
  ['lane', 'highway', ['service', 'busway']],
  ['path', 'highway', ['footway', 'path', 'cycleway', 'bridleway', 'steps', 'track']],
  ['railway', 'railway', ['rail', 'light_rail', 'narrow_gauge', 'preserved', 'funicular']],
  ['minorRailway', 'railway', ['tram']],
  ['river', 'waterway', ['river', 'canal']],
  ['stream', 'waterway', ['stream']],
  ['pier', 'man_made', ['pier', 'breakwater']],
];

const POINT_RULES: Rule<PointKind>[] = [
  ['town', 'place', ['city', 'town']],
  ['district', 'place', ['village', 'suburb', 'quarter', 'neighbourhood', 'hamlet']],
  ['bay', 'natural', ['bay']],
  ['station', 'railway', ['station', 'halt']],
  ['peak', 'natural', ['peak', 'hill']],
  ...LANDMARK_TAGS.map((tag): Rule<PointKind> => ['landmark', ...tag]),
];

function matchesTag(tags: Tags, key: string, values?: string[]): boolean {
  const value = tags[key];
  return value !== undefined && (values ? values.includes(value) : value !== 'no');
}

function isHidden(tags: Tags): boolean {
  const isBelowGround = matchesTag(tags, 'location', ['underground']) || Number(tags.level) < 0;
  return isBelowGround || matchesTag(tags, 'indoor');
}

/** In Wales `name` holds either language, or both separated by a slash. */
function getNames(tags: Tags): string[] {
  const welshName = tags['name:cy'];
  const englishName = tags['name:en'];
  const localNames = welshName && englishName ? [] : (tags.name?.split(' / ') ?? []);
  const names = [welshName, ...localNames, englishName].map((name) => name?.normalize('NFC').trim() ?? '');
  // Cloned, because a substring from the XML parser keeps its whole input chunk in memory.
  return [...new Set(names)].filter((name) => name !== '').map((name) => structuredClone(name));
}

function applyRules<Kind>(rules: Rule<Kind>[], tags: Tags): FeatureAttributes<Kind> | null {
  const rule = rules.find(([, key, values]) => matchesTag(tags, key, values));
  return rule && !isHidden(tags) ? { kind: rule[0], names: getNames(tags) } : null;
}

/** Returns null if an area with `tags` is not drawn. */
export function classifyArea(tags: Tags): FeatureAttributes<AreaKind> | null {
  const area = applyRules(AREA_RULES, tags);
  if (area?.kind !== 'building') return area;
  const isLandmark = LANDMARK_TAGS.some(([key, values]) => matchesTag(tags, key, values));
  return isLandmark ? { ...area, kind: 'landmarkBuilding' } : area;
}

/** Returns null if a line with `tags` is not drawn. */
export function classifyLine(tags: Tags): LineAttributes | null {
  const line = applyRules(LINE_RULES, tags);
  if (!line || matchesTag(tags, 'area')) return null;
  // Pavements and crossings repeat their street.
  if (matchesTag(tags, 'footway', ['sidewalk', 'crossing'])) return null;
  // Of all tunnels, a walker uses only underpasses and archways.
  if (matchesTag(tags, 'tunnel', ['yes', 'culvert']) && line.kind !== 'path') return null;

  const widthM = matchesTag(tags, 'waterway') ? Number.parseFloat(tags.width ?? '') || 0 : 0;
  const isSiding = line.kind === 'railway' && matchesTag(tags, 'service');
  return {
    names: line.names,
    kind: isSiding ? 'minorRailway' : line.kind,
    isBridge: matchesTag(tags, 'bridge'),
    widthM,
  };
}

/** Returns null if a point with `tags` is not drawn. */
export function classifyPoint(tags: Tags): FeatureAttributes<PointKind> | null {
  const point = applyRules(POINT_RULES, tags);
  return point && point.names.length > 0 && !matchesTag(tags, 'historic', ['memorial']) ? point : null;
}
