import { createFakeCrashReporter, createFakeStorage } from '@aljihu/dev/fakes/deviceFakes';
import { deleteApp, getApps } from 'firebase/app';
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';
import { ConnectionError } from '../ConnectionError';
import { createPinnedClients } from './createPinnedClients';

jest.mock('react-native-ssl-public-key-pinning', () => ({ initializeSslPinning: jest.fn() }));

const SETTINGS = {
  firebase: { apiKey: 'key', appId: 'app', projectId: 'demo-test' },
  partnerUrl: 'https://partner.example',
  pinsByHost: { 'partner.example': ['current', 'backup'] },
};
const REJECTION = { status: 'rejected', reason: expect.any(ConnectionError) };

/** Starts the clients, and at once makes one request of each kind. */
function sendEveryRequest(crashReporter = createFakeCrashReporter()) {
  const { firebase, partner } = createPinnedClients(SETTINGS, {
    crashReporter,
    secureStorage: createFakeStorage(),
  });
  return Promise.allSettled([
    firebase.callFunction('handleAuthCall', { operation: 'getSupportContact', input: {} }, 1_000),
    firebase.signIn('customToken'),
    partner.fetchCardPin({ url: 'https://partner.example/pin', token: 'token1' }),
  ]);
}

beforeEach(async () => {
  await Promise.all(getApps().map(deleteApp));
  globalThis.fetch = jest.fn(async () => new Response(null, { status: 503 }));
  jest.mocked(initializeSslPinning).mockResolvedValue();
});

test('each host is pinned with its backup pin', async () => {
  await sendEveryRequest();

  expect(initializeSslPinning).toHaveBeenCalledWith({
    'partner.example': { publicKeyHashes: ['current', 'backup'] },
  });
});

test('requests wait until pinning has initialized', async () => {
  let earlyRequestCount: number | undefined;
  jest.mocked(initializeSslPinning).mockImplementation(async () => {
    await new Promise(setImmediate);
    earlyRequestCount = jest.mocked(fetch).mock.calls.length;
  });

  await sendEveryRequest();

  expect(earlyRequestCount).toBe(0);
  expect(fetch).toHaveBeenCalledTimes(3);
});

test('no request is sent when pinning cannot initialize', async () => {
  jest.mocked(initializeSslPinning).mockRejectedValue(new Error('not linked'));

  expect(await sendEveryRequest()).toEqual([REJECTION, REJECTION, REJECTION]);
  expect(fetch).not.toHaveBeenCalled();
});

test("no request is sent through Expo's fetch", async () => {
  Object.defineProperty(fetch, Symbol.for('expo.builtin'), { value: true });

  expect(await sendEveryRequest()).toEqual([REJECTION, REJECTION, REJECTION]);
  expect(fetch).not.toHaveBeenCalled();
});

test('a pinning failure is sent to the crash reporter', async () => {
  const error = new Error('not linked');
  const crashReporter = createFakeCrashReporter();
  jest.mocked(initializeSslPinning).mockRejectedValue(error);

  await sendEveryRequest(crashReporter);

  expect(crashReporter.errors).toEqual([error]);
});
