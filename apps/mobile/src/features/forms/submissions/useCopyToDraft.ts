import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAppNavigation } from '../../common/feature';
import { useAction } from '../../common/useAction';
import { saveFillDraft, selectHasFillDraft } from '../fill/fillDraft';
import { useTemplate } from '../formApi';
import type { SubmittedForm } from '../outboxOperations';
import { toEntries } from '../rules/entries';

/**
 * Returns the action that opens the answers of `form` as a draft of the current version, or undefined when the
 * template is retired. `onCopied` runs once the draft is on disk.
 */
export function useCopyToDraft(form: SubmittedForm, onCopied?: () => unknown) {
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
      navigation.replace('FillForm', { templateId });
      await onCopied?.();
    },
    { hasErrorToast: true },
  );
  return template?.status === 'published' ? copy : undefined;
}
