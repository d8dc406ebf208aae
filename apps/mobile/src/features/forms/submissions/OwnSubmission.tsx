import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Submission } from '../../../api/api.gen';
import { FormBody } from '../../../ui/FormBody';
import { useSheets } from '../../../ui/sheets/useSheets';
import { SubmitBar } from '../../org/SubmitBar';
import { STATUS_PILLS } from '../labels';
import { NoApproverNotice } from '../NoApproverNotice';
import { AnswerList } from './AnswerList';
import { DecisionCard, SubmitterRow } from './SubmissionHeader';
import { useCopyToDraft } from './useCopyToDraft';
import { useMarkSeen } from './useMarkSeen';
import { useSetStatus } from './useSetStatus';

function SubmitterActions({ submission }: { submission: Submission }) {
  const { confirm } = useSheets();
  const withdraw = useSetStatus(submission.id);
  const copy = useCopyToDraft(submission);

  async function confirmWithdrawal() {
    const text = 'Nobody will be asked to approve it. You can copy it into a new draft afterwards.';
    const confirmation = { title: 'Withdraw this request?', text, confirmLabel: 'Withdraw', cancelLabel: 'Keep it' };
    if (await confirm({ ...confirmation, isDestructive: true })) withdraw.run({ status: 'withdrawn' });
  }

  if (submission.status === 'submitted') {
    return (
      <SubmitBar
        label="Withdraw request"
        icon={Undo2}
        variant="secondary"
        isBusy={withdraw.isBusy}
        errorText={withdraw.errorText}
        onPress={() => void confirmWithdrawal()}
      />
    );
  }
  if (submission.status === 'approved' || !copy) return null;
  return <SubmitBar label="Copy to a new draft" icon={Copy} onPress={copy.run} />;
}

/** A stored submission as its submitter sees it. */
export function OwnSubmission({ submission }: { submission: Submission }) {
  useMarkSeen(submission);
  return (
    <FormBody footer={<SubmitterActions submission={submission} />}>
      <SubmitterRow {...submission} pill={STATUS_PILLS[submission.status]} />
      {submission.status === 'submitted' && <NoApproverNotice approverRole={submission.approverRole} />}
      <DecisionCard submission={submission} />
      <AnswerList form={submission} />
    </FormBody>
  );
}
