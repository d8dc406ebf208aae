import { useForm } from 'react-hook-form';

import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { useCurrentMember } from '../common/account';
import { EditorScreen } from '../org/EditorScreen';
import { storeMember } from '../org/membership';
import { DISPLAY_NAME_FIELD, NameField } from '../org/NameField';

export function EditProfileScreen() {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { displayName: useCurrentMember().displayName } });

  async function saveProfile({ displayName }: { displayName: string }) {
    const profileChanges = { displayName: displayName.trim() };
    dispatch(storeMember(await dispatch(callEndpoint(api.endpoints.updateProfile, { profileChanges }))));
  }

  return (
    <EditorScreen title="Profile" form={form} save={saveProfile}>
      <NameField control={form.control} {...DISPLAY_NAME_FIELD} />
    </EditorScreen>
  );
}
