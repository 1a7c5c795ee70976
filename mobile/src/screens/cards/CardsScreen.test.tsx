import { render, screen } from '@testing-library/react-native';
import { createScreenWrapper } from '../../testing/createScreenWrapper';
import { CardsScreen } from './CardsScreen';

test('contactless payment is marked "Coming soon"', async () => {
  const { platform, wrapper } = createScreenWrapper();
  platform.firebase.interceptCalls('listCards', () => ({ cards: [], pendingCards: [] }));

  render(<CardsScreen />, { wrapper });

  expect(await screen.findByText(/contactless/i)).toBeOnTheScreen();
  expect(screen.getByText('Coming soon')).toBeOnTheScreen();
});
