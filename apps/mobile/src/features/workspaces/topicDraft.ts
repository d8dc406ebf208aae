import type { Mention } from '../../api/api.gen';
import type { LocalAttachment } from '../../sync/outboxSlice';
import type { AppState } from '../../sync/types';
import { pluralize } from '../../ui/strings';
import { collapseWhitespace, MESSAGE_KIND_LABELS } from './messageSummary';

/** What is in a topic's composer. This is a stored format. */
export interface TopicDraft {
  body: string;
  attachments: LocalAttachment[];
  replyTo?: string;
  /** The members picked from the suggestions. Those whose text has left the body are not sent. */
  mentions?: Mention[];
  /** Null is the choice of no location. Without a choice, photos and videos get the member's own. */
  locationId?: string | null;
}

export const EMPTY_TOPIC_DRAFT: TopicDraft = { body: '', attachments: [] };

const TOPIC_KEY_PREFIX = 'topic:';
const VOICE_KEY_PREFIX = 'voice/';

/** The key of a topic's draft and of its outbox queue. */
export function getTopicKey(topicId: string): string {
  return TOPIC_KEY_PREFIX + topicId;
}

/** The key of the voice note that was recorded in a topic and not sent. */
export function getVoiceDraftKey(topicId: string): string {
  return VOICE_KEY_PREFIX + topicId;
}

/** Returns the topics that have a draft or an unsent voice note. */
export function selectDraftTopicIds(state: AppState): string[] {
  const keys = Object.keys(state.drafts);
  const topicIds = [TOPIC_KEY_PREFIX, VOICE_KEY_PREFIX].flatMap((prefix) =>
    keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  );
  return [...new Set(topicIds)];
}

export function selectTopicDraft(state: AppState, topicId: string): TopicDraft {
  return (state.drafts[getTopicKey(topicId)] as TopicDraft | undefined) ?? EMPTY_TOPIC_DRAFT;
}

/** Returns the attachments of a topic's draft, with its unsent voice note. */
export function selectDraftAttachments(state: AppState, topicId: string): LocalAttachment[] {
  const voiceDraft = state.drafts[getVoiceDraftKey(topicId)] as { note?: LocalAttachment } | undefined;
  return selectTopicDraft(state, topicId).attachments.concat(voiceDraft?.note ?? []);
}

/** Describes what the member wrote in a topic and has not delivered, or returns undefined. */
export function selectUnsentPreview(state: AppState, topicId: string): string | undefined {
  const topicKey = getTopicKey(topicId);
  const items = state.outbox.items.filter(({ queueKey }) => queueKey === topicKey);
  const failedCount = items.filter((item) => item.failureCode).length;
  if (failedCount > 0) return `${pluralize(failedCount, 'message')} not sent`;

  const { body, attachments } = selectTopicDraft(state, topicId);
  const draftText = collapseWhitespace(body) || (attachments[0] && MESSAGE_KIND_LABELS[attachments[0].kind]);
  if (draftText) return `Draft: ${draftText}`;
  return items.length > 0 ? `${pluralize(items.length, 'message')} waiting to send` : undefined;
}
