import { saveDraft } from '../../sync/drafts';
import { enqueue } from '../../sync/outboxOperation';
import type { LocalAttachment } from '../../sync/outboxSlice';
import type { AppThunk } from '../../sync/types';
import { selectCurrentMember } from '../common/account';
import { isPhotoOrVideo } from '../media/attachment';
import { listVisibleMentions } from '../mentions/mentionText';
import { getTopicKey, selectTopicDraft, type TopicDraft } from '../workspaces/topicDraft';
import { sendMessageOperation } from './outboxOperations';

/** Returns the chosen location, or else the member's own when there is a photo or a video. */
export function getLocationId(
  { locationId, attachments }: TopicDraft,
  ownLocationId: string | undefined,
): string | undefined {
  if (locationId !== undefined) return locationId ?? undefined;
  return attachments.some(isPhotoOrVideo) ? ownLocationId : undefined;
}

/** Queues one message, then takes it out of the draft. What was typed or attached meanwhile stays. */
function queueMessage(
  topicId: string,
  typedBody: string,
  attachment: LocalAttachment | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectTopicDraft(getState(), topicId);
    const attachments = attachment ? [attachment] : [];
    const payload = {
      topicId,
      kind: attachment?.kind ?? 'text',
      body: typedBody.trim() || undefined,
      mentions: listVisibleMentions(typedBody, draft.mentions),
      attachmentId: attachment?.id,
      locationId: getLocationId({ ...draft, attachments }, selectCurrentMember(getState()).locationId),
      replyTo: draft.replyTo,
    } as const;
    await dispatch(enqueue(sendMessageOperation, { payload, attachments }));

    const current = selectTopicDraft(getState(), topicId);
    const remainder: TopicDraft = {
      body: current.body.startsWith(typedBody) ? current.body.slice(typedBody.length) : current.body,
      attachments: current.attachments.filter(({ id }) => id !== attachment?.id),
      locationId: current.locationId,
    };
    const isEmpty = remainder.body === '' && remainder.attachments.length === 0;
    await dispatch(saveDraft(getTopicKey(topicId), isEmpty ? undefined : remainder));
  };
}

/** Queues a topic's draft as one message for each attachment. The first carries the text and the reply. */
export function sendDraft(topicId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {
      body,
      attachments: [firstAttachment, ...otherAttachments],
    } = selectTopicDraft(getState(), topicId);
    await dispatch(queueMessage(topicId, body, firstAttachment));
    for (const attachment of otherAttachments) await dispatch(queueMessage(topicId, '', attachment));
  };
}

/** Queues a voice note with the reply and the location of the topic's draft. */
export function sendVoiceNote(topicId: string, note: LocalAttachment): AppThunk<Promise<void>> {
  return queueMessage(topicId, '', note);
}
