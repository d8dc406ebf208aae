import LogOut from 'lucide-react-native/icons/log-out';

import { useAppDispatch } from '../../sync/hooks';
import { signOut } from '../../sync/session';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ROLE_LABELS, useCurrentMember } from '../common/account';
import { MemberScreen } from '../common/MemberScreen';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const member = useCurrentMember();
  return (
    <MemberScreen title="Settings">
      <ListRow
        title={member.displayName}
        subtitle={ROLE_LABELS[member.role]}
        leading={<Avatar name={member.displayName} size={44} />}
      />
      <ListRow
        title="Sign out"
        leading={<Icon icon={LogOut} color="textMuted" />}
        onPress={() => void dispatch(signOut())}
      />
    </MemberScreen>
  );
}
