import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';

import { api } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import { useAppDispatch } from '../../../sync/hooks';
import type { MenuItem } from '../../../ui/sheets/useSheets';
import { useToast } from '../../../ui/Toast';
import { useHasRole } from '../../common/account';
import { useAppNavigation } from '../../common/feature';
import { useConfirmedAction } from '../../common/useConfirmedAction';
import { useIsReadOnly } from '../../org/trial';
import { clearBuilderDraft } from '../builder/builderDraft';
import { storeTemplate } from '../cacheUpdates';
import { useExportMenuItem } from '../useExportMenuItem';
import type { ListedTemplate } from './listedTemplate';

const DELETE_CONFIRMATION = {
  title: 'Delete this draft?',
  text: 'It was never published, so nobody has filled it in.',
  confirmLabel: 'Delete',
};
const DISCARD_CONFIRMATION = {
  title: 'Discard the changes?',
  text: 'The published version stays as it is.',
  confirmLabel: 'Discard',
};

/** Returns what the member may do with a template besides filling it. */
export function useTemplateMenuItems(template: ListedTemplate): MenuItem[] {
  const { id, name, status, revision, isStored, hasUnsavedEdits } = template;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const getExportItem = useExportMenuItem();
  const isApprover = useHasRole(template.approverRole);
  const isAdmin = useHasRole('admin');
  const isReadOnly = useIsReadOnly();
  const isUnpublished = status === 'draft';

  const retire = useConfirmedAction(
    {
      title: `Retire ${name}?`,
      text: 'Nobody can fill it in any more. Its submissions stay, and you can publish it again later.',
      confirmLabel: 'Retire',
    },
    async () => {
      dispatch(storeTemplate(id, await dispatch(callEndpoint(api.endpoints.retireFormTemplate, { id }))));
      showToast('Form retired');
    },
  );
  const discard = useConfirmedAction(
    isUnpublished ? DELETE_CONFIRMATION : DISCARD_CONFIRMATION,
    async () => {
      if (isStored) await dispatch(callEndpoint(api.endpoints.discardFormDraft, { id, revision }));
      dispatch(storeTemplate(id, isUnpublished ? undefined : { ...template, draft: undefined }));
      await dispatch(clearBuilderDraft(id));
    },
    { template_changed: 'Someone has just changed this form. Check their changes first.' },
  );

  const exportItems = isApprover && !isUnpublished ? [getExportItem(id, name)] : [];
  if (!isAdmin || isReadOnly) return exportItems;

  const editLabel = {
    draft: 'Edit',
    published: template.orgId ? 'Edit' : 'Customize',
    retired: 'Edit and publish again',
  }[status];
  const items: MenuItem[] = [
    { label: editLabel, icon: Pencil, onPress: () => navigation.navigate('FormBuilder', { templateId: id }) },
    ...exportItems,
  ];
  if (isUnpublished) {
    items.push({ label: 'Delete draft', icon: Trash, isDestructive: true, onPress: discard.run });
  } else if (template.draft || hasUnsavedEdits) {
    items.push({ label: 'Discard changes', icon: RotateCcw, isDestructive: true, onPress: discard.run });
  }
  if (status === 'published') {
    items.push({ label: 'Retire', icon: Archive, isDestructive: true, onPress: retire.run });
  }
  return items;
}
