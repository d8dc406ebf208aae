import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';

import type { Channel } from '../../api/api.gen';
import { toCalendarDate } from '../../ui/calendarDates';
import { Chip, ChipRow } from '../../ui/Chip';
import { useDateSheet } from '../../ui/DateSheet';
import { usePicker } from '../../ui/sheets/usePicker';
import { compareNames } from '../../ui/strings';
import { CHANNEL_LABELS, CHANNEL_OPTIONS, useLocation } from '../org/directory';
import { useLocationPicker } from '../org/pickers';
import { useWorkspaces } from '../workspaces/useWorkspaces';
import { DATE_PRESETS, formatDateFilter, hasFilters, type DatePreset, type GalleryFilters } from './filters';

const CUSTOM_RANGE_ID = 'range';
const DATE_OPTIONS = [
  ...Object.entries(DATE_PRESETS).map(([id, { label }]) => ({ id, title: label })),
  { id: CUSTOM_RANGE_ID, title: 'Choose dates…' },
];

function FilterChip({ name, value, onPress }: { name: string; value: string | undefined; onPress: () => void }) {
  return (
    <Chip
      label={value ?? name}
      accessibilityLabel={`${name}: ${value ?? 'any'}`}
      isSelected={!!value}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}

export function FilterChips({
  filters,
  onChange,
}: {
  filters: GalleryFilters;
  onChange: (filters: GalleryFilters) => void;
}) {
  const { channel, locationId, dates, workspaceId } = filters;
  const showPicker = usePicker();
  const showLocationPicker = useLocationPicker();
  const { pickDateRange } = useDateSheet();
  const location = useLocation(locationId);
  const workspaces = useWorkspaces();
  const update = (changes: GalleryFilters) => onChange({ ...filters, ...changes });

  function pickOption(
    title: string,
    anyLabel: string,
    options: { id: string; title: string }[],
    selectedId: string | undefined,
    onPick: (id?: string) => void,
  ) {
    showPicker({
      title,
      options: [{ id: '', title: anyLabel }, ...options],
      selectedIds: [selectedId ?? ''],
      onPick: ([id]) => onPick(id || undefined),
    });
  }

  function pickChannel() {
    pickOption('Channel', 'All channels', CHANNEL_OPTIONS, channel, (id) =>
      update({ channel: id as Channel | undefined }),
    );
  }

  function pickLocation() {
    showLocationPicker({
      title: 'Location',
      noneLabel: 'All locations',
      selectedId: locationId,
      onPick: (id) => update({ locationId: id }),
    });
  }

  function pickDates() {
    const range = typeof dates === 'object' ? dates : undefined;
    pickOption('Date', 'Any date', DATE_OPTIONS, typeof dates === 'object' ? CUSTOM_RANGE_ID : dates, (id) => {
      if (id === CUSTOM_RANGE_ID)
        pickDateRange({
          maxDate: toCalendarDate(Date.now()),
          title: 'Choose dates',
          value: range,
          onPick: (pickedRange) => update({ dates: pickedRange }),
        });
      else update({ dates: id as DatePreset | undefined });
    });
  }

  function pickWorkspace() {
    const options = workspaces
      .map(({ id, name }) => ({ id, title: name }))
      .sort((a, b) => compareNames(a.title, b.title));
    pickOption('Workspace', 'All workspaces', options, workspaceId, (id) => update({ workspaceId: id }));
  }

  return (
    <ChipRow>
      <FilterChip name="Channel" value={channel && CHANNEL_LABELS[channel]} onPress={pickChannel} />
      <FilterChip name="Location" value={location?.name} onPress={pickLocation} />
      <FilterChip name="Date" value={dates && formatDateFilter(dates)} onPress={pickDates} />
      <FilterChip
        name="Workspace"
        value={workspaces.find(({ id }) => id === workspaceId)?.name}
        onPress={pickWorkspace}
      />
      {hasFilters(filters) && <Chip label="Clear" icon={X} onPress={() => onChange({})} />}
    </ChipRow>
  );
}
