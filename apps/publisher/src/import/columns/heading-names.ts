/**
 * The headings of each column in English and Welsh, as `normalizeHeading` returns them. Where a sheet has
 * two headings for one column, the one listed first is used.
 */
export const HEADING_NAMES = {
  id: {
    en: ['id', 'point id', 'place id', 'site id', 'reference', 'ref'],
    cy: ['dynodwr', 'cyfeirnod', 'cyf'],
  },
  order: {
    en: ['order', 'sequence', 'stop number', 'stop no', 'point number', 'point no', 'number', 'no'],
    cy: ['trefn', 'rhif'],
  },
  title: {
    en: [
      'title',
      'name',
      'place name',
      'site name',
      'point name',
      'stop name',
      'name place',
      'place',
      'site',
      'waypoint',
      'point',
      'stop',
    ],
    cy: ['teitl', 'enw', 'enw lle', 'enwr lle', 'enw safle', 'enwr safle', 'lle', 'safle', 'man', 'pwynt'],
  },
  text: {
    en: ['transcript', 'script', 'text', 'story', 'description', 'desc'],
    cy: ['trawsgrifiad', 'sgript', 'testun', 'stori', 'disgrifiad'],
  },
  directions: {
    en: ['directions', 'directions to next', 'directions to next point'],
    cy: ['cyfarwyddiadau'],
  },
  audio: {
    en: ['audio', 'recording', 'audio recording', 'recordings', 'sound'],
    cy: ['sain', 'recordiad', 'recordiadau'],
  },
  photo: {
    en: ['photo', 'photos', 'photograph', 'picture', 'pictures', 'image', 'images'],
    cy: ['llun', 'lluniau', 'ffoto', 'ffotograff', 'delwedd'],
  },
  alt: {
    en: [
      'alt',
      'alt text',
      'photo alt',
      'photo alt text',
      'image alt',
      'photo description',
      'picture description',
      'image description',
    ],
    cy: ['testun amgen', 'disgrifiad llun', 'disgrifiad or llun'],
  },
  credit: {
    en: ['credit', 'photo credit', 'picture credit', 'image credit', 'photographer', 'copyright'],
    cy: ['cydnabyddiaeth', 'credyd', 'credyd llun', 'ffotograffydd', 'hawlfraint'],
  },
  radius: { en: ['radius', 'trigger radius'], cy: ['radiws'] },
  latitude: { en: ['latitude', 'lat'], cy: ['lledred'] },
  longitude: { en: ['longitude', 'long', 'lng', 'lon'], cy: ['hydred'] },
  easting: { en: ['easting', 'eastings'], cy: ['dwyreiniad'] },
  northing: { en: ['northing', 'northings'], cy: ['gogleddiad'] },
  x: { en: ['x', 'x coordinate', 'x coord', 'point x'], cy: [] },
  y: { en: ['y', 'y coordinate', 'y coord', 'point y'], cy: [] },
  coordinates: {
    en: [
      'wkt',
      'geometry',
      'coordinates',
      'co ordinates',
      'coords',
      'latitude longitude',
      'lat long',
      'lat lng',
      'lat lon',
      'latlong',
      'latlng',
      'gps',
    ],
    cy: ['cyfesurynnau', 'lledred hydred'],
  },
  gridReference: {
    en: ['grid reference', 'grid ref', 'gridref', 'national grid reference', 'ngr', 'grid'],
    cy: ['cyfeirnod grid', 'cyf grid', 'cyfeirnod grid cenedlaethol'],
  },
  /** May hold an address instead of a position. */
  location: { en: ['position', 'location'], cy: ['lleoliad'] },
};

export type ColumnType = keyof typeof HEADING_NAMES;

export const LANGUAGE_WORDS = {
  cy: ['cy', 'cym', 'cymraeg', 'gymraeg', 'welsh'],
  en: ['en', 'eng', 'english', 'saesneg'],
};

/** Words that do not change which column a heading names. */
export const IGNORED_WORDS_PATTERN =
  /\b(file ?names?|files?|enw ffeil|ffeil|in|of|the|and|a|yn|yr|y(?= (?!coord))|os|osgb|gps(?= )|wgs|decimal|degrees|deg|dd|metres|metrau|m|\d+)\b/g;
