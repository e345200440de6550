import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, TARGET_SIZE, useTheme, type ColorRole } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger';

const VARIANTS: Record<ButtonVariant, { content: ColorRole; fill?: ColorRole; outline?: ColorRole }> = {
  primary: { content: 'onAction', fill: 'action', outline: 'action' },
  secondary: { content: 'action', fill: 'surface', outline: 'action' },
  quiet: { content: 'action' },
  danger: { content: 'danger', fill: 'surface', outline: 'danger' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconGlyph;
  variant?: ButtonVariant;
}

function useVariantStyle(variant: ButtonVariant) {
  const { colors } = useTheme();
  const { fill, outline } = VARIANTS[variant];
  return { backgroundColor: fill && colors[fill], borderColor: outline ? colors[outline] : 'transparent' };
}

/** A labelled button. It grows and wraps with its text, and drops its icon when the text is large. */
export function Button({ label, icon, variant = 'primary', style, ...props }: ButtonProps) {
  const { textScale } = useTheme();
  const { content } = VARIANTS[variant];
  return (
    <Touchable {...props} style={[styles.base, styles.labelled, useVariantStyle(variant), style]}>
      {icon && textScale < 2 && <Icon glyph={icon} color={content} size={20} />}
      <Text variant="label" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that shows only an icon. `label` is its accessible name. */
export function IconButton({
  label,
  icon,
  variant = 'quiet',
  style,
  ...props
}: ButtonProps & { icon: IconGlyph }) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.base, useVariantStyle(variant), style]}>
      <Icon glyph={icon} color={VARIANTS[variant].content} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  labelled: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
