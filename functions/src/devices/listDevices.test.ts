import { MINUTE_MS } from '@aljihu/contracts';
import { createPendingDevice, createUser } from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('a pending device is listed with the request ID that it displays', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  backend.clock.skipTime(MINUTE_MS);

  const { requestCode } = await createPendingDevice(backend, user, { deviceName: 'Itel A70' });

  expect((await user.client.listDevices({})).devices).toMatchObject([
    { id: user.deviceId, isCurrent: true, approval: null },
    { name: 'Itel A70', status: 'pending', isCurrent: false, approval: { requestCode } },
  ]);
});

test('an expired request is not listed', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await createPendingDevice(backend, user);

  backend.clock.skipTime(30 * MINUTE_MS);

  expect((await user.client.listDevices({})).devices).toHaveLength(1);
});
