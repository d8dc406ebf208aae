import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broadcast } from '../../../api/api.gen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { AttachmentView } from '../../media/AttachmentView';

/** What the sender wrote and attached. `byline` goes under the title. */
export function BroadcastContent({
  broadcast: { title, body, attachments },
  byline,
}: {
  broadcast: Broadcast;
  byline?: ReactNode;
}) {
  return (
    <View style={styles.content}>
      <Text role="heading" variant="title" selectable>
        {title}
      </Text>
      {byline}
      {body !== '' && <Text selectable>{body}</Text>}
      {attachments.map((attachment) => (
        <AttachmentView key={attachment.id} attachment={attachment} siblings={attachments} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
