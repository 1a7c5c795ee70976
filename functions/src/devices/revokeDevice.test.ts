import {
  createApprovedDevice,
  createUser,
  pollApproval,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

async function revokeSecondDevice() {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const revokedDevice = await createApprovedDevice(backend, user);
  const { devices } = await user.client.revokeDevice({ deviceId: revokedDevice.deviceId });
  return { user, revokedDevice, devices };
}

test.each(['getProfile', 'syncDevice'] as const)(
  'a revoked device fails %s while its ID token is still valid',
  async (operation) => {
    const { revokedDevice } = await revokeSecondDevice();

    await expect(revokedDevice.client[operation]({})).rejects.toMatchObject({
      code: 'device_revoked',
    });
  },
);

test('a revoked device gets no token from its earlier approval', async () => {
  const { revokedDevice } = await revokeSecondDevice();

  expect(await pollApproval(revokedDevice)).toEqual({ status: 'rejected' });
});

test('revoking returns the remaining devices', async () => {
  const { user, devices } = await revokeSecondDevice();

  expect(devices).toMatchObject([{ id: user.deviceId }]);
});
