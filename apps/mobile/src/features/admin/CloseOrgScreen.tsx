import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useForm } from 'react-hook-form';

import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/Field';
import { FormBody } from '../../ui/FormBody';
import { FormTextField } from '../../ui/FormTextField';
import { normalizeForSearch, pluralize } from '../../ui/strings';
import { useToast } from '../../ui/Toast';
import { useOrg } from '../common/account';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { useAction } from '../common/useAction';
import { endMembership, MEMBERSHIP_ERROR_TEXTS } from '../org/membership';
import { selectMemberCount } from '../org/sortedDirectory';

function CloseOrgForm() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { name } = useOrg();
  const { control, handleSubmit } = useForm({ defaultValues: { typedName: '' } });
  const submit = useAction(
    handleSubmit(async () => {
      await dispatch(endMembership(callEndpoint(api.endpoints.closeOrg, undefined)));
      showToast(`${name} was closed`);
    }),
    { errorTexts: MEMBERSHIP_ERROR_TEXTS },
  );

  const footer = (
    <BottomBar>
      <ErrorText text={submit.errorText} />
      <Button label="Delete everything" variant="danger" isBusy={submit.isBusy} onPress={submit.run} />
    </BottomBar>
  );
  return (
    <FormBody footer={footer}>
      <Banner
        isRounded
        tone="danger"
        icon={TriangleAlert}
        text={`Every message, photo, file, task and form of ${name} will be deleted. This can't be undone.`}
      />
      <FormTextField
        control={control}
        name="typedName"
        label="Organization name"
        hint={`Type “${name}” to confirm.`}
        autoCorrect={false}
        validate={(typedName) =>
          normalizeForSearch(typedName.trim()) === normalizeForSearch(name)
            ? undefined
            : `That doesn't match. Type “${name}”.`
        }
      />
    </FormBody>
  );
}

export function CloseOrgScreen({ navigation }: ScreenProps<'CloseOrg'>) {
  const otherCount = useAppSelector(selectMemberCount) - 1;
  return (
    <MemberScreen title="Close organization">
      {otherCount > 0 ? (
        <EmptyState
          icon={Users}
          tone="neutral"
          title={`${pluralize(otherCount, 'other person is', 'other people are')} still here`}
          text="You can close an organization once you're its only member. Remove the others first."
        >
          <Button label="Go to members" variant="secondary" onPress={() => navigation.navigate('Members')} />
        </EmptyState>
      ) : (
        <CloseOrgForm />
      )}
    </MemberScreen>
  );
}
