import { selectTranslation, type Language, type Localized } from '@trails/content';
import { html, type Html } from '@trails/html';
import { OVERFLOW_ID } from '@trails/usage';
import { MESSAGES } from '../messages';

/** The messages and formatters of one language. */
export type Locale = ReturnType<typeof createLocale>;

export function createLocale(language: Language) {
  const localeTag = `${language}-GB`;
  const countFormat = new Intl.NumberFormat(localeTag);
  const shareFormat = new Intl.NumberFormat(localeTag, { style: 'percent' });
  const dayFormat = new Intl.DateTimeFormat(localeTag, { timeZone: 'UTC', dateStyle: 'long' });
  const shortDayFormat = new Intl.DateTimeFormat(localeTag, { timeZone: 'UTC', dateStyle: 'medium' });

  return {
    messages: MESSAGES[language],
    formatCount: (count: number) => countFormat.format(count),
    formatShare: (share: number | null) => (share === null ? '–' : shareFormat.format(share)),
    formatDay: (day: string) => dayFormat.format(Date.parse(day)),
    formatShortDay: (day: string) => shortDayFormat.format(Date.parse(day)),
    /** Renders the title of a trail or point, or its id if the manifest has no title for it. */
    renderTitle({ id, title }: { id: string; title: Localized }): Html {
      if (id === OVERFLOW_ID) return html`<span>${MESSAGES[language].unlisted}</span>`;
      const translation = selectTranslation(title, language);
      return translation
        ? html`<span lang="${translation.language}">${translation.value}</span>`
        : html`<code>${id}</code>`;
    },
  };
}
