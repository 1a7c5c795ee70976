import { fireEvent, render, screen } from '@testing-library/react-native';
import { CodeField } from './CodeField';

test.each([
  ['', '482 913', '482913'],
  ['', 'Aljihu: 0803 123 4567 chose you. Code 482913 ends in 5 minutes', '482913'],
  ['111111', '111111482913', '482913'],
  ['111111', '11111', '11111'],
])('with value "%s", the text "%s" gives "%s"', (value, text, expectedCode) => {
  const onChangeText = jest.fn();
  render(<CodeField label="Code" value={value} onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onChangeText).toHaveBeenCalledWith(expectedCode);
});
