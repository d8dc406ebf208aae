import { useController, useForm } from 'react-hook-form';

import { useAppDispatch } from '../../sync/hooks';
import { Field } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ScreenProps } from '../common/feature';
import { EditorScreen } from '../org/EditorScreen';
import { createInvite } from './inviteApi';
import { InvitePresetFields, type InviteFormValues } from './InvitePresetFields';
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from './labels';

const MAX_USES = 2000;
const ROLE_SEGMENTS = ROLE_OPTIONS.map(({ id, title }) => ({ value: id, label: title }));

function validateMaxUses(typedCount: string): string | undefined {
  const count = Number(typedCount);
  if (Number.isInteger(count) && count >= 2 && count <= MAX_USES) return undefined;
  return `Enter a whole number from 2 to ${MAX_USES}.`;
}

export function CreateInviteScreen({ navigation }: ScreenProps<'CreateInvite'>) {
  const dispatch = useAppDispatch();
  const form = useForm<InviteFormValues>({
    defaultValues: {
      role: 'member',
      isMultiUse: false,
      typedMaxUses: '10',
      locationId: '',
      teamIds: [],
      workspaceIds: [],
    },
  });
  const { control } = form;
  const role = useController({ control, name: 'role' }).field;
  const isMultiUse = useController({ control, name: 'isMultiUse' }).field;
  const hasUseLimitField = role.value === 'member' && isMultiUse.value;

  const saveInvite = ({ typedMaxUses, locationId, teamIds, workspaceIds }: InviteFormValues) =>
    dispatch(
      createInvite({
        role: role.value,
        maxUses: hasUseLimitField ? Number(typedMaxUses) : 1,
        locationId: locationId || undefined,
        teamIds,
        workspaceIds,
      }),
    );

  return (
    <EditorScreen
      title="Invite people"
      form={form}
      submitLabel="Create invite"
      save={saveInvite}
      onSaved={(invite) => navigation.replace('Invite', { inviteId: invite.id })}
    >
      <Field label="Role" hint={`${ROLE_DESCRIPTIONS[role.value]}.`}>
        <SegmentedControl options={ROLE_SEGMENTS} value={role.value} onChange={role.onChange} />
      </Field>
      {role.value === 'member' && (
        <SwitchRow
          label="Several people"
          description="One code for a whole store or season."
          value={isMultiUse.value}
          onChange={isMultiUse.onChange}
        />
      )}
      {hasUseLimitField && (
        <FormTextField
          control={control}
          name="typedMaxUses"
          label="How many people"
          inputMode="numeric"
          selectTextOnFocus
          validate={validateMaxUses}
        />
      )}
      <InvitePresetFields control={control} />
    </EditorScreen>
  );
}
