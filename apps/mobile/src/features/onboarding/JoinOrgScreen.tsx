import { useForm } from 'react-hook-form';

import { api, type Role } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import type { ScreenProps } from '../common/feature';
import { useAction } from '../common/useAction';
import { DISPLAY_NAME_FIELD, NameField } from '../org/NameField';
import { OnboardingForm } from './OnboardingForm';
import { INVITE_ERROR_TEXTS, startMembership } from './startMembership';

const ROLE_PHRASES: Record<Role, string> = { member: 'a member', manager: 'a manager', admin: 'an admin' };

export function JoinOrgScreen({ route }: ScreenProps<'JoinOrg'>) {
  const { code, orgName, role } = route.params;
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '' } });
  const submit = useAction(
    handleSubmit(async ({ displayName }) => {
      const inviteAcceptance = { code, displayName: displayName.trim() };
      await dispatch(startMembership(callEndpoint(api.endpoints.acceptInvite, { inviteAcceptance })));
    }),
    { errorTexts: INVITE_ERROR_TEXTS },
  );

  return (
    <OnboardingForm
      title={`Join ${orgName}`}
      text={`You're invited as ${ROLE_PHRASES[role]}.`}
      submitLabel="Join"
      submit={submit}
    >
      <NameField
        control={control}
        {...DISPLAY_NAME_FIELD}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => submit.run()}
      />
    </OnboardingForm>
  );
}
