import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Store from 'lucide-react-native/icons/store';
import Tent from 'lucide-react-native/icons/tent';

import type { Channel } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { EmptyState } from '../../ui/EmptyState';
import type { LucideIcon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { formatPeopleCount } from '../../ui/strings';
import { CreateButton } from '../common/CreateAction';
import type { ScreenProps } from '../common/feature';
import { CHANNEL_LABELS, formatLocation } from '../org/directory';
import { SearchableList } from '../org/SearchableList';
import { selectLocations } from '../org/sortedDirectory';
import { AdminListScreen } from './AdminListScreen';
import { selectMemberCounts } from './memberCounts';

const CHANNEL_ICONS: Record<Channel, LucideIcon> = {
  retail: Store,
  wholesale: Package,
  popup: Tent,
  event: PartyPopper,
  other: MapPin,
};

export function LocationsScreen({ navigation }: ScreenProps<'Locations'>) {
  const memberCounts = useAppSelector(selectMemberCounts);
  return (
    <AdminListScreen title="Locations" createLabel="Add location" onCreate={() => navigation.navigate('EditLocation')}>
      <SearchableList
        items={useAppSelector(selectLocations)}
        searchLabel="Search locations"
        getSearchText={formatLocation}
        emptyState={
          <EmptyState
            icon={MapPin}
            title="No locations yet"
            text="Add every place you sell, so photos show where they were taken."
          >
            <CreateButton />
          </EmptyState>
        }
        renderRow={({ id, name, channel }, previous) => (
          <>
            {channel !== previous?.channel && <SectionHeader title={CHANNEL_LABELS[channel]} />}
            <ListRow
              title={name}
              subtitle={formatPeopleCount(memberCounts[id] ?? 0)}
              leading={<IconTile icon={CHANNEL_ICONS[channel]} />}
              onPress={() => navigation.navigate('EditLocation', { locationId: id })}
            />
          </>
        )}
      />
    </AdminListScreen>
  );
}
