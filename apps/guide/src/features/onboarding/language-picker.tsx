import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@trails/content';
import Check from '@lucide/icons/icons/check';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import welcomeImage from '../../../assets/welcome.webp';
import { getTranslator } from '../../i18n/translator';
import { Icon } from '../../ui/icon';
import { Image } from '../../ui/image';
import { Screen } from '../../ui/screen';
import { getLanguageProps, Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useGuide } from '../downloads/use-trails';
import { useServices } from '../services';
import { useSetting } from '../settings/use-setting';
import { Picture } from '../trails/picture';

/** In a shorter landscape window, the cover would push the guide's name out of view. */
const MIN_LANDSCAPE_HEIGHT_FOR_COVER = 600;

function LanguageButton({ language }: { language: Language }) {
  const { settings } = useServices();
  const { colors } = useTheme();
  const isSelected = useSetting('language') === language;
  return (
    <Touchable
      {...getLanguageProps(language)}
      {...(Platform.OS === 'web' ? { 'aria-pressed': isSelected } : { 'aria-selected': isSelected })}
      onPress={() => settings.updateSettings({ language, onboardingStep: 'permissions' })}
      style={[
        styles.button,
        { borderColor: colors.action, backgroundColor: isSelected ? colors.action : colors.surface },
      ]}
    >
      <Text variant="heading" color={isSelected ? 'onAction' : 'action'} language={language}>
        {LANGUAGE_NAMES[language]}
      </Text>
      {isSelected && <Icon glyph={Check} color="onAction" />}
    </Touchable>
  );
}

function GuideCover() {
  const guide = useGuide();
  if (guide?.coverImage) return <Picture owner={guide} path={guide.coverImage} variant="full" isDecorative />;
  return (
    <View style={styles.picture}>
      <Image source={welcomeImage} />
    </View>
  );
}

/** The first screen. Everything on it is in both languages, Welsh first. */
export function LanguagePicker() {
  const guide = useGuide();
  const { width, height } = useWindowDimensions();
  const isShortLandscape = width > height && height < MIN_LANDSCAPE_HEIGHT_FOR_COVER;
  const getName = (language: Language) =>
    guide?.name[language] ?? getTranslator(language).formatMessage('app.name');
  return (
    <Screen
      title={LANGUAGES.map(getName).join(' · ')}
      titlePosition="none"
      hasLanguageSwitch={false}
      isTextOnly
      footer={
        <View style={[styles.buttons, width > height && styles.row]}>
          {LANGUAGES.map((language) => (
            <LanguageButton key={language} language={language} />
          ))}
        </View>
      }
    >
      {!isShortLandscape && <GuideCover />}
      {LANGUAGES.map((language) => (
        <View key={language} style={styles.introduction}>
          <Text variant="title" headingLevel={1} language={language}>
            {getName(language)}
          </Text>
          <Text color="textMuted" language={language}>
            {getTranslator(language).formatMessage('onboarding.welcome')}
          </Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.picture, overflow: 'hidden' },
  introduction: { gap: SPACING.xs, marginTop: SPACING.md },
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.margin,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
