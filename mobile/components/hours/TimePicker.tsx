import { toClockTime, toMinuteOfDay } from '@dwj/core/rules/local-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { palette } from '~/constants/tokens';
import { ActionButton } from '../ui/ActionButton';

/** Times are "HH:mm". */
export type TimePickerProps = { label: string; value: string; onChange: (time: string) => void };

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  // Only the face of the clock is read, in and out, so the phone's zone does not matter.
  const picker = {
    mode: 'time',
    minuteInterval: 5,
    value: new Date(2000, 0, 1, 0, toMinuteOfDay(value)),
    onValueChange: (_: unknown, date: Date) =>
      onChange(toClockTime(date.getHours() * 60 + date.getMinutes())),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <ActionButton
        variant="secondary"
        icon="clock-outline"
        label={value}
        spokenLabel={`${label} ${value}`}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      locale="en-ZA"
      accentColor={palette['accent-ink']}
      style={{ alignSelf: 'flex-start', minHeight: 48 }}
    />
  );
}
