import { useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { PhotoRequest, PhotoRequestResponse } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { DisabledContext } from '../../../ui/DisabledContext';
import { Field } from '../../../ui/Field';
import { FormBody } from '../../../ui/FormBody';
import { validateText } from '../../../ui/strings';
import { TextField } from '../../../ui/TextField';
import { BroadcastContent } from '../../broadcasts/detail/BroadcastContent';
import { useMarkReadOnScreen } from '../../broadcasts/detail/useMarkReadOnScreen';
import { useCurrentMember } from '../../common/account';
import { OutboxStatus } from '../../common/OutboxStatus';
import { MAX_ATTACHMENT_COUNT } from '../../media/attachment';
import { AttachmentStrip } from '../../media/AttachmentStrip';
import { useAttachmentPicker } from '../../media/useAttachmentPicker';
import { useIsReadOnly } from '../../org/trial';
import { EntryHistory } from '../EntryHistory';
import { EntryRow } from '../EntryRow';
import { MAX_NOTE_LENGTH } from '../labels';
import { selectQueuedAnswers } from '../outboxOperations';
import { findReference } from '../status';
import { AnswerBar } from './AnswerBar';
import { AnswerStatus } from './AnswerStatus';
import { useAnswerDraft } from './draft';

/** What a recipient sees: the request, their unsent photos, and what their location has sent. */
export function AnswerView({ request, response }: { request: PhotoRequest; response: PhotoRequestResponse }) {
  const memberId = useCurrentMember().id;
  const isReadOnly = useIsReadOnly();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { draft, updateDraft } = useAnswerDraft(request.id);
  const hasPhotos = draft.attachments.length > 0;
  // The event of an answer can arrive before the response that removes its outbox item.
  const queuedAnswers = useAppSelector(selectQueuedAnswers).filter(
    ({ clientId, payload }) =>
      payload.responseId === response.id && !response.entries.some(({ id }) => id === clientId),
  );
  useMarkReadOnScreen(request.broadcastId, response.status === 'unread');

  const { openCamera } = useAttachmentPicker({
    accepts: 'photos',
    maxCount: MAX_ATTACHMENT_COUNT - draft.attachments.length,
    referenceImage: findReference(request),
    onPicked(photos) {
      updateDraft(({ attachments }) => ({
        attachments: [...attachments, ...photos],
        takenAt: new Date().toISOString(),
      }));
      scrollRef.current?.scrollTo({ y: 0 });
    },
  });

  function removePhoto(photoId: string) {
    updateDraft(({ attachments }) => ({ attachments: attachments.filter(({ id }) => id !== photoId) }));
  }

  return (
    <FormBody
      scrollRef={scrollRef}
      footer={<AnswerBar request={request} response={response} onTakePhoto={openCamera} />}
    >
      <AnswerStatus request={request} response={response} />
      {hasPhotos && (
        <DisabledContext value={isReadOnly}>
          <Field label="Your photos">
            <AttachmentStrip
              attachments={draft.attachments}
              addAction={{ label: 'Add photo', onPress: openCamera }}
              onRemove={removePhoto}
            />
          </Field>
          <TextField
            label="Note"
            isOptional
            multiline
            value={draft.note}
            error={validateText(draft.note, MAX_NOTE_LENGTH)}
            onChangeText={(note) => updateDraft({ note })}
          />
        </DisabledContext>
      )}
      <BroadcastContent broadcast={request} isCompact={response.entries.length + queuedAnswers.length > 0} />
      {queuedAnswers.reverse().map((item) => {
        const { attachments, payload } = item;
        const kind = attachments.length > 0 ? 'photos' : 'decline';
        return (
          <EntryRow key={item.clientId} entry={{ kind, memberId, note: payload.note, attachments }}>
            <OutboxStatus item={item} />
          </EntryRow>
        );
      })}
      <EntryHistory response={response} />
    </FormBody>
  );
}
