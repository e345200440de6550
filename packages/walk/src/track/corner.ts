import type { Fix } from '../fix';
import {
  applyOffset,
  calculateOffset,
  calculateSegmentDistanceM,
  ZERO_OFFSET,
  type Offset,
} from '../geometry';

/** Keeps the slope of a fitted line finite when a leg has a single sample. */
const SLOPE_REGULARIZATION = 0.01;
/** Keeps a corner near its sample when the two lines are almost parallel. */
const INTERSECTION_REGULARIZATION = 0.15;

/** The line of the offsets whose dot product with the unit vector `normal` is `distanceM`. */
interface Line {
  normal: Offset;
  distanceM: number;
}

const calculateDotProduct = (a: Offset, b: Offset) => a.eastM * b.eastM + a.northM * b.northM;

/** Returns the sample furthest from the segment from `start` to `end`, if it is beyond `toleranceM`. */
export function findCorner(
  start: Fix,
  samples: readonly Fix[],
  end: Fix,
  toleranceM: number,
): Fix | undefined {
  const endOffset = calculateOffset(start, end);
  let corner: Fix | undefined;
  let maxDeviationM = toleranceM;
  for (const sample of samples) {
    const deviationM = calculateSegmentDistanceM(calculateOffset(start, sample), ZERO_OFFSET, endOffset);
    if (deviationM > maxDeviationM) {
      corner = sample;
      maxDeviationM = deviationM;
    }
  }
  return corner;
}

/** Fits a line by least squares to the leg between `corner` and `legEnd`, with `corner` as the origin. */
function fitLine(corner: Fix, samples: readonly Fix[], legEnd: Fix): Line {
  const leg = calculateOffset(corner, legEnd);
  const lengthM = Math.hypot(leg.eastM, leg.northM);
  const normal = { eastM: -leg.northM / lengthM, northM: leg.eastM / lengthM };
  // x is the fraction of the leg, and y is the distance to its side.
  const points = [...samples, legEnd].map((sample) => {
    const offset = calculateOffset(corner, sample);
    return { x: calculateDotProduct(offset, leg) / lengthM ** 2, y: calculateDotProduct(offset, normal) };
  });
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  const sumXY = points.reduce((sum, { x, y }) => sum + (x - meanX) * (y - meanY), 0);
  const sumXX = points.reduce((sum, { x }) => sum + (x - meanX) ** 2, SLOPE_REGULARIZATION);
  return { normal, distanceM: meanY - (sumXY / sumXX) * meanX };
}

/**
 * Moves `corner` towards the intersection of the lines fitted to the samples before and after it. This
 * restores a real corner, which smoothing has rounded, and flattens one that is only a peak of noise.
 */
export function refineCorner(start: Fix, samples: readonly Fix[], end: Fix, corner: Fix): Fix {
  const incoming = fitLine(
    corner,
    samples.filter(({ t }) => t < corner.t),
    start,
  );
  const outgoing = fitLine(
    corner,
    samples.filter(({ t }) => t > corner.t),
    end,
  );

  // Ridge regression for the two lines, solved by Cramer's rule.
  const diagonal = 1 + INTERSECTION_REGULARIZATION;
  const cosine = calculateDotProduct(incoming.normal, outgoing.normal);
  const determinant = diagonal ** 2 - cosine ** 2;
  const incomingM = (diagonal * incoming.distanceM - cosine * outgoing.distanceM) / determinant;
  const outgoingM = (diagonal * outgoing.distanceM - cosine * incoming.distanceM) / determinant;
  const { lat, lng } = applyOffset(corner, {
    eastM: incomingM * incoming.normal.eastM + outgoingM * outgoing.normal.eastM,
    northM: incomingM * incoming.normal.northM + outgoingM * outgoing.normal.northM,
  });
  return { lat, lng, t: corner.t, acc: corner.acc };
}
