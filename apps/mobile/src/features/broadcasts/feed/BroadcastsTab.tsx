import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { BroadcastFilter } from '../../../api/api.gen';
import { useAppDispatch } from '../../../sync/hooks';
import { Chip, ChipRow } from '../../../ui/Chip';
import { spacing } from '../../../ui/tokens';
import { useHasRole, useServerNow } from '../../common/account';
import { CreateActionHost } from '../../common/CreateAction';
import { useAppNavigation } from '../../common/feature';
import { TabScreen } from '../../home/TabScreen';
import { buildDefaultRequest } from '../../photoRequests/composer/defaultRequest';
import { RequestList } from '../../photoRequests/list/RequestList';
import { startDraft } from '../composer/draft';
import { Feed } from './Feed';

type TabFilter = BroadcastFilter | 'photo_requests';

/** The filter is a route parameter, so that Home and the composer can choose it. */
type TabParams = Record<'Broadcasts', { filter: TabFilter } | undefined>;

export function BroadcastsTab() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParams, 'Broadcasts'>>();
  const filter = useRoute<RouteProp<TabParams, 'Broadcasts'>>().params?.filter ?? 'all';
  const showsRequests = filter === 'photo_requests';
  const canSend = useHasRole('manager');
  const now = useServerNow();

  function openComposer() {
    dispatch(startDraft(showsRequests ? buildDefaultRequest(now) : undefined));
    navigation.navigate('ComposeBroadcast');
  }

  const renderChip = (value: TabFilter, label: string) => (
    <Chip label={label} isSelected={filter === value} onPress={() => tabNavigation.setParams({ filter: value })} />
  );

  return (
    <TabScreen title="Broadcasts">
      <View style={styles.filters}>
        <ChipRow>
          {renderChip('all', 'All')}
          {renderChip('to_acknowledge', 'To acknowledge')}
          {renderChip('photo_requests', 'Photo requests')}
          {canSend && renderChip('sent', 'Sent by me')}
        </ChipRow>
      </View>
      <CreateActionHost
        label={showsRequests ? 'New photo request' : 'New broadcast'}
        isAvailable={canSend}
        onPress={openComposer}
      >
        {showsRequests ? <RequestList /> : <Feed key={filter} filter={filter} />}
      </CreateActionHost>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ filters: { paddingVertical: spacing.xs } });
