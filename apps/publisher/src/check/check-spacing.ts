import { LANGUAGES, type Position } from '@trails/content';
import { calculateDistanceM, calculatePathLengthM, projectOntoRoute, WALKING_SPEED_KMH } from '@trails/walk';
import { MIN_RADIUS_M } from '../source/limits';
import type { SourcePoint, SourceTrail } from '../source/model';
import { ENGLISH_LANGUAGE_NAMES } from './check-translations';

const WALKING_SPEED_M_PER_SEC = WALKING_SPEED_KMH / 3.6;

type LocatedPoint = SourcePoint & { position: Position };

function checkOverlaps(points: LocatedPoint[]): void {
  points.forEach((point, index) => {
    // The last point of a circular walk may overlap the first: the app does not fire it at the start.
    const isLoopEnd = index === points.length - 1 && points.length > 2;
    const overlappedPoint = points
      .slice(isLoopEnd ? 1 : 0, index)
      .findLast(
        (other) => calculateDistanceM(point.position, other.position) < point.radiusM + other.radiusM,
      );
    if (overlappedPoint === undefined) return;
    const distanceM = Math.floor(calculateDistanceM(point.position, overlappedPoint.position));
    point.location.getChild('radiusM').reportWarning({
      code: 'overlapping-radii',
      message: `The radius overlaps that of "${overlappedPoint.id}", ${distanceM} m away, so both can trigger at once.`,
      fix:
        distanceM < 2 * MIN_RADIUS_M
          ? 'Move them apart, or make them one point.'
          : `Move them apart, or lower "radiusM" until the two add up to ${distanceM} or less.`,
    });
  });
}

/** Returns the distance along `route`, and at least the straight-line distance. */
function calculateWalkDistanceM(from: Position, to: Position, route: Position[]): number {
  const straightDistanceM = calculateDistanceM(from, to);
  if (route.length === 0) return straightDistanceM;
  const offsetM = projectOntoRoute(to, route).alongM - projectOntoRoute(from, route).alongM;
  // A negative offset means that one point projected onto the other end of a circular route.
  return Math.max(straightDistanceM, offsetM >= 0 ? offsetM : offsetM + calculatePathLengthM(route));
}

function checkNarrationLength(point: LocatedPoint, nextPoint: LocatedPoint, route: Position[]): void {
  const distanceM = calculateWalkDistanceM(point.position, nextPoint.position, route);
  const walkDurationSec = Math.round(distanceM / WALKING_SPEED_M_PER_SEC);
  const overruns = LANGUAGES.flatMap((language) => {
    const durationSec = Math.round(point.audio[language]?.file?.properties.durationSec ?? 0);
    return durationSec > walkDurationSec ? [`${durationSec} s in ${ENGLISH_LANGUAGE_NAMES[language]}`] : [];
  });
  if (overruns.length === 0) return;
  point.location.getChild('audio').reportWarning({
    code: 'narration-too-long',
    message: `The narration (${overruns.join(', ')}) is longer than the ${walkDurationSec} s walk to "${nextPoint.id}".`,
    fix: 'Shorten it, or move the points further apart.',
  });
}

export function checkSpacing(trail: SourceTrail): void {
  const points = trail.points.filter((point): point is LocatedPoint => point.position !== null);
  checkOverlaps(points);
  points.forEach((point, index) => {
    const nextPoint = points[index + 1];
    if (nextPoint !== undefined) checkNarrationLength(point, nextPoint, trail.route);
  });
}
