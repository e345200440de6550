import { trailSchema, type Position, type Trail } from '@trails/content';
import { applyOffset, calculatePathLengthM, getPositionAlongRoute, type Fix } from '@trails/walk';

export const WALK_ORIGIN = { lat: 51.63, lng: -3.93 };
export const WALK_START_MS = Date.UTC(2027, 0, 9, 10);

/** Returns uniform numbers in [0, 1). */
export type Random = () => number;

/** A 32-bit counter passed through an integer hash, so that adjacent seeds give unrelated sequences. */
export function createRandom(seed: number): Random {
  let counter = Math.imul(seed, 0x2c1b3c6d);
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}

const sampleRange = (random: Random, [min, max]: readonly [number, number]) => min + random() * (max - min);
const sampleNormal = (random: Random) =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

export function createPosition(eastM: number, northM: number): Position {
  return applyOffset(WALK_ORIGIN, { eastM, northM });
}

export function createFix(eastM: number, northM: number, elapsedSec: number, acc = 10): Fix {
  return { ...createPosition(eastM, northM), t: WALK_START_MS + elapsedSec * 1000, acc };
}

export function movePosition(start: Position, bearingDeg: number, distanceM: number): Position {
  const radians = (bearingDeg * Math.PI) / 180;
  return applyOffset(start, { eastM: distanceM * Math.sin(radians), northM: distanceM * Math.cos(radians) });
}

/** Creates a walking trail whose points have the ids `p1`, `p2` and so on. */
export function createWalkTrail(points: Position[], route: Position[] = []): Trail {
  return trailSchema.parse({
    id: 'riverside',
    slug: 'riverside',
    kind: 'walk',
    contentVersion: 1,
    title: { cy: 'Glan yr Afon', en: 'Riverside' },
    lengthKm: calculatePathLengthM(route) / 1000,
    route: route.map(({ lat, lng }) => [lat, lng]),
    points: points.map((point, index) => ({
      id: `p${index + 1}`,
      order: index + 1,
      title: { cy: `Pwynt ${index + 1}`, en: `Point ${index + 1}` },
      audio: { cy: `p${index + 1}-cy.mp3`, en: `p${index + 1}-en.mp3` },
      ...point,
    })),
  });
}

export const STREET_PATTERNS = {
  grid: { segmentM: [60, 200], turnDeg: [90, 90] },
  shortBlocks: { segmentM: [40, 120], turnDeg: [70, 110] },
  longStreets: { segmentM: [200, 500], turnDeg: [30, 100] },
  irregular: { segmentM: [30, 180], turnDeg: [10, 100] },
  winding: { segmentM: [10, 30], turnDeg: [0, 30] },
} as const;

export function generateStreetPath(
  random: Random,
  pattern: keyof typeof STREET_PATTERNS = 'grid',
  lengthM = 2400,
): Position[] {
  const { segmentM, turnDeg } = STREET_PATTERNS[pattern];
  let position: Position = WALK_ORIGIN;
  let bearingDeg = random() * 360;
  const path = [position];
  for (let remainingM = lengthM; remainingM > 0;) {
    const distanceM = Math.min(remainingM, sampleRange(random, segmentM));
    position = movePosition(position, bearingDeg, distanceM);
    path.push(position);
    bearingDeg += (random() < 0.5 ? -1 : 1) * sampleRange(random, turnDeg);
    remainingM -= distanceM;
  }
  return path;
}

export interface WalkSimulation {
  /** The standard deviation of the time-correlated error, per axis. */
  errorM: number;
  correlationSec?: number;
  whiteNoiseM?: number;
  /** The fraction of fixes that are displaced by 40 to 120 m. */
  outlierRate?: number;
  accuracyM?: number;
  speedMps?: number;
  intervalSec?: readonly [number, number];
  /** The number of 3-minute stops. */
  stopCount?: number;
}

const STOP_DURATION_SEC = 180;

/** Returns the fixes of a walk along `path`. The error on each axis is a first-order Gauss-Markov process. */
export function simulateWalk(random: Random, path: Position[], simulation: WalkSimulation): Fix[] {
  const { errorM, correlationSec = 30, whiteNoiseM = 0, outlierRate = 0.01, speedMps = 1.3 } = simulation;
  const { accuracyM = 1.5 * errorM, intervalSec = [1, 1], stopCount = 4 } = simulation;
  const movingSec = calculatePathLengthM(path) / speedMps;
  const legSec = movingSec / (stopCount + 1);
  const durationSec = movingSec + stopCount * STOP_DURATION_SEC;

  const fixes: Fix[] = [];
  let error = { eastM: errorM * sampleNormal(random), northM: errorM * sampleNormal(random) };
  for (let elapsedSec = 0; elapsedSec < durationSec + intervalSec[1];) {
    const legIndex = Math.floor(elapsedSec / (legSec + STOP_DURATION_SEC));
    const walkedSec = legIndex * legSec + Math.min(legSec, elapsedSec % (legSec + STOP_DURATION_SEC));
    let position = applyOffset(getPositionAlongRoute(path, walkedSec * speedMps), {
      eastM: error.eastM + whiteNoiseM * sampleNormal(random),
      northM: error.northM + whiteNoiseM * sampleNormal(random),
    });
    if (random() < outlierRate) {
      position = movePosition(position, random() * 360, sampleRange(random, [40, 120]));
    }
    const acc = accuracyM * sampleRange(random, [0.8, 1.2]);
    const t = WALK_START_MS + Math.round(elapsedSec * 1000);
    fixes.push({ lat: position.lat, lng: position.lng, t, acc });

    const stepSec = sampleRange(random, intervalSec);
    const correlation = Math.exp(-stepSec / correlationSec);
    const advanceError = (valueM: number) =>
      correlation * valueM + errorM * Math.sqrt(1 - correlation ** 2) * sampleNormal(random);
    error = { eastM: advanceError(error.eastM), northM: advanceError(error.northM) };
    elapsedSec += stepSec;
  }
  return fixes;
}

/** Returns one exact fix a second along `path`, with no stops. */
export function simulateCleanWalk(path: Position[], simulation: Partial<WalkSimulation> = {}): Fix[] {
  return simulateWalk(createRandom(1), path, {
    errorM: 0,
    accuracyM: 8,
    outlierRate: 0,
    stopCount: 0,
    ...simulation,
  });
}

/** Returns one fix a second at a fixed position, from `startSec` to `endSec` inclusive. */
export function createStationaryFixes(
  eastM: number,
  northM: number,
  startSec: number,
  endSec: number,
  acc = 10,
): Fix[] {
  return Array.from({ length: endSec - startSec + 1 }, (_, index) =>
    createFix(eastM, northM, startSec + index, acc),
  );
}
