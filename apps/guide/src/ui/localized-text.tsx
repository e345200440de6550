import { selectTranslation, type Localized } from '@trails/content';
import { View } from 'react-native';
import { useLanguageSelection } from '../i18n/language-context';
import { FallbackLabel } from './fallback-label';
import { Text, type TextProps } from './text';

interface LocalizedTextProps extends Omit<TextProps, 'children'> {
  value: Localized;
}

/** Shows publisher's text in `language` (default: the app's), or in the other language with a label. */
export function LocalizedText({ value, language, ...props }: LocalizedTextProps) {
  const appLanguage = useLanguageSelection().language;
  const translation = selectTranslation(value, language ?? appLanguage);
  if (!translation) return null;

  const text = (
    <Text {...props} language={translation.language}>
      {translation.value}
    </Text>
  );
  if (!translation.isFallback) return text;
  return (
    <View style={{ flexShrink: 1 }}>
      {text}
      <FallbackLabel language={translation.language} />
    </View>
  );
}
