import { buildDueAt, formatDueAt, formatInSentence, getTimeOfDay } from './dueTime';

const NOW = new Date(2027, 2, 27, 12).getTime();

test('a date alone is due in the last moment of that local day', () => {
  expect(Date.parse(buildDueAt(NOW, undefined)) + 1).toBe(new Date(2027, 2, 28).getTime());
});

test('a chosen time is read back unchanged', () => {
  expect(getTimeOfDay(buildDueAt(NOW, { hours: 23, minutes: 45 }))).toEqual({ hours: 23, minutes: 45 });
});

test('a date alone is shown without a time', () => {
  expect(formatDueAt(buildDueAt(NOW, undefined), NOW)).toBe('Today');
});

test('the end of a day in another time zone is shown with its local time', () => {
  expect(formatDueAt(new Date(2027, 2, 27, 17, 59, 59, 999).toISOString(), NOW)).toMatch(/^Today, (17|5):59/);
});

test('a relative day is in lower case inside a sentence', () => {
  expect(formatInSentence(new Date(2027, 2, 26, 9).toISOString(), NOW)).toBe('yesterday');
});
