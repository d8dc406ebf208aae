import { Avatar } from '../../../ui/Avatar';
import { Field } from '../../../ui/Field';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SelectField } from '../../../ui/SelectField';
import { usePicker } from '../../../ui/sheets/usePicker';
import { compareNames, formatPeopleCount } from '../../../ui/strings';
import { useCurrentMember } from '../../common/account';
import { useDirectory } from '../../org/directory';
import { listRecipients, useAudienceName, type Audience } from '../audience';

const AUDIENCE_OPTIONS = [
  { value: 'all', label: 'Everyone' },
  { value: 'teams', label: 'Selected teams' },
] as const;

interface AudienceFieldProps {
  value: Audience;
  recipientCount: number;
  error?: string;
  onChange: (changes: Partial<Audience>) => void;
}

export function AudienceField({ value, recipientCount, error, onChange }: AudienceFieldProps) {
  const showPicker = usePicker();
  const directory = useDirectory();
  const senderId = useCurrentMember().id;
  const audienceName = useAudienceName(value);
  const teams = Object.values(directory.teams).filter((team) => !team.deletedAt);

  function pickTeams() {
    const options = teams
      .sort((a, b) => compareNames(a.name, b.name))
      .map(({ id, name }) => ({
        id,
        title: name,
        subtitle: formatPeopleCount(
          listRecipients(directory.members, { audience: 'teams', teamIds: [id] }, senderId).length,
        ),
        leading: <Avatar name={name} isGroup />,
      }));
    showPicker({
      title: 'Teams',
      options,
      selectedIds: value.teamIds,
      isMultiple: true,
      onPick: (teamIds) => onChange({ teamIds }),
    });
  }

  function changeAudience(audience: Audience['audience']) {
    onChange({ audience });
    if (audience === 'teams' && teams.length > 0 && value.teamIds.length === 0) pickTeams();
  }

  const control = <SegmentedControl options={AUDIENCE_OPTIONS} value={value.audience} onChange={changeAudience} />;
  const feedback = { error, hint: `Reaches ${formatPeopleCount(recipientCount)}` };
  if (value.audience === 'all') {
    return (
      <Field label="Send to" {...feedback}>
        {control}
      </Field>
    );
  }
  if (teams.length === 0) {
    return (
      <Field label="Send to" error="There are no teams yet. An admin can add them in Settings.">
        {control}
      </Field>
    );
  }
  return (
    <>
      <Field label="Send to">{control}</Field>
      <SelectField
        label="Teams"
        placeholder="Choose teams"
        value={value.teamIds.length > 0 ? audienceName : undefined}
        onPress={pickTeams}
        {...feedback}
      />
    </>
  );
}
