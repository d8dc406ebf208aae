import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import { api, type Report, type ReportResolution } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDayAndTime } from '../../ui/dates';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAction } from '../common/useAction';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { AttachmentView } from '../media/AttachmentView';
import { useMemberName } from '../org/directory';
import { dropReports, REASON_LABELS } from './reportApi';

const ERROR_TEXTS = { report_resolved: 'Another admin has already dealt with this report.' };

function resolveReport(id: string, resolution: ReportResolution): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callEndpoint(api.endpoints.resolveReport, { id, reportResolutionInput: { resolution } }));
    dispatch(dropReports([{ id }]));
  };
}

function ReportedMessage({ report, now }: { report: Report; now: number }) {
  const senderName = useMemberName(report.senderId);
  return (
    <Card isFilled>
      <View style={styles.sender}>
        <Avatar name={senderName} />
        <View style={styles.senderText}>
          <Text weight="bold" numberOfLines={2}>
            {senderName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDayAndTime(report.sentAt, now)}
          </Text>
        </View>
      </View>
      {report.attachment && <AttachmentView attachment={report.attachment} pictureSize={PICTURE_SIZE} />}
      {report.body !== undefined && <Text>{report.body}</Text>}
      {report.isMessageDeleted && <Text color="textMuted">The sender has deleted this message.</Text>}
    </Card>
  );
}

export function ReportCard({ report, now }: { report: Report; now: number }) {
  const dispatch = useAppDispatch();
  const reporterName = useMemberName(report.reporterId);
  const dismiss = useAction(() => dispatch(resolveReport(report.id, 'dismissed')), {
    hasErrorToast: true,
    errorTexts: ERROR_TEXTS,
  });
  const remove = useConfirmedAction(
    {
      title: 'Remove this message?',
      text: "It will be deleted for everyone. This can't be undone.",
      confirmLabel: 'Remove',
    },
    () => dispatch(resolveReport(report.id, 'removed')),
    ERROR_TEXTS,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.reason}>
        <Pill icon={Flag} tone="danger" label={REASON_LABELS[report.reason]} />
      </View>
      <Text variant="secondary" color="textMuted">
        {`Reported by ${reporterName} · ${formatDayAndTime(report.createdAt, now)}`}
      </Text>
      <ReportedMessage report={report} now={now} />
      {!report.isMessageDeleted && (
        <Button label="Remove message" variant="danger" isBusy={remove.isBusy} onPress={remove.run} />
      )}
      <Button label="Dismiss report" variant="secondary" isBusy={dismiss.isBusy} onPress={dismiss.run} />
    </Card>
  );
}

const PICTURE_SIZE = { width: '100%' } as const;

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  reason: { flexDirection: 'row' },
  sender: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  senderText: { flex: 1 },
});
