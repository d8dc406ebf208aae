import { getLocales } from 'expo-localization';
import { useForm } from 'react-hook-form';

import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { refreshAccount } from '../../sync/session';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { FormBody } from '../../ui/FormBody';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { validateText } from '../../ui/strings';
import { Intro } from '../auth/Intro';
import { useAction } from '../common/useAction';

export function CreateOrgScreen() {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '', displayName: '' } });
  const submit = useAction(
    handleSubmit(async ({ name, displayName }) => {
      const orgInput = {
        name: name.trim(),
        displayName: displayName.trim(),
        currency: getLocales()[0].currencyCode ?? undefined,
      };
      await dispatch(callEndpoint(api.endpoints.createOrg, { orgInput }));
      await dispatch(refreshAccount());
    }),
  );

  return (
    <Screen>
      <FormBody>
        <Intro title="Start your free trial">Everything is included for 30 days. No card needed.</Intro>
        <FormTextField
          control={control}
          name="name"
          label="Organization name"
          autoComplete="organization"
          validate={(name) => validateText(name, 60, 'Enter the name of your organization.')}
        />
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          autoComplete="name"
          validate={(name) => validateText(name, 60, 'Enter your name.')}
        />
        <ErrorText text={submit.errorText} />
        <Button label="Create organization" isBusy={submit.isBusy} onPress={submit.run} />
      </FormBody>
    </Screen>
  );
}
