import { selectText, type Trail } from '@trails/content';
import { MAX_ACCURACY_M, type PointResult, type ReplayResult } from '@trails/walk';
import { formatCount } from '../cli/format';

export interface ReplayReport extends ReplayResult {
  track: string;
  fixCount: number;
  inaccurateFixCount: number;
  assumptions: string[];
}

function formatOutcome(result: PointResult | undefined): string {
  if (!result) return 'it has no position';
  if (result.nearestM === null) return 'no accurate fix';
  const nearest = `nearest ${Math.round(result.nearestM)} m`;
  if (result.triggeredAtMs !== null) return nearest;
  return result.nearestM <= result.radiusM
    ? `${nearest}, but not for 3 s inside its ${result.radiusM} m radius${result.isCircularFinish ? ' at the end of the loop' : ''}`
    : `${nearest}, outside its ${result.radiusM} m radius`;
}

export function formatReplay(trail: Trail, report: ReplayReport): string {
  const { track, visitedPointIds, distanceM, fixCount, inaccurateFixCount, offRouteAlertTimesMs } = report;
  const pointLines = trail.points.map(({ id, order, title }) => {
    const status = visitedPointIds.includes(id) ? 'fired ' : 'MISSED';
    const outcome = formatOutcome(report.points.find(({ pointId }) => pointId === id));
    return `${status} ${String(order).padStart(3)}  ${selectText(title, 'en') || id}: ${outcome}`;
  });

  const notes = [...report.assumptions];
  if (inaccurateFixCount > 0) {
    notes.push(
      `Ignored ${inaccurateFixCount} of ${fixCount} fixes: accuracy unknown or worse than ${MAX_ACCURACY_M} m.`,
    );
  }
  if (offRouteAlertTimesMs.length > 0)
    notes.push(`The walker would get ${formatCount(offRouteAlertTimesMs.length, 'off-route alert')}.`);

  const firedCount = `${visitedPointIds.length} of ${formatCount(trail.points.length, 'point')}`;
  const heading = `${track}: ${firedCount} fired in ${(distanceM / 1000).toFixed(2)} km`;
  return [heading, ...pointLines, ...notes].join('\n  ');
}
