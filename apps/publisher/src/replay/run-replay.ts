import type { Trail } from '@trails/content';
import { isAccurateFix, replayTrack, type Sensitivity } from '@trails/walk';
import { formatError } from '../cli/format-error';
import { UserError } from '../cli/user-error';
import { formatReplay, type ReplayReport } from './format-replay';
import { readTrack } from './read-track';
import { readTrail } from './read-trail';

export interface ReplayOptions {
  sensitivity: Sensitivity;
  json?: boolean;
}

async function createReport(
  trail: Trail,
  trackPath: string,
  sensitivity: Sensitivity,
): Promise<ReplayReport> {
  const { segments, assumptions } = await readTrack(trackPath);
  const fixes = segments.flat();
  return {
    track: trackPath,
    ...replayTrack(trail, segments, sensitivity),
    fixCount: fixes.length,
    inaccurateFixCount: fixes.filter((fix) => !isAccurateFix(fix)).length,
    assumptions,
  };
}

/** Replays each track. An unreadable track sets the exit code to 1, and the others are still replayed. */
export async function runReplay(
  manifestPath: string,
  slug: string,
  trackPaths: string[],
  { sensitivity, json }: ReplayOptions,
): Promise<void> {
  const trail = await readTrail(manifestPath, slug);
  for (const trackPath of trackPaths) {
    try {
      const report = await createReport(trail, trackPath, sensitivity);
      console.log(json ? JSON.stringify(report) : formatReplay(trail, report));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      if (json) console.log(JSON.stringify({ track: trackPath, error: error.message }));
      console.error(formatError(error));
      process.exitCode = 1;
    }
  }
}
