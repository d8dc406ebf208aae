import { api, type Member, type Workspace } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { useSheets } from '../../ui/sheets/useSheets';
import { useToast } from '../../ui/Toast';
import { useAppNavigation } from '../common/feature';
import { useAction } from '../common/useAction';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { storeWorkspaceDetails } from './cacheUpdates';

/** Adding, removing and leaving. The events of these writes update the other screens. */
export function useMembershipActions({ id, name }: Workspace, refetchWorkspace: () => unknown) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { confirm } = useSheets();

  const addMembers = useAction(
    async (memberIds: string[]) => {
      if (memberIds.length === 0) return;
      const request = { id, workspaceMembersInput: { memberIds } };
      dispatch(storeWorkspaceDetails(await dispatch(callEndpoint(api.endpoints.addWorkspaceMembers, request))));
    },
    { hasErrorToast: true },
  );

  const removeMember = useAction(
    async (member: Member) => {
      const title = `Remove ${member.displayName}?`;
      const text = `They lose access to ${name} at once. What they wrote stays.`;
      if (!(await confirm({ title, text, confirmLabel: 'Remove', isDestructive: true }))) return;
      await dispatch(callEndpoint(api.endpoints.removeWorkspaceMember, { id, memberId: member.id }));
      await refetchWorkspace();
    },
    { hasErrorToast: true },
  );

  const leave = useConfirmedAction(
    {
      title: `Leave ${name}?`,
      text: 'Its topics and photos are removed from your phone. A manager or an admin can add you again.',
      confirmLabel: 'Leave',
    },
    async () => {
      await dispatch(callEndpoint(api.endpoints.leaveWorkspace, { id }));
      navigation.popToTop();
      showToast(`You left ${name}`);
    },
  );

  return { addMembers, removeMember, leave };
}
