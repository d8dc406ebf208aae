import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useHasRole } from '../common/account';
import { CreateButton } from '../common/CreateAction';
import { useAppNavigation } from '../common/feature';
import { useIsReadOnly } from '../org/trial';

export function NoWorkspaces() {
  const navigation = useAppNavigation();
  const canCreate = useHasRole('manager');
  const isAdmin = useHasRole('admin');
  const isReadOnly = useIsReadOnly();
  if (!canCreate) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title="No workspaces yet"
        text="When a manager adds you to a workspace, it appears here."
      />
    );
  }
  return (
    <EmptyState
      icon={MessagesSquare}
      title={isAdmin ? 'Create your first workspace' : 'No workspaces yet'}
      text={
        isAdmin
          ? 'A workspace brings a group of people together, like Stores or Wholesale.'
          : 'Ask an admin to add you to the ones your team uses, or create one.'
      }
    >
      <CreateButton />
      {isAdmin && (
        <Button
          label="Invite your team"
          variant="secondary"
          disabled={isReadOnly}
          onPress={() => navigation.navigate('CreateInvite')}
        />
      )}
    </EmptyState>
  );
}
