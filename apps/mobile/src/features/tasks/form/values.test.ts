import { buildMessage, buildPhoto } from '../../../../test/builders';
import { EMPTY_VALUES, getValuesFromMessage, validateValues } from './values';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const overdueValues = { ...EMPTY_VALUES, dueAt: '2027-01-09T12:00:00Z' };

test('a message gives its first line as the title and the other lines as the description', () => {
  const values = getValuesFromMessage(buildMessage({ body: 'Lights are out\nBoth windows' }));

  expect(values).toMatchObject({ title: 'Lights are out', description: 'Both windows' });
});

test('a message of one line gives no description', () => {
  expect(getValuesFromMessage(buildMessage({ body: 'Lights are out' })).description).toBe('');
});

test('a message whose first line exceeds the title limit gives all its text as the description', () => {
  const body = 'x'.repeat(121);

  expect(getValuesFromMessage(buildMessage({ body })).description).toBe(body);
});

test('a long message gives a title of 120 characters without a split emoji', () => {
  expect(getValuesFromMessage(buildMessage({ body: '🧣'.repeat(200) })).title).toBe(`${'🧣'.repeat(119)}…`);
});

test('a photo without a caption gives a title and the attachment', () => {
  const attachment = buildPhoto();

  const values = getValuesFromMessage(buildMessage({ body: undefined, attachment }));

  expect(values).toMatchObject({ title: 'Follow up on photo', attachments: [attachment] });
});

test('a newly chosen due time must lie ahead', () => {
  expect(validateValues(overdueValues, EMPTY_VALUES, NOW).dueAt).toBe('That time has already passed.');
});

test('an overdue task keeps its due time when edited', () => {
  expect(validateValues(overdueValues, overdueValues, NOW).dueAt).toBeUndefined();
});
