import type { Message } from '../../../api/api.gen';
import { MAX_BODY_LENGTH, validateText } from '../../../ui/strings';
import type { AnyAttachment } from '../../media/attachment';
import type { TaskView } from '../selectors';

const MAX_TITLE_LENGTH = 120;

/** A draft stores the changed values as JSON, so an empty due time is null rather than undefined. */
export interface TaskFormValues {
  title: string;
  description: string;
  assigneeId: string;
  dueAt: string | null;
  attachments: AnyAttachment[];
}

export type TaskFormErrors = Partial<Record<keyof TaskFormValues, string>>;

export const EMPTY_VALUES: TaskFormValues = {
  title: '',
  description: '',
  assigneeId: '',
  dueAt: null,
  attachments: [],
};

const TITLES_BY_KIND = { image: 'Follow up on photo', video: 'Follow up on video', voice: 'Follow up on voice note' };

function fitTitle(text: string): string {
  const characters = [...text];
  return characters.length > MAX_TITLE_LENGTH ? `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…` : text;
}

function suggestTitle({ body, attachment }: Message): string {
  const firstLine = body?.trim().split('\n')[0]?.trim();
  if (firstLine || !attachment) return firstLine ?? '';
  return attachment.kind === 'file' ? attachment.fileName : TITLES_BY_KIND[attachment.kind];
}

/** The description holds the text after the title, or the whole text when the title had to be truncated. */
export function getValuesFromMessage(message: Message): TaskFormValues {
  const title = fitTitle(suggestTitle(message));
  const body = message.body?.trim() ?? '';
  return {
    ...EMPTY_VALUES,
    title,
    description: body.startsWith(title) ? body.slice(title.length).trim() : body,
    attachments: message.attachment ? [message.attachment] : [],
  };
}

export function getValuesFromTask({ title, description, assigneeId, dueAt, attachments }: TaskView): TaskFormValues {
  return { title, description, assigneeId, dueAt: dueAt ?? null, attachments };
}

/** An overdue task can be edited without moving its due time, so only a changed one must lie ahead. */
export function validateValues(values: TaskFormValues, initialValues: TaskFormValues, now: number): TaskFormErrors {
  const isPast = values.dueAt !== null && values.dueAt !== initialValues.dueAt && Date.parse(values.dueAt) < now;
  return {
    title: validateText(values.title, MAX_TITLE_LENGTH, 'Say what needs doing.'),
    assigneeId: values.assigneeId ? undefined : 'Choose who should do it.',
    dueAt: isPast ? 'That time has already passed.' : undefined,
    description: validateText(values.description, MAX_BODY_LENGTH),
  };
}
