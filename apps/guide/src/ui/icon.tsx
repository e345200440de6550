import type { LucideIconData } from '@lucide/icons';
import { createElement, type ElementType } from 'react';
import { View } from 'react-native';
import { SVG_ELEMENTS } from './svg-elements';
import { useTheme, type ColorRole } from './theme';

export type IconGlyph = LucideIconData;

interface IconProps {
  /** Import each glyph from `@lucide/icons/icons/NAME`; the package's index bundles all of them. */
  glyph: IconGlyph;
  color?: ColorRole;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ glyph, color = 'text', size = 22, strokeWidth = 2, isFilled = false }: IconProps) {
  const { colors } = useTheme();
  const { svg: Svg } = SVG_ELEMENTS;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {glyph.node.map(([name, attributes]) =>
          createElement(SVG_ELEMENTS[name as keyof typeof SVG_ELEMENTS] as ElementType, attributes),
        )}
      </Svg>
    </View>
  );
}
