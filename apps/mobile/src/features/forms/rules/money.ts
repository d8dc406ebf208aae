import {
  DEVICE_DECIMAL_SEPARATOR,
  getSignificantFraction,
  listReadings,
  normalizeTypedNumber,
  type ParseResult,
  type Reading,
} from './typedNumber';

// ISO 4217, as on the server. Intl's own digits differ between devices, and would change what an amount means.
const ZERO_DIGIT_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Letters are listed, because dropping any letter would read "12k" as 12. */
const CURRENCY_SYMBOLS = '[a-z]{0,3}[$£¥]|[¢₠-⃀฿円元원]|(?:kr|zł|kč|ft|lei|fr|rp|rm|rs|r|euros?|лв|грн|руб)\\.?';

export function getMinorDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

function removeCurrency(text: string, currency: string): string {
  const symbol = `(?:${currency}|${CURRENCY_SYMBOLS})`;
  return text.replace(new RegExp(`^(-?)${symbol} ?| ?${symbol}$`, 'gi'), '$1').replace(/[,.]-$/, ''); // "12,-" is a whole amount.
}

/** Chooses between the readings of "1,200" where the currency decides it. */
function chooseReading(readings: Reading[], minorDigits: number): Reading | undefined {
  if (readings.length === 1) return readings[0];
  if (minorDigits === 0) return readings.find(({ fraction }) => fraction === '');
  if (minorDigits !== 3) return undefined;
  return readings.find(({ fraction, decimalSeparator }) => fraction && decimalSeparator === DEVICE_DECIMAL_SEPARATOR);
}

/** Returns the amount in minor units. The digits are joined as text, so no float is rounded. */
export function parseAmount(typedText: string, currency: string): ParseResult {
  const minorDigits = getMinorDigits(currency);
  const text = removeCurrency(normalizeTypedNumber(typedText), currency);
  const readings = listReadings(text.replace(/^- ?/, ''));
  if (readings.length === 0) return { error: 'invalid' };
  if (text.startsWith('-')) return { error: 'negative' };
  const reading = chooseReading(readings, minorDigits);
  if (!reading) return { error: 'ambiguous' };
  const fraction = getSignificantFraction(reading);
  if (fraction.length > minorDigits) return { error: 'too_many_decimals' };
  return { value: Number(reading.whole + fraction.padEnd(minorDigits, '0')) };
}

/** Returns text that parseAmount reads as `amount`. */
export function formatAmountInput(amount: number, currency: string): string {
  const minorDigits = getMinorDigits(currency);
  if (minorDigits === 0) return String(amount);
  const digits = String(amount).padStart(minorDigits + 1, '0');
  return digits.slice(0, -minorDigits) + DEVICE_DECIMAL_SEPARATOR + digits.slice(-minorDigits);
}

const formatters = new Map<string, Intl.NumberFormat>();

/** "€71.50", in the device's locale. */
export function formatMoney(amount: number, currency: string): string {
  const minorDigits = getMinorDigits(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: minorDigits,
      maximumFractionDigits: minorDigits,
    });
  formatters.set(currency, formatter);
  return formatter.format(amount / 10 ** minorDigits);
}

export function sumAmounts(items: { amount: number }[]): number {
  return items.reduce((total, { amount }) => total + amount, 0);
}
