import { selectTranslation, type Language, type Localized } from '@trails/content';
import { parseMarkdown, type TextBlock, type TextSpan } from '@trails/content/markdown';
import { useMemo } from 'react';
import { Linking, Text as NativeText, Platform, StyleSheet, View } from 'react-native';
import { useLanguageSelection } from '../i18n/language-context';
import { FallbackLabel } from './fallback-label';
import { FONT_FAMILIES } from './fonts';
import { Text, type TextProps } from './text';
import { SPACING, useTheme } from './theme';

function getLinkProps(url: string) {
  return Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
    : { onPress: () => void Linking.openURL(url) };
}

function Spans({ spans, ...props }: TextProps & { spans: TextSpan[] }) {
  const { colors } = useTheme();
  return (
    <Text selectable {...props}>
      {spans.map(({ text, isBold, isItalic, url }, index) => (
        <NativeText
          key={index}
          {...(url !== undefined && { role: 'link', ...getLinkProps(url) })}
          style={[
            isItalic && styles.italic,
            isBold && styles.bold,
            url !== undefined && { color: colors.action, textDecorationLine: 'underline' },
          ]}
        >
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

function Block({ block, language }: { block: TextBlock; language: Language }) {
  const { colors } = useTheme();
  switch (block.type) {
    case 'paragraph':
      return <Spans spans={block.spans} language={language} />;
    case 'heading':
      return <Spans spans={block.spans} language={language} variant="label" headingLevel={3} />;
    case 'quote':
      return (
        <View style={[styles.quote, { borderColor: colors.action }]}>
          <Spans spans={block.spans} language={language} />
        </View>
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map((spans, index) => (
            <View key={index} role="listitem" style={styles.listItem}>
              <Text language={language}>
                {block.firstNumber === null ? '•' : `${block.firstNumber + index}.`}
              </Text>
              <Spans spans={spans} language={language} style={styles.listText} />
            </View>
          ))}
        </View>
      );
  }
}

/** Shows publisher's Markdown in `language` (default: the app's), or in the other language with a label. */
export function Markdown({ value, language }: { value: Localized; language?: Language }) {
  const appLanguage = useLanguageSelection().language;
  const translation = selectTranslation(value, language ?? appLanguage);
  const source = translation?.value ?? '';
  const blocks = useMemo(() => parseMarkdown(source), [source]);
  if (!translation) return null;
  return (
    <View style={styles.blocks}>
      {translation.isFallback && <FallbackLabel language={translation.language} />}
      {blocks.map((block, index) => (
        <Block key={index} block={block} language={translation.language} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.md },
  bold: { fontFamily: FONT_FAMILIES.bold },
  italic: { fontFamily: FONT_FAMILIES.italic },
  quote: { borderLeftWidth: 2, paddingLeft: SPACING.lg },
  list: { gap: SPACING.xs },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listText: { flex: 1 },
});
