import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { FormTemplate } from '../../../api/api.gen';
import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { enqueue } from '../../../sync/outboxOperation';
import { triggerHaptic } from '../../../ui/haptics';
import { useOrg } from '../../common/account';
import { DiscardDraftButton } from '../../common/DiscardDraftButton';
import { useAppNavigation, type ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { UnavailableState } from '../../common/UnavailableState';
import { useAction } from '../../common/useAction';
import { isLocalAttachment } from '../../media/attachment';
import { SubmitBar } from '../../org/SubmitBar';
import { WriteFormBody } from '../../org/WriteFormBody';
import { FormSkeleton } from '../FormSkeleton';
import { useTemplatesQuery } from '../formApi';
import { APPROVER_NAMES } from '../labels';
import { NoApproverNotice } from '../NoApproverNotice';
import { submitOperation } from '../outboxOperations';
import { listPhotos, parseEntries } from '../rules/entries';
import { collectErrors, hasErrors, selectErrorsAt, type FieldErrors } from '../rules/errorCodes';
import { useScrollToField } from '../useScrollToField';
import { selectHasFillDraft, useFillDraft } from './fillDraft';
import { FormFields } from './FormFields';

function FillForm({ template, serverErrors = {} }: { template: FormTemplate; serverErrors?: FieldErrors }) {
  const { id: templateId, version: templateVersion, name: templateName, fields, approverRole, builtIn } = template;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { currency } = useOrg();
  const { draft: entries, updateDraft, clearDraft } = useFillDraft(templateId);
  const { scrollRef, recordOffset, scrollToField } = useScrollToField();
  const [wasRefused, setWasRefused] = useState(false);
  const { values, errors } = parseEntries(fields, entries, currency);
  // Other errors wait for the first attempt, because they also apply to a field that the user has not finished.
  const reversedRanges = collectErrors(Object.entries(errors).filter(([, code]) => code === 'end_before_start'));
  const [initialEntries] = useState(entries);
  const uneditedServerErrors = collectErrors(
    Object.entries(serverErrors).filter(([path]) => {
      const [key = ''] = path.split('.');
      return entries[key] === initialEntries[key];
    }),
  );

  const submit = useAction(async () => {
    Keyboard.dismiss();
    const invalidField = fields.find(({ key }) => hasErrors(selectErrorsAt(errors, key)));
    setWasRefused(invalidField !== undefined);
    if (invalidField) return scrollToField(invalidField.key);

    const attachments = listPhotos(fields, entries);
    const payload = {
      templateId,
      templateVersion,
      templateName,
      builtIn,
      approverRole,
      fields,
      values,
      currency,
      attachments,
    };
    const submissionId = await dispatch(
      enqueue(submitOperation, { payload, attachments: attachments.filter(isLocalAttachment) }),
    );
    triggerHaptic();
    navigation.replace('SubmissionDetail', { submissionId });
    clearDraft();
  });

  return (
    <WriteFormBody
      scrollRef={scrollRef}
      footer={<SubmitBar label="Submit" isBusy={submit.isBusy} errorText={submit.errorText} onPress={submit.run} />}
    >
      <NoApproverNotice approverRole={approverRole} />
      <FormFields
        fields={fields}
        entries={entries}
        errors={{ ...uneditedServerErrors, ...(wasRefused ? errors : reversedRanges) }}
        currency={currency}
        onChange={updateDraft}
        onFieldLayout={recordOffset}
      />
    </WriteFormBody>
  );
}

function DraftAction({ templateId }: { templateId: string }) {
  const { clearDraft } = useFillDraft(templateId);
  const hasDraft = useAppSelector((state) => selectHasFillDraft(state, templateId));
  return hasDraft && <DiscardDraftButton onDiscard={clearDraft} />;
}

export function FillFormScreen({ route }: ScreenProps<'FillForm'>) {
  const query = useTemplatesQuery();
  const template = query.data?.items.find(({ id, status }) => id === route.params.templateId && status === 'published');
  return (
    <MemberScreen
      title={template?.name ?? 'Form'}
      subtitle={template && `Goes to ${APPROVER_NAMES[template.approverRole]} for approval`}
      actions={template && <DraftAction templateId={template.id} />}
    >
      <QueryBoundary query={query} skeleton={<FormSkeleton />}>
        {() =>
          template ? (
            <FillForm template={template} serverErrors={route.params.serverErrors} />
          ) : (
            <UnavailableState icon={Archive} text="This form has been retired." />
          )
        }
      </QueryBoundary>
    </MemberScreen>
  );
}
