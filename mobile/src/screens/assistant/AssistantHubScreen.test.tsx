import { fireEvent, render, screen } from '@testing-library/react-native';
import { createScreenWrapper } from '../../testing/createScreenWrapper';
import { AssistantHubScreen } from './AssistantHubScreen';

test.each([
  ['Remembers', 'No saved numbers yet'],
  ['Watching', 'No reminders yet'],
  ['Done', 'No completed drafts yet'],
  ['Needs you', 'Nothing needs you now'],
])('the empty %s tab shows its message', async (tabLabel, expectedMessage) => {
  const { platform, wrapper } = createScreenWrapper();
  platform.firebase.interceptCalls('listAssistantItems', () => ({ items: [], serverTime: 0 }));
  render(<AssistantHubScreen />, { wrapper });

  fireEvent.press(screen.getByLabelText(tabLabel));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
