import fc from 'fast-check';

import cases from '../../../../../server/internal/form/testdata/validation_cases.json';
import { buildPhoto } from '../../../../test/builders';
import { buildField } from '../../../../test/formBuilders';
import { fuzzText } from '../../../../test/fuzz';
import { countDays, isCalendarDate } from '../../../ui/calendarDates';
import { parseEntries, toEntries } from './entries';
import { formatAmountInput, formatMoney, getMinorDigits, parseAmount } from './money';
import { formatNumberInput, parseNumber } from './typedNumber';
import { validateFields, validateValues } from './validation';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const amounts = fc.integer({ min: 0, max: 999_999_999_999 });

function repeatValues(values, repeatCounts = {}) {
  const repeat = (value, count) => (typeof value === 'string' ? value.repeat(count) : Array(count).fill(value).flat());
  const repeated = Object.entries(repeatCounts).map(([key, count]) => [key, repeat(values[key], count)]);
  return { ...values, ...Object.fromEntries(repeated) };
}

describe('cases shared with the server', () => {
  test.each(cases.submissions)('submission: $name', ({ fields, values, repeatCounts, errors }) => {
    expect(validateValues(fields, repeatValues(values, repeatCounts))).toEqual(errors);
  });

  test.each(cases.definitions)('definition: $name', ({ fields, errors }) => {
    expect(validateFields(fields)).toEqual(errors);
  });

  test.each(cases.amounts)('$amount in $currency is $decimal', ({ amount, currency, decimal }) => {
    expect(formatAmountInput(amount, currency)).toBe(decimal);
  });
});

describe('parseAmount', () => {
  test.each([
    ['1,234.50', 'EUR', 123450],
    ['1.234,50', 'EUR', 123450],
    ['1 234,50', 'EUR', 123450],
    ["CHF 1'234.50", 'CHF', 123450],
    ['1,23,456.00', 'INR', 12345600],
    ['1.234.567', 'EUR', 123456700],
    ['12,- kr', 'NOK', 1200],
    [',5', 'EUR', 50],
    ['0,500', 'EUR', 50],
    ['١٢٫٥', 'AED', 1250],
    ['1200', 'JPY', 1200],
    ['￥１,２００', 'JPY', 1200],
    ['1.250', 'KWD', 1250],
  ])('reads %j in %s as %d', (text, currency, expectedAmount) => {
    expect(parseAmount(text, currency)).toEqual({ value: expectedAmount });
  });

  test.each([
    ['12.50', 'JPY', 'too_many_decimals'],
    ['0.125', 'EUR', 'too_many_decimals'],
    ['1,234', 'EUR', 'ambiguous'],
    ['1.234', 'EUR', 'ambiguous'],
    ['-€5', 'EUR', 'negative'],
    ['12 50', 'EUR', 'invalid'],
    ['1,2,3', 'EUR', 'invalid'],
    ['12k', 'EUR', 'invalid'],
    ['1e3', 'EUR', 'invalid'],
    ['€', 'EUR', 'invalid'],
  ])('refuses %j in %s as %s', (text, currency, expectedError) => {
    expect(parseAmount(text, currency)).toEqual({ error: expectedError });
  });

  test('reads any amount as any of several locales writes it', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'pl-PL', 'ja-JP');
    const property = fc.property(amounts, locales, fc.constantFrom('EUR', 'SEK', 'JPY'), (amount, locale, currency) => {
      const text = (amount / 10 ** getMinorDigits(currency)).toLocaleString(locale, {
        style: 'currency',
        currency,
        currencyDisplay: 'narrowSymbol',
      });
      expect(parseAmount(text, currency)).toEqual({ value: amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reads back what the app shows and what it puts in an input', () => {
    const property = fc.property(amounts, fc.constantFrom('EUR', 'JPY', 'KWD'), (amount, currency) => {
      expect(parseAmount(formatMoney(amount, currency), currency)).toEqual({ value: amount });
      expect(parseAmount(formatAmountInput(amount, currency), currency)).toEqual({ value: amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseNumber', () => {
  test.each([
    ['2,5', { value: 2.5 }],
    [' 1 000 ', { value: 1000 }],
    ['1,500', { error: 'ambiguous' }],
    ['−1', { error: 'negative' }],
  ])('reads %j as %j', (text, expectedResult) => {
    expect(parseNumber(text)).toEqual(expectedResult);
  });

  test('reads back what the app puts in an input', () => {
    const property = fc.property(fc.nat(9_999_999), (thousandths) => {
      expect(parseNumber(formatNumberInput(thousandths / 1000))).toEqual({ value: thousandths / 1000 });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('a range of calendar dates counts both ends, across any change of the clocks', () => {
  const toDate = (dayNumber) => new Date(dayNumber * 86_400_000).toISOString().slice(0, 10);
  const property = fc.property(fc.nat(30_000), fc.nat(400), (startDay, length) => {
    expect(isCalendarDate(toDate(startDay))).toBe(true);
    expect(countDays({ start: toDate(startDay), end: toDate(startDay + length) })).toBe(length + 1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describe('parseEntries', () => {
  const itemsField = buildField({ key: 'items', type: 'line_items' });

  test('keeps a number of zero', () => {
    expect(parseEntries([buildField({ type: 'number' })], { note: { text: '0' } }, 'EUR')).toEqual({
      values: { note: 0 },
      errors: {},
    });
  });

  test('skips a line that was left empty', () => {
    const lines = [
      { id: 'a', description: ' ', amountText: '' },
      { id: 'b', description: 'Tape', amountText: '' },
    ];

    expect(parseEntries([itemsField], { items: { lines } }, 'EUR').errors).toEqual({ 'items.0.amount': 'required' });
  });

  test('ignores what was entered before a field changed its type', () => {
    expect(parseEntries([buildField({ type: 'date' })], { note: { text: 'soon' } }, 'EUR').errors).toEqual({
      note: 'required',
    });
  });

  test('restores the values of every type from a copied submission', () => {
    const photo = buildPhoto();
    const values = {
      text: 'Props',
      number: 1.125,
      money: 123450,
      date: '2027-03-01',
      date_range: { start: '2027-03-01', end: '2027-03-05' },
      choice: 'Yes',
      photo: [photo.id],
      line_items: [{ description: 'Tape', amount: 5 }],
    };
    const fields = Object.keys(values).map((type) => buildField({ key: type, type, options: ['Yes'] }));

    const entries = toEntries({ fields, values, currency: 'EUR', attachments: [photo] });

    expect(parseEntries(fields, entries, 'EUR')).toEqual({ values, errors: {} });
  });
});

describe('any typed text', () => {
  const TOKENS = ['0', '1', '23', '456', ',', '.', ' ', '-', '€', 'kr', '٥', '٫', 'e'];

  test.each(['EUR', 'JPY', 'KWD'])('is an error or a whole number of minor units of %s', (currency) => {
    fuzzText(TOKENS, (text) => {
      const { value, error } = parseAmount(text, currency);

      expect(error !== undefined || (Number.isInteger(value) && value >= 0)).toBe(true);
    });
  });

  test('is an error or a finite number of zero or more', () => {
    fuzzText(TOKENS, (text) => {
      const { value, error } = parseNumber(text);

      expect(error !== undefined || (Number.isFinite(value) && value >= 0)).toBe(true);
    });
  });
});
