import { buildField } from '../../../../test/formBuilders';
import { describeFieldErrors } from './describeFieldErrors';

test('names the line of an error inside item lines', () => {
  const form = { fields: [buildField({ key: 'items', type: 'line_items', label: 'Items' })], currency: 'EUR' };

  expect(describeFieldErrors(form, { 'items.0.description': 'required', 'items.1.amount': 'negative' })).toEqual([
    'Items, item 1: Say what this item is.',
    'Items, item 2: Enter 0 or more.',
  ]);
});
