import { getLocales } from 'expo-localization';
import { useForm } from 'react-hook-form';

import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { useAction } from '../common/useAction';
import { DISPLAY_NAME_FIELD, NameField, ORG_NAME_FIELD } from '../org/NameField';
import { OnboardingForm } from './OnboardingForm';
import { startMembership } from './startMembership';

export function CreateOrgScreen() {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { name: '', displayName: '' } });
  const submit = useAction(
    handleSubmit(async ({ name, displayName }) => {
      const currency = getLocales()[0].currencyCode ?? undefined;
      const orgInput = { name: name.trim(), displayName: displayName.trim(), currency };
      await dispatch(startMembership(callEndpoint(api.endpoints.createOrg, { orgInput })));
    }),
  );

  return (
    <OnboardingForm
      title="Start your free trial"
      text="Everything is included for 30 days. No card needed."
      submitLabel="Create organization"
      submit={submit}
    >
      <NameField
        control={control}
        {...ORG_NAME_FIELD}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <NameField control={control} {...DISPLAY_NAME_FIELD} enterKeyHint="go" onSubmitEditing={() => submit.run()} />
    </OnboardingForm>
  );
}
