import type { Language } from '@trails/content';
import { StyleSheet, View } from 'react-native';
import { getLanguageProps, Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A fuller accessible name. It must contain `label`. */
  accessibleName?: string;
  language?: Language;
  isDisabled?: boolean;
}

interface ChoiceGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Radio buttons drawn as a wrapping row of chips. */
export function ChoiceGroup<Value>({ label, choices, value, onChange }: ChoiceGroupProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.accessibleName}
            disabled={choice.isDisabled}
            onPress={() => {
              if (!isSelected) onChange(choice.value);
            }}
            {...(choice.language && getLanguageProps(choice.language))}
            style={[
              styles.chip,
              isSelected
                ? { backgroundColor: colors.text, borderColor: colors.text }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Text variant="captionBold" color={isSelected ? 'background' : 'text'} language={choice.language}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
