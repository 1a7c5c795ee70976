import type { DatePickerProps } from '@aljihu/mobile/src/platform/Platform';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

/** A test selects a day with `fireEvent.changeText(getByLabelText('Date picker'), '2027-01-31')`. */
export function FakeDatePicker({ day, onSelect, onDismiss }: DatePickerProps): ReactNode {
  return (
    <TextInput
      accessibilityLabel="Date picker"
      value={day}
      onChangeText={onSelect}
      onBlur={onDismiss}
    />
  );
}
