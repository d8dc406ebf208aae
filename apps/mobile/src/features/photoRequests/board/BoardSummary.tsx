import { StyleSheet, View } from 'react-native';

import type { PhotoRequest, PhotoRequestResponse, PhotoResponseStatus } from '../../../api/api.gen';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { Total } from '../../broadcasts/detail/ReceiptSummary';
import { useAppNavigation } from '../../common/feature';
import { AttachmentView } from '../../media/AttachmentView';
import { AnswerStatus } from '../answer/AnswerStatus';
import { describeProgress } from '../labels';
import { findReference, isOpen } from '../status';

const REFERENCE_SIZE = { width: 64, aspectRatio: 4 / 3 };

interface BoardSummaryProps {
  request: PhotoRequest;
  responses: PhotoRequestResponse[];
  isOverdue: boolean;
}

export function BoardSummary({ request, responses, isOverdue }: BoardSummaryProps) {
  const navigation = useAppNavigation();
  const reference = findReference(request);
  const countStatus = (status: PhotoResponseStatus) => responses.filter((other) => other.status === status).length;
  const [submittedCount, approvedCount] = [countStatus('submitted'), countStatus('approved')];
  const missingCount = responses.filter(isOpen).length;
  const missingColor = isOverdue ? 'danger' : 'warning';
  const { fraction, label } = describeProgress({ locationCount: responses.length, submittedCount, approvedCount });
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" style={styles.title}>
          {request.title}
        </Text>
        {reference && (
          <AttachmentView attachment={reference} siblings={request.attachments} pictureSize={REFERENCE_SIZE} />
        )}
      </View>
      <Card isFilled>
        <View style={styles.totals}>
          <Total count={approvedCount} label="Approved" color="primary" />
          <Total count={submittedCount} label="To review" color={submittedCount > 0 ? 'info' : 'textMuted'} />
          <Total
            count={missingCount}
            label={isOverdue ? 'Overdue' : 'Missing'}
            color={missingCount > 0 ? missingColor : 'textMuted'}
          />
          <Total count={countStatus('declined')} label="Can't do" color="textMuted" />
        </View>
        <ProgressBar fraction={fraction} label={label} />
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Card>
      {request.response && (
        <AnswerStatus
          request={request}
          response={request.response}
          onPress={() => navigation.push('PhotoRequest', { photoRequestId: request.id, isAnswering: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginBottom: spacing.xs },
});
