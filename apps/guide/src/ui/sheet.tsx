import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useEffect, useMemo, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Animated, PanResponder, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../i18n/language-context';
import { IconButton } from './button';
import { LanguageSwitch } from './language-switch';
import { Overlay } from './overlay';
import { RADIUS, READABLE_COLUMN, SPACING, useTheme } from './theme';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 180;
const CLOSE_DRAG_DISTANCE = 90;

interface SheetProps {
  /** The dialog's accessible name. */
  label: string;
  onClose(): void;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. Its button or a downward drag on its header closes it. */
export function Sheet({ label, onClose, scrollRef, footer, children }: SheetProps) {
  const { colors, reduceMotion } = useTheme();
  const { formatMessage } = useTranslator();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(reduceMotion ? 0 : SLIDE_DISTANCE));

  const slideIn = useMemo(
    () =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduceMotion ? 0 : SLIDE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    [offset, reduceMotion],
  );
  useEffect(() => slideIn.start(), [slideIn]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_event, { dy }) => (dy > CLOSE_DRAG_DISTANCE ? onClose() : slideIn.start()),
        onPanResponderTerminate: () => slideIn.start(),
      }),
    [offset, onClose, slideIn],
  );

  return (
    <Overlay label={label} justifyContent="flex-end" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom,
            transform: [{ translateY: offset }],
          },
        ]}
      >
        <View {...drag.panHandlers} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.divider }]} />
          <IconButton icon={ChevronDown} label={formatMessage('common.close')} onPress={onClose} />
          <LanguageSwitch />
        </View>
        <ScrollView ref={scrollRef} tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...READABLE_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  handle: {
    position: 'absolute',
    top: 8,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: 2,
  },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
