import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { api, type Message } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import type { OutboxItem } from '../../sync/outboxSlice';
import { Avatar } from '../../ui/Avatar';
import { KeyboardAvoidingBody } from '../../ui/KeyboardAvoidingBody';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import { useFeatures, type ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { OutboxStatus } from '../common/OutboxStatus';
import { AttachmentView } from '../media/AttachmentView';
import { useMemberName } from '../org/directory';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { Composer } from './Composer';
import { messagesReceived, selectTopicMessages } from './messagesSlice';
import { selectPendingMessages, type SendMessagePayload } from './outboxOperations';

const STAY_AT_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function MessageRow({ row }: { row: Message | OutboxItem<SendMessagePayload> }) {
  const features = useFeatures();
  const currentMember = useCurrentMember();
  const isPending = 'payload' in row;
  const senderName = useMemberName(isPending ? currentMember.id : row.senderId);
  const body = isPending ? row.payload.body : row.body;
  const attachment = isPending ? row.attachments[0] : row.attachment;
  return (
    <View style={styles.row}>
      <Avatar name={senderName} />
      <View style={styles.content}>
        <Text weight="bold">{senderName}</Text>
        {attachment && <AttachmentView attachment={attachment} />}
        {!!body && <Text>{body}</Text>}
        {isPending ? (
          <OutboxStatus item={row} />
        ) : (
          features.map(({ MessageFooter }, index) => MessageFooter && <MessageFooter key={index} message={row} />)
        )}
      </View>
    </View>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { topicId } = route.params;
  const dispatch = useAppDispatch();
  const { data: topic } = api.useGetTopicQuery({ id: topicId });
  const messages = useAppSelector((state) => selectTopicMessages(state, topicId));
  const pendingItems = useAppSelector(selectPendingMessages).filter(
    (item) => item.payload.topicId === topicId && !messages.some(({ id }) => id === item.clientId),
  );
  const isOnline = useAppSelector((state) => state.connection.status === 'online');

  useEffect(() => {
    if (isOnline)
      void dispatch(callEndpoint(api.endpoints.listMessages, { id: topicId })).then((page) =>
        dispatch(messagesReceived(page.items)),
      );
  }, [dispatch, topicId, isOnline]);

  return (
    <MemberScreen title={topic?.title ?? 'Topic'}>
      <KeyboardAvoidingBody>
        <FlashList
          data={[...messages, ...pendingItems]}
          keyExtractor={(row) => row.clientId}
          maintainVisibleContentPosition={STAY_AT_BOTTOM}
          renderItem={({ item }) => <MessageRow row={item} />}
        />
        {useIsReadOnly() ? <UpgradeNotice /> : <Composer topicId={topicId} />}
      </KeyboardAvoidingBody>
    </MemberScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.lg, paddingVertical: 6 },
  content: { flex: 1, gap: 2 },
});
