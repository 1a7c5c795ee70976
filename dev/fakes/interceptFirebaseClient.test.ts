import { ConnectionError } from '@aljihu/mobile/src/platform/ConnectionError';
import { createFakeFirebaseClient } from './createFakeFirebaseClient';
import { createFakePlatform } from './createFakePlatform';

function createPlatformWithServer() {
  const callServer = jest.fn(async () => 'response');
  const platform = createFakePlatform({
    connectFirebase: () => ({ ...createFakeFirebaseClient(), callFunction: callServer }),
  });
  const request = { operation: 'getHomeSummary', input: {} };
  const sendRequest = () => platform.firebase.callFunction('handleWalletCall', request, 1_000);
  return { ...platform, callServer, sendRequest };
}

test('a call made offline does not reach the server', async () => {
  const { network, callServer, sendRequest } = createPlatformWithServer();
  network.setOnline(false);

  await expect(sendRequest()).rejects.toThrow(ConnectionError);
  expect(callServer).not.toHaveBeenCalled();
});

test('a call whose response is dropped still reaches the server', async () => {
  const { firebase, callServer, sendRequest } = createPlatformWithServer();
  firebase.dropResponses('getHomeSummary');

  await expect(sendRequest()).rejects.toThrow(ConnectionError);
  expect(callServer).toHaveBeenCalledTimes(1);
});

test('calls succeed again after the fault is removed', async () => {
  const { firebase, sendRequest } = createPlatformWithServer();
  const removeFault = firebase.dropRequests('getHomeSummary');

  removeFault();

  await expect(sendRequest()).resolves.toBe('response');
});
