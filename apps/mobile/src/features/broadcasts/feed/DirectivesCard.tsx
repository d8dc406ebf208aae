import Megaphone from 'lucide-react-native/icons/megaphone';
import { shallowEqual } from 'react-redux';

import { flattenPages } from '../../../api/paging';
import { useAppSelector } from '../../../sync/hooks';
import { useAppNavigation } from '../../common/feature';
import { useRetryOnReconnect } from '../../common/QueryBoundary';
import { QuickActionCard } from '../../home/QuickActionCard';
import { useBackgroundFeedQuery } from '../broadcastApi';
import { isPending, selectStatus } from '../status';

/** Opens the only directive that waits for the member, or the list of them. */
export function DirectivesCard() {
  const navigation = useAppNavigation();
  const query = useBackgroundFeedQuery('to_acknowledge');
  useRetryOnReconnect(query);
  const directives = useAppSelector(
    (state) =>
      flattenPages(query.data?.pages ?? []).filter((directive) => isPending(directive, selectStatus(state, directive))),
    shallowEqual,
  );

  function getSubtitle() {
    if (!query.data) return 'See all';
    return directives.length === 0 ? 'All done' : `${directives.length}${query.hasNextPage ? '+' : ''} waiting`;
  }

  function openDirectives() {
    const [first, second] = directives;
    if (first && !second) navigation.navigate('BroadcastDetail', { broadcastId: first.id });
    else navigation.navigate('Home', { screen: 'Broadcasts', params: { filter: first ? 'to_acknowledge' : 'all' } });
  }

  return <QuickActionCard icon={Megaphone} title="Directives" subtitle={getSubtitle()} onPress={openDirectives} />;
}
