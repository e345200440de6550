import type { Position } from '@trails/content';
import {
  calculateBearingDeg,
  calculatePathLengthM,
  getPositionAlongRoute,
  projectOntoRoute,
  replayTrack,
} from '@trails/walk';
import {
  createPosition,
  createRandom,
  createWalkTrail,
  generateStreetPath,
  movePosition,
  simulateWalk,
  WALK_START_MS,
  type Random,
  type STREET_PATTERNS,
  type WalkSimulation,
} from './simulated-walk';

const POINTS_PER_WALK = 10;
const NEAR_POINT_DISTANCE_M = 15;
const FAR_POINT_DISTANCE_M = 70;

export const createSeeds = (firstSeed: number, count: number) =>
  Array.from({ length: count }, (_, index) => firstSeed + index);

const calculateSum = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function createPointsBesidePath(random: Random, path: Position[], getOffsetM: () => number): Position[] {
  const spacingM = calculatePathLengthM(path) / (POINTS_PER_WALK + 1);
  return Array.from({ length: POINTS_PER_WALK }, (_, index) => {
    const position = getPositionAlongRoute(path, (index + 1) * spacingM);
    const bearingDeg = calculateBearingDeg(position, getPositionAlongRoute(path, (index + 1) * spacingM + 1));
    return movePosition(position, bearingDeg + (random() < 0.5 ? -90 : 90), getOffsetM());
  });
}

/** Replays one 2.4 km walk for each seed, past points 0 to 15 m from the path and points 70 m from it. */
export function evaluateWalks(
  seeds: number[],
  pattern: keyof typeof STREET_PATTERNS,
  simulation: WalkSimulation,
) {
  const walks = seeds.map((seed) => {
    const random = createRandom(seed);
    const path = generateStreetPath(random, pattern);
    const nearPoints = createPointsBesidePath(random, path, () => random() * NEAR_POINT_DISTANCE_M);
    const farPoints = createPointsBesidePath(random, path, () => FAR_POINT_DISTANCE_M + 0.1).filter(
      (point) => projectOntoRoute(point, path).distanceM >= FAR_POINT_DISTANCE_M,
    );
    const fixes = simulateWalk(random, path, simulation);
    const result = replayTrack(createWalkTrail([...nearPoints, ...farPoints], path), [fixes]);
    const didTrigger = result.points.map(({ triggeredAtMs }) => triggeredAtMs !== null);
    const calculateErrorPercent = (distanceM: number) =>
      Math.abs(distanceM / calculatePathLengthM(path) - 1) * 100;
    return {
      distanceErrorPercent: calculateErrorPercent(result.distanceM),
      rawDistanceErrorPercent: calculateErrorPercent(calculatePathLengthM(fixes)),
      missedCount: didTrigger.slice(0, POINTS_PER_WALK).filter((value) => !value).length,
      falseTriggerCount: didTrigger.slice(POINTS_PER_WALK).filter(Boolean).length,
      farPointCount: farPoints.length,
      offRouteAlertCount: result.offRouteAlertTimesMs.length,
    };
  });
  const sumField = (field: keyof (typeof walks)[number]) => calculateSum(walks.map((walk) => walk[field]));
  return {
    distanceErrorPercent: sumField('distanceErrorPercent') / walks.length,
    rawDistanceErrorPercent: sumField('rawDistanceErrorPercent') / walks.length,
    missedPercent: (100 * sumField('missedCount')) / (walks.length * POINTS_PER_WALK),
    falseTriggerCount: sumField('falseTriggerCount'),
    farPointCount: sumField('farPointCount'),
    offRouteAlertCount: sumField('offRouteAlertCount'),
  };
}

/**
 * Simulates a walker who turns off a straight route and continues parallel to it, 80 m away. Returns the
 * time of each alert, in seconds after the walker reached that distance.
 */
export function measureOffRouteDelaysSec(seed: number, simulation: WalkSimulation): number[] {
  const { speedMps = 1.3 } = simulation;
  const route = [createPosition(0, 0), createPosition(1000, 0)];
  const path = [
    createPosition(0, 0),
    createPosition(300, 0),
    createPosition(300, 80),
    createPosition(700, 80),
  ];
  const fixes = simulateWalk(createRandom(seed), path, { ...simulation, speedMps, stopCount: 0 });
  const { offRouteAlertTimesMs } = replayTrack(createWalkTrail([], route), [fixes]);
  return offRouteAlertTimesMs.map((timeMs) => (timeMs - WALK_START_MS) / 1000 - 380 / speedMps);
}
