import { buildActiveSections, buildClosedSections } from './sections';

const NOW = new Date(2027, 0, 10, 12).getTime();

const getTime = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const listIds = (sections) => sections.map(({ group, tasks }) => [group, tasks.map(({ id }) => id)]);
const doneTasks = [1, 2, 3, 4, 5].map((day) => ({
  id: `day ${day}`,
  status: 'done',
  statusChangedAt: getTime(day, 9),
}));

test('groups active tasks by due time, the earliest first', () => {
  const tasks = [
    { id: 'undated', status: 'open' },
    { id: 'tomorrow', status: 'open', dueAt: getTime(11, 0) },
    { id: 'evening', status: 'open', dueAt: getTime(10, 18) },
    { id: 'afternoon', status: 'in_progress', dueAt: getTime(10, 14) },
    { id: 'morning', status: 'open', dueAt: getTime(10, 9) },
    { id: 'finished', status: 'done', dueAt: getTime(10, 9) },
  ];

  expect(listIds(buildActiveSections(tasks, NOW))).toEqual([
    ['overdue', ['morning']],
    ['today', ['afternoon', 'evening']],
    ['later', ['tomorrow']],
    ['undated', ['undated']],
  ]);
});

test('shows the three most recently finished tasks', () => {
  expect(listIds(buildClosedSections(doneTasks, new Set()))).toEqual([['done', ['day 5', 'day 4', 'day 3']]]);
});

test('also shows an older finished task that is unseen', () => {
  expect(buildClosedSections(doneTasks, new Set(['day 1']))[0].tasks.at(-1).id).toBe('day 1');
});
