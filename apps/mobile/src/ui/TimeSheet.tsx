import { useState } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { formatTime } from './dates';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

const HOURS = Array.from({ length: 24 }, (_item, hours) => hours);
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));
const DEFAULT_TIME: TimeOfDay = { hours: 12, minutes: 0 };
const hourFormatter = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });

/** The date is arbitrary, and has no daylight saving change. */
const toDate = ({ hours, minutes }: TimeOfDay) => new Date(2000, 0, 1, hours, minutes);

export function formatTimeOfDay(time: TimeOfDay): string {
  return formatTime(toDate(time));
}

interface TimeSheetProps {
  value: TimeOfDay | undefined;
  /** The label of the button that picks undefined. Without it a time is required. */
  noneLabel?: string;
  onPick: (time: TimeOfDay | undefined) => void;
  close: () => void;
}

export function TimeSheet({ value, noneLabel, onPick, close }: TimeSheetProps) {
  const styles = useStyles();
  const [time, setTime] = useState(value ?? DEFAULT_TIME);

  function pickTime(pickedTime: TimeOfDay | undefined) {
    close();
    onPick(pickedTime);
  }

  return (
    <View style={styles.sheet}>
      <View role="radiogroup" aria-label="Hour" style={styles.hours}>
        {HOURS.map((hours) => (
          <Touchable
            key={hours}
            role="radio"
            aria-checked={hours === time.hours}
            onPress={() => setTime({ ...time, hours })}
            style={[styles.hour, hours === time.hours && styles.selectedHour]}
          >
            <Text
              variant="secondary"
              weight="medium"
              color={hours === time.hours ? 'onPrimary' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {hourFormatter.format(toDate({ hours, minutes: 0 }))}
            </Text>
          </Touchable>
        ))}
      </View>
      <SegmentedControl
        options={MINUTE_OPTIONS}
        value={String(time.minutes).padStart(2, '0')}
        onChange={(minutes) => setTime({ ...time, minutes: Number(minutes) })}
      />
      <Button label={`Use ${formatTimeOfDay(time)}`} onPress={() => pickTime(time)} />
      {noneLabel !== undefined && <Button label={noneLabel} variant="secondary" onPress={() => pickTime(undefined)} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: { gap: 10, paddingHorizontal: spacing.lg },
  hours: { flexDirection: 'row', flexWrap: 'wrap' },
  hour: { width: '16.66%', minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.control },
  selectedHour: { backgroundColor: colors.primary },
}));
