import { setTimeZone } from '../../test/timeZone';
import { formatDay, formatFullDate, formatTime } from './dates';

test("a time follows a change of the phone's time zone", () => {
  setTimeZone('Europe/Berlin');
  expect(formatTime('2027-01-15T08:00:00Z')).toMatch(/^0?9:00/);

  setTimeZone('America/New_York');
  expect(formatTime('2027-01-15T08:00:00Z')).toMatch(/^0?3:00/);
});

test('a time has the UTC offset of its own date', () => {
  setTimeZone('Europe/Berlin');

  expect(formatTime('2027-03-27T06:00:00Z')).toMatch(/^0?7:00/);
  expect(formatTime('2027-03-28T06:00:00Z')).toMatch(/^0?8:00/);
});

test.each([
  ['Europe/London', 'Atlantic/Reykjavik', '2027-07-15T08:00:00Z', /^0?8:00/],
  ['Europe/Berlin', 'Africa/Johannesburg', '2027-01-15T08:00:00Z', /^10:00/],
])('a move from %s to %s, which share an offset for half the year, takes effect', (from, to, instant, expectedTime) => {
  setTimeZone(from);
  formatTime(instant);

  setTimeZone(to);

  expect(formatTime(instant)).toMatch(expectedTime);
});

test('a date is the local one', () => {
  setTimeZone('Pacific/Auckland');

  expect(formatFullDate('2026-12-31T12:00:00Z')).toContain('2027');
});

test.each([
  ['America/Los_Angeles', 'Today'],
  ['Europe/Berlin', 'Yesterday'],
])('a day ends at midnight in %s', (timeZone, expectedDay) => {
  setTimeZone(timeZone);

  expect(formatDay('2027-01-15T22:30:00Z', '2027-01-15T23:30:00Z')).toBe(expectedDay);
});
