import Bell from 'lucide-react-native/icons/bell';

import { api, type PhotoRequest, type PhotoRequestResponse } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import { useAppDispatch } from '../../../sync/hooks';
import { formatTime } from '../../../ui/dates';
import { triggerHaptic } from '../../../ui/haptics';
import { Text } from '../../../ui/Text';
import { ERROR_TEXTS as BROADCAST_ERROR_TEXTS } from '../../broadcasts/labels';
import { useServerNow } from '../../common/account';
import { useAppNavigation } from '../../common/feature';
import { useAction } from '../../common/useAction';
import { ButtonPair } from '../../org/ButtonPair';
import { storeReminders } from '../cacheUpdates';
import { ERROR_TEXTS } from '../labels';
import { isOpen } from '../status';

export function BoardBar({ request, responses }: { request: PhotoRequest; responses: PhotoRequestResponse[] }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const now = useServerNow();
  const { id, nextReminderAt } = request;
  const missingCount = responses.filter(isOpen).length;
  const submitted = responses.filter(({ status }) => status === 'submitted');
  const [firstSubmitted] = submitted;
  const isReminderRecent = nextReminderAt !== undefined && now < Date.parse(nextReminderAt);

  const remind = useAction(
    async () => {
      dispatch(storeReminders([await dispatch(callEndpoint(api.endpoints.remindPhotoRequestLocations, { id }))]));
      triggerHaptic();
    },
    { errorTexts: { ...BROADCAST_ERROR_TEXTS, ...ERROR_TEXTS } },
  );

  if (missingCount === 0 && !firstSubmitted) return null;
  return (
    <ButtonPair
      errorText={remind.errorText}
      buttons={[
        missingCount > 0 && {
          icon: Bell,
          label: `Remind ${missingCount.toLocaleString()}`,
          variant: firstSubmitted ? 'secondary' : 'primary',
          disabled: isReminderRecent,
          isBusy: remind.isBusy,
          onPress: remind.run,
        },
        firstSubmitted !== undefined && {
          label: `Review ${submitted.length.toLocaleString()}`,
          onPress: () => navigation.navigate('PhotoReview', { photoRequestId: id, responseId: firstSubmitted.id }),
        },
      ]}
    >
      {isReminderRecent && missingCount > 0 && (
        <Text aria-live="polite" variant="secondary" color="textMuted" align="center">
          Reminder sent. You can send another at {formatTime(nextReminderAt)}.
        </Text>
      )}
    </ButtonPair>
  );
}
