import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { getTextStyle, Text } from './text';
import { RADIUS, SPACING, TARGET_SIZE, useTheme } from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows `label` as the placeholder instead of above the field, for a search box. */
  isLabelInline?: boolean;
}

export function TextField({ label, isLabelInline = false, style, ...props }: TextFieldProps) {
  const { colors, textScale } = useTheme();
  const { fontFamily, fontSize } = getTextStyle('body', textScale);
  return (
    <View style={styles.field}>
      {!isLabelInline && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholder={isLabelInline ? label : undefined}
        placeholderTextColor={colors.textMuted}
        {...props}
        style={[
          styles.input,
          {
            fontFamily,
            fontSize,
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
          style,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
