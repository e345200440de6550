import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLanguageSelection } from '../i18n/language-context';
import { getLanguageProps } from './text';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** react-native-web activates only buttons with the space bar. */
function getSpaceKeyProps({ role, disabled, onPress }: TouchableProps): object {
  if (Platform.OS !== 'web' || disabled || role === 'button' || role === 'link') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: a role, a language, a thumb-sized target, and pressed and disabled states. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  const { language } = useLanguageSelection();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...getLanguageProps(language)}
      {...getSpaceKeyProps({ role, disabled: props.disabled, onPress })}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: 44, minHeight: 44 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
