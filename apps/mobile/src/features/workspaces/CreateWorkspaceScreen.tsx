import Users from 'lucide-react-native/icons/users';
import { useController, useForm } from 'react-hook-form';

import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { FormTextField } from '../../ui/FormTextField';
import { SelectField } from '../../ui/SelectField';
import { pluralize } from '../../ui/strings';
import { useDiscardPrompt } from '../../ui/useDiscardPrompt';
import { useCurrentMember } from '../common/account';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { useAction } from '../common/useAction';
import { useMemberPicker } from '../org/pickers';
import { selectMemberCount } from '../org/sortedDirectory';
import { SubmitBar } from '../org/SubmitBar';
import { WriteFormBody } from '../org/WriteFormBody';
import { storeWorkspaces } from './cacheUpdates';
import { WORKSPACE_NAME_FIELD } from './nameFields';

export function CreateWorkspaceScreen({ navigation }: ScreenProps<'CreateWorkspace'>) {
  const dispatch = useAppDispatch();
  const currentMember = useCurrentMember();
  const hasColleagues = useAppSelector(selectMemberCount) > 1;
  const pickMembers = useMemberPicker();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '', memberIds: [] as string[] } });
  const { value: memberIds, onChange: setMemberIds } = useController({ control, name: 'memberIds' }).field;
  const markSaved = useDiscardPrompt(formState.isDirty);

  const submit = useAction(
    handleSubmit(async ({ name }) => {
      const workspace = await dispatch(
        callEndpoint(api.endpoints.createWorkspace, { workspaceInput: { name: name.trim(), memberIds } }),
      );
      dispatch(storeWorkspaces([workspace]));
      markSaved();
      navigation.replace('Topics', { workspaceId: workspace.id });
    }),
  );

  return (
    <MemberScreen title="New workspace">
      <WriteFormBody
        footer={
          <SubmitBar
            label="Create workspace"
            isBusy={submit.isBusy}
            errorText={submit.errorText}
            onPress={submit.run}
          />
        }
      >
        <FormTextField control={control} name="name" {...WORKSPACE_NAME_FIELD} autoFocus />
        {hasColleagues && (
          <SelectField
            label="Members"
            icon={Users}
            placeholder="Choose people"
            value={memberIds.length > 0 ? `You and ${pluralize(memberIds.length, 'other')}` : undefined}
            onPress={() =>
              pickMembers({
                title: 'Members',
                isMultiple: true,
                selectedIds: memberIds,
                isEligible: ({ id }) => id !== currentMember.id,
                onPick: setMemberIds,
              })
            }
          />
        )}
      </WriteFormBody>
    </MemberScreen>
  );
}
