import { memo, type ComponentType } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { FormField, FormFieldType } from '../../../api/api.gen';
import { MAX_ATTACHMENT_COUNT } from '../../media/attachment';
import { listPhotos, type Entries, type Entry } from '../rules/entries';
import { selectErrorsAt, type FieldErrors } from '../rules/errorCodes';
import type { ControlProps } from './controlProps';
import { DateRangeControl } from './DateRangeControl';
import { getFieldErrorText } from './errorTexts';
import { LineItemsControl } from './LineItemsControl';
import { ChoiceControl, DateControl, PhotoControl } from './pickedControls';
import { MoneyControl, NumberControl, TextControl } from './typedControls';

const CONTROLS: Record<FormFieldType, ComponentType<ControlProps>> = {
  text: TextControl,
  number: NumberControl,
  money: MoneyControl,
  date: DateControl,
  date_range: DateRangeControl,
  choice: ChoiceControl,
  photo: PhotoControl,
  line_items: LineItemsControl,
};

const EMPTY_ENTRY: Entry = {};

/** Must keep its identity between renders. */
type UpdateEntries = (update: (current: Entries) => Entries) => void;

type FieldControlProps = Omit<ControlProps, 'frame' | 'onChange'> & { onChange: UpdateEntries };

// A keystroke renders one field of up to fifty.
const FieldControl = memo(
  function FieldControl({ onChange, ...props }: FieldControlProps) {
    const { field, entry, errors, currency } = props;
    const Control = CONTROLS[field.type];
    const error = getFieldErrorText(field.type, errors[''], { typedText: entry.text, currency });
    return (
      <Control
        {...props}
        frame={{ label: field.label || 'Untitled field', isOptional: !field.required, error }}
        onChange={(update) =>
          onChange((entries) => {
            const current = entries[field.key] ?? EMPTY_ENTRY;
            return {
              ...entries,
              [field.key]: { ...current, ...(typeof update === 'function' ? update(current) : update) },
            };
          })
        }
      />
    );
  },
  ({ errors: previousErrors, ...previous }, { errors, ...next }) =>
    shallowEqual(previous, next) && shallowEqual(previousErrors, errors),
);

interface FormFieldsProps {
  fields: FormField[];
  entries: Entries;
  errors: FieldErrors;
  currency: string;
  onChange: UpdateEntries;
  onFieldLayout?: (key: string, event: LayoutChangeEvent) => void;
}

/** The controls of a form, as children of a FormBody. */
export function FormFields({ fields, entries, errors, currency, onChange, onFieldLayout }: FormFieldsProps) {
  const remainingPhotoCount = MAX_ATTACHMENT_COUNT - listPhotos(fields, entries).length;
  return fields.map((field) => (
    <View key={field.key} onLayout={(event) => onFieldLayout?.(field.key, event)}>
      <FieldControl
        field={field}
        entry={entries[field.key] ?? EMPTY_ENTRY}
        errors={selectErrorsAt(errors, field.key)}
        currency={currency}
        remainingPhotoCount={remainingPhotoCount}
        onChange={onChange}
      />
    </View>
  ));
}
