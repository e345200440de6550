import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type ColorRole } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  /** Import each glyph from `lucide-react-native/icons/NAME`; the package's index bundles all of them. */
  glyph: IconGlyph;
  color?: ColorRole;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({
  glyph: Glyph,
  color = 'text',
  size = 22,
  strokeWidth = 2,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        strokeWidth={strokeWidth}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
