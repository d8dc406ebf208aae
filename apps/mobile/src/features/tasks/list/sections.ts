import { isSameDay } from 'date-fns/isSameDay';

import type { TaskRole } from '../../../api/api.gen';
import type { TaskView } from '../selectors';
import { isActive, isOverdue } from '../status';

export type ClosedStatus = 'done' | 'cancelled';
type ActiveGroup = 'overdue' | 'today' | 'later' | 'undated';
type TaskGroup = ActiveGroup | ClosedStatus;

export const ROLE_TITLES: Record<TaskRole, string> = { assignee: 'Assigned to me', creator: 'Created by me' };

export const GROUP_TITLES: Record<TaskGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  later: 'Later',
  undated: 'No date',
  done: 'Done',
  cancelled: 'Cancelled',
};

const ACTIVE_GROUPS: ActiveGroup[] = ['overdue', 'today', 'later', 'undated'];
const CLOSED_STATUSES: ClosedStatus[] = ['done', 'cancelled'];
const RECENT_CLOSED_COUNT = 3;

export interface TaskSection {
  group: TaskGroup;
  tasks: TaskView[];
  /** Set when the section leaves out older tasks of this status. */
  truncatedStatus?: ClosedStatus;
}

function getActiveGroup(task: TaskView, now: number): ActiveGroup {
  if (!task.dueAt) return 'undated';
  if (isOverdue(task, now)) return 'overdue';
  return isSameDay(task.dueAt, now) ? 'today' : 'later';
}

function getDueTime({ dueAt }: TaskView): number {
  return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Groups the first `maxCount` open and in-progress tasks, in the server's order. */
export function buildActiveSections(tasks: TaskView[], now: number, maxCount = Infinity): TaskSection[] {
  const activeTasks = tasks
    .filter(isActive)
    .sort((a, b) => getDueTime(a) - getDueTime(b) || Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .slice(0, maxCount);
  return ACTIVE_GROUPS.map((group) => ({
    group,
    tasks: activeTasks.filter((task) => getActiveGroup(task, now) === group),
  })).filter((section) => section.tasks.length > 0);
}

/** Returns the tasks of `status`, the most recently closed first. */
export function listClosedTasks(tasks: TaskView[], status: ClosedStatus): TaskView[] {
  return tasks
    .filter((task) => task.status === status)
    .sort((a, b) => Date.parse(b.statusChangedAt) - Date.parse(a.statusChangedAt));
}

/** Each section holds the latest few tasks, and every unseen one so that the badge always leads to a row. */
export function buildClosedSections(tasks: TaskView[], unseenTaskIds: Set<string>): TaskSection[] {
  return CLOSED_STATUSES.map((status) => {
    const closedTasks = listClosedTasks(tasks, status);
    const shownTasks = closedTasks.filter((task, index) => index < RECENT_CLOSED_COUNT || unseenTaskIds.has(task.id));
    const isTruncated = closedTasks.length > RECENT_CLOSED_COUNT;
    return { group: status, tasks: shownTasks, truncatedStatus: isTruncated ? status : undefined };
  }).filter((section) => section.tasks.length > 0);
}
