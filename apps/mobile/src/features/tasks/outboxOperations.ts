import { api, type TaskChanges, type TaskInput, type TaskStatus } from '../../api/api.gen';
import { toApiError, type ErrorTexts } from '../../api/errors';
import { callEndpoint } from '../../sync/callEndpoint';
import { enqueue, type OutboxOperation } from '../../sync/outboxOperation';
import type { OutboxItem } from '../../sync/outboxSlice';
import type { AppThunk } from '../../sync/types';
import { isLocalAttachment, type AnyAttachment } from '../media/attachment';
import { STATUS_APPEARANCES } from './statusAppearance';
import { activitiesReceived, tasksReceived } from './tasksSlice';

/** `taskTitle` names the task after the member has lost access to it. */
interface TaskReference {
  taskId: string;
  taskTitle: string;
}

/** The fields that a creator writes, with attachments in place of their IDs so that they show before they are sent. */
type WithAttachments<Fields> = Omit<Fields, 'clientId' | 'attachmentIds'> & { attachments?: AnyAttachment[] };

type TaskFields = WithAttachments<TaskInput>;
type TaskEdits = WithAttachments<TaskChanges>;

type CreateWrite = { kind: 'create'; fields: TaskFields };
type EditWrite = { kind: 'edit'; fields: TaskEdits };
type StatusWrite = { kind: 'status'; status: TaskStatus };
type CommentWrite = { kind: 'comment'; body: string; attachment?: AnyAttachment };
export type TaskWrite = CreateWrite | EditWrite | StatusWrite | CommentWrite;

export type TaskItem = OutboxItem<TaskReference & TaskWrite>;

export const TASK_ERROR_TEXTS: ErrorTexts = {
  task_cancelled: 'The task was cancelled.',
  task_reassigned: 'The task was reassigned.',
  invalid_transition: 'The status had already changed.',
  assignee_inactive: 'The assignee has left the team.',
};

function toRequestFields<Fields extends TaskEdits>({ attachments, ...fields }: Fields, clientId: string) {
  return { ...fields, clientId, attachmentIds: attachments?.map(({ id }) => id) };
}

function sendStatus(id: string, clientId: string, status: TaskStatus): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const request = callEndpoint(api.endpoints.changeTaskStatus, { id, taskStatusInput: { clientId, status } });
      dispatch(tasksReceived([await dispatch(request)]));
    } catch (error) {
      // The task is already as the member wants it: it has this status, or is a discarded task that was never stored.
      const { code } = toApiError(error);
      const isAlreadyCancelled = status === 'cancelled' && (code === 'task_cancelled' || code === 'not_found');
      if (code !== 'status_unchanged' && !isAlreadyCancelled) throw error;
    }
  };
}

function sendWrite({ clientId, payload }: TaskItem): AppThunk<Promise<unknown>> {
  const id = payload.taskId;
  return async (dispatch) => {
    switch (payload.kind) {
      case 'create': {
        const taskInput = toRequestFields(payload.fields, clientId);
        return dispatch(tasksReceived([await dispatch(callEndpoint(api.endpoints.createTask, { taskInput }))]));
      }
      case 'edit': {
        const taskChanges = toRequestFields(payload.fields, clientId);
        return dispatch(tasksReceived([await dispatch(callEndpoint(api.endpoints.updateTask, { id, taskChanges }))]));
      }
      case 'status':
        return dispatch(sendStatus(id, clientId, payload.status));
      case 'comment': {
        const taskCommentInput = { clientId, body: payload.body, attachmentId: payload.attachment?.id };
        const comment = await dispatch(callEndpoint(api.endpoints.addTaskComment, { id, taskCommentInput }));
        return dispatch(activitiesReceived([comment]));
      }
    }
  };
}

/** Returns a title and a description as one text, for the clipboard. */
export function joinTaskText({ title, description }: Pick<TaskEdits, 'title' | 'description'>): string {
  return [title, description].filter(Boolean).join('\n\n');
}

function describeWrite({ payload }: TaskItem): { title: string; text?: string } {
  switch (payload.kind) {
    case 'create':
      return { title: 'New task', text: joinTaskText(payload.fields) };
    case 'edit':
      return { title: `Changes to “${payload.taskTitle}”`, text: joinTaskText(payload.fields) };
    case 'status':
      return { title: `“${payload.taskTitle}”: ${STATUS_APPEARANCES[payload.status].label}` };
    case 'comment':
      return { title: `Comment on “${payload.taskTitle}”`, text: payload.body };
  }
}

/** Every write to a task, in one queue for each task. */
export const taskOperation: OutboxOperation<TaskItem['payload']> = {
  name: 'task.write',
  getQueueKey: ({ taskId }) => `task:${taskId}`,
  describe: describeWrite,
  send: sendWrite,
  undo:
    ({ payload }) =>
    async (dispatch) => {
      if (payload.kind !== 'create') return;
      const { taskId, taskTitle } = payload;
      await dispatch(enqueue(taskOperation, { payload: { taskId, taskTitle, kind: 'status', status: 'cancelled' } }));
    },
};

function listAttachments(write: TaskWrite): AnyAttachment[] {
  if (write.kind === 'comment') return write.attachment ? [write.attachment] : [];
  return write.kind === 'status' ? [] : (write.fields.attachments ?? []);
}

/** Queues a write and resolves to its clientId. A task's ID is the clientId of its creation, which later writes wait for. */
export function enqueueTaskWrite(task: { id: string; title: string }, write: TaskWrite): AppThunk<Promise<string>> {
  return enqueue(taskOperation, {
    payload: { taskId: task.id, taskTitle: task.title, ...write },
    attachments: listAttachments(write).filter(isLocalAttachment),
    ...(write.kind === 'create' ? { clientId: task.id } : { dependencyIds: [task.id] }),
  });
}
