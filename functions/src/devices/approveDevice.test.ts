import { DAY_MS, MINUTE_MS } from '@aljihu/contracts';
import {
  createApprovedDevice,
  createPendingDevice,
  createRecoveredDevice,
  createUser,
  signInApprovedDevice,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('an approved device signs in to the account, unrestricted, beside the first', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const device = await createPendingDevice(backend, user);

  await user.client.approveDevice({ deviceId: device.deviceId });

  const { client } = await signInApprovedDevice(user, device);
  expect((await client.listDevices({})).devices).toMatchObject([
    { id: device.deviceId, status: 'trusted', restrictedUntil: null },
    { id: user.deviceId, status: 'trusted' },
  ]);
});

test('an expired request cannot be approved', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const { deviceId } = await createPendingDevice(backend, user);
  backend.clock.skipTime(30 * MINUTE_MS);

  await expect(user.client.approveDevice({ deviceId })).rejects.toMatchObject({
    code: 'approval_not_pending',
  });
});

test('a rejected request cannot be approved', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const { deviceId } = await createPendingDevice(backend, user);
  await user.client.rejectDevice({ deviceId });

  await expect(user.client.approveDevice({ deviceId })).rejects.toMatchObject({
    code: 'approval_not_pending',
  });
});

test('a recovered device cannot approve a device in its first 24 hours', async () => {
  const backend = await startTestBackend();
  const user = await createRecoveredDevice(backend, await createUser(backend));
  const restrictionEndsAt = backend.clock.now() + DAY_MS;
  backend.clock.setTime(restrictionEndsAt - 1);

  await expect(createApprovedDevice(backend, user)).rejects.toMatchObject({
    code: 'device_restricted',
    parameters: { restrictionEndsAt },
  });
});

test('an eleventh trusted device is refused', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  for (let deviceCount = 1; deviceCount < 10; deviceCount += 1) {
    await createApprovedDevice(backend, user);
    backend.clock.skipTime(DAY_MS);
  }

  await expect(createApprovedDevice(backend, user)).rejects.toMatchObject({
    code: 'device_limit_reached',
    parameters: { maxDeviceCount: 10 },
  });
});
