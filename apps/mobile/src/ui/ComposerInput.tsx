import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextInput, type TextInputProps } from './TextInput';
import { createStyles } from './theme';
import { sizes, spacing } from './tokens';

/** A capsule that grows with its text and fills its row. `button` is an IconButton inside its right end. */
export function ComposerInput({ button, ...inputProps }: TextInputProps & { button: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.capsule}>
      <TextInput
        multiline
        maxFontSizeMultiplier={1.6}
        {...inputProps}
        style={[styles.input, !button && styles.inputWithoutButton]}
      />
      {button}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  capsule: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  inputWithoutButton: { paddingRight: spacing.lg },
}));
