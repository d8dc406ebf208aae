import Ellipsis from 'lucide-react-native/icons/ellipsis';

import type { Submission, SubmissionScope } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { IconButton } from '../../../ui/IconButton';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useCurrentMember, useHasRole } from '../../common/account';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { formApi } from '../formApi';
import { FormSkeleton } from '../FormSkeleton';
import { APPROVER_NAMES } from '../labels';
import { selectQueuedSubmissions } from '../outboxOperations';
import { useExportMenuItem } from '../useExportMenuItem';
import { OwnSubmission } from './OwnSubmission';
import { QueuedSubmission } from './QueuedSubmission';
import { ReviewedSubmission } from './ReviewedSubmission';

/** A list row holds the whole submission, so it opens at once and offline. */
function useListedSubmission(scope: SubmissionScope, submissionId: string): Submission | undefined {
  const { data } = formApi.endpoints.submissionPages.useInfiniteQueryState(scope);
  return data?.pages.flatMap((page) => page.items).find(({ id }) => id === submissionId);
}

function ExportButton({ submission }: { submission: Submission }) {
  const { showMenu } = useSheets();
  const getExportItem = useExportMenuItem();
  if (!useHasRole(submission.approverRole)) return null;
  const { templateId, templateName } = submission;
  return (
    <IconButton
      icon={Ellipsis}
      label="More options"
      onPress={() => showMenu({ title: templateName, items: [getExportItem(templateId, templateName)] })}
    />
  );
}

function describePendingDecision(
  { status, submitterId, approverRole }: Submission,
  memberId: string,
): string | undefined {
  if (status !== 'submitted') return undefined;
  return `Waiting for ${submitterId === memberId ? APPROVER_NAMES[approverRole] : 'your decision'}`;
}

function StoredSubmissionScreen({ submissionId }: { submissionId: string }) {
  const member = useCurrentMember();
  const query = formApi.useGetSubmissionQuery({ id: submissionId });
  const own = useListedSubmission('mine', submissionId);
  const pending = useListedSubmission('pending', submissionId);
  const closed = useListedSubmission('closed', submissionId);
  const submission = query.currentData ?? own ?? closed ?? pending;
  return (
    <MemberScreen
      title={submission?.templateName ?? 'Form'}
      subtitle={submission && describePendingDecision(submission, member.id)}
      actions={submission && <ExportButton submission={submission} />}
    >
      <QueryBoundary
        query={{ ...query, currentData: submission }}
        skeleton={<FormSkeleton />}
        missingText="Only the person who sent a form and its approvers can open it."
      >
        {(data) =>
          data.submitterId === member.id ? (
            <OwnSubmission submission={data} />
          ) : (
            <ReviewedSubmission submission={data} />
          )
        }
      </QueryBoundary>
    </MemberScreen>
  );
}

export function SubmissionDetailScreen({ route }: ScreenProps<'SubmissionDetail'>) {
  const { submissionId } = route.params;
  const item = useAppSelector(selectQueuedSubmissions).find(({ clientId }) => clientId === submissionId);
  if (!item) return <StoredSubmissionScreen submissionId={submissionId} />;
  return (
    <MemberScreen title={item.payload.templateName}>
      <QueuedSubmission item={item} />
    </MemberScreen>
  );
}
