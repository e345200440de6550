import { z } from 'zod/v3';

/** Supported languages, in display order. */
export const LANGUAGES = ['cy', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const languageSchema = z.enum(LANGUAGES);

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { cy: 'Cymraeg', en: 'English' };

/** One value per language. Either translation can be missing. */
export type Localized<Value = string> = Partial<Record<Language, Value>>;

/** A value and the language that it is written or spoken in. */
export interface Translation<Value = string> {
  value: Value;
  language: Language;
  /** True if the requested language was missing and `language` is the other one. */
  isFallback: boolean;
}

export function getOtherLanguage(language: Language): Language {
  return language === 'cy' ? 'en' : 'cy';
}

/** Returns the value in `language`, else the value in the other language, else undefined. */
export function selectTranslation<Value>(
  localized: Localized<Value> | undefined,
  language: Language,
): Translation<Value> | undefined {
  for (const candidate of [language, getOtherLanguage(language)]) {
    const value = localized?.[candidate];
    if (value !== undefined) return { value, language: candidate, isFallback: candidate !== language };
  }
  return undefined;
}

/** Returns the text that `selectTranslation` selects, or an empty string. */
export function selectText(localized: Localized | undefined, language: Language): string {
  return selectTranslation(localized, language)?.value ?? '';
}
