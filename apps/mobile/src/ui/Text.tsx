import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { fonts, typography, type ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', weight, color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  const appearance = {
    color: colors[color],
    textAlign: align,
    fontFamily: weight ? fonts[weight] : typography[variant].fontFamily,
  };
  return <NativeText maxFontSizeMultiplier={2} {...props} style={[typography[variant], appearance, style]} />;
}
