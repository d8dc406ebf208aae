import { buildQuery } from './filters';

const NOW = new Date(2027, 2, 28, 15).getTime();
const getMidnight = (day: number) => new Date(2027, 2, day).toISOString();

test.each([
  ['today', getMidnight(28), undefined],
  ['yesterday', getMidnight(27), getMidnight(28)],
  ['week', getMidnight(22), undefined],
] as const)('the preset %s starts and ends at local midnight', (dates, from, to) => {
  expect(buildQuery({ dates }, NOW)).toEqual({ from, to });
});

test('a range includes the whole of its last day', () => {
  expect(buildQuery({ dates: { start: '2027-03-01', end: '2027-03-14' } }, NOW)).toEqual({
    from: getMidnight(1),
    to: getMidnight(15),
  });
});
