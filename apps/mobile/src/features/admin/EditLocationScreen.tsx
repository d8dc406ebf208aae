import { useController, useForm } from 'react-hook-form';

import { api, type Channel, type Location, type LocationInput } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { SelectField } from '../../ui/SelectField';
import { usePicker } from '../../ui/sheets/usePicker';
import type { ScreenProps } from '../common/feature';
import { CHANNEL_LABELS, CHANNEL_OPTIONS, updateDirectory, useLocation } from '../org/directory';
import { EditorScreen } from '../org/EditorScreen';
import { NameField } from '../org/NameField';

export function EditLocationScreen({ route }: ScreenProps<'EditLocation'>) {
  const dispatch = useAppDispatch();
  const showPicker = usePicker();
  const location = useLocation(route.params?.locationId);
  const form = useForm<LocationInput>({
    defaultValues: { name: location?.name ?? '', channel: location?.channel ?? 'retail' },
  });
  const channel = useController({ control: form.control, name: 'channel' }).field;

  async function storeResponse(request: AppThunk<Promise<Location>>) {
    dispatch(updateDirectory('locations', [await dispatch(request)]));
  }

  const saveLocation = (values: LocationInput) =>
    storeResponse(
      location
        ? callEndpoint(api.endpoints.updateLocation, { id: location.id, locationChanges: values })
        : callEndpoint(api.endpoints.createLocation, { locationInput: values }),
    );

  return (
    <EditorScreen
      title={location ? 'Edit location' : 'New location'}
      form={form}
      submitLabel={location ? 'Save' : 'Add location'}
      save={saveLocation}
      duplicateName={{ field: 'name', text: 'Another location already has this name.' }}
      deletion={
        location && {
          confirmation: {
            title: `Delete ${location.name}?`,
            text: 'Its people will have no location. Photos and messages keep its name.',
            confirmLabel: 'Delete location',
          },
          run: () => storeResponse(callEndpoint(api.endpoints.deleteLocation, { id: location.id })),
        }
      }
    >
      <NameField
        control={form.control}
        name="name"
        label="Name"
        placeholder="For example, Downtown"
        blankError="Give the location a name."
        autoFocus={!location}
      />
      <SelectField
        label="Channel"
        hint="The gallery groups photos by channel."
        placeholder="Choose a channel"
        value={CHANNEL_LABELS[channel.value]}
        onPress={() =>
          showPicker({
            title: 'Channel',
            options: CHANNEL_OPTIONS,
            selectedIds: [channel.value],
            onPick: ([id]) => channel.onChange(id as Channel),
          })
        }
      />
    </EditorScreen>
  );
}
