import { useAppDispatch } from '../../../sync/hooks';
import { enqueue } from '../../../sync/outboxOperation';
import { triggerHaptic } from '../../../ui/haptics';
import { useSheets } from '../../../ui/sheets/useSheets';
import { formatPeopleCount, pluralize } from '../../../ui/strings';
import { useAppNavigation } from '../../common/feature';
import { useAction } from '../../common/useAction';
import { useAudienceName } from '../audience';
import { getKindLabel } from '../labels';
import { sendOperation } from '../outboxOperations';
import { buildPayload, useBroadcastDraft } from './draft';

/** Asks for confirmation, moves the valid draft to the outbox, and returns to the feed. */
export function useSendDraft() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirm } = useSheets();
  const { draft, recipientCount, reach, clearDraft } = useBroadcastDraft();
  const audienceName = useAudienceName(draft);

  return useAction(async () => {
    const request = draft.isDirective ? ', and each person is asked to acknowledge it' : '';
    const photoText = reach ? ` It asks ${pluralize(reach.locationCount, 'location')} for a photo.` : '';
    const isConfirmed = await confirm({
      title: `Send to ${formatPeopleCount(recipientCount)}?`,
      text: `This ${getKindLabel(draft).toLowerCase()} goes to ${audienceName}${request}.${photoText} You can't edit it afterwards.`,
      confirmLabel: 'Send now',
      cancelLabel: 'Keep editing',
    });
    if (!isConfirmed) return;
    await dispatch(enqueue(sendOperation, { payload: buildPayload(draft), attachments: draft.attachments }));
    triggerHaptic();
    navigation.popTo('Home', { screen: 'Broadcasts', params: { filter: 'all' } });
    clearDraft();
  });
}
