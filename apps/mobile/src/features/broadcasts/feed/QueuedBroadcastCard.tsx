import Pencil from 'lucide-react-native/icons/pencil';

import type { OutboxItem } from '../../../sync/outboxSlice';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useHasRole } from '../../common/account';
import { OutboxStatus } from '../../common/OutboxStatus';
import { useIsReadOnly } from '../../org/trial';
import { useEditRefusedBroadcast } from '../composer/useEditRefusedBroadcast';
import type { SendBroadcastPayload } from '../outboxOperations';
import { CardContent } from './CardContent';
import { CardHeader } from './CardHeader';

export function QueuedBroadcastCard({ item }: { item: OutboxItem<SendBroadcastPayload> }) {
  const canSend = useHasRole('manager');
  const isReadOnly = useIsReadOnly();
  const edit = useEditRefusedBroadcast(item);
  return (
    <Card>
      <CardHeader broadcast={item.payload} status="sent" />
      <CardContent title={item.payload.title} body={item.payload.body} attachments={item.attachments} />
      <OutboxStatus item={item} />
      {item.failureCode && canSend && (
        <Button
          label="Edit and send again"
          icon={Pencil}
          variant="secondary"
          disabled={isReadOnly}
          isBusy={edit.isBusy}
          onPress={edit.run}
        />
      )}
    </Card>
  );
}
