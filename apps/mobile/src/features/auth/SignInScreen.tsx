import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { FormBody } from '../../ui/FormBody';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../common/feature';
import { useAction } from '../common/useAction';
import { INVALID_EMAIL_TEXT, REQUEST_ERROR_TEXTS } from './errorTexts';
import { Intro } from './Intro';
import { loadPendingSignIn, requestCode } from './pendingSignIn';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const { storage } = useDevice();
  const hasSessionExpired = useAppSelector((state) => state.account.notice?.reason === 'sessionExpired');
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { email: '' } });
  const submit = useAction(
    handleSubmit(async ({ email }) => {
      navigation.navigate('SignInCode', await dispatch(requestCode(normalizeEmail(email))));
    }),
    { errorTexts: REQUEST_ERROR_TEXTS },
  );
  // A request can be refused after earlier codes were sent, or lose its answer after its own code was.
  const enterEarlierCode = handleSubmit(({ email }) => {
    navigation.navigate('SignInCode', { email: normalizeEmail(email), sentAt: 0 });
  });

  useEffect(() => {
    void loadPendingSignIn(storage).then((pending) => {
      if (!pending) return;
      setValue('email', pending.email);
      navigation.navigate('SignInCode', pending);
    });
  }, [storage, setValue, navigation]);

  return (
    <Screen>
      <FormBody
        footer={
          <BottomBar>
            <ErrorText text={submit.errorText} />
            <Button label="Send me a code" isBusy={submit.isBusy} onPress={submit.run} />
          </BottomBar>
        }
      >
        <Intro title="Welcome to Awning">
          Chat, photos, tasks and forms for every place you sell. Enter your e-mail to sign in or sign up.
        </Intro>
        {hasSessionExpired && (
          <Banner
            isRounded
            tone="info"
            icon={Info}
            text="You've been signed out. Sign in again with the same e-mail, and anything unsent will go out."
          />
        )}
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
          validate={(email) => (EMAIL_PATTERN.test(normalizeEmail(email)) ? undefined : INVALID_EMAIL_TEXT)}
          onSubmitEditing={() => submit.run()}
        />
        {submit.errorText !== undefined && (
          <Button label="I already have a code" variant="text" onPress={enterEarlierCode} />
        )}
      </FormBody>
    </Screen>
  );
}
