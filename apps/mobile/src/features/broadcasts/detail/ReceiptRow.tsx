import { memo } from 'react';
import { View } from 'react-native';

import type { BroadcastReceipt, ReceiptStatus } from '../../../api/api.gen';
import { Avatar } from '../../../ui/Avatar';
import { formatDayAndTime } from '../../../ui/dates';
import { ListRow } from '../../../ui/ListRow';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { useLocation, useMember, useMemberName } from '../../org/directory';

interface ReceiptRowProps {
  receipt: BroadcastReceipt;
  status: ReceiptStatus;
  now: number;
}

function ReceiptState({ receipt: { readAt, acknowledgedAt }, status, now }: ReceiptRowProps) {
  if (!readAt) return <Pill label="Not opened" />;
  if (status === 'pending') return <Pill tone="info" label="Read" />;
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
      {formatDayAndTime(acknowledgedAt ?? readAt, now)}
    </Text>
  );
}

export const ReceiptRow = memo(function ReceiptRow(props: ReceiptRowProps) {
  const name = useMemberName(props.receipt.memberId);
  const location = useLocation(useMember(props.receipt.memberId)?.locationId);
  return (
    <View accessible>
      <ListRow
        title={name}
        subtitle={location?.name ?? 'No location'}
        leading={<Avatar name={name} />}
        trailing={<ReceiptState {...props} />}
      />
    </View>
  );
});
