import type { Position } from '@trails/content';
import OsGridRef from 'geodesy/osgridref.js';
import { UserError } from '../../cli/user-error';

/** Seven decimal places of a degree are about a centimetre. */
const DEGREE_PRECISION = 1e7;
const MAX_EASTING_M = 700_000;
const MAX_NORTHING_M = 1_300_000;

/** Returns a rounded position. Throws a UserError if `lat` or `lng` is out of range. */
export function createPosition(lat: number, lng: number): Position {
  if (!(Math.abs(lat) <= 90)) throw new UserError(`latitude ${lat} is not between -90 and 90 degrees.`);
  if (!(Math.abs(lng) <= 180)) throw new UserError(`longitude ${lng} is not between -180 and 180 degrees.`);
  const roundDegrees = (degrees: number) => Math.round(degrees * DEGREE_PRECISION) / DEGREE_PRECISION;
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/** Converts metres on the Ordnance Survey National Grid to WGS84. */
export function convertNationalGrid(eastingM: number, northingM: number): Position {
  if (!(eastingM >= 0 && eastingM <= MAX_EASTING_M && northingM >= 0 && northingM <= MAX_NORTHING_M)) {
    throw new UserError(
      `easting ${eastingM}, northing ${northingM} is outside the Ordnance Survey grid. Use latitude and longitude.`,
    );
  }
  const { lat, lng } = new OsGridRef(eastingM, northingM).toLatLon();
  return createPosition(lat, lng);
}
