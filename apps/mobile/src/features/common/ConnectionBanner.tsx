import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppSelector } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { pluralize } from '../../ui/strings';
import { useAppNavigation } from './feature';

/** Says when the phone is offline or a write has failed, and leads to the outbox. */
export function ConnectionBanner() {
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const itemCount = useAppSelector((state) => (isOffline ? state.outbox.items.length : 0));
  const failedCount = useAppSelector((state) => state.outbox.items.filter((item) => item.failureCode).length);
  const action = { label: 'View', onPress: () => navigation.navigate('Outbox') };

  if (isOffline) {
    const waitingCount = itemCount - failedCount;
    const waitingText = waitingCount > 0 ? ` ${pluralize(waitingCount, 'item')} will send later.` : '';
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        text={`You're offline.${waitingText}`}
        action={itemCount > 0 ? action : undefined}
      />
    );
  }
  if (failedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      text={`${pluralize(failedCount, 'item')} didn't go through.`}
      action={action}
    />
  );
}
