import { StyleSheet, View } from 'react-native';

import { countDays, formatCalendarDate } from '../../../ui/calendarDates';
import { useDateSheet } from '../../../ui/DateSheet';
import { Field, useInputBoxStyles } from '../../../ui/Field';
import { pluralize } from '../../../ui/strings';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import type { ControlProps } from './controlProps';

const ENDPOINTS = [
  { name: 'start', label: 'First day' },
  { name: 'end', label: 'Last day' },
] as const;

export function DateRangeControl({ frame, entry, onChange }: ControlProps) {
  const boxStyles = useInputBoxStyles();
  const { pickDate } = useDateSheet();
  const hasLargeText = useHasLargeText();
  const { start, end } = entry;
  return (
    <Field {...frame} hint={start && end && pluralize(countDays({ start, end }), 'day')}>
      <View style={[styles.endpoints, !hasLargeText && styles.row]}>
        {ENDPOINTS.map(({ name, label }) => {
          const date = entry[name];
          const dateText = date ? formatCalendarDate(date) : 'Choose';
          return (
            <Touchable
              key={name}
              label={`${frame.label}, ${label}: ${dateText}`}
              style={[boxStyles.box, styles.endpoint, !hasLargeText && styles.half, !!frame.error && boxStyles.invalid]}
              onPress={() =>
                pickDate({
                  title: label,
                  value: date,
                  initialDate: start ?? end,
                  onPick: (pickedDate) => onChange({ [name]: pickedDate }),
                  onClear: () => onChange({ [name]: undefined }),
                })
              }
            >
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text color={date ? 'text' : 'textMuted'}>{dateText}</Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  endpoints: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  endpoint: { paddingVertical: spacing.sm },
  half: { flex: 1 },
});
