import { MINUTE_MS } from '@aljihu/contracts';
import { createPendingDevice, createUser, pollApproval } from '@aljihu/dev/harness/builders/access';
import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test.each([
  [29, 'pending'],
  [30, 'expired'],
])('after %i minutes an unanswered request is %s', async (minuteCount, expectedStatus) => {
  const backend = await startTestBackend();
  const device = await createPendingDevice(backend, await createUser(backend));

  backend.clock.skipTime(minuteCount * MINUTE_MS);

  expect((await pollApproval(device)).status).toBe(expectedStatus);
});

test('a device whose request expired gets a new request ID with a new code', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const { privateKey, requestCode } = await createPendingDevice(backend, user);
  backend.clock.skipTime(30 * MINUTE_MS);

  const renewedDevice = await createPendingDevice(backend, user, { privateKey });

  expect(renewedDevice.requestCode).not.toBe(requestCode);
});

test('another key cannot collect the token of an approved device', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const { deviceId } = await createPendingDevice(backend, user);
  await user.client.approveDevice({ deviceId });
  const { client } = createTestDevice(backend);

  await expect(pollApproval({ client, deviceId })).rejects.toMatchObject({ code: 'not_found' });
});

test("an account's first device gets no token without a sign-in code", async () => {
  const user = await createUser(await startTestBackend());

  expect(await pollApproval(user)).toEqual({ status: 'expired' });
});
