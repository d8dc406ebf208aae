import { createSelector } from '@reduxjs/toolkit';

import type { Task, TaskActivity, TaskRole } from '../../api/api.gen';
import { createItemSelector } from '../../sync/outboxOperation';
import type { AppState } from '../../sync/types';
import { selectCurrentMember } from '../common/account';
import type { AnyAttachment } from '../media/attachment';
import { taskOperation, type TaskItem } from './outboxOperations';

/** A task as the member sees it: the server's state with their queued writes applied. */
export interface TaskView extends Omit<Task, 'attachments' | 'proof'> {
  attachments: AnyAttachment[];
  proof?: AnyAttachment;
  hasQueuedWrites?: boolean;
}

const NO_ACTIVITIES: TaskActivity[] = [];

export const selectCurrentMemberId = (state: AppState) => selectCurrentMember(state).id;

export function selectActivities(state: AppState, taskId: string): TaskActivity[] {
  return state.tasks.activitiesByTaskId[taskId] ?? NO_ACTIVITIES;
}

/** The queued and failed writes, without those whose event arrived before their response. */
export const selectTaskItems = createSelector(
  [createItemSelector(taskOperation), (state: AppState) => state.tasks.activitiesByTaskId],
  (items, activitiesByTaskId) =>
    items.filter(({ clientId, payload }) => !activitiesByTaskId[payload.taskId]?.some(({ id }) => id === clientId)),
);

/** Returns the write that creates a task, for as long as the server does not have the task. */
export function selectCreationItem(state: AppState, taskId: string): TaskItem | undefined {
  return selectTaskItems(state).find((item) => item.clientId === taskId);
}

function applyWrite(task: TaskView | undefined, item: TaskItem, memberId: string): TaskView | undefined {
  const { payload, createdAt } = item;
  const hasQueuedWrites = !item.failureCode;
  if (payload.kind === 'create') {
    const times = { createdAt, updatedAt: createdAt, statusChangedAt: createdAt };
    const defaults = { description: '', attachments: [], unseenBy: [], version: 0, ...times };
    return (
      task ?? {
        ...defaults,
        ...payload.fields,
        id: payload.taskId,
        creatorId: memberId,
        status: 'open',
        hasQueuedWrites,
      }
    );
  }
  if (!task || item.failureCode || task.status === 'cancelled') return task;
  switch (payload.kind) {
    case 'edit': {
      const { dueAt = task.dueAt, ...fields } = payload.fields;
      return { ...task, ...fields, dueAt: dueAt ?? undefined, hasQueuedWrites };
    }
    case 'status':
      return { ...task, status: payload.status, statusChangedAt: createdAt, hasQueuedWrites };
    case 'comment':
      return { ...task, proof: payload.attachment ?? task.proof, hasQueuedWrites };
  }
}

const selectTaskViews = createSelector(
  [(state: AppState) => state.tasks.tasksById, selectTaskItems, selectCurrentMemberId],
  (tasksById, items, memberId) => {
    const views: Record<string, TaskView> = { ...tasksById };
    for (const item of items) {
      const view = applyWrite(views[item.payload.taskId], item, memberId);
      if (view) views[view.id] = view;
    }
    return views;
  },
);

export function selectTask(state: AppState, taskId: string): TaskView | undefined {
  return selectTaskViews(state)[taskId];
}

export const selectTasksByRole = createSelector(
  [selectTaskViews, selectCurrentMemberId],
  (views, memberId): Record<TaskRole, TaskView[]> => ({
    assignee: Object.values(views).filter((task) => task.assigneeId === memberId),
    creator: Object.values(views).filter((task) => task.creatorId === memberId),
  }),
);

export const selectTasksByMessageId = createSelector([selectTaskViews], (views) => {
  const tasksByMessageId: Record<string, TaskView[]> = {};
  for (const task of Object.values(views)) {
    if (task.sourceMessageId) (tasksByMessageId[task.sourceMessageId] ??= []).push(task);
  }
  return tasksByMessageId;
});

/** The tasks that someone else changed since the member last opened them. */
export const selectUnseenTaskIds = createSelector(
  [(state: AppState) => state.tasks.tasksById, (state: AppState) => state.tasks.seenVersions, selectCurrentMemberId],
  (tasksById, seenVersions, memberId) =>
    new Set(
      Object.values(tasksById)
        .filter((task) => task.unseenBy.includes(memberId) && task.version > (seenVersions[task.id] ?? 0))
        .map((task) => task.id),
    ),
);
