import { ApiError, MINUTE_MS } from '@aljihu/contracts';
import { createFakePlatform } from '@aljihu/dev/fakes/createFakePlatform';
import { ConnectionError } from '../platform/ConnectionError';
import { createApiClient } from './apiClient';
import { createDeviceKey } from './deviceKey';

function createClientFixture() {
  const platform = createFakePlatform();
  const onSessionRejected = jest.fn();
  const api = createApiClient({
    platform,
    deviceKey: createDeviceKey(platform),
    getCancelLabel: () => 'Cancel',
    onSessionRejected,
  });
  platform.firebase.interceptCalls('revokeDevice', () => ({ devices: [] }));
  const revokeDevice = (beforeSend) =>
    api.callSensitive(
      'revokeDevice',
      { deviceId: 'device-1' },
      { promptMessage: 'Remove', beforeSend },
    );
  return { ...platform, api, onSessionRejected, revokeDevice };
}

afterEach(() => jest.useRealTimers());

test('an auth call is signed without a prompt', async () => {
  const { api, biometrics, firebase } = createClientFixture();
  firebase.interceptCalls('getSupportContact', () => ({}));

  await api.callAuth('getSupportContact', {});

  expect(firebase.calls[0].request).toHaveProperty('signature');
  expect(biometrics.prompts).toEqual([]);
});

test('each sensitive call has its own prompt and requestId', async () => {
  const { biometrics, firebase, revokeDevice } = createClientFixture();

  await revokeDevice();
  await revokeDevice();

  const requestIds = firebase.calls.map(({ request }) => JSON.parse(request.payload).requestId);
  expect(new Set(requestIds).size).toBe(2);
  expect(biometrics.prompts).toHaveLength(2);
});

test.each(['cancelled', 'failed', 'no_passcode'])(
  'the prompt result %s sends nothing',
  async (reason) => {
    const { biometrics, firebase, revokeDevice } = createClientFixture();
    const beforeSend = jest.fn();
    biometrics.result = reason;

    await expect(revokeDevice(beforeSend)).rejects.toMatchObject({ name: 'PromptError', reason });

    expect(beforeSend).not.toHaveBeenCalled();
    expect(firebase.calls).toEqual([]);
  },
);

test('a prompt that succeeds after its timeout sends nothing', async () => {
  jest.useFakeTimers();
  const { biometrics, firebase, revokeDevice } = createClientFixture();
  biometrics.authenticate = () =>
    new Promise((resolve) => setTimeout(resolve, 2 * MINUTE_MS, 'success'));

  const outcome = revokeDevice().catch((error) => error);
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

  expect(await outcome).toMatchObject({ reason: 'timeout' });
  expect(firebase.calls).toEqual([]);
});

test('a failure of beforeSend sends nothing', async () => {
  const { firebase, revokeDevice } = createClientFixture();

  await expect(revokeDevice(() => Promise.reject(new Error('disk full')))).rejects.toThrow(
    'disk full',
  );

  expect(firebase.calls).toEqual([]);
});

test.each([
  [new ApiError('device_revoked', 'revoked device'), [['revoked']]],
  [new ApiError('unauthenticated', 'no ID token'), [['expired']]],
  [new ApiError('not_found', 'no document'), []],
  [new ConnectionError('no answer'), []],
])('%s calls onSessionRejected with %j', async (error, expectedCalls) => {
  const { api, firebase, onSessionRejected } = createClientFixture();
  firebase.interceptCalls('getProfile', () => Promise.reject(error));

  await expect(api.callWallet('getProfile', {})).rejects.toBe(error);

  expect(onSessionRejected.mock.calls).toEqual(expectedCalls);
});
