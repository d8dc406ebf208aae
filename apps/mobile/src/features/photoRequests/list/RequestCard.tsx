import { StyleSheet, View } from 'react-native';

import type { PhotoRequest, PhotoRequestProgress, PhotoRequestResponse } from '../../../api/api.gen';
import { Card } from '../../../ui/Card';
import { Pill } from '../../../ui/Pill';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { CardContent } from '../../broadcasts/feed/CardContent';
import { useAppNavigation } from '../../common/feature';
import { useAnswerSummary } from '../answer/useAnswerSummary';
import { describeProgress, formatDeadline, STATUS_APPEARANCES } from '../labels';

function AnswerPill({ request, response }: { request: PhotoRequest; response: PhotoRequestResponse }) {
  const { icon, tone, label } = useAnswerSummary(request, response);
  return <Pill icon={icon} tone={tone} label={label} />;
}

function ProgressFooter({ progress }: { progress: PhotoRequestProgress }) {
  const { fraction, label } = describeProgress(progress);
  return (
    <>
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="caption" weight="semibold" color="primary">
        {label}
      </Text>
    </>
  );
}

export function RequestCard({ request, now }: { request: PhotoRequest; now: number }) {
  const navigation = useAppNavigation();
  const { id, title, body, attachments, dueAt, response, progress } = request;
  return (
    <Touchable role="button" onPress={() => navigation.navigate('PhotoRequest', { photoRequestId: id })}>
      <Card>
        <View style={styles.header}>
          {response && <AnswerPill request={request} response={response} />}
          {progress && progress.submittedCount > 0 && (
            <Pill {...STATUS_APPEARANCES.submitted} label={`${progress.submittedCount.toLocaleString()} to review`} />
          )}
          <Text variant="caption" color="textMuted">
            {formatDeadline(dueAt, now)}
          </Text>
        </View>
        <CardContent title={title} body={body} attachments={attachments} />
        {progress && <ProgressFooter progress={progress} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
