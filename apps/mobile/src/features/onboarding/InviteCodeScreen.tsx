import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { api } from '../../api/api.gen';
import { getErrorText } from '../../api/errors';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { FormTextField } from '../../ui/FormTextField';
import { fonts } from '../../ui/tokens';
import type { ScreenProps } from '../common/feature';
import { useAction } from '../common/useAction';
import { formatInviteCode, INVITE_CODE_LENGTH, normalizeInviteCode } from '../org/inviteCode';
import { OnboardingForm } from './OnboardingForm';
import { INVITE_ERROR_TEXTS, sendUnlessMember } from './startMembership';

function validateCode(typedText: string): string | undefined {
  if (normalizeInviteCode(typedText).length === INVITE_CODE_LENGTH) return undefined;
  return `Enter the ${INVITE_CODE_LENGTH} letters and digits of your code.`;
}

export function InviteCodeScreen({ navigation, route: { params } }: ScreenProps<'InviteCode'>) {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, setValue } = useForm({ defaultValues: { typedText: '' } });
  const submit = useAction(
    handleSubmit(async ({ typedText }) => {
      const code = normalizeInviteCode(typedText);
      try {
        const request = callEndpoint(api.endpoints.previewInvite, { inviteCode: { code } });
        const preview = await dispatch(sendUnlessMember(request));
        if (preview) navigation.navigate('JoinOrg', { ...preview, code });
      } catch (error) {
        setError('typedText', { message: getErrorText(error, INVITE_ERROR_TEXTS) });
      }
    }),
  );

  const submitLinkedCode = useEffectEvent((code: string) => {
    setValue('typedText', formatInviteCode(code));
    submit.run();
  });
  useEffect(() => {
    if (params) submitLinkedCode(params.linkedCode);
  }, [params]);

  return (
    <OnboardingForm
      title="Enter your invite code"
      text="No code yet? Ask an admin at your company for one."
      submitLabel="Continue"
      submit={submit}
    >
      <FormTextField
        control={control}
        name="typedText"
        label="Invite code"
        placeholder="ABCD-2345"
        autoFocus={!params}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        validate={validateCode}
        onSubmitEditing={() => submit.run()}
        maxFontSizeMultiplier={1.4}
        style={styles.code}
      />
    </OnboardingForm>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 56, fontFamily: fonts.semibold, fontSize: 22, letterSpacing: 3 },
});
