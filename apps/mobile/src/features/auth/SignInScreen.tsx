import { useForm } from 'react-hook-form';

import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { FormBody } from '../../ui/FormBody';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../common/feature';
import { useAction } from '../common/useAction';
import { INVALID_EMAIL_TEXT, SIGN_IN_ERROR_TEXTS } from './errorTexts';
import { Intro } from './Intro';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const submit = useAction(
    handleSubmit(async (values) => {
      const email = values.email.trim().toLowerCase();
      await dispatch(callEndpoint(api.endpoints.requestSignInCode, { body: { email } }));
      navigation.navigate('SignInCode', { email });
    }),
    { errorTexts: SIGN_IN_ERROR_TEXTS },
  );

  return (
    <Screen>
      <FormBody>
        <Intro title="Welcome to Awning">
          Chat, photos, tasks and forms for every place you sell. Enter your e-mail to sign in or sign up.
        </Intro>
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          placeholder="you@company.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          validate={(email) => (/^\s*\S+@\S+\s*$/.test(email) ? undefined : INVALID_EMAIL_TEXT)}
          onSubmitEditing={() => submit.run()}
        />
        <ErrorText text={submit.errorText} />
        <Button label="Send me a code" isBusy={submit.isBusy} onPress={submit.run} />
      </FormBody>
    </Screen>
  );
}
