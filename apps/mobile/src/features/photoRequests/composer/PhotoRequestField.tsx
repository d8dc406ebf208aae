import { addDays } from 'date-fns/addDays';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { PhotoRequestInput } from '../../../api/api.gen';
import { Banner } from '../../../ui/Banner';
import { formatPeopleCount, pluralize } from '../../../ui/strings';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useServerNow } from '../../common/account';
import { buildDueAt } from '../../tasks/dueTime';
import { DueField } from '../../tasks/form/DueField';
import { validatePhotoRequest, type Reach } from './reach';
import { ScopeField } from './ScopeField';

const MAX_NAMED_LOCATION_COUNT = 3;

function describeUnreached(names: string[]): string {
  const hiddenCount = names.length - MAX_NAMED_LOCATION_COUNT;
  const suffix = hiddenCount > 0 ? ` and ${hiddenCount.toLocaleString()} more` : '';
  return `No recipient works at ${names.slice(0, MAX_NAMED_LOCATION_COUNT).join(', ')}${suffix}, so ${names.length === 1 ? 'it' : 'they'} won't be asked.`;
}

interface PhotoRequestFieldProps {
  value: PhotoRequestInput | undefined;
  reach: Reach | undefined;
  onChange: (value: PhotoRequestInput | undefined) => void;
}

/** The part of the broadcast composer that turns a directive into a photo request. */
export function PhotoRequestField({ value, reach, onChange }: PhotoRequestFieldProps) {
  const now = useServerNow();
  const errors = value && reach && validatePhotoRequest(value, reach, now);

  function toggleRequest(isEnabled: boolean) {
    const dueAt = buildDueAt(addDays(now, 1), undefined);
    onChange(isEnabled ? { scope: 'all', channels: [], locationIds: [], dueAt } : undefined);
  }

  return (
    <>
      <SwitchRow
        label="Ask each location for a photo"
        description="Your attachments are the reference, and a board shows who is done."
        value={value !== undefined}
        onChange={toggleRequest}
      />
      {errors && (
        <>
          <ScopeField
            value={value}
            hint={`Asks ${pluralize(reach.locationCount, 'location')} · ${formatPeopleCount(reach.peopleCount)}`}
            error={errors.locations}
            onChange={(changes) => onChange({ ...value, ...changes })}
          />
          {reach.locationCount > 0 && reach.unreachedNames.length > 0 && (
            <Banner isRounded tone="warning" icon={TriangleAlert} text={describeUnreached(reach.unreachedNames)} />
          )}
          <DueField
            isRequired
            dueAt={value.dueAt}
            now={now}
            error={errors.dueAt}
            onChange={(dueAt) => dueAt && onChange({ ...value, dueAt })}
          />
        </>
      )}
    </>
  );
}
