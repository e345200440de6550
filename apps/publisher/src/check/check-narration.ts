import { LANGUAGES, type Language } from '@trails/content';
import { hashTranscript } from '../source/clip-index';
import { getClipName, getTranscriptPath } from '../source/layout';
import { hasTranslation, type SourceGuide, type SourcePoint, type SourceTrail } from '../source/model';
import { ALLOW_MISSING_FIX, ENGLISH_LANGUAGE_NAMES } from './check-translations';

const ADD_AUDIO_FIX = 'Name a recording under "audio", or make a draft with "trails narrate".';

function checkTranscripts(guide: SourceGuide, trail: SourceTrail, point: SourcePoint): void {
  if (!hasTranslation(point.transcript) && !hasTranslation(point.audio)) {
    const filePaths = LANGUAGES.map((language) => getTranscriptPath(trail.slug, point.id, language));
    point.location.reportProblem(guide.allowMissingTranslations ? 'warning' : 'error', {
      code: 'missing-transcript',
      message: 'The point has no Welsh or English text.',
      fix: `Write ${filePaths.join(' and ')}.${guide.allowMissingTranslations ? '' : ` ${ALLOW_MISSING_FIX}`}`,
    });
    return;
  }
  for (const language of LANGUAGES) {
    // A recording always needs its transcript, which is the alternative for someone who cannot hear it.
    const hasAudio = point.audio[language] !== undefined;
    if (point.transcript[language] !== undefined || (guide.allowMissingTranslations && !hasAudio)) continue;
    point.location.reportError({
      code: 'missing-transcript',
      message: `The ${ENGLISH_LANGUAGE_NAMES[language]} transcript is missing.`,
      fix: `Write ${getTranscriptPath(trail.slug, point.id, language)}.${hasAudio ? '' : ` ${ALLOW_MISSING_FIX}`}`,
    });
  }
}

function checkAudioLanguages(guide: SourceGuide, { audio, transcript, location }: SourcePoint): void {
  if (!hasTranslation(transcript)) return;
  if (!hasTranslation(audio)) {
    const message = 'The point has no audio, so it can only be read.';
    location.getChild('audio').reportWarning({ code: 'missing-audio', message, fix: ADD_AUDIO_FIX });
    return;
  }
  const missingLanguage = LANGUAGES.find((language) => transcript[language] && audio[language] === undefined);
  if (missingLanguage === undefined || guide.allowMissingTranslations) return;
  location.getChild('audio', missingLanguage).reportError({
    code: 'missing-translation',
    message: `The ${ENGLISH_LANGUAGE_NAMES[missingLanguage]} audio is missing.`,
    fix: `${ADD_AUDIO_FIX} ${ALLOW_MISSING_FIX}`,
  });
}

function checkClipIsCurrent(trail: SourceTrail, point: SourcePoint, language: Language): void {
  const clip = point.audio[language];
  const transcript = point.transcript[language];
  if (!clip?.file || !transcript) return;
  const record = (clip.isDraft ? trail.draftIndex : trail.recordingIndex).get(
    getClipName(point.id, language),
  );
  if (record?.audioSha256 !== clip.file.sha256 || record.textSha256 === hashTranscript(transcript)) return;

  point.location.getChild('audio', language).reportWarning({
    code: 'changed-transcript',
    message: `The transcript ${getTranscriptPath(trail.slug, point.id, language)} has changed since its ${clip.isDraft ? 'draft ' : ''}recording was made.`,
    fix: clip.isDraft
      ? 'Renew the draft with "trails narrate".'
      : 'Record it again. If the recording still matches, run "trails check" with --accept-transcripts.',
  });
}

export function checkNarration(guide: SourceGuide): void {
  for (const trail of guide.trails) {
    for (const point of trail.points) {
      const inheritsNarration =
        point.sameAs !== null && !hasTranslation(point.transcript) && !hasTranslation(point.audio);
      if (inheritsNarration) continue;
      checkTranscripts(guide, trail, point);
      checkAudioLanguages(guide, point);
      for (const language of LANGUAGES) checkClipIsCurrent(trail, point, language);
    }
  }
}
