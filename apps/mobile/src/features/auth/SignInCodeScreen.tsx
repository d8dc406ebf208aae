import { useState } from 'react';

import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { signIn } from '../../sync/session';
import { Button } from '../../ui/Button';
import { FormBody } from '../../ui/FormBody';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { ScreenProps } from '../common/feature';
import { useAction } from '../common/useAction';
import { SIGN_IN_ERROR_TEXTS } from './errorTexts';
import { Intro } from './Intro';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const verify = useAction(
    async () => {
      const { token } = await dispatch(callEndpoint(api.endpoints.verifySignInCode, { body: { email, code } }));
      await dispatch(signIn(token));
    },
    { errorTexts: SIGN_IN_ERROR_TEXTS },
  );

  return (
    <Screen>
      <FormBody>
        <Intro title="Check your e-mail">
          We sent a 6-digit code to <Text weight="semibold">{email}</Text>
        </Intro>
        <TextField
          label="Code"
          value={code}
          onChangeText={setCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          error={verify.errorText}
        />
        <Button label="Continue" isBusy={verify.isBusy} onPress={verify.run} />
      </FormBody>
    </Screen>
  );
}
