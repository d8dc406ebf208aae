import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { StyleSheet, View } from 'react-native';

import type { SearchResult, SearchSource } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import { formatRowTime } from '../../ui/dates';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getFileAppearance } from '../media/fileTypes';
import { Thumbnail } from '../media/Thumbnail';
import { useMemberName } from '../org/directory';
import { HighlightedText } from './HighlightedText';

const TYPE_TILES = {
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

function ResultTile({ result: { type, attachment }, authorName }: { result: SearchResult; authorName: string }) {
  if (type === 'message') return <Avatar name={authorName} size={44} />;
  const { icon, tone } = type === 'file' ? getFileAppearance(attachment?.fileName ?? '') : TYPE_TILES[type];
  return <IconTile icon={icon} tone={tone} />;
}

export function ResultRow({ result, now, onPress }: { result: SearchResult; now: number; onPress: () => void }) {
  const { type, title, excerpt, attachment } = result;
  const authorName = useMemberName(result.authorId);
  const origin = result.topicTitle ?? SOURCE_LABELS[result.source];
  const isMessage = type === 'message';
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <ResultTile result={result} authorName={authorName} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <HighlightedText
            segments={isMessage ? [{ text: authorName, isMatch: false }] : title}
            weight="medium"
            numberOfLines={isMessage ? 1 : 2}
            style={styles.text}
          />
          {result.createdAt && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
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
              <HighlightedText segments={excerpt} variant="secondary" numberOfLines={3} style={styles.excerpt} />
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
