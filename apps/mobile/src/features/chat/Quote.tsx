import { View } from 'react-native';

import type { Message, MessageQuote } from '../../api/api.gen';
import { getFirstName } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useMemberName } from '../org/directory';
import { collapseWhitespace, MESSAGE_KIND_LABELS } from '../workspaces/messageSummary';

/** A longer name would leave no room for the quoted text, so its first word stands for it. */
const MAX_NAME_LENGTH = 20;

export function convertToQuote({ id, sequence, senderId, kind, body, deletedAt }: Message): MessageQuote {
  return { id, sequence, senderId, kind, excerpt: body, deleted: deletedAt !== undefined };
}

/** The start of the message that a reply answers. */
export function Quote({ quote }: { quote: MessageQuote }) {
  const senderName = useMemberName(quote.senderId);
  const lineCount = useHasLargeText() ? 2 : 1;
  const summary = quote.deleted
    ? 'Message deleted'
    : collapseWhitespace(quote.excerpt ?? MESSAGE_KIND_LABELS[quote.kind]);
  return (
    <View style={useStyles().quote}>
      <Text variant="secondary" color="textMuted" numberOfLines={lineCount} maxFontSizeMultiplier={1.5}>
        <Text variant="secondary" weight="semibold" color="textMuted" maxFontSizeMultiplier={1.5}>
          {senderName.length > MAX_NAME_LENGTH ? getFirstName(senderName) : senderName}
        </Text>{' '}
        {summary}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.primary },
}));
