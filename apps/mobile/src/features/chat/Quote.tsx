import { View } from 'react-native';

import type { Message, MessageQuote } from '../../api/api.gen';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useMemberName } from '../org/directory';
import { collapseWhitespace, MESSAGE_KIND_LABELS } from '../workspaces/messageSummary';

export function convertToQuote({ id, sequence, senderId, kind, body, deletedAt }: Message): MessageQuote {
  return { id, sequence, senderId, kind, excerpt: body, deleted: deletedAt !== undefined };
}

/** One line of the message that a reply answers. */
export function Quote({ quote }: { quote: MessageQuote }) {
  const senderName = useMemberName(quote.senderId);
  const summary = quote.deleted
    ? 'Message deleted'
    : collapseWhitespace(quote.excerpt ?? MESSAGE_KIND_LABELS[quote.kind]);
  return (
    <View style={useStyles().quote}>
      <Text variant="secondary" color="textMuted" numberOfLines={1}>
        <Text variant="secondary" weight="semibold" color="textMuted">
          {senderName}
        </Text>{' '}
        {summary}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.primary },
}));
