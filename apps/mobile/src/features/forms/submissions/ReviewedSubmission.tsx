import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { Submission } from '../../../api/api.gen';
import { FormBody } from '../../../ui/FormBody';
import { getFirstName, MAX_BODY_LENGTH, validateText } from '../../../ui/strings';
import { TextField } from '../../../ui/TextField';
import { useDiscardPrompt } from '../../../ui/useDiscardPrompt';
import { useMemberName } from '../../org/directory';
import { useIsReadOnly } from '../../org/trial';
import { ButtonPair } from '../../org/ButtonPair';
import { STATUS_PILLS } from '../labels';
import { AnswerList } from './AnswerList';
import { DecisionCard, SubmitterRow } from './SubmissionHeader';
import { useSetStatus } from './useSetStatus';

type Decision = 'approved' | 'rejected';

/** A stored submission as an approver sees it. */
export function ReviewedSubmission({ submission }: { submission: Submission }) {
  const firstName = getFirstName(useMemberName(submission.submitterId));
  const isReadOnly = useIsReadOnly();
  const setStatus = useSetStatus(submission.id);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const noteRef = useRef<TextInput>(null);
  const [note, setNote] = useState('');
  const [lastDecision, setLastDecision] = useState<Decision>();
  const isPending = submission.status === 'submitted';
  useDiscardPrompt(isPending && note.trim() !== '');

  function validateNote(decision: Decision | undefined) {
    const blankError = decision === 'rejected' ? `Add a note that tells ${firstName} why.` : undefined;
    return validateText(note, MAX_BODY_LENGTH, blankError);
  }

  function sendDecision(decision: Decision) {
    setLastDecision(decision);
    if (validateNote(decision)) {
      noteRef.current?.focus();
      // The error renders below the note, so the end moves in the next frame.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
      return;
    }
    Keyboard.dismiss();
    setStatus.run({ status: decision, reviewNote: note.trim() });
  }

  const getProgress = (decision: Decision) => ({
    isBusy: setStatus.isBusy && lastDecision === decision,
    disabled: setStatus.isBusy && lastDecision !== decision,
  });
  const footer = isPending && (
    <ButtonPair
      errorText={setStatus.errorText}
      buttons={[
        {
          label: 'Reject',
          icon: X,
          variant: 'danger',
          ...getProgress('rejected'),
          onPress: () => sendDecision('rejected'),
        },
        { label: 'Approve', icon: Check, ...getProgress('approved'), onPress: () => sendDecision('approved') },
      ]}
    />
  );
  return (
    <FormBody scrollRef={scrollRef} footer={footer}>
      <SubmitterRow {...submission} pill={STATUS_PILLS[submission.status]} />
      <DecisionCard submission={submission} />
      <AnswerList form={submission} />
      {isPending && !isReadOnly && (
        <TextField
          ref={noteRef}
          label={`Note to ${firstName}`}
          hint="Needed if you reject."
          multiline
          value={note}
          onChangeText={setNote}
          error={validateNote(lastDecision)}
          style={styles.note}
        />
      )}
    </FormBody>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 72 } });
