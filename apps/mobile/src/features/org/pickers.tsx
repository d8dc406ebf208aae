import type { Channel, Member } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import type { PickerOption } from '../../ui/sheets/PickerContent';
import { usePicker } from '../../ui/sheets/usePicker';
import { compareNames, pluralize } from '../../ui/strings';
import { ROLE_LABELS } from '../common/account';
import { CHANNEL_LABELS, useDirectory } from './directory';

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
  const { members, teams, locations } = useDirectory();

  return ({ isEligible = () => true, ...options }) => {
    const eligibleMembers = Object.values(members)
      .filter((member) => member.active && isEligible(member))
      .sort((a, b) => compareNames(a.displayName, b.displayName));
    const groups = Object.values(options.isMultiple ? teams : {})
      .filter((team) => !team.deletedAt)
      .sort((a, b) => compareNames(a.name, b.name))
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
  const { locations } = useDirectory();

  return ({ title, selectedId, noneLabel, onPick }) => {
    const sortedLocations = Object.values(locations)
      .filter((location) => !location.deletedAt)
      .sort((a, b) => compareNames(a.name, b.name));
    const options = (Object.keys(CHANNEL_LABELS) as Channel[]).flatMap((channel): PickerOption[] =>
      sortedLocations
        .filter((location) => location.channel === channel)
        .map(({ id, name }) => ({ id, title: name, section: CHANNEL_LABELS[channel] })),
    );
    showPicker({
      title,
      options: [{ id: '', title: noneLabel }, ...options],
      selectedIds: [selectedId ?? ''],
      onPick: ([id]) => onPick(id || undefined),
    });
  };
}
