import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { StyleSheet, View } from 'react-native';

import type { SearchResult, SearchSource } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import { formatRowTime } from '../../ui/dates';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from '../media/Thumbnail';
import { useMemberName } from '../org/directory';
import { HighlightedText } from './HighlightedText';

const TYPE_TILES = {
  file: { icon: FileText, tone: 'danger' },
  task: { icon: CircleCheck, tone: 'info' },
  form: { icon: ClipboardList, tone: 'primary' },
  broadcast: { icon: Megaphone, tone: 'warning' },
} as const;

const SOURCE_LABELS: Record<SearchSource, string> = {
  message: 'Message',
  task: 'Task',
  formTemplate: 'Form to fill in',
  formSubmission: 'Submitted form',
  broadcast: 'Broadcast',
};

export function ResultRow({ result, now, onPress }: { result: SearchResult; now: number; onPress: () => void }) {
  const { type, title, excerpt, attachment } = result;
  const authorName = useMemberName(result.authorId);
  const origin = result.topicTitle ?? SOURCE_LABELS[result.source];
  const isMessage = type === 'message';
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      {isMessage ? <Avatar name={authorName} size={44} /> : <IconTile {...TYPE_TILES[type]} />}
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text weight="medium" numberOfLines={isMessage ? 1 : 2} style={styles.text}>
            {isMessage ? authorName : <HighlightedText segments={title} />}
          </Text>
          {result.createdAt && (
            <Text variant="caption" color="textMuted">
              {formatRowTime(result.createdAt, now)}
            </Text>
          )}
        </View>
        <View style={styles.body}>
          <View style={styles.text}>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {isMessage || !result.authorId ? origin : `${origin} · ${authorName}`}
            </Text>
            {excerpt.length > 0 && (
              <Text variant="secondary" numberOfLines={3} style={styles.excerpt}>
                <HighlightedText segments={excerpt} />
              </Text>
            )}
          </View>
          {attachment?.hasThumbnail && <Thumbnail attachment={attachment} style={styles.thumbnail} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  body: { flexDirection: 'row', gap: spacing.md },
  excerpt: { marginTop: spacing.xs },
  thumbnail: { width: 48, height: 48, marginTop: spacing.xs, borderRadius: radii.control - 4 },
});
