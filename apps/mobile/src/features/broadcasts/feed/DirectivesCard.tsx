import Megaphone from 'lucide-react-native/icons/megaphone';
import { shallowEqual } from 'react-redux';

import { flattenPages } from '../../../api/paging';
import { useAppSelector } from '../../../sync/hooks';
import { useAppNavigation } from '../../common/feature';
import { useRetryOnReconnect } from '../../common/QueryBoundary';
import { QuickActionCard } from '../../home/QuickActionCard';
import { selectOpenRequests } from '../../photoRequests/openRequests';
import { useBackgroundFeedQuery } from '../broadcastApi';
import { isPending, selectStatus } from '../status';

/** Opens the only directive or photo request that waits for the member, or the list of them. */
export function DirectivesCard() {
  const navigation = useAppNavigation();
  const query = useBackgroundFeedQuery('to_acknowledge');
  useRetryOnReconnect(query);
  const directives = useAppSelector(
    (state) =>
      flattenPages(query.data?.pages ?? []).filter((directive) => isPending(directive, selectStatus(state, directive))),
    shallowEqual,
  );
  const openRequests = useAppSelector(selectOpenRequests);
  const waitingCount = new Set([
    ...directives.map(({ id }) => id),
    ...openRequests.map(({ broadcastId }) => broadcastId),
  ]).size;

  function getSubtitle() {
    if (!query.data) return 'See all';
    return waitingCount === 0 ? 'All done' : `${waitingCount}${query.hasNextPage ? '+' : ''} waiting`;
  }

  /** The narrowest filter that shows everything that waits. */
  function getFilter() {
    if (waitingCount === 0) return 'all';
    if (waitingCount === directives.length) return 'to_acknowledge';
    return waitingCount === openRequests.length ? 'photo_requests' : 'all';
  }

  function openDirectives() {
    const [directive] = directives;
    const [request] = openRequests;
    if (waitingCount === 1 && directive) navigation.navigate('BroadcastDetail', { broadcastId: directive.id });
    else if (waitingCount === 1 && request)
      navigation.navigate('PhotoRequest', { photoRequestId: request.id, isAnswering: true });
    else navigation.navigate('Home', { screen: 'Broadcasts', params: { filter: getFilter() } });
  }

  return <QuickActionCard icon={Megaphone} title="Directives" subtitle={getSubtitle()} onPress={openDirectives} />;
}
