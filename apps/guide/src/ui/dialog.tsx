import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../i18n/language-context';
import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called whichever way the dialog is answered, before `onConfirm`. */
  onClose(): void;
}

/** A confirmation, open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive = false, onConfirm, onClose } = props;
  const { colors, textScale } = useTheme();
  const { formatMessage } = useTranslator();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} justifyContent="center" onClose={onClose}>
      <ScrollView
        tabIndex={0}
        style={[
          styles.dialog,
          {
            backgroundColor: colors.surface,
            borderColor: colors.divider,
            marginBottom: insets.bottom + SPACING.lg,
          },
        ]}
        contentContainerStyle={styles.content}
      >
        <Text variant={textScale < 2 ? 'heading' : 'subheading'} headingLevel={2}>
          {title}
        </Text>
        <Text style={styles.message}>{message}</Text>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button label={cancelLabel ?? formatMessage('common.cancel')} variant="quiet" onPress={onClose} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '92%',
    maxWidth: 440,
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.margin },
  message: { marginBottom: SPACING.md },
});
