import { act, render, screen } from '@testing-library/react-native';
import { createScreenWrapper } from '../../testing/createScreenWrapper';
import { Sheet } from './Sheet';

beforeEach(() => jest.useFakeTimers());

test('a sheet that closes before its first layout does not stay open', async () => {
  const { wrapper } = createScreenWrapper();
  const onClose = jest.fn();
  render(<Sheet isOpen title="Card fee" onClose={onClose} />, { wrapper });
  expect(screen.getByText('Card fee')).toBeOnTheScreen();

  screen.rerender(<Sheet isOpen={false} title="Card fee" onClose={onClose} />);
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.queryByText('Card fee')).not.toBeOnTheScreen();
});
