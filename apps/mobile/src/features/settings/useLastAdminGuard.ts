import { useAppSelector } from '../../sync/hooks';
import { useSheets } from '../../ui/sheets/useSheets';
import { useHasRole } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { selectAdmins, selectMemberCount } from '../org/sortedDirectory';
import { useIsReadOnly } from '../org/trial';

/** Returns a function that runs `depart`, or tells the last admin what to do first. */
export function useLastAdminGuard(): (depart: () => void) => void {
  const navigation = useAppNavigation();
  const { confirm } = useSheets();
  const isAdmin = useHasRole('admin');
  const adminCount = useAppSelector((state) => selectAdmins(state).length);
  const isOnlyMember = useAppSelector(selectMemberCount) === 1;
  const handOverText = useIsReadOnly()
    ? 'Upgrade and make someone else an admin, or remove everyone and close the organization.'
    : 'Make someone else an admin first, so that your team is not left without one.';

  return (depart) => {
    if (!isAdmin || adminCount !== 1) return depart();
    void confirm(
      isOnlyMember
        ? { title: "You're the only member", text: 'Close the organization first.', confirmLabel: 'Continue' }
        : { title: "You're the only admin", text: handOverText, confirmLabel: 'Go to members' },
    ).then((isConfirmed) => isConfirmed && navigation.navigate(isOnlyMember ? 'CloseOrg' : 'Members'));
  };
}
