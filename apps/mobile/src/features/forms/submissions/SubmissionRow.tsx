import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Submission } from '../../../api/api.gen';
import type { OutboxItem } from '../../../sync/outboxSlice';
import { Avatar } from '../../../ui/Avatar';
import { formatRowTime } from '../../../ui/dates';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useAppNavigation } from '../../common/feature';
import { useMemberName } from '../../org/directory';
import { getQueuePill, getTemplateTile, STATUS_PILLS } from '../labels';
import type { SubmittedForm } from '../outboxOperations';
import { summarizeAnswers } from './answerTexts';

function Trailing({ time, children }: { time: string; children: ReactNode }) {
  return (
    <View style={useHasLargeText() ? styles.trailingRow : styles.trailingColumn}>
      <Text variant="caption" color="textMuted">
        {time}
      </Text>
      {children}
    </View>
  );
}

/** A row of "My submissions". */
export function OwnRow({ item, now }: { item: Submission | OutboxItem<SubmittedForm>; now: number }) {
  const navigation = useAppNavigation();
  const isQueued = 'payload' in item;
  const form = isQueued ? item.payload : item;
  const isUnseen = !isQueued && item.hasUnseenDecision;
  return (
    <ListRow
      title={form.templateName}
      subtitle={summarizeAnswers(form) || undefined}
      isEmphasized={isUnseen}
      accessibilityHint={isUnseen ? 'New decision' : undefined}
      leading={<IconTile {...getTemplateTile(form.builtIn)} />}
      trailing={
        <Trailing time={formatRowTime(item.createdAt, now)}>
          <Pill {...(isQueued ? getQueuePill(item) : STATUS_PILLS[item.status])} />
        </Trailing>
      }
      onPress={() => navigation.navigate('SubmissionDetail', { submissionId: isQueued ? item.clientId : item.id })}
    />
  );
}

/** A row of "To approve". A pending one has no pill, because its section says so. */
export function ReviewRow({ submission, now }: { submission: Submission; now: number }) {
  const navigation = useAppNavigation();
  const name = useMemberName(submission.submitterId);
  return (
    <ListRow
      title={name}
      subtitle={[submission.templateName, summarizeAnswers(submission)].filter(Boolean).join(' · ')}
      leading={<Avatar name={name} size={44} />}
      trailing={
        <Trailing time={formatRowTime(submission.createdAt, now)}>
          {submission.status !== 'submitted' && <Pill {...STATUS_PILLS[submission.status]} />}
        </Trailing>
      }
      onPress={() => navigation.navigate('SubmissionDetail', { submissionId: submission.id })}
    />
  );
}

const styles = StyleSheet.create({
  trailingColumn: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.xs },
  trailingRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
