import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { toApiError } from '../../api/errors';
import { IconButton } from '../../ui/IconButton';
import { useDiscardPrompt } from '../../ui/useDiscardPrompt';
import { useAppNavigation } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { useAction } from '../common/useAction';
import { useConfirmedAction, type Confirmation } from '../common/useConfirmedAction';
import { SubmitBar } from './SubmitBar';
import { useIsReadOnly } from './trial';
import { WriteFormBody } from './WriteFormBody';

interface Deletion {
  confirmation: Confirmation;
  run: () => Promise<unknown>;
}

function DeleteButton({ confirmation, run, onDeleted }: Deletion & { onDeleted: () => void }) {
  const isReadOnly = useIsReadOnly();
  const deleteRecord = useConfirmedAction(confirmation, () => run().then(onDeleted));
  return (
    <IconButton
      icon={Trash}
      label={confirmation.confirmLabel}
      color="danger"
      disabled={isReadOnly || deleteRecord.isBusy}
      onPress={deleteRecord.run}
    />
  );
}

interface EditorScreenProps<Values extends FieldValues, Result> {
  title: string;
  form: UseFormReturn<Values>;
  submitLabel?: string;
  save: (values: Values) => Promise<Result>;
  /** Goes back when absent. */
  onSaved?: (result: Result) => void;
  /** The field and the error for 409 `duplicate_name`. */
  duplicateName?: { field: Path<Values>; text: string };
  deletion?: Deletion;
  children: ReactNode;
}

/** A short form that saves online, asks before discarding edits, and can delete its record. */
export function EditorScreen<Values extends FieldValues, Result>(props: EditorScreenProps<Values, Result>) {
  const { title, form, submitLabel = 'Save', save, onSaved, duplicateName, deletion, children } = props;
  const navigation = useAppNavigation();
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  const submit = useAction(
    form.handleSubmit(async (values) => {
      try {
        const result = await save(values);
        markSaved();
        if (onSaved) onSaved(result);
        else navigation.goBack();
      } catch (error) {
        if (!duplicateName || toApiError(error).code !== 'duplicate_name') throw error;
        form.setError(duplicateName.field, { message: duplicateName.text }, { shouldFocus: true });
      }
    }),
  );

  function closeEditor() {
    markSaved();
    navigation.goBack();
  }

  const deleteButton = deletion && <DeleteButton {...deletion} onDeleted={closeEditor} />;
  return (
    <MemberScreen title={title} actions={deleteButton}>
      <WriteFormBody
        footer={
          <SubmitBar label={submitLabel} isBusy={submit.isBusy} errorText={submit.errorText} onPress={submit.run} />
        }
      >
        {children}
      </WriteFormBody>
    </MemberScreen>
  );
}
