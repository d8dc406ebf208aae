import Pencil from 'lucide-react-native/icons/pencil';

import { useAppDispatch } from '../../../sync/hooks';
import { discardOutboxItem } from '../../../sync/outboxOperation';
import type { OutboxItem } from '../../../sync/outboxSlice';
import { Card } from '../../../ui/Card';
import { FormBody } from '../../../ui/FormBody';
import { Text } from '../../../ui/Text';
import { useCurrentMember } from '../../common/account';
import { OutboxStatus } from '../../common/OutboxStatus';
import { SubmitBar } from '../../org/SubmitBar';
import { getQueuePill } from '../labels';
import type { SubmittedForm } from '../outboxOperations';
import type { FieldErrors } from '../rules/errorCodes';
import { AnswerList } from './AnswerList';
import { describeFieldErrors } from './describeFieldErrors';
import { SubmitterRow } from './SubmissionHeader';
import { useCopyToDraft } from './useCopyToDraft';

/** A submission that is still in the outbox. */
export function QueuedSubmission({ item }: { item: OutboxItem<SubmittedForm> }) {
  const dispatch = useAppDispatch();
  const member = useCurrentMember();
  const serverErrors = (item.failureFields ?? {}) as FieldErrors;
  const edit = useCopyToDraft(item.payload, {
    serverErrors,
    onCopied: () => dispatch(discardOutboxItem(item.clientId)),
  });
  const footer = item.failureCode && edit && <SubmitBar label="Edit and send again" icon={Pencil} onPress={edit.run} />;
  return (
    <FormBody footer={footer}>
      <SubmitterRow submitterId={member.id} createdAt={item.createdAt} pill={getQueuePill(item)} />
      <Card isFilled>
        <Text variant="secondary">
          {item.failureCode
            ? 'Your answers are safe on this phone.'
            : 'Saved on this phone. It sends by itself when there is a signal.'}
        </Text>
        <OutboxStatus item={item} />
        {describeFieldErrors(item.payload, serverErrors).map((errorText, index) => (
          <Text key={index} variant="secondary" color="danger">
            {errorText}
          </Text>
        ))}
      </Card>
      <AnswerList form={item.payload} />
    </FormBody>
  );
}
