import CloudOff from 'lucide-react-native/icons/cloud-off';

import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppSelector } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { pluralize } from '../../ui/strings';

export function ConnectionBanner() {
  const isOffline = useAppSelector(selectIsOffline);
  const waitingCount = useAppSelector((state) => state.outbox.items.filter((item) => !item.failureCode).length);
  if (!isOffline) return null;
  const waitingText = waitingCount > 0 ? ` ${pluralize(waitingCount, 'item')} will send later.` : '';
  return <Banner tone="warning" icon={CloudOff} text={`You're offline.${waitingText}`} />;
}
