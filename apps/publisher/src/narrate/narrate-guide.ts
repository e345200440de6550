import { LANGUAGES, type Language } from '@trails/content';
import { createTaskQueue, type ProgressListener } from '../cli/task-queue';
import { convertWavToMp3 } from '../media/mp3';
import { ContentReader } from '../source/content-reader';
import { getClipName, getDraftIndexPath } from '../source/layout';
import { sortProblems, type Problem } from '../source/problem';
import { readContentFiles, type ParsedTrail } from '../source/read-content-files';
import { readTranscripts } from '../source/read-transcripts';
import { DraftStore, type DraftStatus } from './draft-store';
import { synthesizeWithEspeak, type SpeechSynthesizer } from './espeak';
import { createSpeechText } from './speech-text';

const DRAFT_BITRATE_KBPS = 32;

export interface NarrateOptions {
  contentDirectory: string;
  synthesizeSpeech?: SpeechSynthesizer;
  onProgress?: ProgressListener;
}

export interface NarrateResult {
  createdCount: number;
  renewedCount: number;
  unchangedCount: number;
  recordingCount: number;
  /** Problems that kept a trail or a transcript from being read. */
  errors: Problem[];
}

interface Script {
  clipName: string;
  language: Language;
  transcript: string;
  hasRecording: boolean;
}

function listScripts(reader: ContentReader, trail: ParsedTrail): Script[] {
  return trail.points.flatMap((point) => {
    const transcripts = readTranscripts(reader, trail.slug, point);
    return LANGUAGES.flatMap((language) => {
      const transcript = transcripts[language];
      if (!transcript) return [];
      const hasRecording = point.data.audio[language] !== undefined;
      return [{ clipName: getClipName(point.id, language), language, transcript, hasRecording }];
    });
  });
}

/** Returns the status that the draft had before this call. */
async function updateDraft(
  store: DraftStore,
  script: Script,
  synthesizeSpeech: SpeechSynthesizer,
): Promise<DraftStatus> {
  const { clipName, language, transcript, hasRecording } = script;
  const status = hasRecording ? 'recording' : await store.getStatus(clipName, transcript);
  if (status === 'absent' || status === 'outdated') {
    const wav = await synthesizeSpeech(createSpeechText(transcript, language), language);
    await store.saveDraft(clipName, transcript, await convertWavToMp3([wav], DRAFT_BITRATE_KBPS));
  }
  return status;
}

/** Removes the drafts whose point or transcript no longer exists. */
async function removeUnusedDrafts(store: DraftStore, scripts: Script[]): Promise<void> {
  const usedClipNames = new Set(scripts.map((script) => script.clipName));
  for (const clipName of store.listClipNames()) {
    if (!usedClipNames.has(clipName)) await store.removeDraft(clipName);
  }
}

/** Synthesizes a draft for each transcript that has no recording and no current draft. */
export async function narrateGuide({
  contentDirectory,
  synthesizeSpeech = synthesizeWithEspeak,
  onProgress,
}: NarrateOptions): Promise<NarrateResult> {
  const problems: Problem[] = [];
  const hasProblem = (file: string) => problems.some((problem) => problem.file === file);
  const reader = new ContentReader(contentDirectory);
  const queue = createTaskQueue('Narrating', onProgress);

  async function narrateTrail(trail: ParsedTrail): Promise<DraftStatus[]> {
    const store = new DraftStore(reader, trail, problems);
    if (hasProblem(getDraftIndexPath(trail.slug))) return [];
    const scripts = listScripts(reader, trail);
    // An invalid point is absent from `scripts`, but its drafts are still needed.
    if (!hasProblem(trail.location.file)) await removeUnusedDrafts(store, scripts);
    return Promise.all(
      scripts.map((script) => queue.run(() => updateDraft(store, script, synthesizeSpeech))),
    );
  }

  const statuses = (await Promise.all(readContentFiles(reader, problems).trails.map(narrateTrail))).flat();
  const countStatus = (expected: DraftStatus) => statuses.filter((status) => status === expected).length;
  return {
    createdCount: countStatus('absent'),
    renewedCount: countStatus('outdated'),
    unchangedCount: countStatus('current'),
    recordingCount: countStatus('recording'),
    errors: sortProblems(problems).filter((problem) => problem.severity === 'error'),
  };
}
