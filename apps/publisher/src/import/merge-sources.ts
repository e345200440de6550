import path from 'node:path';
import type { Language } from '@trails/content';
import { createTaskQueue, type ProgressListener } from '../cli/task-queue';
import { UserError } from '../cli/user-error';
import { MAX_POINTS_PER_TRAIL } from '../source/limits';
import { readPoints } from './columns/read-points';
import type { SourceContent } from './formats/source-content';
import { removeUntranslatedTitle } from './merge/apply-values';
import { mergePoints } from './merge/merge-points';
import type { TrailPoint } from './merge/trail-point';
import type { ImportedPoint } from './point-values';
import type { Messages } from './problems';
import type { MediaCollector } from './trail/media-files';
import { resolveMedia } from './trail/resolve-media';

interface MergeContext {
  messages: Messages;
  defaultLanguage?: Language;
  /** Undefined if there is no content directory to copy photos and recordings to. */
  mediaCollector?: MediaCollector;
  onProgress?: ProgressListener;
}

export function assertPointCountWithinLimit(pointCount: number): void {
  if (pointCount <= MAX_POINTS_PER_TRAIL) return;
  throw new UserError(
    `${pointCount} places are over the limit of ${MAX_POINTS_PER_TRAIL} for one trail. Divide them between trails.`,
  );
}

/** A reference that several rows share, such as a catalogue number, identifies none of them. */
function removeRepeatedReferences(points: ImportedPoint[], messages: Messages): void {
  const firstPoints = new Map<string, ImportedPoint>();
  for (const point of points) {
    if (!point.reference) continue;
    const firstPoint = firstPoints.get(point.reference) ?? point;
    firstPoints.set(point.reference, firstPoint);
    if (firstPoint === point) continue;
    messages.notes.push(
      `${point.location}: the ID "${point.reference}" is ignored, because ${firstPoint.location} has it too.`,
    );
    delete firstPoint.reference;
    delete point.reference;
  }
}

/** Merges the places of every source into `storedPoints`. Sheets go last, so that their cells take precedence. */
export async function mergeSources(
  sources: SourceContent[],
  storedPoints: TrailPoint[],
  { messages, defaultLanguage, mediaCollector, onProgress }: MergeContext,
): Promise<TrailPoint[]> {
  const queue = createTaskQueue('Finding photos and recordings', onProgress, 1);
  let points = storedPoints;
  for (const kind of ['map', 'sheet'] as const) {
    for (const source of sources.filter((source) => source.kind === kind)) {
      const importedPoints = readPoints(source, messages, defaultLanguage);
      removeRepeatedReferences(importedPoints, messages);
      // Matching can compare every pair, so both sides are bounded before it runs.
      if (points.length > 0) assertPointCountWithinLimit(Math.max(points.length, importedPoints.length));
      if (mediaCollector) {
        const directory = path.dirname(source.filePath);
        await Promise.all(
          importedPoints.map((point) =>
            queue.run(() => resolveMedia(point, directory, mediaCollector, messages)),
          ),
        );
      }
      points = mergePoints(points, importedPoints, kind, messages);
    }
  }
  points.forEach(removeUntranslatedTitle);
  return points;
}
