import { HOUR_MS } from '@aljihu/contracts';
import {
  createPendingDevice,
  createUser,
  registerPushToken,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('syncing records when the device was last seen', async () => {
  const backend = await startTestBackend();
  const { client } = await createUser(backend);
  backend.clock.skipTime(HOUR_MS);

  const { devices } = await client.syncDevice({});

  expect(devices).toMatchObject([{ lastSeenAt: backend.clock.now() }]);
});

test.each([
  [{}, 1],
  [{ pushToken: null }, 0],
])('after syncing with %j the device receives %i push', async (input, expectedPushCount) => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await registerPushToken(user);

  await user.client.syncDevice(input);
  await createPendingDevice(backend, user);

  expect(backend.pushSender.pushes).toHaveLength(expectedPushCount);
});

test("a second account on a phone stops the first account's pushes", async () => {
  const backend = await startTestBackend();
  const firstUser = await createUser(backend);
  const value = await registerPushToken(firstUser);
  const secondUser = await createUser(backend, { privateKey: firstUser.privateKey });

  await secondUser.client.syncDevice({ pushToken: { provider: 'fcm', value } });
  await createPendingDevice(backend, firstUser);

  expect(backend.pushSender.pushes).toEqual([]);
});
