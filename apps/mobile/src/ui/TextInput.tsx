import { use, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { DisabledContext } from './DisabledContext';
import { createStyles, useColors, useTheme } from './theme';
import { DISABLED_OPACITY, fonts, typography } from './tokens';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without an outline. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  const styles = useStyles();
  const isDisabled = use(DisabledContext);
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={useTheme().scheme}
      maxFontSizeMultiplier={2}
      editable={!isDisabled}
      {...props}
      style={[styles.input, style, isDisabled && styles.disabled]}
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
  disabled: { opacity: DISABLED_OPACITY },
}));
