import { useDraft } from '../../../sync/drafts';
import type { LocalAttachment } from '../../../sync/outboxSlice';

const EMPTY_DRAFT: { body: string; photos: LocalAttachment[] } = { body: '', photos: [] };

export function useCommentDraft(taskId: string) {
  const { draft, updateDraft, clearDraft } = useDraft(`task-comment:${taskId}`, EMPTY_DRAFT);
  return { draft, hasContent: draft.body.trim() !== '' || draft.photos.length > 0, updateDraft, clearDraft };
}
