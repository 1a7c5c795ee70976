import { ApiError } from '@aljihu/contracts';
import { createFakeStorage } from '@aljihu/dev/fakes/deviceFakes';
import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { ConnectionError } from '../ConnectionError';
import { createFirebaseClient } from './createFirebaseClient';
import { initializeFirebase } from './initializeFirebase';

type Responders = Record<string, () => Response | Promise<Response>>;

const TIMEOUT_MS = 1_000;
const TOKEN_LIFETIME_MS = 3_600_000;
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation();

const failConnection = () => Promise.reject(new TypeError('Network request failed'));
const sendNoResponse = () => new Promise<Response>(() => {});

/** Answers the real SDK's requests. Each key of responders is a part of a URL. */
function stubServer(overrides: Responders = {}) {
  const responders: Responders = {
    signInWithCustomToken: () =>
      Response.json({ idToken: 'id1', refreshToken: 'refresh1', expiresIn: '3600' }),
    lookup: () => Response.json({ users: [{ localId: 'user1' }] }),
    securetoken: failConnection,
    handleWalletCall: () => Response.json({ result: { balanceKobo: 500 } }),
    ...overrides,
  };
  fetchSpy.mockImplementation(async (url) => {
    const entry = Object.entries(responders).find(([part]) => (url as string).includes(part));
    return entry ? entry[1]() : failConnection();
  });
}

async function startClient(storage = createFakeStorage()) {
  await Promise.all(getApps().map(deleteApp));
  const services = initializeFirebase(
    { projectId: 'demo-test', apiKey: 'key' },
    getReactNativePersistence(storage),
  );
  const client = createFirebaseClient(Promise.resolve(services), storage);
  const callWallet = () =>
    client.callFunction('handleWalletCall', { operation: 'getHomeSummary', input: {} }, TIMEOUT_MS);
  return { client, storage, callWallet };
}

async function startSignedInClient() {
  const started = await startClient();
  await started.client.signIn('customToken');
  return started;
}

function listWalletRequests() {
  return fetchSpy.mock.calls.filter(([url]) => (url as string).includes('handleWalletCall'));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  stubServer();
});

test('a call carries the ID token and resolves with the result', async () => {
  const { callWallet } = await startSignedInClient();

  expect(await callWallet()).toEqual({ balanceKobo: 500 });
  expect(fetchSpy.mock.lastCall?.[1]?.headers).toMatchObject({ Authorization: 'Bearer id1' });
});

test("a refusal rejects with the server's ApiError", async () => {
  const { callWallet } = await startSignedInClient();
  const details = { code: 'rate_limited', parameters: { retryAfterSeconds: 30 } };
  stubServer({
    handleWalletCall: () =>
      Response.json({ error: { status: 'RESOURCE_EXHAUSTED', details } }, { status: 429 }),
  });

  const error = await callWallet().catch((reason: unknown) => reason);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject(details);
});

test.each([
  ['a lost connection', failConnection],
  ['a gateway error', () => new Response('<html>', { status: 502 })],
])('%s rejects with a ConnectionError', async (_description, handleWalletCall) => {
  const { callWallet } = await startSignedInClient();
  stubServer({ handleWalletCall });

  await expect(callWallet()).rejects.toThrow(ConnectionError);
});

test('a call with no answer times out', async () => {
  const { callWallet } = await startSignedInClient();
  stubServer({ handleWalletCall: sendNoResponse });

  const result = callWallet().catch((reason: unknown) => reason);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(await result).toBeInstanceOf(ConnectionError);
});

test('a token refresh with no network sends no call and keeps the session', async () => {
  const { client, callWallet } = await startSignedInClient();
  jest.advanceTimersByTime(TOKEN_LIFETIME_MS);

  await expect(callWallet()).rejects.toThrow(ConnectionError);
  expect(listWalletRequests()).toEqual([]);
  expect(await client.restoreSession()).toBe('user1');
});

test('after a restart the session is restored while Firebase does not answer', async () => {
  const { storage } = await startSignedInClient();
  stubServer({ lookup: sendNoResponse });

  const { client } = await startClient(storage);

  expect(await client.restoreSession()).toBe('user1');
});

test('signing out removes the session from storage', async () => {
  const { client, storage } = await startSignedInClient();

  await client.signOut();

  expect([...storage.items.keys()]).toEqual([]);
});

test('a session that Firebase refuses at start-up is reported as ended', async () => {
  const { storage } = await startSignedInClient();
  stubServer({
    lookup: () => Response.json({ error: { message: 'USER_DISABLED' } }, { status: 400 }),
  });
  const { client } = await startClient(storage);

  await new Promise<void>((resolve) => client.subscribeToSessionEnd(resolve));

  expect(await client.restoreSession()).toBeNull();
});
