import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { PhotoRequestInput } from '../../../api/api.gen';
import { Banner } from '../../../ui/Banner';
import { formatPeopleCount, pluralize } from '../../../ui/strings';
import { SwitchRow } from '../../../ui/SwitchRow';
import { spacing } from '../../../ui/tokens';
import { useServerNow } from '../../common/account';
import { DueField } from '../../tasks/form/DueField';
import { buildDefaultRequest } from './defaultRequest';
import { validatePhotoRequest, type Reach } from './reach';
import { ScopeField } from './ScopeField';

const MAX_NAMED_LOCATION_COUNT = 3;

function isSelectionEmpty({ scope, channels, locationIds }: PhotoRequestInput): boolean {
  return (scope === 'channels' && channels.length === 0) || (scope === 'chosen' && locationIds.length === 0);
}

function describeReach({ locationCount, peopleCount }: Reach): string | undefined {
  if (locationCount === 0) return undefined;
  return `Asks ${pluralize(locationCount, 'location')} · ${formatPeopleCount(peopleCount)}`;
}

function describeUnreached(names: string[]): string {
  const hiddenCount = names.length - MAX_NAMED_LOCATION_COUNT;
  const suffix = hiddenCount > 0 ? ` and ${hiddenCount.toLocaleString()} more` : '';
  return `No recipient works at ${names.slice(0, MAX_NAMED_LOCATION_COUNT).join(', ')}${suffix}, so ${names.length === 1 ? 'it' : 'they'} won't be asked.`;
}

interface PhotoRequestFieldProps {
  value: PhotoRequestInput | undefined;
  reach: Reach | undefined;
  /** Until then, a selection that is still empty is no error. */
  hasSubmitted: boolean;
  onChange: (value: PhotoRequestInput | undefined) => void;
  onFieldLayout: (key: 'locations' | 'dueAt', event: LayoutChangeEvent) => void;
}

/** The part of the broadcast composer that turns a directive into a photo request. */
export function PhotoRequestField({ value, reach, hasSubmitted, onChange, onFieldLayout }: PhotoRequestFieldProps) {
  const now = useServerNow();
  const errors = value && reach && validatePhotoRequest(value, reach, now);

  return (
    <>
      <SwitchRow
        label="Ask each location for a photo"
        description="Your attachments are the reference, and a board shows who is done."
        value={value !== undefined}
        onChange={(isEnabled) => onChange(isEnabled ? buildDefaultRequest(now) : undefined)}
      />
      {errors && (
        <>
          <View onLayout={(event) => onFieldLayout('locations', event)} style={styles.scope}>
            <ScopeField
              value={value}
              hint={describeReach(reach)}
              error={hasSubmitted || !isSelectionEmpty(value) ? errors.locations : undefined}
              onChange={(changes) => onChange({ ...value, ...changes })}
            />
          </View>
          {reach.locationCount > 0 && reach.unreachedNames.length > 0 && (
            <Banner isRounded tone="warning" icon={TriangleAlert} text={describeUnreached(reach.unreachedNames)} />
          )}
          <View onLayout={(event) => onFieldLayout('dueAt', event)}>
            <DueField
              isRequired
              dueAt={value.dueAt}
              now={now}
              error={errors.dueAt}
              onChange={(dueAt) => dueAt && onChange({ ...value, dueAt })}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ scope: { gap: spacing.lg } });
