import { render, screen } from '@testing-library/react-native';
import { createScreenWrapper } from '../../testing/createScreenWrapper';
import { Avatar } from './Avatar';

test.each([
  ['Ada Obi', 'AO'],
  ['Glo', 'GL'],
  ['Ikeja (IKEDC)', 'IK'],
])('the initials of %s are %s', (name, expectedInitials) => {
  render(<Avatar name={name} />, { wrapper: createScreenWrapper().wrapper });

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
