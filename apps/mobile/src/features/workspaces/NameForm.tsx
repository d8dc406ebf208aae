import { useForm } from 'react-hook-form';

import { FormTextField } from '../../ui/FormTextField';
import { useDiscardPrompt } from '../../ui/useDiscardPrompt';
import { useAction } from '../common/useAction';
import { SubmitBar } from '../org/SubmitBar';
import { WriteFormBody } from '../org/WriteFormBody';

interface NameFormProps<Result> {
  field: { label: string; placeholder: string; validate: (name: string) => string | undefined };
  initialName?: string;
  submitLabel: string;
  saveName: (name: string) => Promise<Result>;
  onSaved: (result: Result) => void;
}

/** A form of one line of text. */
export function NameForm<Result>({ field, initialName = '', submitLabel, saveName, onSaved }: NameFormProps<Result>) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: initialName } });
  const markSaved = useDiscardPrompt(formState.isDirty);
  const submit = useAction(
    handleSubmit(async ({ name }) => {
      const result = await saveName(name.trim());
      markSaved();
      onSaved(result);
    }),
  );
  return (
    <WriteFormBody
      footer={
        <SubmitBar label={submitLabel} isBusy={submit.isBusy} errorText={submit.errorText} onPress={submit.run} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        {...field}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
    </WriteFormBody>
  );
}
