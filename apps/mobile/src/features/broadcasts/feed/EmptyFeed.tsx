import CircleCheck from 'lucide-react-native/icons/circle-check';
import Megaphone from 'lucide-react-native/icons/megaphone';

import type { BroadcastFilter } from '../../../api/api.gen';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useHasRole } from '../../common/account';
import { useAppNavigation } from '../../common/feature';
import { useIsReadOnly } from '../../org/trial';

export function EmptyFeed({ filter }: { filter: BroadcastFilter }) {
  const navigation = useAppNavigation();
  const canSend = useHasRole('manager');
  const isReadOnly = useIsReadOnly();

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
      <Button label="Write a broadcast" disabled={isReadOnly} onPress={() => navigation.navigate('ComposeBroadcast')} />
    </EmptyState>
  );
}
