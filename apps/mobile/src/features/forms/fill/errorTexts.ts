import type { FormFieldType } from '../../../api/api.gen';
import { MAX_BODY_LENGTH } from '../../../ui/strings';
import { MAX_ATTACHMENT_COUNT } from '../../media/attachment';
import type { FieldErrorCode } from '../rules/errorCodes';
import { formatAmountInput, getMinorDigits } from '../rules/money';
import { MAX_FRACTION_DIGITS, normalizeTypedNumber } from '../rules/typedNumber';
import { MAX_DESCRIPTION_LENGTH, MAX_LINE_ITEM_COUNT } from '../rules/validation';

type Texts = Partial<Record<FieldErrorCode, string>>;

const NUMBER_TEXTS: Texts = { negative: 'Enter 0 or more.', too_large: 'That is too large.' };

const TEXTS_BY_TYPE: Record<FormFieldType, Texts> = {
  text: { required: 'Fill this in.', too_long: `Use at most ${MAX_BODY_LENGTH.toLocaleString()} characters.` },
  number: {
    ...NUMBER_TEXTS,
    required: 'Enter a number.',
    invalid: 'Enter a number, like 12 or 2.5.',
    too_many_decimals: `Use at most ${MAX_FRACTION_DIGITS} decimals.`,
  },
  money: { ...NUMBER_TEXTS, required: 'Enter an amount.' },
  date: { required: 'Choose a date.' },
  date_range: {
    required: 'Choose the first and last day.',
    end_before_start: "The last day can't be before the first day.",
  },
  choice: { required: 'Choose an option.', unknown_option: 'That option is no longer offered. Choose another.' },
  photo: { required: 'Add a photo.', too_many: `A form holds up to ${MAX_ATTACHMENT_COUNT} photos. Remove some.` },
  line_items: { required: 'Add at least one item.', too_many: `Use at most ${MAX_LINE_ITEM_COUNT} items.` },
};

export const DESCRIPTION_ERROR_TEXTS: Texts = {
  required: 'Say what this item is.',
  too_long: `Describe it in at most ${MAX_DESCRIPTION_LENGTH} characters.`,
};

function describeAmbiguity(allowsThreeDecimals: boolean, typedText: string): string {
  const number = /\d+[,.]\d+/.exec(normalizeTypedNumber(typedText))?.[0] ?? '';
  const decimalAdvice = allowsThreeDecimals ? `or ${number}0 for the decimal` : 'or use two decimals';
  return `${number} could be read two ways. Type ${number.replace(/\D/, '')} for the whole number, ${decimalAdvice}.`;
}

/** Returns the wording of a field's error, or undefined without one. */
export function getFieldErrorText(
  type: FormFieldType,
  code: FieldErrorCode | undefined,
  { typedText = '', currency }: { typedText?: string; currency: string },
): string | undefined {
  if (!code) return undefined;
  if (code === 'ambiguous') return describeAmbiguity(type === 'number' || getMinorDigits(currency) === 3, typedText);
  if (type === 'money' && code === 'invalid') return `Enter an amount, like ${formatAmountInput(1250, currency)}.`;
  if (type === 'money' && code === 'too_many_decimals') {
    const minorDigits = getMinorDigits(currency);
    return `Amounts in ${currency} have ${minorDigits === 0 ? 'no' : `at most ${minorDigits}`} decimals.`;
  }
  return TEXTS_BY_TYPE[type][code] ?? 'Check this answer.';
}
