import { DAY_MS } from '@aljihu/contracts';
import {
  pollApproval,
  registerPushToken,
  signInApprovedDevice,
  type UserOptions,
} from '@aljihu/dev/harness/builders/access';
import { expect, test } from 'vitest';
import { startWithEscalatedDevice } from '../support/testing/caseBuilders';

async function createSupportApprovedDevice(options?: UserOptions) {
  const { backend, agent, user, device, caseId } = await startWithEscalatedDevice(options);
  await registerPushToken(user);
  await agent.client.resolveDeviceCase({
    caseId,
    decision: 'approve',
    note: 'Identity confirmed.',
  });
  return { backend, user, device, effectiveAt: backend.clock.now() + DAY_MS };
}

test('the device stays pending for 24 hours after a support approval', async () => {
  const { backend, device, effectiveAt } = await createSupportApprovedDevice();

  backend.clock.setTime(effectiveAt - 1);

  expect(await pollApproval(device)).toMatchObject({
    status: 'pending',
    supportApprovalEffectiveAt: effectiveAt,
  });
});

test('after the wait the device is restricted, and the only one of the account', async () => {
  const { backend, user, device, effectiveAt } = await createSupportApprovedDevice();
  backend.clock.setTime(effectiveAt);

  const { client } = await signInApprovedDevice(user, device);

  expect((await client.listDevices({})).devices).toMatchObject([
    { id: device.deviceId, restrictedUntil: effectiveAt + DAY_MS },
  ]);
});

test('trusted devices are notified when the wait starts', async () => {
  const { backend, device } = await createSupportApprovedDevice();

  expect(backend.pushSender.pushes).toMatchObject([
    {
      title: 'Your account moves to a new phone in 24 hours',
      body: expect.stringContaining(device.requestCode),
    },
  ]);
});

test('a trusted device can reject a support approval during the wait', async () => {
  const { backend, user, device, effectiveAt } = await createSupportApprovedDevice();

  await user.client.rejectDevice({ deviceId: device.deviceId });
  backend.clock.setTime(effectiveAt);

  expect(await pollApproval(device)).toEqual({ status: 'rejected' });
});

test('an account with no recovery method does not wait', async () => {
  const { device } = await createSupportApprovedDevice({ recoveryMethod: 'none' });

  expect((await pollApproval(device)).status).toBe('trusted');
});

test("a restricted device can set the account's first recovery method", async () => {
  const { user, device } = await createSupportApprovedDevice({ recoveryMethod: 'none' });
  const { client, recoveryPhrase } = await signInApprovedDevice(user, device);

  const { profile } = await client.setRecoveryMethod({ method: 'phrase', phrase: recoveryPhrase });

  expect(profile.recoveryMethod).toBe('phrase');
});
