import { useEffect, useState } from 'react';

import { api } from '../../api/api.gen';
import { useDevice } from '../../device/DeviceContext';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { signIn } from '../../sync/session';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { FormBody } from '../../ui/FormBody';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import type { ScreenProps } from '../common/feature';
import { useAction } from '../common/useAction';
import { CodeInput } from './CodeInput';
import { CODE_ERROR_TEXTS, REQUEST_ERROR_TEXTS } from './errorTexts';
import { Intro } from './Intro';
import { deletePendingSignIn, requestCode } from './pendingSignIn';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH } from './signInCode';

export function SignInCodeScreen({ route, navigation }: ScreenProps<'SignInCode'>) {
  const { email, sentAt } = route.params;
  const dispatch = useAppDispatch();
  const { storage } = useDevice();
  const showToast = useToast();
  const [code, setCode] = useState('');

  const verify = useAction(
    async (enteredCode: string) => {
      const body = { email, code: enteredCode };
      const { token } = await dispatch(callEndpoint(api.endpoints.verifySignInCode, { body }));
      await Promise.all([deletePendingSignIn(storage), dispatch(signIn(token))]);
    },
    { errorTexts: CODE_ERROR_TEXTS },
  );

  const resend = useAction(
    async () => {
      navigation.setParams(await dispatch(requestCode(email)));
      setCode('');
      verify.clearError();
      showToast('New code sent. Use the latest e-mail.');
    },
    { errorTexts: REQUEST_ERROR_TEXTS },
  );

  // Going back means that the address was wrong, so a restart must not return here.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void deletePendingSignIn(storage)),
    [navigation, storage],
  );

  function changeCode(newCode: string) {
    if (newCode === code) return;
    setCode(newCode);
    verify.clearError();
    if (newCode.length === CODE_LENGTH) verify.run(newCode);
  }

  return (
    <Screen>
      <FormBody>
        <Intro title="Check your e-mail">
          We sent a 6-digit code to{'\n'}
          <Text weight="semibold">{email}</Text>
        </Intro>
        <CodeInput
          code={code}
          isInvalid={Object.values(CODE_ERROR_TEXTS).includes(verify.errorText)}
          onChange={changeCode}
        />
        <ErrorText text={verify.errorText} />
        <Button
          label="Continue"
          disabled={code.length < CODE_LENGTH}
          isBusy={verify.isBusy}
          onPress={() => verify.run(code)}
        />
        <ResendButton key={sentAt} sentAt={sentAt} isBusy={resend.isBusy} onPress={resend.run} />
        <ErrorText text={resend.errorText} />
      </FormBody>
    </Screen>
  );
}
