import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { api, type Team } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { SelectField } from '../../ui/SelectField';
import { formatPeopleCount } from '../../ui/strings';
import type { ScreenProps } from '../common/feature';
import { updateDirectory, useDirectory } from '../org/directory';
import { EditorScreen } from '../org/EditorScreen';
import { NameField } from '../org/NameField';
import { useMemberPicker } from '../org/pickers';
import { selectActiveMembers } from '../org/sortedDirectory';
import { MemberNames } from './MemberNames';

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  const excluded = new Set(excludedIds);
  return ids.filter((id) => !excluded.has(id));
}

export function EditTeamScreen({ route }: ScreenProps<'EditTeam'>) {
  const dispatch = useAppDispatch();
  const pickMembers = useMemberPicker();
  const directory = useDirectory();
  const team = route.params && directory.teams[route.params.teamId];
  const members = useAppSelector(selectActiveMembers);
  const [initialIds] = useState(() =>
    members.filter((member) => team && member.teamIds.includes(team.id)).map((member) => member.id),
  );
  const form = useForm({ defaultValues: { name: team?.name ?? '', memberIds: initialIds } });
  const memberIdsField = useController({ control: form.control, name: 'memberIds' }).field;
  const memberIds = memberIdsField.value.filter((id) => directory.members[id]?.active);

  async function storeResponse(request: AppThunk<Promise<Team>>) {
    dispatch(updateDirectory('teams', [await dispatch(request)]));
  }

  function saveTeam({ name }: { name: string }) {
    if (!team) return storeResponse(callEndpoint(api.endpoints.createTeam, { teamInput: { name, memberIds } }));
    // Sending only the difference keeps whoever joined the team while this form was open.
    const teamChanges = {
      name,
      addMemberIds: subtractIds(memberIds, initialIds),
      removeMemberIds: subtractIds(initialIds, memberIds),
    };
    return storeResponse(callEndpoint(api.endpoints.updateTeam, { id: team.id, teamChanges }));
  }

  return (
    <EditorScreen
      title={team ? 'Edit team' : 'New team'}
      form={form}
      submitLabel={team ? 'Save' : 'Create team'}
      save={saveTeam}
      duplicateName={{ field: 'name', text: 'Another team already has this name.' }}
      deletion={
        team && {
          confirmation: {
            title: `Delete ${team.name}?`,
            text: 'Its people stay in the organization. Broadcasts that were sent to it keep its name.',
            confirmLabel: 'Delete team',
          },
          run: () => storeResponse(callEndpoint(api.endpoints.deleteTeam, { id: team.id })),
        }
      }
    >
      <NameField
        control={form.control}
        name="name"
        label="Name"
        placeholder="For example, East"
        blankError="Give the team a name."
        autoFocus={!team}
      />
      <SelectField
        label="Members"
        isOptional
        icon={Users}
        placeholder="Choose people"
        value={memberIds.length > 0 ? formatPeopleCount(memberIds.length) : undefined}
        onPress={() =>
          pickMembers({ title: 'Members', isMultiple: true, selectedIds: memberIds, onPick: memberIdsField.onChange })
        }
      />
      <MemberNames members={members} memberIds={memberIds} />
    </EditorScreen>
  );
}
