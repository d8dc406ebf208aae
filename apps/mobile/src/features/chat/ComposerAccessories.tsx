import MapPin from 'lucide-react-native/icons/map-pin';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../sync/hooks';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { MAX_BODY_LENGTH, pluralize } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatLocation, useLocation } from '../org/directory';
import { selectMessage } from './messagesSlice';
import { convertToQuote, Quote } from './Quote';

const COUNTER_THRESHOLD = MAX_BODY_LENGTH - 500;

export function ReplyPreview({
  topicId,
  messageId,
  onCancel,
}: {
  topicId: string;
  messageId: string;
  onCancel: () => void;
}) {
  const original = useAppSelector((state) => selectMessage(state, topicId, messageId));
  return (
    <View style={[styles.row, styles.reply]}>
      <Icon icon={Reply} color="primary" />
      <View style={styles.quote}>
        {original ? (
          <Quote quote={convertToQuote(original)} />
        ) : (
          <Text variant="secondary" color="textMuted">
            Replying to an earlier message
          </Text>
        )}
      </View>
      <IconButton icon={X} label="Cancel reply" color="textMuted" onPress={onCancel} />
    </View>
  );
}

interface LocationTagProps {
  locationId: string | undefined;
  /** Offers to tag a location when there is none. */
  isSuggested: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function LocationTag({ locationId, isSuggested, onPress, onRemove }: LocationTagProps) {
  const location = useLocation(locationId);
  if (!location && !isSuggested) return null;
  return (
    <View style={styles.row}>
      <Chip
        icon={MapPin}
        label={location ? formatLocation(location) : 'Tag a location'}
        isSelected={location !== undefined}
        onPress={onPress}
      />
      {location && <IconButton icon={X} label="Remove location" color="textMuted" onPress={onRemove} />}
    </View>
  );
}

export function LengthCounter({ characterCount }: { characterCount: number }) {
  if (characterCount < COUNTER_THRESHOLD) return null;
  const excessCount = characterCount - MAX_BODY_LENGTH;
  const counter = `${characterCount.toLocaleString()} / ${MAX_BODY_LENGTH.toLocaleString()}`;
  return (
    <Text
      variant="caption"
      weight="medium"
      align="right"
      color={excessCount > 0 ? 'danger' : 'textMuted'}
      aria-live="polite"
      style={styles.counter}
    >
      {excessCount > 0 ? `Remove ${pluralize(excessCount, 'character')} to send · ${counter}` : counter}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  reply: { gap: spacing.md, paddingLeft: spacing.md },
  quote: { flex: 1 },
  counter: { paddingBottom: spacing.xs },
});
