import { createTaskQueue, type ProgressListener } from '../cli/task-queue';
import { BuildCache } from '../source/build-cache';
import { ContentReader } from '../source/content-reader';
import { FileLoader } from '../source/file-loader';
import { getRecordingIndexPath } from '../source/layout';
import { loadGuide } from '../source/load-guide';
import type { SourceGuide } from '../source/model';
import { sortProblems, type Problem } from '../source/problem';
import { checkIds, checkSameAsReferences } from './check-ids';
import { checkImages } from './check-images';
import { checkMaps } from './check-maps';
import { checkNarration } from './check-narration';
import { checkPositions } from './check-positions';
import { checkSpacing } from './check-spacing';
import { checkTranslations } from './check-translations';
import { updateRecordingIndex } from './update-recording-index';

export interface CheckOptions {
  contentDirectory: string;
  /** Replaces the map data that guide.yaml names. */
  mapFile?: string;
  /** Records that every recording matches its current transcript. */
  acceptTranscripts?: boolean;
  onProgress?: ProgressListener;
}

export interface CheckResult {
  /** Sorted by file and line. */
  problems: Problem[];
  /** Complete only if `problems` has no errors. */
  guide: SourceGuide;
}

/** Loads the content directory and returns all of its problems. Writes only each trail's recordings.json. */
export async function checkGuide(
  { contentDirectory, mapFile, acceptTranscripts = false, onProgress }: CheckOptions,
  cache = new BuildCache(),
): Promise<CheckResult> {
  const problems: Problem[] = [];
  const reader = new ContentReader(contentDirectory);
  const loader = new FileLoader(reader, cache, createTaskQueue('Checking files', onProgress));
  const guide = await loadGuide(loader, mapFile, problems);

  for (const trail of guide.trails) {
    const isIndexUnreadable = problems.some((problem) => problem.file === getRecordingIndexPath(trail.slug));
    if (!isIndexUnreadable) await updateRecordingIndex(reader, trail, acceptTranscripts);
    checkPositions(trail);
    checkSpacing(trail);
  }
  checkIds(guide);
  // The points of a file with a syntax error are unknown, so references to them cannot be checked.
  if (problems.every((problem) => problem.code !== 'invalid-yaml')) checkSameAsReferences(guide);
  checkTranslations(guide);
  checkNarration(guide);
  checkImages(guide);
  await checkMaps(guide, cache);
  return { problems: sortProblems(problems), guide };
}
