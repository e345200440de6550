import type { Language } from '@trails/content';
import dayjs from 'dayjs';
import 'dayjs/locale/cy.js';

/** Uses bundled month names, because devices lack Welsh `Intl` data. */
export function formatDate(isoDate: string, language: Language): string {
  return dayjs(isoDate).locale(language).format('D MMMM YYYY');
}
