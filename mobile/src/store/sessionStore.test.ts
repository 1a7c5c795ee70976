import { createFakePlatform } from '@aljihu/dev/fakes/createFakePlatform';
import { createRuntime } from '../runtime/createRuntime';
import { DEVICE_KEY_STORAGE_KEY } from '../services/deviceKey';

async function createSignedInSession() {
  const platform = createFakePlatform();
  const { sessionStore, deviceKey } = createRuntime(platform);
  platform.firebase.interceptCalls('signOut', () => ({}));
  await deviceKey.preloadKey();
  await sessionStore.getState().startSession('user-1', { isFirstRun: false });
  return { platform, getSession: sessionStore.getState };
}

test('a stored session is restored with no call', async () => {
  const { platform } = await createSignedInSession();
  const { sessionStore } = createRuntime(platform);

  await sessionStore.getState().restoreSession();

  expect(sessionStore.getState().userId).toBe('user-1');
  expect(platform.firebase.calls).toEqual([]);
});

test.each([
  ['signed_out', true],
  ['expired', true],
  ['revoked', false],
])('a session that ends as %s keeps the device key: %s', async (reason, isKeyKept) => {
  const { platform, getSession } = await createSignedInSession();

  await getSession().endSession(reason);

  expect(platform.secureStorage.items.has(DEVICE_KEY_STORAGE_KEY)).toBe(isKeyKept);
});

test('sign-out cancels reminders', async () => {
  const { platform, getSession } = await createSignedInSession();
  await platform.notifications.replaceSchedule([{ id: 'reminder-1' }]);

  await getSession().signOut();

  expect(platform.notifications.schedule).toEqual([]);
});

test('crash reports carry the user id only during the session', async () => {
  const { platform, getSession } = await createSignedInSession();
  expect(platform.crashReporter.userId).toBe('user-1');

  await getSession().signOut();

  expect(platform.crashReporter.userId).toBeNull();
});

test('sign-out tells the server', async () => {
  const { platform, getSession } = await createSignedInSession();

  await getSession().signOut();

  expect(platform.firebase.countCalls('signOut')).toBe(1);
});

test('sign-out ends the session offline', async () => {
  const { platform, getSession } = await createSignedInSession();
  platform.network.setOnline(false);

  await getSession().signOut();

  expect(getSession().userId).toBeNull();
});

test('a failed cleanup step is reported, and the session still ends', async () => {
  const { platform, getSession } = await createSignedInSession();
  const error = new Error('notifications are unavailable');
  platform.notifications.dismissAll = () => Promise.reject(error);

  await getSession().endSession('revoked');

  expect(getSession().userId).toBeNull();
  expect(platform.crashReporter.errors).toEqual([error]);
});

test("a late response for one account does not reach the next account's cache", async () => {
  const { getSession } = await createSignedInSession();
  const firstQueryClient = getSession().queryClient;
  await getSession().signOut();
  await getSession().startSession('user-2', { isFirstRun: false });

  firstQueryClient.setQueryData(['home'], { railKobo: 500 });

  expect(getSession().queryClient.getQueryData(['home'])).toBeUndefined();
});
