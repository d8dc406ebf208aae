import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDraft } from '../../sync/drafts';
import { validateText } from '../../ui/strings';
import { TextField } from '../../ui/TextField';
import { useHardwareBack } from '../../ui/useHardwareBack';
import { useAction } from '../common/useAction';
import { ButtonPair } from '../org/ButtonPair';
import { ERROR_TEXTS, MAX_NOTE_LENGTH } from './labels';

const EMPTY_DRAFT = { note: '' };

interface NoteBarProps {
  draftKey: string;
  label: string;
  blankError: string;
  onSubmit: (note: string) => Promise<unknown>;
  /** Called after a successful submit, on cancel, and by the back button of Android. */
  onClose: () => void;
}

/** Replaces a screen's buttons while the user writes a required note, so that the photos stay in view. */
export function NoteBar({ draftKey, label, blankError, onSubmit, onClose }: NoteBarProps) {
  const { draft, updateDraft, clearDraft } = useDraft(draftKey, EMPTY_DRAFT);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validationError = validateText(draft.note, MAX_NOTE_LENGTH, blankError);

  // Unlike Cancel, the back button keeps the draft.
  useHardwareBack(onClose, useIsFocused());

  function closeBar() {
    clearDraft();
    onClose();
  }

  const submit = useAction(
    async () => {
      setHasSubmitted(true);
      if (validationError) return;
      await onSubmit(draft.note.trim());
      closeBar();
    },
    { errorTexts: ERROR_TEXTS },
  );

  return (
    <ButtonPair
      errorText={submit.errorText}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: closeBar },
        { label: 'Send', isBusy: submit.isBusy, onPress: submit.run },
      ]}
    >
      <TextField
        label={label}
        autoFocus
        multiline
        value={draft.note}
        error={hasSubmitted ? validationError : undefined}
        onChangeText={(note) => updateDraft({ note })}
        style={styles.input}
      />
    </ButtonPair>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 72, maxHeight: 120 } });
