import { formatDate } from '../../i18n/format-date';
import type { Translator } from '../../i18n/translator';
import type { Postcard } from './postcard-store';

export function formatPostcardLabel(
  { caption, createdAt }: Postcard,
  { formatMessage, language }: Translator,
): string {
  return [formatMessage('postcards.postcard'), caption, formatDate(createdAt, language)]
    .filter(Boolean)
    .join(', ');
}
