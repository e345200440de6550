import { LANGUAGES, type Language, type Localized } from '@trails/content';
import { hasTranslation, type SourceGuide } from '../source/model';
import type { Problem } from '../source/problem';
import type { SourceLocation } from '../source/source-location';
import { listImages } from './check-images';

export const ENGLISH_LANGUAGE_NAMES: Record<Language, string> = { cy: 'Welsh', en: 'English' };
export const ALLOW_MISSING_FIX = 'To publish without it, set "allowMissingTranslations: true" in guide.yaml.';

interface TextField {
  key: string;
  value: Localized;
  location: SourceLocation;
  /** Undefined for an optional field. */
  severityIfAbsent: Problem['severity'] | undefined;
}

function getField<Key extends string>(
  owner: Record<NoInfer<Key>, Localized> & { location: SourceLocation },
  key: Key,
  severityIfAbsent?: Problem['severity'],
): TextField {
  return { key, value: owner[key], location: owner.location.getChild(key), severityIfAbsent };
}

function listTextFields(guide: SourceGuide): TextField[] {
  return [
    getField(guide, 'name', 'error'),
    getField(guide, 'tagline'),
    getField(guide, 'about'),
    getField(guide, 'accessibilityStatement'),
    ...guide.frames.map((frame) => getField(frame, 'name', 'error')),
    ...listImages(guide).map((image) => getField(image, 'alt')),
    ...guide.trails.flatMap((trail) => [
      getField(trail, 'title', 'error'),
      getField(trail, 'summary', 'warning'),
      getField(trail, 'accessNotes'),
      ...trail.points.flatMap((point) => [
        getField(point, 'title', point.sameAs === null ? 'error' : undefined),
        getField(point, 'directions'),
      ]),
    ]),
  ];
}

export function checkTranslations(guide: SourceGuide): void {
  for (const { key, value, location, severityIfAbsent } of listTextFields(guide)) {
    if (!hasTranslation(value)) {
      if (severityIfAbsent === undefined) continue;
      const fix = `Write it under "${key}:", in Welsh after "cy:" and in English after "en:".`;
      location.reportProblem(severityIfAbsent, {
        code: 'missing-text',
        message: `The ${key} is missing.`,
        fix,
      });
      continue;
    }
    const missingLanguage = LANGUAGES.find((language) => value[language] === undefined);
    if (missingLanguage === undefined || guide.allowMissingTranslations) continue;
    location.getChild(missingLanguage).reportError({
      code: 'missing-translation',
      message: `The ${ENGLISH_LANGUAGE_NAMES[missingLanguage]} for "${key}" is missing.`,
      fix: `Add it as "${missingLanguage}: …". ${ALLOW_MISSING_FIX}`,
    });
  }
}
