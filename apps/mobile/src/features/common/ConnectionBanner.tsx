import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppSelector } from '../../sync/hooks';
import { findOperation } from '../../sync/outbox';
import { selectOutboxItems, type OutboxItem } from '../../sync/outboxSlice';
import { Banner } from '../../ui/Banner';
import { pluralize } from '../../ui/strings';
import { useAppNavigation, useFeatures } from './feature';

/** Returns "2 messages", "2 items" when their nouns differ, or undefined when no item matches. */
function useCountText(matches: (item: OutboxItem) => boolean): string | undefined {
  const features = useFeatures();
  return useAppSelector((state) => {
    const items = selectOutboxItems(state).filter(matches);
    if (items.length === 0) return undefined;
    const [noun, ...otherNouns] = new Set(items.map((item) => findOperation(features, item).noun));
    return pluralize(items.length, noun && otherNouns.length === 0 ? noun : 'item');
  });
}

/** Says when the phone is offline or a write has failed, and leads to the outbox. */
export function ConnectionBanner() {
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const waitingText = useCountText((item) => isOffline && !item.failureCode);
  const failedText = useCountText((item) => Boolean(item.failureCode));
  const action = { label: 'View', onPress: () => navigation.navigate('Outbox') };

  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        text={waitingText ? `You're offline. ${waitingText} will send later.` : "You're offline."}
        action={(waitingText ?? failedText) ? action : undefined}
      />
    );
  }
  if (!failedText) return null;
  return <Banner tone="danger" icon={CircleAlert} text={`${failedText} didn't go through.`} action={action} />;
}
