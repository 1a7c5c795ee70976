import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useCallback, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../Platform';

const DAY_FORMAT = 'YYYY-MM-DD';

// The picker works in the phone's time zone, so a day converts to and from local midnight.
function parseDay(day: string): Date {
  return moment(day, DAY_FORMAT).toDate();
}

export function NativeDatePicker({
  day,
  minimumDay,
  maximumDay,
  language,
  colorScheme,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  // On Android a new handler resets the open dialog to `value`.
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => onSelect(moment(date).format(DAY_FORMAT)),
    [onSelect],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseDay(day)}
      minimumDate={minimumDay ? parseDay(minimumDay) : undefined}
      maximumDate={maximumDay ? parseDay(maximumDay) : undefined}
      locale={`${language}-NG`}
      themeVariant={colorScheme}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  );
}
