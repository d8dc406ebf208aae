import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import { useController, type Control } from 'react-hook-form';

import type { Role } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import type { LucideIcon } from '../../ui/Icon';
import { SelectField } from '../../ui/SelectField';
import { usePicker } from '../../ui/sheets/usePicker';
import { compareNames } from '../../ui/strings';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { useLocationPicker } from '../org/pickers';
import { selectLocations, selectTeams } from '../org/sortedDirectory';
import { workspaceApi } from '../workspaces/workspaceApi';
import { formatNames, toPickerOptions } from './labels';

export interface InviteFormValues {
  role: Role;
  isMultiUse: boolean;
  typedMaxUses: string;
  /** Empty for no location. */
  locationId: string;
  teamIds: string[];
  workspaceIds: string[];
}

interface PresetProps {
  control: Control<InviteFormValues>;
}

interface RecordsFieldProps extends PresetProps {
  name: 'teamIds' | 'workspaceIds';
  label: string;
  icon: LucideIcon;
  records: { id: string; name: string }[];
}

function RecordsField({ control, name, label, icon, records }: RecordsFieldProps) {
  const showPicker = usePicker();
  const { value, onChange } = useController({ control, name }).field;
  if (records.length === 0) return null;
  const options = toPickerOptions(records);
  return (
    <SelectField
      label={label}
      isOptional
      icon={icon}
      placeholder="None"
      value={formatNames(records, value)}
      onPress={() => showPicker({ title: label, isMultiple: true, options, selectedIds: value, onPick: onChange })}
    />
  );
}

function LocationField({ control }: PresetProps) {
  const pickLocation = useLocationPicker();
  const locations = useAppSelector(selectLocations);
  const { value, onChange } = useController({ control, name: 'locationId' }).field;
  if (locations.length === 0) return null;
  return (
    <SelectField
      label="Location"
      isOptional
      icon={MapPin}
      placeholder="None"
      value={formatNames(locations, [value])}
      onPress={() =>
        pickLocation({ title: 'Location', selectedId: value, noneLabel: 'None', onPick: (id) => onChange(id ?? '') })
      }
    />
  );
}

/** What a person receives on joining. A field is absent while the organization has nothing to choose from. */
export function InvitePresetFields({ control }: PresetProps) {
  const teams = useAppSelector(selectTeams);
  const workspacesQuery = workspaceApi.useGetAllOrgWorkspacesQuery();
  useRetryOnReconnect(workspacesQuery);
  const workspaces = [...(workspacesQuery.data ?? [])].sort((a, b) => compareNames(a.name, b.name));
  return (
    <>
      <LocationField control={control} />
      <RecordsField control={control} name="teamIds" label="Teams" icon={Users} records={teams} />
      <RecordsField
        control={control}
        name="workspaceIds"
        label="Workspaces"
        icon={MessagesSquare}
        records={workspaces}
      />
    </>
  );
}
