import { router, useIsFocused } from 'expo-router';
import ArrowLeft from '@lucide/icons/icons/arrow-left';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslator } from '../i18n/language-context';
import { IconButton } from './button';
import { LanguageSwitch } from './language-switch';
import { focusScreen, setPageMetadata } from './page-metadata';
import { Text } from './text';
import { HEADER_HEIGHT, READABLE_COLUMN, SPACING, useTheme } from './theme';

interface ScreenProps {
  /** Names the screen, and is its level 1 heading unless `titlePosition` is `none`. */
  title: string;
  /** `header` moves into the content when the text is large. With `none`, the children supply the heading. */
  titlePosition?: 'header' | 'content' | 'none';
  hasBackButton?: boolean;
  /** False only for the Language Picker, which is itself the switch. */
  hasLanguageSwitch?: boolean;
  /** If false, the children fill the screen with no padding: for a map, or a list that scrolls itself. */
  isScrollable?: boolean;
  /** Makes the content a tab stop, so that a keyboard can scroll a screen that has no controls. */
  isTextOnly?: boolean;
  /** The main action, pinned within thumb reach. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns to the previous screen, or to Trails if a link opened this one. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame of every screen: a header with the language switch, the content and an optional footer. */
export function Screen({
  title,
  titlePosition = 'header',
  hasBackButton = false,
  hasLanguageSwitch = true,
  isScrollable = true,
  isTextOnly = false,
  footer,
  children,
}: ScreenProps) {
  const { colors, textScale } = useTheme();
  const { formatMessage, language } = useTranslator();
  const isFocused = useIsFocused();
  const screenRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    if (isFocused) setPageMetadata(title, language);
  }, [isFocused, title, language]);
  useEffect(() => {
    if (isFocused) focusScreen(screenRef.current);
  }, [isFocused]);

  const isTitleInHeader = titlePosition === 'header' && (textScale < 1.25 || !isScrollable);
  const isTitleInContent = titlePosition !== 'none' && !isTitleInHeader;

  return (
    <View
      ref={screenRef}
      role="main"
      tabIndex={-1}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.header, isScrollable && READABLE_COLUMN]}>
        {hasBackButton && (
          <IconButton icon={ArrowLeft} label={formatMessage('common.back')} onPress={navigateBack} />
        )}
        <View style={[styles.fill, !hasBackButton && styles.leadingTitle]}>
          {isTitleInHeader && (
            <Text variant={hasBackButton ? 'subheading' : 'heading'} headingLevel={1} maxScale={1}>
              {title}
            </Text>
          )}
        </View>
        {hasLanguageSwitch && <LanguageSwitch />}
      </View>
      {isScrollable ? (
        <ScrollView
          tabIndex={isTextOnly ? 0 : undefined}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {isTitleInContent && (
            <Text variant={titlePosition === 'content' ? 'title' : 'heading'} headingLevel={1}>
              {title}
            </Text>
          )}
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  leadingTitle: { paddingLeft: SPACING.md },
  content: {
    ...READABLE_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
  footer: { borderTopWidth: 1 },
  footerContent: {
    ...READABLE_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.md,
  },
});
