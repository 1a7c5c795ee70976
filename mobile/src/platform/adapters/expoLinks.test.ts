import { Linking } from 'react-native';
import { expoLinks } from './expoLinks';

const CHECKOUT_URL = 'aljihu://checkout/abc';

test('getInitialUrl returns the link that started the app', async () => {
  jest.mocked(Linking).getInitialURL.mockResolvedValue(CHECKOUT_URL);

  expect(await expoLinks.getInitialUrl()).toBe(CHECKOUT_URL);
});

test('a subscriber receives a link that arrives while the app is open', () => {
  const listener = jest.fn();
  expoLinks.subscribe(listener);

  jest.mocked(Linking).addEventListener.mock.lastCall?.[1]({ url: CHECKOUT_URL });

  expect(listener).toHaveBeenCalledWith(CHECKOUT_URL);
});
