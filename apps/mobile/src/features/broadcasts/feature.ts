import Megaphone from 'lucide-react-native/icons/megaphone';

import type { Feature } from '../common/feature';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { broadcastApi, useBackgroundFeedQuery } from './broadcastApi';
import { storeBroadcasts, storeNewBroadcasts, storeOwnReceipts, storeStats } from './broadcastCache';
import { ComposeBroadcastScreen } from './composer/ComposeBroadcastScreen';
import { BroadcastDetailScreen } from './detail/BroadcastDetailScreen';
import { RecipientSearchScreen } from './detail/RecipientSearchScreen';
import { BroadcastsTab } from './feed/BroadcastsTab';
import { DirectivesCard } from './feed/DirectivesCard';
import { ERROR_TEXTS } from './labels';
import { acknowledgeOperation, markReadOperation, retractOperation, sendOperation } from './outboxOperations';
import { dropReceiptsOfBroadcasts, dropReceiptsOfRemovedMembers, storeReceiptUpdates } from './receiptCache';
import { selectBadgeCount } from './status';

declare module '../common/feature' {
  interface Routes {
    BroadcastDetail: { broadcastId: string };
    RecipientSearch: { broadcastId: string };
    ComposeBroadcast: undefined;
  }
}

/** Loads the feed before its tab is opened, so that it is on the phone when the signal is gone. */
function FeedLoader() {
  useRetryOnReconnect(useBackgroundFeedQuery('all'));
  return null;
}

export const broadcastsFeature: Feature = {
  tab: { name: 'Broadcasts', icon: Megaphone, component: BroadcastsTab, selectBadgeCount },
  screens: [
    { name: 'BroadcastDetail', component: BroadcastDetailScreen },
    { name: 'RecipientSearch', component: RecipientSearchScreen },
    { name: 'ComposeBroadcast', component: ComposeBroadcastScreen },
  ],
  HomeCard: DirectivesCard,
  MemberEffects: FeedLoader,
  outboxOperations: [sendOperation, retractOperation, markReadOperation, acknowledgeOperation],
  errorTexts: ERROR_TEXTS,
  pinnedEndpoints: [broadcastApi.endpoints.broadcastPages.name],
  accountEvents: ['broadcast.new', 'broadcast.retracted', 'broadcast.receipt'],
  eventHandlers: {
    'broadcast.new': storeNewBroadcasts,
    'broadcast.retracted': (broadcasts) => (dispatch) => {
      dispatch(storeBroadcasts(broadcasts));
      dispatch(dropReceiptsOfBroadcasts(broadcasts));
    },
    'broadcast.receipt': storeOwnReceipts,
    'broadcast.stats': storeStats,
    'receipt.updated': (updates) => (dispatch) => {
      dispatch(storeStats(updates.map(({ stats }) => stats)));
      dispatch(storeReceiptUpdates(updates));
    },
    'member.updated': dropReceiptsOfRemovedMembers,
  },
};
