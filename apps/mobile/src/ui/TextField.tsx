import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field, useInputBoxStyles, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { spacing } from './tokens';

export type TextFieldProps = FieldProps & TextInputProps;

export function TextField({ label, isOptional, hint, error, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        accessibilityLabel={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          boxStyles.box,
          inputProps.multiline && styles.multiline,
          isFocused && boxStyles.focused,
          !!error && boxStyles.invalid,
          inputProps.style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
});
