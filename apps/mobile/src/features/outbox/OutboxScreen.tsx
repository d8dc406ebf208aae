import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { retryOutboxItem } from '../../sync/outboxOperation';
import { selectOutboxItems } from '../../sync/outboxSlice';
import { reconnect } from '../../sync/session';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { OutboxRow } from './OutboxRow';

export function OutboxScreen() {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const items = useAppSelector(selectOutboxItems);
  const failedItems = items.filter((item) => item.failureCode);
  const isReadOnly = useIsReadOnly();
  const waitingItems = items.filter((item) => !item.failureCode);

  const retryAll = () => failedItems.forEach(({ clientId }) => void dispatch(retryOutboxItem(clientId)));

  return (
    <Screen title="Outbox">
      {isOffline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          text="You're offline. Nothing is lost."
          action={{ label: 'Reconnect', onPress: () => dispatch(reconnect()) }}
        />
      )}
      <List
        data={[...failedItems, ...waitingItems]}
        keyExtractor={(item) => item.clientId}
        ListEmptyComponent={
          <EmptyState
            icon={CheckCheck}
            title="Everything is sent"
            text="Whatever you send without a connection waits here until it gets through."
          />
        }
        renderItem={({ item }) => (
          <>
            {item === failedItems[0] && (
              <SectionHeader
                title="Not sent"
                color="danger"
                action={isReadOnly ? undefined : { label: 'Try all again', onPress: retryAll }}
              />
            )}
            {item === waitingItems[0] && <SectionHeader title="Waiting to send" />}
            <OutboxRow item={item} />
          </>
        )}
      />
      {isReadOnly && <UpgradeNotice />}
    </Screen>
  );
}
