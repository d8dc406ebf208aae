import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import { useAppSelector } from '../../sync/hooks';
import type { AppState } from '../../sync/types';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { isPhotoOrVideo, type ViewerAttachment } from '../media/attachment';
import { AttachmentView } from '../media/AttachmentView';
import { MessageText } from '../mentions/MessageText';
import { formatLocation, useLocation } from '../org/directory';
import { selectMessage, selectTopicMessages } from './messagesSlice';
import { selectPendingMessages } from './outboxOperations';
import { convertToQuote, Quote } from './Quote';
import { useRowActions } from './RowActions';
import type { Row } from './rows';

/** Returns what the viewer swipes through: the attachments of the topic's loaded and unsent messages. */
function listTopicAttachments(state: AppState, topicId: string): ViewerAttachment[] {
  const attachments = [
    ...selectTopicMessages(state, topicId).flatMap(({ attachment, senderId, createdAt, locationId, body }) =>
      attachment ? { ...attachment, post: { senderId, createdAt, locationId, caption: body } } : [],
    ),
    ...selectPendingMessages(state).flatMap((item) => (item.payload.topicId === topicId ? item.attachments : [])),
  ];
  return [...new Map(attachments.map((attachment) => [attachment.id, attachment])).values()];
}

function ReplyQuote({ row }: { row: Row }) {
  const { showMessage } = useRowActions();
  // Only a stored reply carries its quote.
  const original = useAppSelector((state) =>
    row.message ? undefined : selectMessage(state, row.topicId, row.replyTo),
  );
  const quote = row.message?.quote ?? (original && convertToQuote(original));
  if (!quote) return null;
  return (
    <Touchable
      hitSlop={spacing.md}
      accessibilityHint="Shows the original message"
      onPress={() => showMessage(quote.sequence)}
    >
      <Quote quote={quote} />
    </Touchable>
  );
}

export function MessageContent({ row }: { row: Row }) {
  const { attachment, body } = row;
  const store = useStore<AppState>();
  const { showProfile } = useRowActions();
  const location = useLocation(row.locationId);
  if (row.state === 'deleted') {
    return (
      <Text color="textMuted" style={styles.deleted}>
        Message deleted
      </Text>
    );
  }

  const isPicture = attachment !== undefined && isPhotoOrVideo(attachment);
  const locationPill = location && (
    <Pill icon={MapPin} label={formatLocation(location)} tone={isPicture ? 'overlay' : 'neutral'} />
  );
  return (
    <>
      {row.replyTo !== undefined && <ReplyQuote row={row} />}
      {attachment && (
        <AttachmentView
          attachment={attachment}
          overlay={locationPill}
          getSiblings={() => listTopicAttachments(store.getState(), row.topicId)}
        />
      )}
      {!!body && <MessageText body={body} mentions={row.mentions} onMentionPress={showProfile} />}
      {locationPill && !isPicture && <View style={styles.pills}>{locationPill}</View>}
    </>
  );
}

const styles = StyleSheet.create({ deleted: { fontStyle: 'italic' }, pills: { flexDirection: 'row' } });
