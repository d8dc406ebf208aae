import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { createBadgeSelector } from '../common/account';
import type { Feature } from '../common/feature';
import { FieldEditorScreen } from './builder/FieldEditorScreen';
import { FormBuilderScreen } from './builder/FormBuilderScreen';
import { storeSubmissions } from './cacheUpdates';
import { FillFormScreen } from './fill/FillFormScreen';
import { formApi } from './formApi';
import { FormsTab } from './FormsTab';
import { FORM_ERROR_TEXTS } from './labels';
import { submitOperation, withdrawOperation } from './outboxOperations';
import type { FieldErrors } from './rules/errorCodes';
import { SubmissionDetailScreen } from './submissions/SubmissionDetailScreen';
import { TemplateLoader } from './TemplateLoader';

declare module '../common/feature' {
  interface Routes {
    /** `serverErrors` are those of the refused submission that the draft was copied from. */
    FillForm: { templateId: string; serverErrors?: FieldErrors };
    SubmissionDetail: { submissionId: string };
    /** A new template has an ID that the server does not know yet, and may start from the template `sourceId`. */
    FormBuilder: { templateId: string; sourceId?: string };
    FormFieldEditor: Routes['FormBuilder'] & { fieldKey: string };
  }
}

export const formsFeature: Feature = {
  tab: { name: 'Forms', icon: ClipboardList, component: FormsTab, selectBadgeCount: createBadgeSelector('forms') },
  screens: [
    { name: 'FillForm', component: FillFormScreen },
    { name: 'SubmissionDetail', component: SubmissionDetailScreen },
    { name: 'FormBuilder', component: FormBuilderScreen },
    { name: 'FormFieldEditor', component: FieldEditorScreen },
  ],
  MemberEffects: TemplateLoader,
  pinnedEndpoints: [formApi.endpoints.listFormTemplates.name, formApi.endpoints.submissionPages.name],
  outboxOperations: [submitOperation, withdrawOperation],
  errorTexts: FORM_ERROR_TEXTS,
  accountEvents: ['submission.updated'],
  eventHandlers: {
    'submission.updated': storeSubmissions,
    // An event that names the organization is a change of role, which changes whose submissions the member reads.
    'access.changed': (changes) => (dispatch, getState) => {
      const orgId = getState().account.me?.org?.id;
      if (changes.some(({ id }) => id === orgId)) dispatch(formApi.util.invalidateTags(['Submission']));
    },
  },
};
