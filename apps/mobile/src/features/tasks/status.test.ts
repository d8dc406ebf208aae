import transitionCases from '../../../../server/internal/task/testdata/transition_cases.json';
import { isOverdue, listNextStatuses } from './status';

test.each(transitionCases)(
  'offers $from to $to exactly when the server allows it',
  ({ from, to, creator, assignee }) => {
    expect(listNextStatuses(from, true).includes(to)).toBe(creator === 'allowed');
    expect(listNextStatuses(from, false).includes(to)).toBe(assignee === 'allowed');
  },
);

test.each([
  ['open', true],
  ['in_progress', true],
  ['done', false],
  ['cancelled', false],
])('a past due time makes a task that is %s overdue: %s', (status, expected) => {
  expect(isOverdue({ status, dueAt: '2027-01-01T00:00:00Z' }, Date.parse('2027-01-01T00:00:01Z'))).toBe(expected);
});
