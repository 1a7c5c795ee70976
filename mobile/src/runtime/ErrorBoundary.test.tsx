import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createScreenWrapper } from '../testing/createScreenWrapper';
import { ErrorBoundary } from './ErrorBoundary';

const error = new Error('render failed');

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Child = jest.fn(() => {
    throw error;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
    { wrapper: createScreenWrapper().wrapper },
  );
  return { onError, Child };
}

test('a rendering error is reported', () => {
  expect(renderFailingChild().onError).toHaveBeenCalledWith(error);
});

test('the user can reopen the app', () => {
  renderFailingChild().Child.mockReturnValue(<Text>Home</Text>);

  fireEvent.press(screen.getByLabelText('Reopen Aljihu'));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
