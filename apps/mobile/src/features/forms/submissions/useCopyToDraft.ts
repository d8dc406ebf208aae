import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAppNavigation } from '../../common/feature';
import { useAction } from '../../common/useAction';
import { saveFillDraft, selectHasFillDraft } from '../fill/fillDraft';
import { useTemplate } from '../formApi';
import type { SubmittedForm } from '../outboxOperations';
import { toEntries } from '../rules/entries';
import type { FieldErrors } from '../rules/errorCodes';

interface CopyOptions {
  /** Shown beside the fields of the draft. */
  serverErrors?: FieldErrors;
  /** Runs once the draft is on disk. */
  onCopied?: () => unknown;
}

/**
 * Returns the action that opens the answers of `form` as a draft of the current version, or undefined when the
 * template is retired.
 */
export function useCopyToDraft(form: SubmittedForm, { serverErrors, onCopied }: CopyOptions = {}) {
  const { templateId } = form;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirm } = useSheets();
  const template = useTemplate(templateId);
  const hasDraft = useAppSelector((state) => selectHasFillDraft(state, templateId));

  const copy = useAction(
    async () => {
      const text = 'You have already started filling in this form. These answers will replace that draft.';
      if (
        hasDraft &&
        !(await confirm({ title: 'Replace your draft?', text, confirmLabel: 'Replace', isDestructive: true }))
      )
        return;
      await dispatch(saveFillDraft(templateId, toEntries(form)));
      navigation.replace('FillForm', { templateId, serverErrors });
      await onCopied?.();
    },
    { hasErrorToast: true },
  );
  return template?.status === 'published' ? copy : undefined;
}
