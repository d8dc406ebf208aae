import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { fonts, typography, type ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Headings grow less than body text, as the system's own text styles do, so that a word still fits a line. */
const MAX_FONT_SCALES: Record<keyof typeof typography, number> = {
  display: 1.4,
  title: 1.6,
  header: 1.7,
  heading: 1.9,
  body: 2,
  secondary: 2,
  caption: 2,
};

/** Lowers the maximum font scale of every Text below it. */
export const MaxFontScaleContext = createContext(Infinity);

export function Text({ variant = 'body', weight, color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  const maxFontScale = Math.min(MAX_FONT_SCALES[variant], use(MaxFontScaleContext));
  const appearance = {
    color: colors[color],
    textAlign: align,
    fontFamily: weight ? fonts[weight] : typography[variant].fontFamily,
  };
  return (
    <NativeText maxFontSizeMultiplier={maxFontScale} {...props} style={[typography[variant], appearance, style]} />
  );
}
