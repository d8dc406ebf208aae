import type { FieldErrorCode } from './errorCodes';

export type ParseResult = { value: number; error?: undefined } | { value?: undefined; error: FieldErrorCode };

/** One way to read a typed number. Both parts hold only digits. */
export interface Reading {
  whole: string;
  fraction: string;
  decimalSeparator: ',' | '.';
}

export const MAX_FRACTION_DIGITS = 6;

export const DEVICE_DECIMAL_SEPARATOR = (1.5).toLocaleString().includes(',') ? ',' : '.';

/** Maps full-width and Arabic digits and separators to ASCII, and removes direction marks. */
export function normalizeTypedNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c'’]/g, ' ')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

// Groups of three, or of two and then three as in India, with one separator throughout.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,. ])(\d{3}\1)*\d{3}$|^[1-9]\d?([,. ])(\d{2}\3)+\d{3}$/;

function readWith(text: string, decimalSeparator: Reading['decimalSeparator']): Reading | undefined {
  const [whole = '', fraction = '', ...rest] = text.split(decimalSeparator);
  const isValid = rest.length === 0 && /^\d*$/.test(fraction) && (/^\d*$/.test(whole) || GROUPED_DIGITS.test(whole));
  if (!isValid || whole + fraction === '') return undefined;
  return { whole: whole.replace(/\D/g, ''), fraction, decimalSeparator };
}

/** Returns the distinct readings of normalized, unsigned text: none for "1,2,3", and two for "1,234". */
export function listReadings(text: string): Reading[] {
  const readings = [readWith(text, '.'), readWith(text, ',')].filter((reading) => reading !== undefined);
  return /[,.]/.test(text) ? readings : readings.slice(0, 1);
}

/** Returns the fraction's digits without trailing zeros. */
export function getSignificantFraction({ fraction }: Reading): string {
  return fraction.replace(/0+$/, '');
}

/** Accepts a decimal comma or point, and grouping. */
export function parseNumber(typedText: string): ParseResult {
  const text = normalizeTypedNumber(typedText);
  const [reading, otherReading] = listReadings(text.replace(/^- ?/, ''));
  if (!reading) return { error: 'invalid' };
  if (text.startsWith('-')) return { error: 'negative' };
  if (otherReading) return { error: 'ambiguous' };
  if (getSignificantFraction(reading).length > MAX_FRACTION_DIGITS) return { error: 'too_many_decimals' };
  return { value: Number(`${reading.whole}.${reading.fraction}`) };
}

/** Returns text that parseNumber reads as `value`. A fourth decimal keeps three from being read as a group. */
export function formatNumberInput(value: number): string {
  return String(value)
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', DEVICE_DECIMAL_SEPARATOR);
}
