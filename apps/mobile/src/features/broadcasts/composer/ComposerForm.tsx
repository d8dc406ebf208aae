import Send from 'lucide-react-native/icons/send';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { SwitchRow } from '../../../ui/SwitchRow';
import { TextField } from '../../../ui/TextField';
import { useServerNow } from '../../common/account';
import { useScrollToField } from '../../forms/useScrollToField';
import { SubmitBar } from '../../org/SubmitBar';
import { WriteFormBody } from '../../org/WriteFormBody';
import { PhotoRequestField } from '../../photoRequests/composer/PhotoRequestField';
import { validatePhotoRequest } from '../../photoRequests/composer/reach';
import { getKindLabel } from '../labels';
import { AttachmentsField } from './AttachmentsField';
import { AudienceField } from './AudienceField';
import { useBroadcastDraft, validateDraft } from './draft';
import { useSendDraft } from './useSendDraft';

export function ComposerForm() {
  const { draft, recipientCount, reach, updateDraft } = useBroadcastDraft();
  const now = useServerNow();
  const send = useSendDraft();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { scrollRef, recordOffset, scrollToField } = useScrollToField();
  const titleRef = useRef<TextInput>(null);
  const bodyRef = useRef<TextInput>(null);
  const errors = validateDraft(draft, recipientCount);
  const requestErrors = draft.photoRequest && reach && validatePhotoRequest(draft.photoRequest, reach, now);

  function submitDraft() {
    setHasSubmitted(true);
    if (errors.audience) scrollToField();
    else if (errors.title) titleRef.current?.focus();
    else if (errors.body) bodyRef.current?.focus();
    else if (requestErrors?.locations) scrollToField('locations');
    else if (requestErrors?.dueAt) scrollToField('dueAt');
    else send.run();
  }

  const sendLabel = `Send ${getKindLabel(draft).toLowerCase()}`;
  return (
    <WriteFormBody
      scrollRef={scrollRef}
      footer={
        <SubmitBar
          icon={Send}
          label={sendLabel}
          isBusy={send.isBusy}
          errorText={send.errorText}
          onPress={submitDraft}
        />
      }
    >
      <AudienceField
        value={draft}
        recipientCount={recipientCount}
        error={hasSubmitted ? errors.audience : undefined}
        onChange={updateDraft}
      />
      <TextField
        ref={titleRef}
        label="Title"
        placeholder="What is it about?"
        enterKeyHint="next"
        submitBehavior="submit"
        value={draft.title}
        error={hasSubmitted || draft.title.trim() !== '' ? errors.title : undefined}
        onChangeText={(title) => updateDraft({ title })}
        onSubmitEditing={() => bodyRef.current?.focus()}
      />
      <TextField
        ref={bodyRef}
        label="Message"
        isOptional
        multiline
        value={draft.body}
        error={errors.body}
        onChangeText={(body) => updateDraft({ body })}
      />
      <SwitchRow
        label="Directive"
        description="Everyone must acknowledge it, and you see who hasn't."
        value={draft.isDirective}
        onChange={(isDirective) => updateDraft({ isDirective })}
      />
      {draft.isDirective && (
        <PhotoRequestField
          value={draft.photoRequest}
          reach={reach}
          hasSubmitted={hasSubmitted}
          onFieldLayout={recordOffset}
          onChange={(photoRequest) => updateDraft({ photoRequest })}
        />
      )}
      <AttachmentsField
        attachments={draft.attachments}
        onChange={(update) => updateDraft(({ attachments }) => ({ attachments: update(attachments) }))}
      />
    </WriteFormBody>
  );
}
