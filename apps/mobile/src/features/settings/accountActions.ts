import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { signOut } from '../../sync/session';
import type { AppThunk } from '../../sync/types';
import { pluralize } from '../../ui/strings';
import { useToast } from '../../ui/Toast';
import { useOrg } from '../common/account';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { endMembership, MEMBERSHIP_ERROR_TEXTS } from '../org/membership';

/** Returns the sentence about the outbox items that erasing the phone's data would lose, or an empty string. */
function useUnsentWarning(): string {
  const itemCount = useAppSelector((state) => state.outbox.items.length);
  return itemCount > 0 ? `${pluralize(itemCount, "item hasn't", "items haven't")} been sent and will be lost. ` : '';
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  const unsentWarning = useUnsentWarning();
  const confirmation = {
    title: 'Sign out?',
    text: `${unsentWarning}To sign in again, you'll need a code from your e-mail.`,
    confirmLabel: unsentWarning ? 'Sign out anyway' : 'Sign out',
    isDestructive: unsentWarning !== '',
  };
  return useConfirmedAction(confirmation, () => dispatch(signOut()));
}

export function useLeaveOrg() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { name } = useOrg();
  const confirmation = {
    title: `Leave ${name}?`,
    text: `${useUnsentWarning()}You'll lose access at once, and need a new invite to come back. What you sent stays, with your name.`,
    confirmLabel: 'Leave',
  };
  async function leaveOrg() {
    await dispatch(endMembership(callEndpoint(api.endpoints.leaveOrg, undefined)));
    showToast(`You left ${name}`);
  }
  return useConfirmedAction(confirmation, leaveOrg, MEMBERSHIP_ERROR_TEXTS);
}

function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { connection }) => {
    // A running connection would take the revoked token for an expired one, which keeps the outbox on the phone.
    connection.stop();
    try {
      await dispatch(callEndpoint(api.endpoints.deleteAccount, undefined));
    } catch (error) {
      connection.start();
      throw error;
    }
    await dispatch(signOut());
  };
}

export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmation = {
    title: 'Delete your account?',
    text: `${useUnsentWarning()}Your e-mail address and name are erased for good. What you sent stays with your organization, shown as from “Former member”.`,
    confirmLabel: 'Delete my account',
  };
  return useConfirmedAction(
    confirmation,
    () => dispatch(deleteAccount()).then(() => showToast('Your account was deleted')),
    MEMBERSHIP_ERROR_TEXTS,
  );
}
