import type { Language } from '@trails/content';
import { useTranslator } from '../i18n/language-context';
import { Text } from './text';

/** Says that the adjacent content exists only in `language`. */
export function FallbackLabel({ language }: { language: Language }) {
  const { formatMessage } = useTranslator();
  return (
    <Text variant="caption" color="textMuted">
      {formatMessage(language === 'cy' ? 'common.welshOnly' : 'common.englishOnly')}
    </Text>
  );
}
