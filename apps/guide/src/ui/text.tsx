import type { Language } from '@trails/content';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useLanguageSelection } from '../i18n/language-context';
import { FONT_FAMILIES } from './fonts';
import { useTheme, type ColorRole } from './theme';

/** `growth` is the size added at 200%. Titles grow less than text, so that long Welsh words still fit. */
const VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.title, size: 28, growth: 13, leading: 1.22 },
  heading: { fontFamily: FONT_FAMILIES.title, size: 22, growth: 15, leading: 1.27 },
  subheading: { fontFamily: FONT_FAMILIES.title, size: 18, growth: 16, leading: 1.3 },
  body: { fontFamily: FONT_FAMILIES.text, size: 17, growth: 17, leading: 1.5 },
  label: { fontFamily: FONT_FAMILIES.bold, size: 16, growth: 16, leading: 1.3 },
  caption: { fontFamily: FONT_FAMILIES.text, size: 14, growth: 14, leading: 1.4 },
  captionBold: { fontFamily: FONT_FAMILIES.bold, size: 14, growth: 14, leading: 1.4 },
  footnote: { fontFamily: FONT_FAMILIES.text, size: 12, growth: 12, leading: 1.3 },
  small: { fontFamily: FONT_FAMILIES.bold, size: 12, growth: 12, leading: 1.3 },
};

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** The language that screen readers speak the text in. Defaults to the app's. */
  language?: Language;
  /** Marks the text as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
  /** Limits scaling, for text inside a fixed-size graphic such as a pin. */
  maxScale?: number;
}

export function getTextStyle(variant: TextVariant, textScale: number) {
  const { fontFamily, size, growth, leading } = VARIANTS[variant];
  const fontSize = Math.round(size + growth * (textScale - 1));
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * leading) };
}

/** Returns the prop that tags an element's language on this platform. */
export function getLanguageProps(language: Language) {
  return Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language };
}

export function Text({
  variant = 'body',
  color = 'text',
  language,
  headingLevel,
  maxScale = Infinity,
  style,
  ...props
}: TextProps) {
  const { colors, textScale } = useTheme();
  const appLanguage = useLanguageSelection().language;
  return (
    <NativeText
      allowFontScaling={false}
      {...getLanguageProps(language ?? appLanguage)}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[getTextStyle(variant, Math.min(textScale, maxScale)), { color: colors[color] }, style]}
    />
  );
}
