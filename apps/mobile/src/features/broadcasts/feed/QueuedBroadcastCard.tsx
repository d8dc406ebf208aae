import type { OutboxItem } from '../../../sync/outboxSlice';
import { Card } from '../../../ui/Card';
import { OutboxStatus } from '../../common/OutboxStatus';
import type { SendBroadcastPayload } from '../outboxOperations';
import { CardContent } from './CardContent';
import { CardHeader } from './CardHeader';

export function QueuedBroadcastCard({ item }: { item: OutboxItem<SendBroadcastPayload> }) {
  return (
    <Card>
      <CardHeader broadcast={item.payload} status="sent" />
      <CardContent title={item.payload.title} body={item.payload.body} attachments={item.attachments} />
      <OutboxStatus item={item} />
    </Card>
  );
}
