import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { api, type PhotoRequestResponse, type PhotoReviewInput } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import { useAppDispatch } from '../../../sync/hooks';
import { triggerHaptic } from '../../../ui/haptics';
import { useAction } from '../../common/useAction';
import { ButtonPair } from '../../org/ButtonPair';
import { storeResponses } from '../cacheUpdates';
import { ERROR_TEXTS } from '../labels';
import { NoteBar } from '../NoteBar';
import { isOpen } from '../status';

interface ReviewBarProps {
  response: PhotoRequestResponse;
  /** `outcome` is worded for users. */
  onReviewed: (outcome: string) => void;
}

export function ReviewBar({ response, onReviewed }: ReviewBarProps) {
  const dispatch = useAppDispatch();
  const [isWritingNote, setIsWritingNote] = useState(false);

  async function sendReview(decision: Omit<PhotoReviewInput, 'responseVersion'>) {
    const review = { id: response.id, photoReviewInput: { ...decision, responseVersion: response.version } };
    dispatch(storeResponses([await dispatch(callEndpoint(api.endpoints.reviewPhotoResponse, review))]));
    triggerHaptic();
    onReviewed(decision.isApproved ? 'approved' : 'retake asked');
  }
  const approve = useAction(() => sendReview({ isApproved: true }), { errorTexts: ERROR_TEXTS });

  if (isOpen(response)) return null;
  if (isWritingNote) {
    return (
      <NoteBar
        draftKey={`photoRetake:${response.id}`}
        label="What should they change?"
        blankError="Say what to change."
        onSubmit={(note) => sendReview({ isApproved: false, note })}
        onClose={() => setIsWritingNote(false)}
      />
    );
  }
  return (
    <ButtonPair
      errorText={approve.errorText}
      buttons={[
        {
          icon: RotateCcw,
          label: response.status === 'declined' ? 'Ask again' : 'Retake',
          variant: 'secondary',
          onPress: () => setIsWritingNote(true),
        },
        response.status === 'submitted' && {
          icon: Check,
          label: 'Approve',
          isBusy: approve.isBusy,
          onPress: approve.run,
        },
      ]}
    />
  );
}
