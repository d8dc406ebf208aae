import { StyleSheet, View } from 'react-native';

import type { Channel, PhotoRequestInput, PhotoRequestScope } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/Field';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SelectField } from '../../../ui/SelectField';
import { usePicker } from '../../../ui/sheets/usePicker';
import { spacing } from '../../../ui/tokens';
import { formatNames } from '../../admin/labels';
import { CHANNEL_LABELS } from '../../org/directory';
import { selectLocations } from '../../org/sortedDirectory';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'channels', label: 'By channel' },
  { value: 'chosen', label: 'Choose' },
] as const;

interface ScopeFieldProps {
  value: PhotoRequestInput;
  hint?: string;
  error?: string;
  onChange: (changes: Partial<PhotoRequestInput>) => void;
}

export function ScopeField({ value: { scope, channels, locationIds }, onChange, ...feedback }: ScopeFieldProps) {
  const showPicker = usePicker();
  const locations = useAppSelector(selectLocations);
  const usedChannels = [...new Set(locations.map(({ channel }) => channel))];
  const chosenNames = formatNames(locations, locationIds);

  function pickLocations() {
    showPicker({
      title: 'Locations',
      options: locations.map(({ id, name, channel }) => ({ id, title: name, section: CHANNEL_LABELS[channel] })),
      selectedIds: locationIds,
      isMultiple: true,
      onPick: (pickedIds) => onChange({ scope: 'chosen', locationIds: pickedIds }),
    });
  }

  function changeScope(nextScope: PhotoRequestScope) {
    onChange({ scope: nextScope });
    if (nextScope === 'chosen' && locations.length > 0 && !chosenNames) pickLocations();
  }

  function toggleChannel(channel: Channel) {
    const otherChannels = channels.filter((other) => other !== channel);
    onChange({ channels: channels.includes(channel) ? otherChannels : [...channels, channel] });
  }

  return (
    <>
      <Field label="Locations" {...(scope !== 'chosen' && feedback)}>
        <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={changeScope} />
        {scope === 'channels' && (
          <View style={styles.channels}>
            {usedChannels.map((channel) => (
              <Chip
                key={channel}
                label={CHANNEL_LABELS[channel]}
                isSelected={channels.includes(channel)}
                onPress={() => toggleChannel(channel)}
              />
            ))}
          </View>
        )}
      </Field>
      {scope === 'chosen' && (
        <SelectField
          label="Chosen locations"
          placeholder="Choose locations"
          value={chosenNames}
          onPress={pickLocations}
          {...feedback}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ channels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
