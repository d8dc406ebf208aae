import Paperclip from 'lucide-react-native/icons/paperclip';
import User from 'lucide-react-native/icons/user';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useDraft } from '../../../sync/drafts';
import { Field } from '../../../ui/Field';
import { SelectField } from '../../../ui/SelectField';
import { TextField } from '../../../ui/TextField';
import { useServerNow } from '../../common/account';
import { DiscardDraftButton } from '../../common/DiscardDraftButton';
import { MemberScreen } from '../../common/MemberScreen';
import { useAction } from '../../common/useAction';
import { MAX_ATTACHMENT_COUNT } from '../../media/attachment';
import { AttachmentStrip } from '../../media/AttachmentStrip';
import { useAttachmentPicker } from '../../media/useAttachmentPicker';
import { useLocation, useMember } from '../../org/directory';
import { useMemberPicker } from '../../org/pickers';
import { SubmitBar } from '../../org/SubmitBar';
import { WriteFormBody } from '../../org/WriteFormBody';
import { DueField } from './DueField';
import { validateValues, type TaskFormValues } from './values';

const NO_CHANGES: Partial<TaskFormValues> = {};

interface TaskFormProps {
  screenTitle: string;
  screenSubtitle?: string;
  draftKey: string;
  initialValues: TaskFormValues;
  submitLabel: string;
  /** Resolves once the write is in the outbox. `changes` holds the values that the user touched. */
  onSubmit: (values: TaskFormValues, changes: Partial<TaskFormValues>) => Promise<unknown>;
}

function AssigneeField(props: { assigneeId: string; error?: string; onChange: (assigneeId: string) => void }) {
  const pickMembers = useMemberPicker();
  const assignee = useMember(props.assigneeId);
  const location = useLocation(assignee?.locationId);
  return (
    <SelectField
      label="Assign to"
      icon={User}
      placeholder="Choose a person"
      value={assignee && [assignee.displayName, location?.name].filter(Boolean).join(' · ')}
      error={assignee?.active === false ? 'This person is no longer on the team.' : props.error}
      onPress={() =>
        pickMembers({ title: 'Assign to', selectedIds: [props.assigneeId], onPick: ([id]) => id && props.onChange(id) })
      }
    />
  );
}

/** Every change is saved as a draft, so leaving the screen or closing the app loses nothing. */
export function TaskForm({
  screenTitle,
  screenSubtitle,
  draftKey,
  initialValues,
  submitLabel,
  onSubmit,
}: TaskFormProps) {
  const now = useServerNow();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { draft, updateDraft, clearDraft } = useDraft(draftKey, NO_CHANGES);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const values = { ...initialValues, ...draft };
  const errors = validateValues(values, initialValues, now);
  const shownErrors = hasTriedToSubmit ? errors : { dueAt: errors.dueAt };

  const picker = useAttachmentPicker({
    accepts: 'any',
    maxCount: MAX_ATTACHMENT_COUNT - values.attachments.length,
    onPicked: (picked) =>
      updateDraft(({ attachments = initialValues.attachments }) => ({ attachments: [...attachments, ...picked] })),
  });

  const submit = useAction(async () => {
    setHasTriedToSubmit(true);
    if (Object.values(errors).some(Boolean)) {
      Keyboard.dismiss();
      if (errors.title || errors.assigneeId || errors.dueAt) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
      return;
    }
    await onSubmit(values, draft);
    clearDraft();
    setHasTriedToSubmit(false);
  });

  const hasDraft = draft !== NO_CHANGES;
  return (
    <MemberScreen
      title={screenTitle}
      subtitle={hasDraft ? 'Draft saved' : screenSubtitle}
      actions={hasDraft && <DiscardDraftButton onDiscard={clearDraft} />}
    >
      <WriteFormBody
        scrollRef={scrollRef}
        footer={
          <SubmitBar label={submitLabel} isBusy={submit.isBusy} errorText={submit.errorText} onPress={submit.run} />
        }
      >
        <TextField
          label="Title"
          placeholder="What needs doing?"
          autoFocus={values.title === ''}
          returnKeyType="done"
          value={values.title}
          error={shownErrors.title}
          onChangeText={(title) => updateDraft({ title })}
        />
        <AssigneeField
          assigneeId={values.assigneeId}
          error={shownErrors.assigneeId}
          onChange={(assigneeId) => updateDraft({ assigneeId })}
        />
        <DueField
          dueAt={values.dueAt}
          now={now}
          error={shownErrors.dueAt}
          onChange={(dueAt) => updateDraft({ dueAt })}
        />
        <TextField
          label="Description"
          isOptional
          multiline
          placeholder="Anything that helps to get it right"
          value={values.description}
          error={shownErrors.description}
          onChangeText={(description) => updateDraft({ description })}
        />
        <Field label="Attachments" isOptional>
          <AttachmentStrip
            attachments={values.attachments}
            addAction={{ label: 'Attach', icon: Paperclip, onPress: picker.openMenu }}
            onRemove={(removedId) =>
              updateDraft({ attachments: values.attachments.filter(({ id }) => id !== removedId) })
            }
          />
        </Field>
      </WriteFormBody>
    </MemberScreen>
  );
}
