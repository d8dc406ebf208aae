import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';

import { api } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import { useAppDispatch } from '../../../sync/hooks';
import { useSheets, type MenuItem } from '../../../ui/sheets/useSheets';
import { useToast } from '../../../ui/Toast';
import { useHasRole } from '../../common/account';
import { useAppNavigation } from '../../common/feature';
import { useAction } from '../../common/useAction';
import { useIsReadOnly } from '../../org/trial';
import { clearBuilderDraft } from '../builder/builderDraft';
import { storeTemplate } from '../cacheUpdates';
import { useExportMenuItem } from '../useExportMenuItem';
import type { ListedTemplate } from './listedTemplate';

/** Returns what the member may do with a template besides filling it. */
export function useTemplateMenuItems(template: ListedTemplate): MenuItem[] {
  const { id, name, status, isStored, hasUnsavedEdits } = template;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirm } = useSheets();
  const showToast = useToast();
  const getExportItem = useExportMenuItem();
  const isApprover = useHasRole(template.approverRole);
  const isAdmin = useHasRole('admin');
  const isReadOnly = useIsReadOnly();
  const { run } = useAction((action: () => Promise<void>) => action(), { hasErrorToast: true });

  async function retireTemplate() {
    const text = 'Nobody can fill it in any more. Its submissions stay, and you can publish it again later.';
    if (!(await confirm({ title: `Retire ${name}?`, text, confirmLabel: 'Retire', isDestructive: true }))) return;
    dispatch(storeTemplate(id, await dispatch(callEndpoint(api.endpoints.retireFormTemplate, { id }))));
    showToast('Form retired');
  }

  async function discardDraft() {
    const isDeletion = status === 'draft';
    const isConfirmed = await confirm({
      title: isDeletion ? 'Delete this draft?' : 'Discard the changes?',
      text: isDeletion
        ? 'It was never published, so nobody has filled it in.'
        : 'The published version stays as it is.',
      confirmLabel: isDeletion ? 'Delete' : 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (isStored) await dispatch(callEndpoint(api.endpoints.discardFormDraft, { id }));
    dispatch(storeTemplate(id, isDeletion ? undefined : { ...template, draft: undefined }));
    await dispatch(clearBuilderDraft(id));
  }

  const exportItems = isApprover && status !== 'draft' ? [getExportItem(id, name)] : [];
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
  if (status === 'draft') {
    items.push({ label: 'Delete draft', icon: Trash, isDestructive: true, onPress: () => run(discardDraft) });
  } else if (template.draft || hasUnsavedEdits) {
    items.push({ label: 'Discard changes', icon: RotateCcw, isDestructive: true, onPress: () => run(discardDraft) });
  }
  if (status === 'published') {
    items.push({ label: 'Retire', icon: Archive, isDestructive: true, onPress: () => run(retireTemplate) });
  }
  return items;
}
