import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useHasRole } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';

/** Returns a screen that gives way to an explanation as soon as the member stops being an admin. */
export function restrictToAdmins<Props extends object>(AdminScreen: ComponentType<Props>): ComponentType<Props> {
  return function RestrictedScreen(props) {
    const navigation = useAppNavigation();
    if (useHasRole('admin')) return <AdminScreen {...props} />;
    return (
      <MemberScreen title="Admin settings">
        <EmptyState icon={Lock} tone="neutral" title="For admins only" text="You're no longer an admin.">
          <Button label="Go to Home" variant="secondary" onPress={() => navigation.popToTop()} />
        </EmptyState>
      </MemberScreen>
    );
  };
}
