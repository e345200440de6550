import { selectTranslation, type Language, type Waypoint } from '@trails/content';

/** Formats seconds as `m:ss`. */
export function formatClockTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

export function formatPointDuration(point: Waypoint, language: Language): string | undefined {
  const duration = selectTranslation(point.durationSec, language);
  return duration && formatClockTime(duration.value);
}
