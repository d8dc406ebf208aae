import { useState } from 'react';

import type { TextInputProps } from '../../../ui/TextInput';
import { formatMoney, getMinorDigits, parseAmount } from '../rules/money';

/** Returns the props of an input that shows `text` while it is edited, and otherwise the amount that it was read as. */
export function useAmountInput(text: string, currency: string): TextInputProps {
  const [isFocused, setIsFocused] = useState(false);
  const amount = isFocused ? undefined : parseAmount(text, currency).value;
  return {
    value: amount === undefined ? text : formatMoney(amount, currency),
    placeholder: formatMoney(0, currency),
    inputMode: getMinorDigits(currency) === 0 ? 'numeric' : 'decimal',
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
