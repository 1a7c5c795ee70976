import {
  createApprovedDevice,
  createPendingDevice,
  createUser,
  pollApproval,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('a rejected device learns of it and gets no token', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const device = await createPendingDevice(backend, user);

  await user.client.rejectDevice({ deviceId: device.deviceId });

  expect(await pollApproval(device)).toEqual({ status: 'rejected' });
});

test('rejecting, which has no signature, cannot revoke a trusted device', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const { deviceId } = await createApprovedDevice(backend, user);

  await expect(user.client.rejectDevice({ deviceId })).rejects.toMatchObject({
    code: 'approval_not_pending',
  });
});
