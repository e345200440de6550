import type { Translator } from '../../i18n/translator';
import type { Postcard } from './postcard-store';

export function formatPostcardLabel(
  { caption, createdAt }: Postcard,
  { formatMessage, formatDate }: Translator,
): string {
  return [formatMessage('postcards.postcard'), caption, formatDate(createdAt)].filter(Boolean).join(', ');
}
