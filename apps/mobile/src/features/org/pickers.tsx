import { useStore } from 'react-redux';

import type { Member } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import type { AppState } from '../../sync/types';
import { Avatar } from '../../ui/Avatar';
import { usePicker } from '../../ui/sheets/usePicker';
import { pluralize } from '../../ui/strings';
import { ROLE_LABELS } from '../common/account';
import { CHANNEL_LABELS, selectDirectory } from './directory';
import { selectActiveMembers, selectLocations, selectTeams } from './sortedDirectory';

interface MemberPickerOptions {
  title: string;
  selectedIds: string[];
  isMultiple?: boolean;
  /** Narrows the active members. */
  isEligible?: (member: Member) => boolean;
  onPick: (memberIds: string[]) => void;
}

/** Returns a function that opens a searchable list of active members. A multiple choice also offers whole teams. */
export function useMemberPicker(): (options: MemberPickerOptions) => void {
  const showPicker = usePicker();
  const store = useStore<AppState>();

  return ({ isEligible = () => true, ...options }) => {
    const state = store.getState();
    const { locations } = selectDirectory(state);
    const eligibleMembers = selectActiveMembers(state).filter(isEligible);
    const groups = (options.isMultiple ? selectTeams(state) : [])
      .map((team) => ({
        team,
        optionIds: eligibleMembers.filter((member) => member.teamIds.includes(team.id)).map((member) => member.id),
      }))
      .filter(({ optionIds }) => optionIds.length > 0)
      .map(({ team, optionIds }) => ({
        id: team.id,
        title: team.name,
        subtitle: pluralize(optionIds.length, 'person', 'people'),
        section: 'Teams',
        leading: <Avatar name={team.name} isGroup />,
        optionIds,
      }));
    showPicker({
      ...options,
      groups,
      options: eligibleMembers.map((member) => ({
        id: member.id,
        title: member.displayName,
        subtitle: locations[member.locationId ?? '']?.name ?? ROLE_LABELS[member.role],
        section: groups.length > 0 ? 'People' : undefined,
        leading: <Avatar name={member.displayName} />,
      })),
    });
  };
}

interface LocationPickerOptions {
  title: string;
  selectedId: string | undefined;
  /** The label of the choice that picks no location. */
  noneLabel: string;
  onPick: (locationId: string | undefined) => void;
}

/** Returns a function that opens the locations, grouped by channel. */
export function useLocationPicker(): (options: LocationPickerOptions) => void {
  const showPicker = usePicker();
  const sortedLocations = useAppSelector(selectLocations);

  return ({ title, selectedId, noneLabel, onPick }) => {
    const options = sortedLocations.map(({ id, name, channel }) => ({
      id,
      title: name,
      section: CHANNEL_LABELS[channel],
    }));
    showPicker({
      title,
      options: [{ id: '', title: noneLabel }, ...options],
      selectedIds: [selectedId ?? ''],
      onPick: ([id]) => onPick(id || undefined),
    });
  };
}
