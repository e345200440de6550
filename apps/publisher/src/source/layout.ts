import type { Language } from '@trails/content';

// Every path here is relative to the content directory and uses forward slashes.

export const GUIDE_FILE_PATH = 'guide.yaml';
export const TRAILS_DIRECTORY = 'trails';

export function getTrailDirectory(slug: string): string {
  return `${TRAILS_DIRECTORY}/${slug}`;
}

export function getTrailFilePath(slug: string): string {
  return `${getTrailDirectory(slug)}/trail.yaml`;
}

/** Returns the base name that a point's transcript, draft and published clip share. */
export function getClipName(pointId: string, language: Language): string {
  return `${pointId}.${language}`;
}

export function getTranscriptPath(slug: string, pointId: string, language: Language): string {
  return `${getTrailDirectory(slug)}/text/${getClipName(pointId, language)}.md`;
}

export function getDraftPath(slug: string, clipName: string): string {
  return `${getTrailDirectory(slug)}/drafts/${clipName}.mp3`;
}

export function getDraftIndexPath(slug: string): string {
  return `${getTrailDirectory(slug)}/drafts/drafts.json`;
}

export function getRecordingIndexPath(slug: string): string {
  return `${getTrailDirectory(slug)}/recordings.json`;
}
