import Camera from 'lucide-react-native/icons/camera';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import type { PhotoRequest, PhotoRequestResponse } from '../../../api/api.gen';
import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { enqueue } from '../../../sync/outboxOperation';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { triggerHaptic } from '../../../ui/haptics';
import { pluralize, validateText } from '../../../ui/strings';
import { useAction } from '../../common/useAction';
import { SubmitBar } from '../../org/SubmitBar';
import { useIsReadOnly } from '../../org/trial';
import { UpgradeNotice } from '../../org/UpgradeNotice';
import { MAX_NOTE_LENGTH } from '../labels';
import { NoteBar } from '../NoteBar';
import { needsAnswer } from '../openRequests';
import { answerOperation, selectQueuedAnswers } from '../outboxOperations';
import { useAnswerDraft } from './draft';

interface AnswerBarProps {
  request: PhotoRequest;
  response: PhotoRequestResponse;
  onTakePhoto: () => void;
}

export function AnswerBar({ request, response, onTakePhoto }: AnswerBarProps) {
  const dispatch = useAppDispatch();
  const isReadOnly = useIsReadOnly();
  const { draft, clearDraft } = useAnswerDraft(request.id);
  const isAnswerNeeded = needsAnswer(response, useAppSelector(selectQueuedAnswers));
  const [isDeclining, setIsDeclining] = useState(false);
  const target = { responseId: response.id, attempt: response.attempt, title: request.title };

  const sendPhotos = useAction(async () => {
    const payload = { ...target, note: draft.note.trim(), takenAt: draft.takenAt };
    await dispatch(enqueue(answerOperation, { payload, attachments: draft.attachments }));
    triggerHaptic();
    clearDraft();
  });

  if (isReadOnly) return <UpgradeNotice />;
  if (draft.attachments.length > 0) {
    return (
      <SubmitBar
        icon={Send}
        label={`Send ${pluralize(draft.attachments.length, 'photo')}`}
        disabled={validateText(draft.note, MAX_NOTE_LENGTH) !== undefined}
        isBusy={sendPhotos.isBusy}
        errorText={sendPhotos.errorText}
        onPress={sendPhotos.run}
      />
    );
  }
  if (isDeclining) {
    return (
      <NoteBar
        draftKey={`photoDecline:${response.id}`}
        label="Why can't you do this?"
        blankError="Give a reason for the sender."
        onSubmit={(note) => dispatch(enqueue(answerOperation, { payload: { ...target, note } }))}
        onClose={() => setIsDeclining(false)}
      />
    );
  }
  if (response.status === 'approved') return null;
  if (!isAnswerNeeded) return <SubmitBar icon={Camera} label="Add photo" variant="secondary" onPress={onTakePhoto} />;
  return (
    <BottomBar>
      <Button icon={Camera} label="Open camera" onPress={onTakePhoto} />
      <Button label="Can't do this" variant="text" onPress={() => setIsDeclining(true)} />
    </BottomBar>
  );
}
