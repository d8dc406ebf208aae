import Users from 'lucide-react-native/icons/users';

import { useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { formatPeopleCount } from '../../ui/strings';
import { CreateButton } from '../common/CreateAction';
import type { ScreenProps } from '../common/feature';
import { SearchableList } from '../org/SearchableList';
import { selectTeams } from '../org/sortedDirectory';
import { AdminListScreen } from './AdminListScreen';
import { getName } from './labels';
import { selectMemberCounts } from './memberCounts';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>) {
  const memberCounts = useAppSelector(selectMemberCounts);
  return (
    <AdminListScreen title="Teams" createLabel="Create team" onCreate={() => navigation.navigate('EditTeam')}>
      <SearchableList
        items={useAppSelector(selectTeams)}
        searchLabel="Search teams"
        getSearchText={getName}
        emptyState={
          <EmptyState
            icon={Users}
            title="No teams yet"
            text="A team, like East or Buyers, lets you reach many people at once."
          >
            <CreateButton />
          </EmptyState>
        }
        renderRow={(team) => (
          <ListRow
            title={team.name}
            subtitle={formatPeopleCount(memberCounts[team.id] ?? 0)}
            leading={<Avatar name={team.name} size={44} isGroup />}
            onPress={() => navigation.navigate('EditTeam', { teamId: team.id })}
          />
        )}
      />
    </AdminListScreen>
  );
}
