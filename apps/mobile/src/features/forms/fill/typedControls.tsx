import { StyleSheet } from 'react-native';

import { TextField } from '../../../ui/TextField';
import { sizes } from '../../../ui/tokens';
import type { ControlProps } from './controlProps';
import { useAmountInput } from './useAmountInput';

/** One line high until the text needs more. */
export function TextControl({ frame, entry, onChange }: ControlProps) {
  return (
    <TextField
      {...frame}
      multiline
      value={entry.text ?? ''}
      onChangeText={(text) => onChange({ text })}
      style={styles.text}
    />
  );
}

export function NumberControl({ frame, entry, onChange }: ControlProps) {
  return (
    <TextField {...frame} inputMode="decimal" value={entry.text ?? ''} onChangeText={(text) => onChange({ text })} />
  );
}

export function MoneyControl({ frame, entry, currency, onChange }: ControlProps) {
  const inputProps = useAmountInput(entry.text ?? '', currency);
  return <TextField {...frame} {...inputProps} onChangeText={(text) => onChange({ text })} />;
}

const styles = StyleSheet.create({ text: { minHeight: sizes.input, maxHeight: 200 } });
