import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInputBoxStyles } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { spacing } from '../../ui/tokens';
import { CODE_LENGTH, parseCode } from './signInCode';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Draws a box for each digit under one invisible field, so that paste, autofill and screen readers see the whole code. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : undefined;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              boxStyles.box,
              styles.box,
              index === activeIndex && boxStyles.focused,
              isInvalid && boxStyles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* There is no maxLength, which would cut a pasted "481 902". */}
      <TextInput
        accessibilityLabel="Code"
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={(text) => onChange(parseCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 60, paddingHorizontal: 0, alignItems: 'center', justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.015 },
});
