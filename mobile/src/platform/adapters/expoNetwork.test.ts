import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { expoNetwork } from './expoNetwork';

jest.mock('expo-network');

test.each([
  ['airplane mode', { isConnected: false, isInternetReachable: false }, false],
  ['a connection with no internet', { isConnected: true, isInternetReachable: false }, false],
  ['a working connection', { isConnected: true, isInternetReachable: true }, true],
  ['an unknown state', {}, true],
])('isOnline reports %s', async (_description, state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await expoNetwork.isOnline()).toBe(expected);
});

test('a subscriber receives a lost connection', () => {
  const listener = jest.fn();
  expoNetwork.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(addNetworkStateListener).mockReturnValue(subscription);
  const unsubscribe = expoNetwork.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
