import { getOtherLanguage, LANGUAGE_NAMES } from '@trails/content';
import MessageSquare from '@lucide/icons/icons/message-square';
import { StyleSheet } from 'react-native';
import { useLanguageSelection } from '../i18n/language-context';
import { Icon } from './icon';
import { getLanguageProps, Text } from './text';
import { SPACING } from './theme';
import { Touchable } from './touchable';

/** Switches the app to the other language, which it names in that language. */
export function LanguageSwitch() {
  const { language, setLanguage } = useLanguageSelection();
  const otherLanguage = getOtherLanguage(language);
  return (
    <Touchable
      onPress={() => setLanguage(otherLanguage)}
      {...getLanguageProps(otherLanguage)}
      style={styles.button}
    >
      <Icon glyph={MessageSquare} color="action" size={18} />
      <Text variant="captionBold" color="action" language={otherLanguage} maxScale={2}>
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.md },
});
