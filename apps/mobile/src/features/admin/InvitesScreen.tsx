import Ticket from 'lucide-react-native/icons/ticket';

import type { Invite } from '../../api/api.gen';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { SectionHeader } from '../../ui/SectionHeader';
import { ROLE_LABELS, useServerNow } from '../common/account';
import { CreateButton } from '../common/CreateAction';
import { useAppNavigation, type ScreenProps } from '../common/feature';
import { QueryBoundary } from '../common/QueryBoundary';
import { useMemberName } from '../org/directory';
import { formatInviteCode } from '../org/inviteCode';
import { AdminListScreen } from './AdminListScreen';
import { useInvitesQuery } from './inviteApi';
import { formatInviteUses, getInviteStatus } from './inviteStatus';

/** Returns the open invites and then the ended ones, with a section title on the first of each. */
function buildRows(invites: Invite[], now: number) {
  const buildSection = (title: string, isOpen: boolean) =>
    invites
      .filter((invite) => getInviteStatus(invite, now).isOpen === isOpen)
      .map((invite, index) => ({ invite, sectionTitle: index === 0 ? title : undefined }));
  return [...buildSection('Open', true), ...buildSection('Used or expired', false)];
}

function InviteRow({ invite, now }: { invite: Invite; now: number }) {
  const navigation = useAppNavigation();
  const { isOpen, label, tone } = getInviteStatus(invite, now);
  return (
    <ListRow
      title={formatInviteCode(invite.code)}
      subtitle={`${ROLE_LABELS[invite.role]} · ${formatInviteUses(invite, useMemberName(invite.usedBy))}`}
      leading={<IconTile icon={Ticket} tone={isOpen ? 'primary' : 'neutral'} />}
      trailing={<Pill label={label} tone={tone} />}
      onPress={() => navigation.navigate('Invite', { inviteId: invite.id })}
    />
  );
}

export function InvitesScreen({ navigation }: ScreenProps<'Invites'>) {
  const query = useInvitesQuery();
  const now = useServerNow();
  const emptyState = (
    <EmptyState icon={Ticket} title="No invites yet" text="Create a code and share it. It works for 7 days.">
      <CreateButton />
    </EmptyState>
  );
  return (
    <AdminListScreen title="Invites" createLabel="Invite people" onCreate={() => navigation.navigate('CreateInvite')}>
      <QueryBoundary query={query}>
        {(invites) => (
          <List
            query={query}
            data={buildRows(invites, now)}
            keyExtractor={({ invite }) => invite.id}
            ListEmptyComponent={emptyState}
            renderItem={({ item: { invite, sectionTitle } }) => (
              <>
                {sectionTitle !== undefined && <SectionHeader title={sectionTitle} />}
                <InviteRow invite={invite} now={now} />
              </>
            )}
          />
        )}
      </QueryBoundary>
    </AdminListScreen>
  );
}
