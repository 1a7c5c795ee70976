import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const onSelect = jest.fn();
  render(
    <NativeDatePicker
      day="2027-01-08"
      maximumDay="2027-01-31"
      language="yo"
      colorScheme="dark"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  return { onSelect, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

test("days are shown as dates in the phone's time zone", () => {
  const { picker } = renderPicker();

  expect(picker.props).toMatchObject({
    value: new Date(2027, 0, 8),
    maximumDate: new Date(2027, 0, 31),
  });
});

test('a selection is reported as its calendar day, at any time of day', () => {
  const { onSelect, picker } = renderPicker();

  fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 3, 0, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-01-03');
});
