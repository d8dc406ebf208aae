import { saveDraft } from '../../../sync/drafts';
import { useAppDispatch } from '../../../sync/hooks';
import { discardOutboxItem } from '../../../sync/outboxOperation';
import type { OutboxItem } from '../../../sync/outboxSlice';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAppNavigation } from '../../common/feature';
import { useAction } from '../../common/useAction';
import type { SendBroadcastPayload } from '../outboxOperations';
import { DRAFT_KEY, hasContent, useBroadcastDraft, type BroadcastDraft } from './draft';

/** Moves a failed outbox item back to the composer, with its attachments. */
export function useEditRefusedBroadcast({ clientId, payload, attachments }: OutboxItem<SendBroadcastPayload>) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirm } = useSheets();
  const { draft } = useBroadcastDraft();

  const confirmReplacement = () =>
    confirm({
      title: 'Replace your draft?',
      text: 'You have started another broadcast, which will be deleted.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });

  return useAction(
    async () => {
      if (hasContent(draft) && !(await confirmReplacement())) return;
      // The draft is written first, so that the attachments always have an owner.
      await dispatch(saveDraft(DRAFT_KEY, { ...payload, attachments } satisfies BroadcastDraft));
      await dispatch(discardOutboxItem(clientId));
      navigation.navigate('ComposeBroadcast');
    },
    { hasErrorToast: true },
  );
}
