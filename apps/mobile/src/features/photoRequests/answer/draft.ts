import { useDraft } from '../../../sync/drafts';
import type { LocalAttachment } from '../../../sync/outboxSlice';

/** This is a stored format. */
interface AnswerDraft {
  attachments: LocalAttachment[];
  note: string;
  /** When the latest photo was taken, by the device's clock. */
  takenAt?: string;
}

const EMPTY_DRAFT: AnswerDraft = { attachments: [], note: '' };

export function getAnswerDraftKey(photoRequestId: string): string {
  return `photoAnswer:${photoRequestId}`;
}

export function useAnswerDraft(photoRequestId: string) {
  return useDraft(getAnswerDraftKey(photoRequestId), EMPTY_DRAFT);
}
