import { isDeepStrictEqual } from 'node:util';
import { LANGUAGES } from '@trails/content';
import { hasErrorCode } from '../cli/system-error';
import { hashTranscript, writeClipIndex } from '../source/clip-index';
import type { ContentReader } from '../source/content-reader';
import { getClipName, getRecordingIndexPath } from '../source/layout';
import type { SourceTrail } from '../source/model';

/**
 * Pairs each new or replaced recording with its current transcript, in `trail.recordingIndex` and on disk, so
 * that a later edit of the transcript is detected. With `acceptTranscripts`, pairs every recording again.
 */
export async function updateRecordingIndex(
  reader: ContentReader,
  trail: SourceTrail,
  acceptTranscripts: boolean,
): Promise<void> {
  const { recordingIndex } = trail;
  const previousIndex = new Map(recordingIndex);
  for (const point of trail.points) {
    for (const language of LANGUAGES) {
      const clip = point.audio[language];
      const transcript = point.transcript[language];
      if (!clip?.file || clip.isDraft || !transcript) continue;
      const clipName = getClipName(point.id, language);
      if (acceptTranscripts || recordingIndex.get(clipName)?.audioSha256 !== clip.file.sha256) {
        recordingIndex.set(clipName, {
          audioSha256: clip.file.sha256,
          textSha256: hashTranscript(transcript),
        });
      }
    }
  }
  if (isDeepStrictEqual(recordingIndex, previousIndex)) return;
  try {
    await writeClipIndex(reader, getRecordingIndexPath(trail.slug), recordingIndex);
  } catch (error) {
    // A read-only content directory is valid, and its transcripts cannot be edited either.
    if (!hasErrorCode(error, 'EACCES', 'EPERM', 'EROFS')) throw error;
  }
}
