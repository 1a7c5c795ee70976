import {
  createApprovedDevice,
  createPendingDevice,
  createUser,
  pollApproval,
  registerPushToken,
  signInWithCode,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('a signed-out device receives no push', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await registerPushToken(user);

  await user.client.signOut({});
  await createPendingDevice(backend, user);

  expect(backend.pushSender.pushes).toEqual([]);
});

test('a signed-out device signs in again without approval', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);

  await user.client.signOut({});

  expect((await signInWithCode(backend, user, user.phoneNumber)).status).toBe('trusted');
});

test('a signed-out device gets no token from its earlier approval', async () => {
  const backend = await startTestBackend();
  const device = await createApprovedDevice(backend, await createUser(backend));

  await device.client.signOut({});

  expect(await pollApproval(device)).toEqual({ status: 'expired' });
});
