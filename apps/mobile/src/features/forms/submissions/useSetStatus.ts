import { api, type SubmissionStatusInput } from '../../../api/api.gen';
import { toApiError } from '../../../api/errors';
import { callEndpoint } from '../../../sync/callEndpoint';
import { useAppDispatch } from '../../../sync/hooks';
import { triggerHaptic } from '../../../ui/haptics';
import { useToast } from '../../../ui/Toast';
import { useAction } from '../../common/useAction';
import { useDirectory } from '../../org/directory';
import { storeSubmissions } from '../cacheUpdates';

/**
 * Approves, rejects or withdraws a submission, and says who was first when it is already closed.
 * This is not queued: the member must learn at once whether their decision counts.
 */
export function useSetStatus(submissionId: string) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { members } = useDirectory();
  return useAction(async (submissionStatusInput: SubmissionStatusInput) => {
    try {
      const request = callEndpoint(api.endpoints.setSubmissionStatus, { id: submissionId, submissionStatusInput });
      dispatch(storeSubmissions([await dispatch(request)]));
      triggerHaptic();
    } catch (error) {
      const { code, fields } = toApiError(error);
      if (code !== 'submission_closed' || !fields) throw error;
      const reviewerName = fields.reviewerId && members[fields.reviewerId]?.displayName;
      showToast(reviewerName ? `${reviewerName} already ${fields.status} this.` : `This was already ${fields.status}.`);
      void dispatch(
        api.endpoints.getSubmission.initiate({ id: submissionId }, { subscribe: false, forceRefetch: true }),
      );
    }
  });
}
