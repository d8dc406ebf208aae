import { memo } from 'react';
import { View } from 'react-native';

import type { Broadcast, BroadcastStats } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { formatRowTime } from '../../../ui/dates';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useAppNavigation } from '../../common/feature';
import { useMemberName } from '../../org/directory';
import { RequestPill } from '../../photoRequests/RequestPill';
import { getProgress } from '../progress';
import { isPending, selectStatus } from '../status';
import { useRetractionText } from '../useRetractionText';
import { CardContent } from './CardContent';
import { CardHeader } from './CardHeader';

function SenderFooter({ broadcast, stats }: { broadcast: Broadcast; stats: BroadcastStats }) {
  const styles = useStyles();
  const { fraction, label } = getProgress(broadcast, stats);
  return (
    <View style={styles.footer}>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={label} />
      </View>
      <Text variant="caption" weight="semibold" color="primary">
        {label}
      </Text>
    </View>
  );
}

function RecipientFooter({ broadcast, isWaiting }: { broadcast: Broadcast; isWaiting: boolean }) {
  const styles = useStyles();
  const senderName = useMemberName(broadcast.senderId);
  return (
    <View style={styles.footer}>
      <View style={styles.sender}>
        <Avatar name={senderName} size={24} />
        <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.senderName}>
          {senderName}
        </Text>
      </View>
      {isWaiting && (
        <Text variant="caption" weight="semibold" color={broadcast.isDirective ? 'warning' : 'primary'}>
          {broadcast.isDirective ? 'Needs your acknowledgement' : 'New'}
        </Text>
      )}
    </View>
  );
}

export const BroadcastCard = memo(function BroadcastCard({ broadcast, now }: { broadcast: Broadcast; now: number }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const status = useAppSelector((state) => selectStatus(state, broadcast));
  const retractionText = useRetractionText(broadcast);
  const isUnread = status === 'unread';
  const time = (
    <>
      <Text
        variant="caption"
        weight={isUnread ? 'semibold' : 'regular'}
        color={isUnread ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
      >
        {formatRowTime(broadcast.createdAt, now)}
      </Text>
      {isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
    </>
  );

  if (status === 'retracted') {
    return (
      <Card>
        <CardHeader broadcast={broadcast} status={status} trailing={time} />
        <Text variant="secondary" color="textMuted">
          {retractionText}
        </Text>
      </Card>
    );
  }
  return (
    <Touchable role="button" onPress={() => navigation.navigate('BroadcastDetail', { broadcastId: broadcast.id })}>
      <Card>
        <CardHeader broadcast={broadcast} status={status} trailing={time} />
        <CardContent
          title={broadcast.title}
          body={broadcast.body}
          attachments={broadcast.attachments}
          isEmphasized={isUnread}
        />
        {broadcast.photoRequestId !== undefined && <RequestPill photoRequestId={broadcast.photoRequestId} />}
        {broadcast.stats ? (
          <SenderFooter broadcast={broadcast} stats={broadcast.stats} />
        ) : (
          <RecipientFooter broadcast={broadcast} isWaiting={isPending(broadcast, status)} />
        )}
      </Card>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  unreadDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.primary },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  sender: { flexGrow: 1, flexBasis: 120, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  senderName: { flex: 1 },
  progress: { flexGrow: 1, flexBasis: 80 },
}));
