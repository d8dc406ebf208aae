import CircleCheck from 'lucide-react-native/icons/circle-check';
import Megaphone from 'lucide-react-native/icons/megaphone';

import type { BroadcastFilter } from '../../../api/api.gen';
import { EmptyState } from '../../../ui/EmptyState';
import { useHasRole } from '../../common/account';
import { CreateButton } from '../../common/CreateAction';

export function EmptyFeed({ filter }: { filter: BroadcastFilter }) {
  const canSend = useHasRole('manager');

  if (filter === 'to_acknowledge') {
    return (
      <EmptyState
        icon={CircleCheck}
        title="You're up to date"
        text="No directive is waiting for your acknowledgement."
      />
    );
  }
  if (!canSend) {
    return (
      <EmptyState
        icon={Megaphone}
        title="No broadcasts yet"
        text="Announcements and directives from your managers will appear here."
      />
    );
  }
  return (
    <EmptyState
      icon={Megaphone}
      title={filter === 'sent' ? "You haven't sent any yet" : 'No broadcasts yet'}
      text="Tell everyone or chosen teams at once, and see who has read it."
    >
      <CreateButton />
    </EmptyState>
  );
}
