import { LANGUAGES, selectTranslation, type Language, type Localized } from '@trails/content';
import { html, type Html } from '@trails/html';

/** Returns the translations for `languages`, once each: a name can be the same in both. */
function selectDistinctTranslations(localized: Localized | undefined, languages: readonly Language[]) {
  const translations = languages.flatMap((language) => selectTranslation(localized, language) ?? []);
  return translations.filter(({ value }, index) => value !== translations[index - 1]?.value);
}

/** Renders one `<span lang>` for each distinct translation. */
export function renderText(
  localized: Localized | undefined,
  languages: readonly Language[] = LANGUAGES,
): Html[] {
  return selectDistinctTranslations(localized, languages).map(
    ({ value, language }) => html`<span lang="${language}">${value}</span> `,
  );
}

/** Joins the distinct translations, for a title or an attribute, which cannot contain markup. */
export function joinText(
  localized: Localized | undefined,
  languages: readonly Language[] = LANGUAGES,
): string {
  return selectDistinctTranslations(localized, languages)
    .map(({ value }) => value)
    .join(' / ');
}
