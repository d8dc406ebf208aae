import { useCallback } from 'react';

import type { Member } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { formatPeopleCount } from '../../ui/strings';
import { ROLE_LABELS } from '../common/account';
import type { ScreenProps } from '../common/feature';
import { useDirectory } from '../org/directory';
import { SearchableList } from '../org/SearchableList';
import { selectActiveMembers } from '../org/sortedDirectory';
import { AdminListScreen } from './AdminListScreen';
import { useMemberFilters } from './useMemberFilters';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const members = useAppSelector(selectActiveMembers);
  const { locations, teams } = useDirectory();
  const filters = useMemberFilters();
  const formatAssignment = useCallback(
    ({ locationId = '', teamIds }: Member) =>
      [locations[locationId], ...teamIds.map((id) => teams[id])].flatMap((record) => record?.name ?? []).join(' · '),
    [locations, teams],
  );
  const getSearchText = useCallback(
    (member: Member) => `${member.displayName} ${formatAssignment(member)}`,
    [formatAssignment],
  );

  return (
    <AdminListScreen
      title="Members"
      subtitle={members.length > 0 ? formatPeopleCount(members.length) : undefined}
      createLabel="Invite people"
      onCreate={() => navigation.navigate('CreateInvite')}
    >
      <SearchableList
        items={members}
        searchLabel="Search members"
        getSearchText={getSearchText}
        filters={filters}
        renderRow={(member) => (
          <ListRow
            title={member.displayName}
            subtitle={formatAssignment(member) || 'No location or team'}
            leading={<Avatar name={member.displayName} size={44} />}
            trailing={
              member.role !== 'member' && (
                <Pill label={ROLE_LABELS[member.role]} tone={member.role === 'admin' ? 'primary' : 'info'} />
              )
            }
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
          />
        )}
      />
    </AdminListScreen>
  );
}
