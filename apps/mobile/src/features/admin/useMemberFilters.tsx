import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import type { Member } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Chip, ChipRow } from '../../ui/Chip';
import type { PickerOption } from '../../ui/sheets/PickerContent';
import { usePicker } from '../../ui/sheets/usePicker';
import { selectLocations, selectTeams } from '../org/sortedDirectory';
import { ROLE_OPTIONS, toPickerOptions } from './labels';

const ANY = '';
const NONE = 'none';

interface MemberFilter {
  label: string;
  options: PickerOption[];
  /** Returns the IDs of the options that a member matches. */
  getOptionIds: (member: Member) => string[];
}

/** Returns the `filters` of a SearchableList of members. */
export function useMemberFilters() {
  const showPicker = usePicker();
  const teams = useAppSelector(selectTeams);
  const locations = useAppSelector(selectLocations);
  const [selectedIdsByLabel, setSelectedIdsByLabel] = useState<Partial<Record<string, string>>>({});

  const definitions: MemberFilter[] = [
    { label: 'Role', options: ROLE_OPTIONS, getOptionIds: ({ role }) => [role] },
    {
      label: 'Team',
      options: [{ id: NONE, title: 'No team' }, ...toPickerOptions(teams)],
      getOptionIds: ({ teamIds }) => (teamIds.length > 0 ? teamIds : [NONE]),
    },
    {
      label: 'Location',
      options: [{ id: NONE, title: 'No location' }, ...toPickerOptions(locations)],
      getOptionIds: ({ locationId }) => [locationId ?? NONE],
    },
  ];
  const filters = definitions.map((filter) => ({
    ...filter,
    selected: filter.options.find(({ id }) => id === selectedIdsByLabel[filter.label]),
  }));

  const chips = (
    <ChipRow>
      {filters.map(({ label, options, selected }) => (
        <Chip
          key={label}
          label={selected?.title ?? label}
          accessibilityLabel={`${label} filter: ${selected?.title ?? 'all'}`}
          isSelected={selected !== undefined}
          trailingIcon={ChevronDown}
          onPress={() =>
            showPicker({
              title: label,
              options: [{ id: ANY, title: 'All' }, ...options],
              selectedIds: [selected?.id ?? ANY],
              onPick: ([id]) => setSelectedIdsByLabel((previous) => ({ ...previous, [label]: id })),
            })
          }
        />
      ))}
    </ChipRow>
  );
  return {
    chips,
    isMatch: (member: Member) =>
      filters.every(({ selected, getOptionIds }) => !selected || getOptionIds(member).includes(selected.id)),
    clear: () => setSelectedIdsByLabel({}),
  };
}
