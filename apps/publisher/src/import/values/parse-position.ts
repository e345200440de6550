import type { Position } from '@trails/content';
import OsGridRef from 'geodesy/osgridref.js';
import { UserError } from '../../cli/user-error';
import { convertNationalGrid, createPosition } from './position';

type Axis = 'latitude' | 'longitude';

const AXES = {
  latitude: { hemispheres: 'NS', example: '51.6214' },
  longitude: { hemispheres: 'EW', example: '-3.9436' },
};
const DEGREES_PATTERN = /^([NSEW]?) ?([-+]?) ?(\d[\d. ]*)([NSEW]?)$/;
const GRID_REFERENCE_PATTERN = /^[HNOST][A-Z] ?\d[\d ]*$/i;
/** From the coarsest accepted grid reference to the finest. */
const GRID_REFERENCE_DIGIT_COUNTS = [6, 8, 10];
/** X and Y values above this are National Grid metres; those below are degrees. */
const MIN_GRID_METRES = 1000;
const MAX_POSITION_LENGTH = 100;

/** Ways to split one cell into two coordinates, tried in order. */
const PAIR_PATTERNS = [
  /^([^A-Z]+[NSEW])[,;/ ]*([^A-Z]+[NSEW])$/i,
  /^([NSEW][^A-Z]+?)[,;/ ]*([NSEW][^A-Z]+)$/i,
  /^([^;/]+)[;/]([^;/]+)$/,
  /^([^,]+),([^,]+)$/,
  /^(\S+?),? (\S+)$/,
  /^([^,]+,\d+),([^,]+,\d+)$/,
];

/** Rewrites a number in scientific notation, such as `2.6572E+05`, as a plain one. */
function expandExponent(text: string): string {
  return /^-?\d([.,]\d+)?e[-+]?\d+$/i.test(text) ? Number(text.replace(',', '.')).toFixed(10) : text;
}

/** Parses decimal degrees, or degrees with minutes and seconds, with a decimal point or comma. */
function parseDegrees(text: string, axis: Axis): number {
  const normalizedText = expandExponent(text)
    .toUpperCase()
    .replace(/[−–‐]/g, '-')
    .replaceAll(',', '.')
    .replace(/[°º˚'’′"”″:\s]+/g, ' ')
    .trim();
  const [, prefix = '', sign = '', digits = 'NaN', suffix = ''] = DEGREES_PATTERN.exec(normalizedText) ?? [];
  const hemisphere = prefix + suffix;
  const parts = digits.trim().split(' ').map(Number);
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;

  const hasValidParts =
    parts.length <= 3 &&
    parts.slice(0, -1).every(Number.isInteger) &&
    degrees >= 0 &&
    minutes < 60 &&
    seconds <= 60;
  const hasValidHemisphere = hemisphere.length <= 1 && AXES[axis].hemispheres.includes(hemisphere);
  if (!hasValidParts || !hasValidHemisphere) {
    throw new UserError(`"${text}" is not a ${axis}. Write it like ${AXES[axis].example}.`);
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

export function parseLatLng(latitudeText: string, longitudeText: string): Position {
  const lat = parseDegrees(latitudeText, 'latitude');
  const lng = parseDegrees(longitudeText, 'longitude');
  if (lat === 0 && lng === 0) throw new UserError('0, 0 is in the Atlantic. Give the position of the place.');
  return createPosition(lat, lng);
}

/** Parses metres, where a separator before exactly three digits groups thousands: `265,720` or `265 720`. */
function parseMetres(text: string): number {
  const [, groupedDigits, fraction = '0'] =
    /^(\d{1,3}(?:[,.'\s]\d{3})+|\d+)(?:[.,](\d+))?$/.exec(expandExponent(text)) ?? [];
  if (!groupedDigits) throw new UserError(`"${text}" is not an easting or northing. Write it like 265720.`);
  return Number(`${groupedDigits.replace(/\D/g, '')}.${fraction}`);
}

export function parseEastingNorthing(eastingText: string, northingText: string): Position {
  const [eastingM, northingM] = [parseMetres(eastingText), parseMetres(northingText)];
  if (eastingM < MIN_GRID_METRES || northingM < MIN_GRID_METRES) {
    throw new UserError(
      `${eastingText}, ${northingText} is too short. Write metres in full, like 265720, 193080.`,
    );
  }
  return convertNationalGrid(eastingM, northingM);
}

/** Parses a GIS's X and Y, which are either longitude and latitude or easting and northing. */
export function parseXY(xText: string, yText: string): Position {
  const isMetres = Number.parseInt(xText) >= MIN_GRID_METRES;
  return isMetres ? parseEastingNorthing(xText, yText) : parseLatLng(yText, xText);
}

/** Returns the number of digits in `text` if it is a lettered grid reference, else 0. */
function countGridReferenceDigits(text: string): number {
  return GRID_REFERENCE_PATTERN.test(text) ? text.replace(/\D/g, '').length : 0;
}

/** True for a six-figure grid reference, which only identifies a 100 m square. */
export function isCoarseGridReference(text: string): boolean {
  return countGridReferenceDigits(text) === GRID_REFERENCE_DIGIT_COUNTS[0];
}

function parseGridReference(text: string): Position {
  const message = `"${text}" is not a grid reference of 6, 8 or 10 figures. Write it like SS 6572 9308.`;
  if (!GRID_REFERENCE_DIGIT_COUNTS.includes(countGridReferenceDigits(text))) throw new UserError(message);
  try {
    const { easting, northing } = OsGridRef.parse(text);
    return convertNationalGrid(easting, northing);
  } catch {
    throw new UserError(message);
  }
}

/** Returns the position lists of a Well-Known Text geometry: one for a POINT or a LINESTRING. */
export function parseWktPaths(text: string): Position[][] {
  return [...text.matchAll(/\(([^()]+)\)/g)].map(([, path = '']) =>
    path.split(',').map((coordinates) => {
      const [xText = '', yText = ''] = coordinates.trim().split(/\s+/);
      return parseXY(xText, yText);
    }),
  );
}

/** Parses one cell that holds a whole position: a coordinate pair, a grid reference or a WKT POINT. */
export function parsePositionCell(cell: string): Position {
  const text = cell.replace(/\s+/g, ' ').replace(/^[([](.*)[)\]]$/, '$1');
  const message = `"${cell}" is not a position. Write it like 51.6214, -3.9436 or SS 6572 9308.`;
  if (text.length > MAX_POSITION_LENGTH) throw new UserError(message);
  if (GRID_REFERENCE_PATTERN.test(text)) return parseGridReference(text);
  const [wktPosition, ...otherWktPositions] = /^(MULTI)?POINT/i.test(text) ? parseWktPaths(text).flat() : [];
  if (wktPosition && otherWktPositions.length === 0) return wktPosition;

  const pair = PAIR_PATTERNS.find((pattern) => pattern.test(text))?.exec(text) ?? [];
  const [, first, second] = pair.map((part) => part.trim());
  // "51,62" is one number with a decimal comma, not a pair.
  if (!first || !second || /^-?\d{1,3},\d+$/.test(text)) throw new UserError(message);
  if (Number.parseInt(first) >= MIN_GRID_METRES) return parseEastingNorthing(first, second);
  return /^[EW]\s?\d|[^A-Z][EW]$/i.test(first) ? parseLatLng(second, first) : parseLatLng(first, second);
}
