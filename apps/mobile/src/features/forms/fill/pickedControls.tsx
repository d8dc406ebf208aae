import Calendar from 'lucide-react-native/icons/calendar';

import { formatCalendarDate } from '../../../ui/calendarDates';
import { useDateSheet } from '../../../ui/DateSheet';
import { Field } from '../../../ui/Field';
import { SelectField } from '../../../ui/SelectField';
import { usePicker } from '../../../ui/sheets/usePicker';
import { AttachmentStrip } from '../../media/AttachmentStrip';
import { useAttachmentPicker } from '../../media/useAttachmentPicker';
import type { ControlProps } from './controlProps';

export function ChoiceControl({ field, frame, entry, onChange }: ControlProps) {
  const showPicker = usePicker();
  const titles = new Set(field.options?.filter((option) => option.trim() !== ''));
  const options = [...titles].map((option) => ({ id: option, title: option }));
  return (
    <SelectField
      {...frame}
      placeholder="Choose"
      value={entry.option}
      onPress={() =>
        showPicker({
          title: frame.label,
          options: field.required ? options : [...options, { id: '', title: 'No answer' }],
          selectedIds: [entry.option ?? ''],
          onPick: ([option]) => onChange({ option: option || undefined }),
        })
      }
    />
  );
}

export function DateControl({ frame, entry, onChange }: ControlProps) {
  const { pickDate } = useDateSheet();
  return (
    <SelectField
      {...frame}
      icon={Calendar}
      placeholder="Choose a date"
      value={entry.date && formatCalendarDate(entry.date)}
      onPress={() =>
        pickDate({
          title: frame.label,
          value: entry.date,
          onPick: (date) => onChange({ date }),
          onClear: () => onChange({ date: undefined }),
        })
      }
    />
  );
}

export function PhotoControl({ frame, entry, remainingPhotoCount, onChange }: ControlProps) {
  const { openMenu } = useAttachmentPicker({
    accepts: 'photos',
    maxCount: remainingPhotoCount,
    onPicked: (picked) => onChange(({ photos = [] }) => ({ photos: [...photos, ...picked] })),
  });
  return (
    <Field {...frame} hint={remainingPhotoCount > 0 ? undefined : 'This form has as many photos as it can hold.'}>
      <AttachmentStrip
        attachments={entry.photos ?? []}
        onRemove={(photoId) => onChange(({ photos }) => ({ photos: photos?.filter(({ id }) => id !== photoId) }))}
        addAction={remainingPhotoCount > 0 ? { label: 'Add photo', onPress: openMenu } : undefined}
      />
    </Field>
  );
}
