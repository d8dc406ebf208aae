import { useState } from 'react';

import { TextField } from '../../../ui/TextField';
import { sizes } from '../../../ui/tokens';
import type { ControlProps } from './controlProps';
import { useAmountInput } from './useAmountInput';

const MAX_TEXT_HEIGHT = 200;

/** One line high until the text needs more. */
export function TextControl({ frame, entry, onChange }: ControlProps) {
  const [contentHeight, setContentHeight] = useState(0);
  const height = {
    minHeight: Math.min(Math.max(contentHeight, sizes.input), MAX_TEXT_HEIGHT),
    maxHeight: MAX_TEXT_HEIGHT,
  };
  return (
    <TextField
      {...frame}
      multiline
      value={entry.text ?? ''}
      onChangeText={(text) => onChange({ text })}
      onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
      style={height}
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
