import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { createStyles, useColors, useTheme } from './theme';
import { fonts, typography } from './tokens';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without an outline. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={useTheme().scheme}
      maxFontSizeMultiplier={2}
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    minWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
