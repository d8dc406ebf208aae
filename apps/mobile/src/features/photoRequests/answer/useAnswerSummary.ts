import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import type { PhotoRequest, PhotoRequestResponse } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { useServerNow } from '../../common/account';
import { useLocation, useMemberName } from '../../org/directory';
import { formatDeadline, STATUS_APPEARANCES, type StatusAppearance } from '../labels';
import { needsAnswer } from '../openRequests';
import { selectQueuedAnswers } from '../outboxOperations';
import { isOpen, isPastDue, listLatestAnswers } from '../status';

/** The state of the member's own location, in its staff's words. */
export function useAnswerSummary(
  request: PhotoRequest,
  response: PhotoRequestResponse,
): StatusAppearance & { detail: string } {
  const now = useServerNow();
  const isAnswerNeeded = needsAnswer(response, useAppSelector(selectQueuedAnswers));
  const location = useLocation(response.locationId);
  const authorName = useMemberName(listLatestAnswers(response).at(-1)?.memberId);
  const answeredText = `${authorName} answered for ${location?.name ?? 'your location'}.`;

  if (isOpen(response) && !isAnswerNeeded)
    return { icon: Clock, tone: 'info', label: 'Answer saved', detail: 'It sends by itself when there is a signal.' };
  switch (response.status) {
    case 'unread':
    case 'read':
      return {
        icon: Camera,
        tone: isPastDue(request, now) ? 'danger' : 'warning',
        label: isPastDue(request, now) ? 'Photo overdue' : 'Photo needed',
        detail: `${location?.name ?? 'Your location'} · ${formatDeadline(request.dueAt, now)}`,
      };
    case 'retake_requested':
      return {
        ...STATUS_APPEARANCES.retake_requested,
        label: 'Retake needed',
        detail: response.entries.filter(({ kind }) => kind === 'retake').at(-1)?.note ?? '',
      };
    case 'submitted':
      return { icon: Check, tone: 'info', label: 'Sent for review', detail: answeredText };
    case 'declined':
      return { ...STATUS_APPEARANCES.declined, tone: 'neutral', label: "Can't do this", detail: answeredText };
    case 'approved':
      return { ...STATUS_APPEARANCES.approved, detail: answeredText };
  }
}
