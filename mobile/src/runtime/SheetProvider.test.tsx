import { render, screen } from '@testing-library/react-native';
import { Sheet, Text } from '../components/ui';
import { createScreenWrapper } from '../testing/createScreenWrapper';

function ScreenWithSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <>
      <Text>Screen content</Text>
      <Sheet isOpen={isOpen} title="Sheet title" onClose={jest.fn()} />
    </>
  );
}

beforeEach(async () => {
  render(<ScreenWithSheet isOpen />, { wrapper: createScreenWrapper().wrapper });
  await screen.findByText('Sheet title');
});

test('a screen reader reaches only the open sheet', () => {
  expect(screen.getByText('Sheet title')).toBeVisible();
  expect(screen.queryByText('Screen content')).toBeNull();
});

test('a screen reader reaches the screen again after the sheet closes', () => {
  screen.rerender(<ScreenWithSheet isOpen={false} />);

  expect(screen.getByText('Screen content')).toBeVisible();
});
