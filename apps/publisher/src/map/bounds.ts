import { calculateExtent, type Bounds, type Position } from '@trails/content';
import { applyOffset, calculateOffset } from '@trails/walk';

const MARGIN_FRACTION = 0.32;
const MIN_MARGIN_M = 300;
const MAX_MARGIN_M = 3000;
/** Width over height. The range suits a portrait screen. */
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1;
const DEGREE_DECIMALS = 6;

/** Returns the centre of `bounds`, and its size on the ground measured through that centre. */
export function measureBounds({ n, s, e, w }: Bounds): { centre: Position; widthM: number; heightM: number } {
  const centre = { lat: (n + s) / 2, lng: (e + w) / 2 };
  const { eastM, northM } = calculateOffset(centre, { lat: n, lng: e });
  return { centre, widthM: 2 * eastM, heightM: 2 * northM };
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(DEGREE_DECIMALS));
}

/** Returns the bounds of a map that shows `positions` with their surroundings. */
export function calculateMapBounds(positions: Position[]): Bounds {
  if (positions.length === 0) throw new RangeError('positions must not be empty');

  const extent = measureBounds(calculateExtent(positions));
  const proportionalMarginM = Math.max(extent.widthM, extent.heightM) * MARGIN_FRACTION;
  const marginM = Math.min(Math.max(proportionalMarginM, MIN_MARGIN_M), MAX_MARGIN_M);
  const paddedWidthM = extent.widthM + 2 * marginM;
  const paddedHeightM = extent.heightM + 2 * marginM;
  const eastM = Math.max(paddedWidthM, paddedHeightM * MIN_ASPECT_RATIO) / 2;
  const northM = Math.max(paddedHeightM, paddedWidthM / MAX_ASPECT_RATIO) / 2;

  const northEast = applyOffset(extent.centre, { eastM, northM });
  const southWest = applyOffset(extent.centre, { eastM: -eastM, northM: -northM });
  return {
    n: roundDegrees(northEast.lat),
    s: roundDegrees(southWest.lat),
    e: roundDegrees(northEast.lng),
    w: roundDegrees(southWest.lng),
  };
}
