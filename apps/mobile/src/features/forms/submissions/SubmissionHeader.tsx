import { StyleSheet, View } from 'react-native';

import type { Submission } from '../../../api/api.gen';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { formatDayAndTime } from '../../../ui/dates';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { spacing, tones, type Tone } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useServerNow } from '../../common/account';
import { useLocation, useMember, useMemberName } from '../../org/directory';
import { STATUS_PILLS } from '../labels';

interface SubmitterRowProps {
  submitterId: string;
  createdAt: string;
  pill: { label: string; tone: Tone };
}

export function SubmitterRow({ submitterId, createdAt, pill }: SubmitterRowProps) {
  const name = useMemberName(submitterId);
  const location = useLocation(useMember(submitterId)?.locationId);
  const time = formatDayAndTime(createdAt, useServerNow());
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
      <Avatar name={name} size={44} />
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {location ? `${time} · ${location.name}` : time}
        </Text>
      </View>
      <Pill {...pill} />
    </View>
  );
}

/** Who closed a submission, when, and their note. It renders nothing while the submission is pending. */
export function DecisionCard({ submission }: { submission: Submission }) {
  const { status, reviewerId, submitterId, reviewNote, closedAt } = submission;
  const name = useMemberName(reviewerId ?? submitterId);
  const now = useServerNow();
  if (!closedAt) return null;
  const { label, tone } = STATUS_PILLS[status];
  return (
    <Card isFilled>
      <View style={styles.row}>
        <Avatar name={name} size={32} />
        <View style={styles.texts}>
          <Text variant="secondary" weight="semibold" color={tones[tone].text}>
            {`${label} by ${name}`}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDayAndTime(closedAt, now)}
          </Text>
        </View>
      </View>
      {reviewNote && <Text selectable>{reviewNote}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap' },
  wideTexts: { minWidth: '70%' },
});
