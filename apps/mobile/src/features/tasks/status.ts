import type { Task, TaskStatus } from '../../api/api.gen';

interface Transition {
  from: TaskStatus;
  to: TaskStatus;
  isCreatorOnly?: boolean;
}

/** The server's transition table. The app needs it to offer the right steps offline. */
const TRANSITIONS: Transition[] = [
  { from: 'open', to: 'in_progress' },
  { from: 'in_progress', to: 'done' },
  { from: 'done', to: 'open' },
  { from: 'open', to: 'cancelled', isCreatorOnly: true },
  { from: 'in_progress', to: 'cancelled', isCreatorOnly: true },
  { from: 'done', to: 'cancelled', isCreatorOnly: true },
];

/** Returns the statuses that a participant can move a task to. */
export function listNextStatuses(status: TaskStatus, isCreator: boolean): TaskStatus[] {
  return TRANSITIONS.filter(({ from, isCreatorOnly }) => from === status && (isCreator || !isCreatorOnly)).map(
    ({ to }) => to,
  );
}

export function isActive({ status }: Pick<Task, 'status'>): boolean {
  return status === 'open' || status === 'in_progress';
}

export function isOverdue(task: Pick<Task, 'status' | 'dueAt'>, now: number): boolean {
  return isActive(task) && task.dueAt !== undefined && Date.parse(task.dueAt) < now;
}
