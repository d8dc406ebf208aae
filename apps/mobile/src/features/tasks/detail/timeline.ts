import type { TaskActivity, TaskStatus } from '../../../api/api.gen';
import type { AnyAttachment } from '../../media/attachment';
import type { TaskItem } from '../outboxOperations';

/** A stored entry, or a write of the member that is still in the outbox. */
export interface TimelineEntry extends Omit<TaskActivity, 'taskId' | 'version' | 'attachment'> {
  attachment?: AnyAttachment;
  item?: TaskItem;
}

export function convertItemToEntry(item: TaskItem, memberId: string): TimelineEntry {
  const { payload } = item;
  const entry = { id: item.clientId, authorId: memberId, createdAt: item.createdAt, item };
  switch (payload.kind) {
    case 'create':
      return { ...entry, kind: 'created', assigneeId: payload.fields.assigneeId };
    case 'edit':
      return {
        ...entry,
        kind: payload.fields.assigneeId ? 'reassigned' : 'edited',
        assigneeId: payload.fields.assigneeId,
      };
    case 'status':
      return { ...entry, kind: 'status', status: payload.status };
    case 'comment':
      return { ...entry, kind: 'comment', body: payload.body, attachment: payload.attachment };
  }
}

const STATUS_PHRASES: Record<TaskStatus, string> = {
  open: 'reopened this',
  in_progress: 'started this',
  done: 'marked this as done',
  cancelled: 'cancelled this',
};

/** Returns what the author did, to follow their name: "started this". */
export function describeChange({ kind, status }: TimelineEntry, assigneeName: string): string {
  if (status) return STATUS_PHRASES[status];
  if (kind === 'created') return `assigned this to ${assigneeName}`;
  if (kind === 'reassigned') return `reassigned this to ${assigneeName}`;
  return kind === 'assignee_removed' ? 'left the team' : 'edited this';
}
